import { recordColumns } from '@server/db/record-table';
import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** Workouts whose assignment or report may be out of date. Written with the change itself. */
export const unreviewedWorkouts = pgTable(
  'unreviewed_workouts',
  { userId: recordColumns.userId, sessionId: text().notNull() },
  table => [
    primaryKey({
      name: 'unreviewed_workouts_key',
      columns: [table.userId, table.sessionId]
    })
  ]
);
