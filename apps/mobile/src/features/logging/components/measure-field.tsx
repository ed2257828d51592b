import { TextEntry } from '@/components/ui/text-entry';
import type { FieldHandlers } from '@/features/logging/hooks/use-set-row';
import { classes } from '@/lib/classes.utils';
import type { Measure } from '@ironcue/domain/logging/measures';
import { cva } from 'class-variance-authority';
import { useState, type ReactNode } from 'react';

export type RowStatus = 'done' | 'next' | 'waiting';

export const FIELD_WIDTHS = {
  weight: 'w-16',
  reps: 'w-13',
  seconds: 'w-18',
  metres: 'w-16'
};

const styleOf = cva('h-11 rounded-input border border-transparent', {
  variants: {
    status: {
      done: '',
      next: 'border-ember bg-ember-tint',
      waiting: 'bg-fill text-quiet'
    },
    focused: { true: 'border-2 border-ember bg-surface text-ink' },
    invalid: { true: 'border-alert bg-alert-tint text-ink' }
  }
});

interface Props {
  label: string;
  measure: Measure;
  text: string;
  status: RowStatus;
  invalid: boolean;
  handlers: FieldHandlers;
}

export function MeasureField({
  label,
  measure,
  text,
  status,
  invalid,
  handlers
}: Props): ReactNode {
  const [focused, setFocused] = useState(false);
  const { attach, type, leave } = handlers;

  return (
    <TextEntry
      ref={input => attach(measure, input)}
      numeric
      selectTextOnFocus
      weight="bold"
      aria-label={label}
      aria-invalid={invalid}
      inputMode={
        measure === 'weight' || measure === 'metres' ? 'decimal' : 'numeric'
      }
      enterKeyHint="done"
      autoComplete="off"
      maxFontSizeMultiplier={1.2}
      placeholder={measure === 'seconds' ? '0:00' : '–'}
      value={text}
      className={classes(
        styleOf({ status, focused, invalid }),
        FIELD_WIDTHS[measure]
      )}
      onChangeText={typed => type(measure, typed)}
      onFocus={() => setFocused(true)}
      onBlur={() => {
        setFocused(false);
        leave(measure);
      }}
    />
  );
}
