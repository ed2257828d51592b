import { INSTANT } from '@server/db/record-table';
import { pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

/** Each restore lost the accounts made between its two times. */
export const restores = pgTable('restores', {
  id: uuid().primaryKey().defaultRandom(),
  /** When the backup's newest account was made. */
  lostAfter: timestamp(INSTANT).notNull(),
  restoredAt: timestamp(INSTANT).notNull(),
  /** Digests of the ids of accounts that their owners deleted, which were not lost. */
  deleted: text().array().notNull()
});
