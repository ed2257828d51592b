import { INSTANT, ownerIndex, recordColumns } from '@server/db/record-table';
import { users } from '@server/db/schema/users';
import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid
} from 'drizzle-orm/pg-core';

export const syncCounters = pgTable('sync_counters', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  revision: bigint({ mode: 'number' }).notNull().default(0),
  /** Revisions compare only within one epoch; a restore needs a new one. */
  epoch: uuid().notNull().defaultRandom(),
  /** When a device last pushed or pulled. */
  syncedAt: timestamp(INSTANT)
});

/** A deleted record leaves its own table, so no query can show it by mistake. */
export const tombstones = pgTable(
  'tombstones',
  { ...recordColumns, resource: text().notNull(), parentId: text() },
  table => [
    primaryKey({
      name: 'tombstones_key',
      columns: [table.userId, table.resource, table.id]
    }),
    ownerIndex('tombstones_revision', table.userId, table.revision),
    index('tombstones_sessions')
      .on(table.userId, table.id)
      .where(sql`${table.resource} = 'sessions'`)
  ]
);
