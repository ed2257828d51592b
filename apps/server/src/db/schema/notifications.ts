import type { NotificationEvent } from '@ironcue/domain/coaching/notification';
import {
  INSTANT,
  ownerIndex,
  recordColumns,
  recordKeys
} from '@server/db/record-table';
import {
  index,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid
} from 'drizzle-orm/pg-core';

export const notifications = pgTable(
  'notifications',
  {
    ...recordColumns,
    fromId: uuid().notNull(),
    fromName: text().notNull(),
    event: jsonb().$type<NotificationEvent>().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
    readAt: timestamp(INSTANT)
  },
  table => [
    ...recordKeys('notifications', table),
    ownerIndex(
      'notifications_created',
      table.userId,
      table.createdAt,
      table.id
    ),
    index('notifications_from').on(table.fromId, table.userId)
  ]
);
