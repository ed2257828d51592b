import { FRIENDSHIP_STATUSES } from '@ironcue/domain/social/friendship';
import { checkOneOf } from '@server/db/checks';
import { INSTANT, recordColumns } from '@server/db/record-table';
import { users } from '@server/db/schema/users';
import { ne, sql } from 'drizzle-orm';
import {
  check,
  index,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid
} from 'drizzle-orm/pg-core';

export const friendships = pgTable(
  'friendships',
  {
    id: uuid().primaryKey().defaultRandom(),
    fromId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    toId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    status: text({ enum: FRIENDSHIP_STATUSES }).notNull(),
    createdAt: timestamp(INSTANT).notNull()
  },
  ({ fromId, toId, status }) => [
    uniqueIndex('friendships_pair').on(
      sql`least(${fromId}, ${toId})`,
      sql`greatest(${fromId}, ${toId})`
    ),
    index('friendships_from').on(fromId, toId),
    index('friendships_to').on(toId, fromId),
    check('friendships_two', ne(fromId, toId)),
    checkOneOf('friendships_status', status, FRIENDSHIP_STATUSES)
  ]
);

export const blockedUsers = pgTable(
  'blocked_users',
  {
    userId: recordColumns.userId,
    blockedId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' })
  },
  table => [
    primaryKey({
      name: 'blocked_users_key',
      columns: [table.userId, table.blockedId]
    }),
    index('blocked_users_blocked').on(table.blockedId)
  ]
);
