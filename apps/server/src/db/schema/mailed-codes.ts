import { checkOneOf } from '@server/db/checks';
import { users } from '@server/db/schema/users';
import {
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uuid
} from 'drizzle-orm/pg-core';

const PURPOSES = ['confirm', 'signIn', 'reset'] as const;

export const mailedCodes = pgTable(
  'mailed_codes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    purpose: text({ enum: PURPOSES }).notNull(),
    /** Where it was mailed: it proves nothing about any other address. */
    email: text().notNull(),
    codeHash: text().notNull(),
    tries: smallint().notNull().default(0),
    expiresAt: timestamp({ withTimezone: true, precision: 3 }).notNull()
  },
  table => [
    primaryKey({ columns: [table.userId, table.purpose] }),
    checkOneOf('mailed_codes_purpose', table.purpose, PURPOSES)
  ]
);
