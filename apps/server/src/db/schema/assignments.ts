import {
  ASSIGNMENT_STATUSES,
  type AssignmentData
} from '@ironcue/domain/coaching/assignment';
import { checkOneOf } from '@server/db/checks';
import { ownerIndex, recordColumns, recordKeys } from '@server/db/record-table';
import { sql } from 'drizzle-orm';
import {
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid
} from 'drizzle-orm/pg-core';

export const assignments = pgTable(
  'assignments',
  {
    ...recordColumns,
    // No foreign keys: it outlives its source and its trainer's account.
    trainerId: uuid(),
    templateId: text().notNull(),
    programmeId: text(),
    dueDate: date().notNull(),
    startDate: date(),
    status: text({ enum: ASSIGNMENT_STATUSES }).notNull(),
    workout: jsonb().$type<AssignmentData['workout']>().notNull(),
    programme: jsonb().$type<AssignmentData['programme']>(),
    runId: text(),
    sessionId: text()
  },
  table => [
    ...recordKeys('assignments', table),
    ownerIndex('assignments_date', table.userId, table.dueDate),
    ownerIndex('assignments_session', table.userId, table.sessionId),
    index('assignments_pending')
      .on(table.userId, table.dueDate)
      .where(sql`${table.status} = 'pending'`),
    index('assignments_due')
      .on(table.dueDate)
      .where(sql`${table.status} = 'pending'`),
    checkOneOf('assignments_status', table.status, ASSIGNMENT_STATUSES)
  ]
);

/**
 * What was done to one start of a programme, so that updating it after an edit
 * brings back nothing that was cancelled. Days are counted from the start.
 */
export const programmeRuns = pgTable(
  'programme_runs',
  {
    userId: recordColumns.userId,
    id: text().notNull(),
    /** The days that were handed out, cancelled ones too. */
    offsets: smallint().array().notNull(),
    shifts: jsonb().$type<{ from: number; days: number }[]>().notNull(),
    cancelledFrom: smallint()
  },
  table => [
    primaryKey({
      name: 'programme_runs_key',
      columns: [table.userId, table.id]
    })
  ]
);
