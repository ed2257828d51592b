import { Labelled } from '@/components/ui/field';
import { Icon, type Glyph } from '@/components/ui/icon';
import { MAX_CONTROL_SCALE, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { classes } from '@/lib/classes.utils';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  label: string;
  /** What is chosen, or a prompt while `empty`. */
  value: string;
  empty?: boolean;
  icon?: Glyph;
  hint?: string;
  error?: string;
  onPress(): void;
}

/** Looks like a Field, but its value is chosen in a sheet. */
export function PickerField({
  label,
  value,
  empty,
  icon = ChevronDown,
  hint,
  error,
  onPress
}: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Labelled {...{ label, hint, error }}>
      <Touchable
        aria-label={t('common.chosen', { label, value })}
        className={classes(
          'min-h-12 flex-row items-center gap-2 rounded-input border bg-surface px-3.5 py-2',
          error ? 'border-alert' : 'border-line'
        )}
        onPress={onPress}
      >
        <Text
          tone={empty ? 'quiet' : 'ink'}
          maxFontSizeMultiplier={MAX_CONTROL_SCALE}
          className="min-w-0 flex-1"
        >
          {value}
        </Text>
        <Icon glyph={icon} tone="quiet" size={18} />
      </Touchable>
    </Labelled>
  );
}
