import { users } from '@server/db/schema/users';
import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const signIns = pgTable(
  'sign_ins',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sign_ins_token_hash_unique'),
    createdAt: timestamp({ withTimezone: true, precision: 3 }).notNull()
  },
  table => [index('sign_ins_user').on(table.userId)]
);
