import { LIMITS } from '@ironcue/domain/limits';
import { checkRange } from '@server/db/checks';
import { ownerIndex, recordColumns, recordKeys } from '@server/db/record-table';
import { date, doublePrecision, pgTable } from 'drizzle-orm/pg-core';

export const bodyStats = pgTable(
  'body_stats',
  {
    ...recordColumns,
    date: date().notNull(),
    weightKg: doublePrecision(),
    bodyFatPct: doublePrecision(),
    waistCm: doublePrecision()
  },
  table => [
    ...recordKeys('body_stats', table),
    ownerIndex('body_stats_date', table.userId, table.date, table.id),
    checkRange('body_stats_weight', table.weightKg, LIMITS.bodyWeightKg),
    checkRange('body_stats_fat', table.bodyFatPct, LIMITS.bodyFatPct),
    checkRange('body_stats_waist', table.waistCm, LIMITS.waistCm)
  ]
);
