import { INSTANT, recordColumns } from '@server/db/record-table';
import { pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';

/** Workouts whose assignment, report or feed item may be out of date. Written with the change itself. */
export const unreviewedWorkouts = pgTable(
  'unreviewed_workouts',
  {
    userId: recordColumns.userId,
    sessionId: text().notNull(),
    /** How far back the change reaches, which a deleted or moved session no longer says. */
    since: timestamp(INSTANT)
  },
  table => [
    primaryKey({
      name: 'unreviewed_workouts_key',
      columns: [table.userId, table.sessionId]
    })
  ]
);
