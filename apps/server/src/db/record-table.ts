import { users } from '@server/db/schema/users';
import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  primaryKey,
  text,
  timestamp,
  uuid,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue
} from 'drizzle-orm/pg-core';

export const INSTANT = { withTimezone: true, precision: 3 } as const;

/** What every synced table has. Its other columns are the record's data. */
export const recordColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  id: text().notNull(),
  updatedAt: timestamp(INSTANT).notNull(),
  /** The owner's counter when the row last changed. */
  revision: bigint({ mode: 'number' }).notNull(),
  /** Its size as JSON, so that a page can be cut before it is read. */
  bytes: integer().notNull()
};

/**
 * An index on one user's rows. For a user whom its statistics have not met, the
 * planner rates all such indexes alike, and with the wrong one it reads their
 * whole history for each row. The condition is always true, but it keeps the
 * index to queries that filter on `column`.
 */
export function ownerIndex(
  name: string,
  userId: ExtraConfigColumn,
  column: ExtraConfigColumn,
  ...tieBreakers: ExtraConfigColumn[]
): PgTableExtraConfigValue {
  return index(name)
    .on(userId, column, ...tieBreakers)
    .where(isNotNull(column));
}

export function recordKeys(
  name: string,
  table: Record<keyof typeof recordColumns, ExtraConfigColumn>
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ name: `${name}_key`, columns: [table.userId, table.id] }),
    ownerIndex(`${name}_revision`, table.userId, table.revision)
  ];
}
