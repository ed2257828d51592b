import type { Cue } from '@ironcue/domain/live/cues';
import { INSTANT } from '@server/db/record-table';
import { sessions } from '@server/db/schema/sessions';
import { users } from '@server/db/schema/users';
import {
  bigint,
  boolean,
  foreignKey,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
  type ExtraConfigColumn
} from 'drizzle-orm/pg-core';

const roomColumns = { userId: uuid().notNull(), sessionId: text().notNull() };

function goesWithSession(
  name: string,
  { userId, sessionId }: Record<keyof typeof roomColumns, ExtraConfigColumn>
) {
  return foreignKey({
    name,
    columns: [userId, sessionId],
    foreignColumns: [sessions.userId, sessions.id]
  }).onDelete('cascade');
}

export const liveRooms = pgTable(
  'live_rooms',
  {
    ...roomColumns,
    restEndsAt: timestamp(INSTANT),
    /** Renewed while the trainer watches, so it runs out if their server dies. */
    watchedUntil: timestamp(INSTANT)
  },
  table => [
    primaryKey({
      name: 'live_rooms_key',
      columns: [table.userId, table.sessionId]
    }),
    goesWithSession('live_rooms_session', table)
  ]
);

/** A trainer's messages and proposals. */
export const liveCues = pgTable(
  'live_cues',
  {
    ...roomColumns,
    trainerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: text().notNull(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    event: jsonb().$type<Omit<Cue, 'accepted'>>().notNull(),
    accepted: boolean()
  },
  table => [
    primaryKey({
      name: 'live_cues_key',
      columns: [table.userId, table.sessionId, table.trainerId, table.id]
    }),
    goesWithSession('live_cues_session', table),
    index('live_cues_trainer').on(table.trainerId)
  ]
);
