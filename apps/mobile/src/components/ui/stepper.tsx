import { IconButton } from '@/components/ui/button';
import { MAX_CONTROL_SCALE, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  format?(value: number): string;
  onChange(value: number): void;
  /** Makes the value a button, for one that is many steps away. */
  edit?: { label: string; onPress(): void };
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  format = String,
  onChange,
  edit
}: Props): ReactNode {
  const { t } = useTranslation();
  const shown = (
    <Text
      weight="semibold"
      tabular
      aria-live="polite"
      maxFontSizeMultiplier={MAX_CONTROL_SCALE}
      className="min-w-11 text-center"
    >
      {format(value)}
    </Text>
  );

  return (
    <View
      role="group"
      aria-label={label}
      className="flex-row items-center justify-between rounded-input border border-line bg-fill"
    >
      <IconButton
        compact
        icon={Minus}
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      {edit ? (
        <Touchable
          aria-label={edit.label}
          className="min-h-11 justify-center"
          onPress={edit.onPress}
        >
          <View className="rounded-tight bg-surface px-1.5 py-1">{shown}</View>
        </Touchable>
      ) : (
        shown
      )}
      <IconButton
        compact
        icon={Plus}
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}
