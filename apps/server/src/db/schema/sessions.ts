import { LIMITS } from '@ironcue/domain/limits';
import {
  sessionSchema,
  type Block,
  type Session
} from '@ironcue/domain/records/session';
import { checkOneOf, checkRange } from '@server/db/checks';
import {
  INSTANT,
  ownerIndex,
  recordColumns,
  recordKeys
} from '@server/db/record-table';
import { checkItemCount, checkLength } from '@server/db/size-checks';
import { gte, sql, type SQL } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  jsonb,
  pgTable,
  smallint,
  text,
  timestamp
} from 'drizzle-orm/pg-core';

const { state, origin } = sessionSchema.shape;

/** A start as `sessions_start` holds it. On the bare column, that index would lure look-ups by key. */
export function startKey(instant: unknown): SQL {
  return sql`(${instant}::timestamptz at time zone 'UTC')`;
}

/**
 * From `from` and before `until`. The planner has no statistics on the key: it
 * would expect a third of all sessions from one bound, and pass the index over.
 */
export function startsWithin(from: unknown, until: unknown = 'infinity'): SQL {
  const start = startKey(sessions.startedAt);

  return sql`${start} >= ${startKey(from)} and ${start} < ${startKey(until)}`;
}

export const sessions = pgTable(
  'sessions',
  {
    ...recordColumns,
    // Soft references: an unknown one must never reject a workout.
    templateId: text(),
    assignmentId: text(),
    startedAt: timestamp(INSTANT).notNull(),
    endedAt: timestamp(INSTANT),
    state: text().$type<Session['state']>().notNull(),
    liveEnabled: boolean().notNull(),
    hrAvg: smallint(),
    hrMax: smallint(),
    shared: boolean().notNull(),
    name: text().notNull(),
    note: text().notNull(),
    localDate: date().notNull(),
    origin: text().$type<Session['origin']>().notNull(),
    autoClosed: boolean().notNull(),
    privacyAt: timestamp(INSTANT),
    blocks: jsonb().$type<Block[]>().notNull()
  },
  table => [
    ...recordKeys('sessions', table),
    ownerIndex(
      'sessions_date',
      table.userId,
      table.localDate,
      table.startedAt,
      table.id
    ),
    index('sessions_start')
      .on(table.userId, startKey(table.startedAt))
      .where(sql`${startKey(table.startedAt)} is not null`),
    ownerIndex('sessions_assignment', table.userId, table.assignmentId),
    index('sessions_active')
      .on(table.userId)
      .where(sql`${table.state} = 'active'`),
    index('sessions_discarded')
      .on(table.userId, table.id)
      .where(sql`${table.state} = 'discarded'`),
    checkOneOf('sessions_state', table.state, state.options),
    checkOneOf('sessions_origin', table.origin, origin.unwrap().options),
    check('sessions_end', gte(table.endedAt, table.startedAt)),
    checkRange('sessions_hr_avg', table.hrAvg, LIMITS.bpm),
    checkRange('sessions_hr_max', table.hrMax, LIMITS.bpm),
    checkLength('sessions_name', table.name, { max: LIMITS.name }),
    checkLength('sessions_note', table.note, { max: LIMITS.note }),
    checkItemCount('sessions_blocks', table.blocks, LIMITS.sessionExercises)
  ]
);
