import type { FeedSummary } from '@ironcue/domain/social/feed';
import { INSTANT, ownerIndex, recordColumns } from '@server/db/record-table';
import {
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid
} from 'drizzle-orm/pg-core';

/** Summaries are worked out when their owner writes, so that a reader opens no workout. */
export const feedItems = pgTable(
  'feed_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: recordColumns.userId,
    sessionId: text().notNull(),
    localDate: date().notNull(),
    summary: jsonb().$type<FeedSummary>().notNull(),
    createdAt: timestamp(INSTANT).notNull()
  },
  table => [
    unique('feed_items_session').on(table.userId, table.sessionId),
    ownerIndex('feed_items_created', table.userId, table.createdAt, table.id)
  ]
);

export const feedLikes = pgTable(
  'feed_likes',
  {
    itemId: uuid()
      .notNull()
      .references(() => feedItems.id, { onDelete: 'cascade' }),
    userId: recordColumns.userId,
    createdAt: timestamp(INSTANT).notNull()
  },
  table => [
    primaryKey({
      name: 'feed_likes_key',
      columns: [table.itemId, table.userId]
    }),
    index('feed_likes_user').on(table.userId)
  ]
);
