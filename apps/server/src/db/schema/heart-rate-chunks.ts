import {
  INSTANT,
  ownerIndex,
  recordColumns,
  recordKeys
} from '@server/db/record-table';
import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export const heartRateChunks = pgTable(
  'heart_rate_chunks',
  {
    ...recordColumns,
    // No foreign key: a chunk may arrive before its session.
    sessionId: text().notNull(),
    startedAt: timestamp(INSTANT).notNull(),
    samples: text().notNull()
  },
  table => [
    ...recordKeys('heart_rate_chunks', table),
    ownerIndex(
      'heart_rate_chunks_session',
      table.userId,
      table.sessionId,
      table.id
    )
  ]
);
