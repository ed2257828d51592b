import type { Executor } from '@server/db/prepared';
import { notifications } from '@server/db/schema/notifications';
import { tombstones } from '@server/db/schema/sync';
import { betweenFriends } from '@server/features/notifications/notifications.repository';
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';

const { id, userId: to, fromId: from, event } = notifications;

type Found = Promise<{ id: string; to: string }[]>;

function findWhere(db: Executor, where: SQL | undefined): Found {
  return db
    .select({ id, to })
    .from(notifications)
    .where(and(betweenFriends, where));
}

/** In the inboxes of both sides. */
export function findNoticesBetween(
  db: Executor,
  userId: string,
  otherIds: string[]
): Found {
  return findWhere(
    db,
    or(
      and(eq(to, userId), inArray(from, otherIds)),
      and(inArray(to, otherIds), eq(from, userId))
    )
  );
}

export function findLikeNotices(
  db: Executor,
  userId: string,
  sessionIds: string[]
): Found {
  return findWhere(
    db,
    and(eq(to, userId), inArray(sql`${event} ->> 'sessionId'`, sessionIds))
  );
}

export async function findWithdrawnAt(
  db: Executor,
  userId: string,
  noticeId: string
): Promise<Date | undefined> {
  const [row] = await db
    .select({ at: tombstones.updatedAt })
    .from(tombstones)
    .where(
      and(
        eq(tombstones.userId, userId),
        eq(tombstones.resource, 'notifications'),
        eq(tombstones.id, noticeId)
      )
    );

  return row?.at;
}
