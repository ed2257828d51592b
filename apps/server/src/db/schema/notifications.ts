import type { NotificationEvent } from '@ironcue/domain/coaching/notification';
import {
  INSTANT,
  ownerIndex,
  recordColumns,
  recordKeys
} from '@server/db/record-table';
import { jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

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
    ownerIndex('notifications_from', table.userId, table.fromId)
  ]
);
