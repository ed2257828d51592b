import { FormField } from '@/components/ui/form-field';
import { openSheet } from '@/components/ui/sheet.store';
import { SubmitButton } from '@/components/ui/submit-button';
import { typedNumber } from '@/lib/typed-number';
import { useCheckedForm } from '@/lib/use-checked-form';
import { weightSchema } from '@ironcue/domain/fields';
import { toKg, type Units } from '@ironcue/domain/units';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { z } from 'zod';

interface Props {
  units: Units;
  onDone(kg: number | undefined): void;
}

function WeightForm({ units, onDone }: Props): ReactNode {
  const schema = z.object({
    weight: typedNumber(value => toKg(value, units)).pipe(
      weightSchema.nullable()
    )
  });
  const form = useCheckedForm(schema, { weight: '' }, ({ weight }) =>
    onDone(weight ?? undefined)
  );

  return (
    <>
      <FormField
        autoFocus
        control={form.control}
        name="weight"
        label={t('live.monitor.typedWeight')}
        inputMode="decimal"
        unit={t(`units.${units}`)}
        units={units}
        onSubmitEditing={form.submit}
      />
      <SubmitButton label={t('common.done')} form={form} />
    </>
  );
}

/** In kg. Undefined if nothing was typed. */
export function askForWeight(units: Units): Promise<number | undefined> {
  return openSheet<number>({
    title: t('live.monitor.nextSet'),
    variant: 'form',
    render: close => <WeightForm units={units} onDone={close} />
  });
}
