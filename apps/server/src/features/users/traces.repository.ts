import type { ServerRecord } from '@ironcue/domain/sync/server-resources';
import type { Executor } from '@server/db/prepared';
import { assignments } from '@server/db/schema/assignments';
import { comments } from '@server/db/schema/comments';
import { notifications } from '@server/db/schema/notifications';
import { findOwned } from '@server/features/records/server-records.repository';
import { TABLES } from '@server/features/records/tables.repository';
import { eq } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';

/** Where other people's records name a user without a foreign key. */
const TRACES = {
  assignments: assignments.trainerId,
  comments: comments.trainerId,
  notifications: notifications.fromId
};

type Traced = keyof typeof TRACES;

/** Reads assignments and comments whole: only the purge asks, so no write pays for an index. */
export async function findTraceHolders(
  db: Executor,
  userId: string
): Promise<string[]> {
  const holdersOf = (resource: Traced) =>
    db
      .select({ id: TABLES[resource].userId })
      .from(TABLES[resource])
      .where(eq(TRACES[resource], userId));
  const holders = await union(
    holdersOf('assignments'),
    holdersOf('comments'),
    holdersOf('notifications')
  );

  return holders.map(({ id }) => id);
}

export function findTraces<Name extends Traced>(
  db: Executor,
  resource: Name,
  holderId: string,
  userId: string
): Promise<ServerRecord<Name>[]> {
  return findOwned(
    db,
    resource,
    holderId,
    eq(TRACES[resource as Traced], userId)
  );
}
