import { PickerField } from '@/components/ui/picker-field';
import { openSheet } from '@/components/ui/sheet.store';
import {
  ChoiceSheet,
  type Choices
} from '@/features/assignments/components/choice-sheet';
import type { ReactNode } from 'react';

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
  function choose(): Promise<void> {
    return openSheet({
      title: label,
      variant: 'tall',
      render: close => <ChoiceSheet {...choices} onDone={close} />
    });
  }

  return (
    <PickerField
      {...{ label, value, hint, error }}
      empty={choices.chosen.length === 0}
      onPress={choose}
    />
  );
}
