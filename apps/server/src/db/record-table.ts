import { users } from '@server/db/schema/users';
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

export function recordKeys(
  name: string,
  table: Record<keyof typeof recordColumns, ExtraConfigColumn>
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ name: `${name}_key`, columns: [table.userId, table.id] }),
    index(`${name}_revision`).on(table.userId, table.revision)
  ];
}
