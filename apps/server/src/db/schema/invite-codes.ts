import { INSTANT } from '@server/db/record-table';
import { users } from '@server/db/schema/users';
import {
  boolean,
  index,
  pgTable,
  text,
  timestamp,
  uuid
} from 'drizzle-orm/pg-core';

/** Used and expired codes stay for a while, so that they can say so. */
export const inviteCodes = pgTable(
  'invite_codes',
  {
    code: text().primaryKey(),
    trainerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: timestamp(INSTANT).notNull(),
    used: boolean().notNull().default(false)
  },
  table => [index('invite_codes_trainer').on(table.trainerId)]
);
