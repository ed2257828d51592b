import { Labelled } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { openSheet } from '@/components/ui/sheet.store';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import {
  ChoiceSheet,
  type Choices
} from '@/features/assignments/components/choice-sheet';
import { classes } from '@/lib/classes.utils';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props extends Choices {
  label: string;
  /** What is chosen, or a prompt. */
  value: string;
  hint?: string;
  error?: string;
}

export function ChoiceField({
  label,
  value,
  hint,
  error,
  ...choices
}: Props): ReactNode {
  const { t } = useTranslation();

  function choose(): Promise<void> {
    return openSheet({
      title: label,
      variant: 'tall',
      render: close => <ChoiceSheet {...choices} onDone={close} />
    });
  }

  return (
    <Labelled {...{ label, hint, error }}>
      <Touchable
        aria-label={t('assignments.assign.field', { label, value })}
        className={classes(
          'min-h-12 flex-row items-center gap-2 rounded-input border bg-surface px-3.5 py-2',
          error ? 'border-alert' : 'border-line'
        )}
        onPress={choose}
      >
        <Text
          tone={choices.chosen.length > 0 ? 'ink' : 'quiet'}
          className="flex-1"
        >
          {value}
        </Text>
        <Icon glyph={ChevronDown} tone="quiet" size={18} />
      </Touchable>
    </Labelled>
  );
}
