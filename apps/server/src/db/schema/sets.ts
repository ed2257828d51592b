import { LIMITS } from '@ironcue/domain/limits';
import { SET_KINDS } from '@ironcue/domain/records/set-entry';
import { checkOneOf, checkRange } from '@server/db/checks';
import {
  INSTANT,
  ownerIndex,
  recordColumns,
  recordKeys
} from '@server/db/record-table';
import {
  boolean,
  doublePrecision,
  integer,
  pgTable,
  smallint,
  text,
  timestamp
} from 'drizzle-orm/pg-core';

export const sets = pgTable(
  'sets',
  {
    ...recordColumns,
    // No foreign keys: a set may arrive before its session or its exercise.
    sessionId: text().notNull(),
    exerciseId: text().notNull(),
    blockId: text(),
    order: integer().notNull(),
    weight: doublePrecision().notNull(),
    reps: smallint().notNull(),
    completed: boolean().notNull(),
    kind: text({ enum: SET_KINDS }).notNull(),
    rpe: doublePrecision(),
    seconds: integer(),
    metres: doublePrecision(),
    completedAt: timestamp(INSTANT),
    editedAt: timestamp(INSTANT)
  },
  table => [
    ...recordKeys('sets', table),
    ownerIndex('sets_session', table.userId, table.sessionId),
    ownerIndex(
      'sets_exercise',
      table.userId,
      table.exerciseId,
      table.kind,
      table.reps,
      table.weight
    ),
    checkRange('sets_weight', table.weight, { max: LIMITS.weightKg }),
    checkRange('sets_reps', table.reps, { max: LIMITS.reps }),
    checkRange('sets_seconds', table.seconds, { max: LIMITS.seconds }),
    checkRange('sets_metres', table.metres, { max: LIMITS.metres }),
    checkOneOf('sets_kind', table.kind, SET_KINDS)
  ]
);
