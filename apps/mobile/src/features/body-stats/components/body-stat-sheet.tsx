import { DateField } from '@/components/calendar/date-field';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { openSheet } from '@/components/ui/sheet.store';
import { SubmitButton } from '@/components/ui/submit-button';
import { useSheetGuard } from '@/components/ui/use-sheet-guard';
import { bodyUnitText } from '@/features/body-stats/body-format.utils';
import { useBodyStatForm } from '@/features/body-stats/hooks/use-body-stat-form';
import { problemText } from '@/lib/failure.utils';
import { useToday } from '@/lib/use-clock';
import { useUnits } from '@/providers/account-context';
import { BODY_MEASURES } from '@ironcue/domain/history/body-measures';
import type { BodyStat } from '@ironcue/domain/records/body-stat';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

function BodyStatFields({
  stored,
  onDone
}: {
  stored: BodyStat | undefined;
  onDone(): void;
}): ReactNode {
  const units = useUnits();
  const today = useToday();
  const form = useBodyStatForm(stored, onDone);
  const {
    field: { value: date, onChange: setDate },
    fieldState: { error }
  } = useController({ control: form.control, name: 'date' });

  useSheetGuard(form.dirty);

  return (
    <>
      <DateField
        label={t('bodyStats.date')}
        value={date}
        max={today}
        error={error?.message && problemText(error.message)}
        onChange={setDate}
      />
      {BODY_MEASURES.map(measure => (
        <FormField
          key={measure}
          control={form.control}
          name={measure}
          label={t(`bodyStats.measures.${measure}`)}
          unit={bodyUnitText(measure, units)}
          units={units}
          inputMode="decimal"
          selectTextOnFocus
          onSubmitEditing={form.submit}
        />
      ))}
      <SubmitButton label={t('common.save')} form={form} />
      {stored && (
        <Button
          variant="danger"
          className="-mt-2"
          label={t('bodyStats.delete')}
          onPress={() => form.remove(stored)}
        />
      )}
    </>
  );
}

/** Edits an entry, or adds one. */
export function openBodyStat(stored?: BodyStat): Promise<void> {
  return openSheet({
    title: t(stored ? 'bodyStats.edit' : 'bodyStats.add'),
    variant: 'form',
    render: close => <BodyStatFields stored={stored} onDone={() => close()} />
  });
}
