import { DateField } from '@/components/calendar/date-field';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { TimeField } from '@/features/history/components/time-field';
import { problemText } from '@/lib/failure.utils';
import { formatTimeSpan } from '@/lib/number-format.utils';
import { useToday } from '@/lib/use-clock';
import {
  revisedSpan,
  type DetailProblems,
  type Details,
  type Revision
} from '@ironcue/domain/history/revision';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  revision: Revision;
  problems: DetailProblems;
  onChange(details: Partial<Details>): void;
}

const TIMES = ['start', 'end'] as const;

export function DetailsFields({
  revision,
  problems,
  onChange
}: Props): ReactNode {
  const { details } = revision;
  const { t } = useTranslation();
  const today = useToday();
  // Half a time is no mistake yet.
  const [typingTime, setTypingTime] = useState(false);
  const [hadNote] = useState(details.note !== '');
  const [addingNote, setAddingNote] = useState(false);
  const showsNote = hadNote || addingNote;
  const span = revisedSpan(revision);
  const mayCrossMidnight =
    details.nights > 0 || (!typingTime && problems.end === 'end_before_start');

  function errorAt(field: keyof Details): string | undefined {
    return problems[field] && problemText(problems[field]);
  }

  return (
    <View className="gap-3">
      <Field
        label={t('history.editor.name')}
        placeholder={t('common.unnamedWorkout')}
        value={details.name}
        error={errorAt('name')}
        onChangeText={name => onChange({ name })}
      />
      <DateField
        label={t('history.editor.date')}
        value={details.date}
        max={today}
        error={errorAt('date')}
        onChange={date => onChange({ date })}
      />
      <View className="flex-row gap-3">
        {TIMES.map(field => (
          <TimeField
            key={field}
            label={t(`history.editor.${field}`)}
            value={details[field]}
            error={typingTime ? undefined : errorAt(field)}
            onChange={value => onChange({ [field]: value })}
            onTyping={setTypingTime}
          />
        ))}
      </View>
      {mayCrossMidnight && (
        <SwitchRow
          title={t('history.editor.nights', { count: details.nights || 1 })}
          on={details.nights > 0}
          onChange={crosses => onChange({ nights: Number(crosses) })}
        />
      )}
      <View className="-my-2 min-h-11 flex-row items-center justify-between">
        <Text variant="small" tone="quiet" className="shrink">
          {'problem' in span
            ? t('history.editor.noDuration')
            : t('history.editor.duration', {
                duration: formatTimeSpan(
                  differenceInSeconds(span.end, span.start)
                )
              })}
        </Text>
        {!showsNote && (
          <Button
            compact
            variant="link"
            className="-mr-3"
            label={t('history.editor.addNote')}
            onPress={() => setAddingNote(true)}
          />
        )}
      </View>
      {showsNote && (
        <Field
          multiline
          autoFocus={addingNote}
          label={t('history.editor.note')}
          value={details.note}
          error={errorAt('note')}
          onChangeText={note => onChange({ note })}
        />
      )}
    </View>
  );
}
