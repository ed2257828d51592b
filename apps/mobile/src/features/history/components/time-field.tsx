import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { TWELVE_HOUR } from '@/lib/date-format.utils';
import {
  readTimeOfDay,
  writeTimeOfDay
} from '@ironcue/domain/history/time-of-day';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  label: string;
  /** As typed; on a twelve-hour clock it ends in " am" or " pm". */
  value: string;
  error: string | undefined;
  onChange(value: string): void;
  onTyping(typing: boolean): void;
}

/** A time of day from the number pad: 1830 becomes 18:30 when the field is left. */
export function TimeField({
  label,
  value,
  error,
  onChange,
  onTyping
}: Props): ReactNode {
  const { t } = useTranslation();
  const suffix = (TWELVE_HOUR && / [ap]m$/.exec(value)?.[0]) || '';
  const digits = value.slice(0, value.length - suffix.length);
  const morning = suffix === ' am';
  const half = t(`history.editor.${morning ? 'am' : 'pm'}`);

  function tidy(typed: string): void {
    const minute = readTimeOfDay(typed);

    onChange(minute === null ? typed : writeTimeOfDay(minute, TWELVE_HOUR));
    onTyping(false);
  }

  return (
    <Field
      className="flex-1"
      label={label}
      value={digits}
      error={error}
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      trailing={
        suffix ? (
          <Button
            compact
            variant="link"
            label={half}
            aria-label={t('history.editor.half', { label, half })}
            onPress={() => tidy(`${digits} ${morning ? 'pm' : 'am'}`)}
          />
        ) : undefined
      }
      onChangeText={typed => {
        onTyping(true);
        onChange(typed + suffix);
      }}
      onBlur={() => tidy(value)}
    />
  );
}
