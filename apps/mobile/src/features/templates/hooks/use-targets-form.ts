import {
  entriesOf,
  readableOf,
  targetsFormSchema,
  type TargetEntries
} from '@/features/templates/targets-form.utils';
import { useCheckedForm, type CheckedForm } from '@/lib/use-checked-form';
import { useUnits } from '@/providers/account-context';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { TemplateItem } from '@ironcue/domain/records/template';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';

export interface TargetsFormOptions {
  item: TemplateItem;
  exercise: Exercise;
  /** Hears each change as it is typed, so that closing the sheet loses nothing. */
  onChange(item: TemplateItem): void;
}

export type TargetsForm = CheckedForm<TargetEntries, TemplateItem> & {
  entries: TargetEntries;
};

export function useTargetsForm(
  { item, exercise, onChange }: TargetsFormOptions,
  onAccepted: () => void
): TargetsForm {
  const context = { item, exercise, units: useUnits() };
  const form = useCheckedForm(
    targetsFormSchema(context),
    entriesOf(context),
    onAccepted
  );
  const entries = useWatch({ control: form.control }) as TargetEntries;
  const report = useEffectEvent(() => onChange(readableOf(entries, context)));

  useEffect(() => report(), [entries]);

  return { ...form, entries };
}
