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

export type BodyStatData = z.output<typeof bodyStatSchema>;
export type BodyStat = BodyStatData & { id: string };
