import { ROLES } from '@ironcue/domain/accounts/user';
import { UNITS } from '@ironcue/domain/units';
import { checkOneOf } from '@server/db/checks';
import { isNotNull } from 'drizzle-orm';
import {
  boolean,
  index,
  pgTable,
  text,
  timestamp,
  uuid,
  type AnyPgColumn
} from 'drizzle-orm/pg-core';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    emailConfirmed: boolean().notNull().default(false),
    passwordHash: text().notNull(),
    role: text({ enum: ROLES }).notNull().default('lifter'),
    displayName: text(),
    username: text().unique(),
    units: text({ enum: UNITS }).notNull().default('kg'),
    timeZone: text().notNull().default('UTC'),
    trainerId: uuid().references((): AnyPgColumn => users.id, {
      onDelete: 'set null'
    }),
    linkedAt: timestamp({ withTimezone: true, precision: 3 }),
    allowLive: boolean().notNull().default(false),
    shareHistory: boolean().notNull().default(false),
    shareBodyStats: boolean().notNull().default(false),
    shareByDefault: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
    /** From then until the purge, the row only anchors what is still to be removed. */
    deletedAt: timestamp({ withTimezone: true, precision: 3 })
  },
  table => [
    index('users_trainer').on(table.trainerId),
    index('users_deleted')
      .on(table.deletedAt)
      .where(isNotNull(table.deletedAt)),
    checkOneOf('users_role', table.role, ROLES),
    checkOneOf('users_units', table.units, UNITS)
  ]
);
