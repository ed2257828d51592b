import { typedNumber } from '@/lib/typed-number';
import {
  shownMeasure,
  storedMeasure,
  type BodyMeasure
} from '@ironcue/domain/history/body-measures';
import { because } from '@ironcue/domain/problems';
import {
  bodyStatSchema,
  type BodyStatData
} from '@ironcue/domain/records/body-stat';
import type { Units } from '@ironcue/domain/units';
import { z } from 'zod';

export type TypedBodyStat = Record<keyof BodyStatData, string>;

function forEachMeasure<Value>(
  valueOf: (measure: BodyMeasure) => Value
): Record<BodyMeasure, Value> {
  return {
    weightKg: valueOf('weightKg'),
    bodyFatPct: valueOf('bodyFatPct'),
    waistCm: valueOf('waistCm')
  };
}

export function typedBodyStat(stat: BodyStatData, units: Units): TypedBodyStat {
  return {
    date: stat.date,
    ...forEachMeasure(measure =>
      stat[measure] === null
        ? ''
        : String(shownMeasure(stat[measure], measure, units))
    )
  };
}

/** What is left as `opened` had it keeps its stored value, unrounded. */
export function bodyFormSchema(
  opened: BodyStatData,
  units: Units,
  today: string
): z.ZodType<BodyStatData, TypedBodyStat> {
  return z
    .object({
      date: z
        .string()
        .refine(
          date => date <= today || date === opened.date,
          because('future_date')
        ),
      ...forEachMeasure(measure =>
        typedNumber(typed => {
          const stored = opened[measure];

          return stored !== null &&
            typed === shownMeasure(stored, measure, units)
            ? stored
            : storedMeasure(typed, measure, units);
        })
      )
    })
    .transform((stat): z.input<typeof bodyStatSchema> => stat)
    .pipe(bodyStatSchema);
}
