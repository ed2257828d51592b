import { LIMITS } from '@ironcue/domain/limits';
import {
  INSTANT,
  ownerIndex,
  recordColumns,
  recordKeys
} from '@server/db/record-table';
import { checkLength } from '@server/db/size-checks';
import { pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const comments = pgTable(
  'comments',
  {
    ...recordColumns,
    sessionId: text().notNull(),
    authorId: uuid().notNull(),
    authorName: text().notNull(),
    trainerId: uuid(),
    text: text().notNull(),
    createdAt: timestamp(INSTANT).notNull()
  },
  table => [
    ...recordKeys('comments', table),
    ownerIndex('comments_session', table.userId, table.sessionId),
    checkLength('comments_text', table.text, { min: 1, max: LIMITS.note })
  ]
);
