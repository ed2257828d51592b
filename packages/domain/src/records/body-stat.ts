import { between, dateSchema, maybe } from '@ironcue/domain/fields';
import { LIMITS } from '@ironcue/domain/limits';
import { because } from '@ironcue/domain/problems';
import { z } from 'zod';

export const bodyStatSchema = z
  .object({
    date: dateSchema,
    weightKg: maybe(between(LIMITS.bodyWeightKg, 'body_weight_range')),
    bodyFatPct: maybe(between(LIMITS.bodyFatPct, 'body_fat_range')),
    waistCm: maybe(between(LIMITS.waistCm, 'waist_range'))
  })
  .refine(stat => (stat.weightKg ?? stat.bodyFatPct ?? stat.waistCm) !== null, {
    path: ['weightKg'],
    ...because('body_stat_empty')
  });

/** The body weight given at first run, which has this id in every account. */
export const FIRST_RUN = 'first-run';

/** An id under which a body stat can move to another account. */
export function uniqueBodyStatId(id: string, ownerId: string): string {
  return id === FIRST_RUN ? `${id}:${ownerId}` : id;
}

export type BodyStatData = z.output<typeof bodyStatSchema>;
export type BodyStat = BodyStatData & { id: string };
