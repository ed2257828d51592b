import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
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
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  format = String,
  onChange
}: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      role="group"
      aria-label={label}
      className="flex-row items-center justify-between rounded-input bg-fill"
    >
      <IconButton
        compact
        icon={Minus}
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text
        weight="semibold"
        tabular
        aria-live="polite"
        className="min-w-11 text-center"
      >
        {format(value)}
      </Text>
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
