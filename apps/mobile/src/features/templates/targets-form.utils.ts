import { fieldText } from '@/features/logging/measure-format.utils';
import { typedNumber } from '@/lib/typed-number';
import type { Tracked } from '@ironcue/domain/logging/measures';
import { readMeasure } from '@ironcue/domain/logging/typed-values';
import {
  templateItemSchema,
  type TemplateItem
} from '@ironcue/domain/records/template';
import type { Units } from '@ironcue/domain/units';
import { z } from 'zod';

/** The targets that are typed as a set's values are. */
export const TARGET_MEASURES = {
  targetWeight: 'weight',
  targetReps: 'reps',
  targetRepsMax: 'reps',
  targetSeconds: 'seconds',
  targetMetres: 'metres'
} as const;

export type MeasuredTarget = keyof typeof TARGET_MEASURES;

export type TargetEntries = Pick<TemplateItem, 'targetSets' | 'restSeconds'> &
  Record<MeasuredTarget | 'targetPercent' | 'targetRpe' | 'note', string> & {
    load: 'weight' | 'percent';
  };

interface Context {
  item: TemplateItem;
  exercise: Tracked;
  units: Units;
}

export function entriesOf({ item, exercise, units }: Context): TargetEntries {
  const textOf = (name: MeasuredTarget): string =>
    fieldText(item[name], TARGET_MEASURES[name], exercise, units);

  return {
    targetSets: item.targetSets,
    restSeconds: item.restSeconds,
    load: item.targetPercent === null ? 'weight' : 'percent',
    // Blank is last time's weight, so none at all has to show as 0.
    targetWeight: item.targetWeight === 0 ? '0' : textOf('targetWeight'),
    targetReps: textOf('targetReps'),
    targetRepsMax: textOf('targetRepsMax'),
    targetSeconds: textOf('targetSeconds'),
    targetMetres: textOf('targetMetres'),
    targetPercent: String(item.targetPercent ?? ''),
    targetRpe: String(item.targetRpe ?? ''),
    note: item.note
  };
}

export function targetsFormSchema(
  context: Context
): z.ZodType<TemplateItem, TargetEntries> {
  const { item, exercise, units } = context;
  const { targetPercent, targetRpe, note } = templateItemSchema.shape;
  const initial = entriesOf(context);

  function measured(name: MeasuredTarget): z.ZodType<number | null, string> {
    return z.string().transform((typed, check) => {
      // What is shown is rounded, so it must not be read back.
      if (typed === initial[name]) {
        return item[name];
      }

      const reading = readMeasure(
        typed,
        TARGET_MEASURES[name],
        exercise.equipment,
        units
      );

      if ('problem' in reading) {
        check.addIssue(reading.problem);

        return z.NEVER;
      }

      return typed.trim() ? reading.value : null;
    });
  }

  return z
    .custom<TargetEntries>()
    .transform(({ load, ...entries }) => ({
      ...entries,
      [load === 'weight' ? 'targetPercent' : 'targetWeight']: ''
    }))
    .pipe(
      z.object({
        targetSets: z.number(),
        restSeconds: z.number().nullable(),
        targetWeight: measured('targetWeight'),
        targetReps: measured('targetReps'),
        targetRepsMax: measured('targetRepsMax'),
        targetSeconds: measured('targetSeconds'),
        targetMetres: measured('targetMetres'),
        targetPercent: typedNumber().pipe(targetPercent.unwrap()),
        targetRpe: typedNumber().pipe(targetRpe.unwrap()),
        note: note.unwrap()
      })
    )
    .transform((read): z.input<typeof templateItemSchema> => ({
      ...item,
      ...read,
      targetReps: read.targetReps ?? 0
    }))
    .pipe(templateItemSchema);
}

/** The item as typed so far. A refused field counts as untouched, never as its first digits. */
export function readableOf(
  entries: TargetEntries,
  context: Context
): TemplateItem {
  const { data, error } = targetsFormSchema(context).safeParse(entries);

  if (!error) {
    return data;
  }

  const initial = entriesOf(context);
  // With the top of a range untouched, it is the reps that passed it.
  const suspects = [
    ...error.issues.map(({ path }) => path[0]),
    'targetReps'
  ] as (keyof TargetEntries)[];
  const refused = suspects.find(name => entries[name] !== initial[name]);

  return refused
    ? readableOf({ ...entries, [refused]: initial[refused] }, context)
    : context.item;
}
