import {
  SOCIAL_KINDS,
  type MarkRead,
  type Notification
} from '@ironcue/domain/coaching/notification';
import type { Executor } from '@server/db/prepared';
import { notifications } from '@server/db/schema/notifications';
import { sessions } from '@server/db/schema/sessions';
import type { LinkedClient } from '@server/features/access/access.types';
import { inScope } from '@server/features/access/visibility.repository';
import { findOwned } from '@server/features/records/server-records.repository';
import { and, eq, inArray, isNull, lte, not, sql, type SQL } from 'drizzle-orm';

/** A trainer and a client can be friends too, and each tie takes back only its own notices. */
export const betweenFriends = inArray(
  sql`${notifications.event} ->> 'kind'`,
  SOCIAL_KINDS
);

export function findNotifications(
  db: Executor,
  userId: string,
  ids: string[]
): Promise<Notification[]> {
  return findOwned(db, 'notifications', userId, inArray(notifications.id, ids));
}

export function findUnread(
  db: Executor,
  userId: string,
  which: MarkRead
): Promise<Notification[]> {
  const chosen =
    'ids' in which
      ? inArray(notifications.id, which.ids)
      : lte(notifications.createdAt, new Date(which.upTo));

  return findOwned(
    db,
    'notifications',
    userId,
    and(isNull(notifications.readAt), chosen)
  );
}

/** The ids of what a client's trainer has been told about them. */
export async function findToldOf(
  db: Executor,
  { userId, link }: LinkedClient,
  only?: SQL
): Promise<string[]> {
  const rows = await db
    .select({ id: notifications.id })
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, link.trainerId),
        eq(notifications.fromId, userId),
        not(betweenFriends),
        only
      )
    );

  return rows.map(({ id }) => id);
}

/** Of those, the ones about a session that the trainer no longer sees. */
export function findOutOfSight(
  db: Executor,
  client: LinkedClient,
  sessionIds?: string[]
): Promise<string[]> {
  const sessionId = sql`(${notifications.event} ->> 'sessionId')`;

  return findToldOf(
    db,
    client,
    and(
      sessionIds
        ? inArray(sessionId, sessionIds)
        : sql`${sessionId} is not null`,
      sql`not exists (select from ${sessions} where ${inScope('sessions', client)} and ${sessions.id} = ${sessionId})`
    )
  );
}
