import type { Friendship } from '@ironcue/domain/social/friendship';
import type { Executor } from '@server/db/prepared';
import { friendships } from '@server/db/schema/friendships';
import { users } from '@server/db/schema/users';
import { shownFriendships } from '@server/features/access/friend-access.repository';
import { memberColumns } from '@server/features/friends/members.repository';
import { valueOf } from '@server/features/records/tables.repository';
import { and, desc, eq, inArray, or, sql, type SQL } from 'drizzle-orm';

const { id, fromId, toId, status, createdAt } = friendships;

function involving(userId: string): SQL | undefined {
  return or(eq(fromId, userId), eq(toId, userId));
}

function otherThan(userId: string): SQL<string> {
  return sql`case when ${fromId} = ${userId} then ${toId} else ${fromId} end`;
}

/** As `userId` sees them, newest first. */
export function findFriendships(
  db: Executor,
  userId: string,
  only: { id?: string; otherId?: string } = {}
): Promise<Friendship[]> {
  // Anyone can ask anyone, so asking must not reveal who is behind a username.
  const displayName = sql<
    string | null
  >`case when ${status} = 'accepted' or ${toId} = ${userId} then ${users.displayName} end`;

  return db
    .select({
      id,
      fromId,
      toId,
      status,
      createdAt: valueOf(createdAt),
      user: { ...memberColumns, displayName }
    })
    .from(friendships)
    .innerJoin(users, eq(users.id, otherThan(userId)))
    .where(
      and(
        shownFriendships(userId),
        only.id ? eq(id, only.id) : undefined,
        only.otherId ? eq(users.id, only.otherId) : undefined
      )
    )
    .orderBy(desc(createdAt), id);
}

/** Friends, and everyone with a request either way, hidden or not. */
export async function findAcquaintanceIds(
  db: Executor,
  userId: string
): Promise<string[]> {
  const rows = await db
    .select({ otherId: otherThan(userId) })
    .from(friendships)
    .where(involving(userId));

  return rows.map(({ otherId }) => otherId);
}

export function countFriends(db: Executor, userId: string): Promise<number> {
  return db.$count(friendships, and(involving(userId), eq(status, 'accepted')));
}

export function countSent(db: Executor, userId: string): Promise<number> {
  return db.$count(friendships, and(eq(fromId, userId), eq(status, 'pending')));
}

export async function insertRequest(
  db: Executor,
  request: { fromId: string; toId: string; createdAt: Date }
): Promise<void> {
  await db.insert(friendships).values({ ...request, status: 'pending' });
}

export async function markAccepted(
  db: Executor,
  friendshipId: string
): Promise<void> {
  await db
    .update(friendships)
    .set({ status: 'accepted' })
    .where(eq(id, friendshipId));
}

/** Returns those of `otherIds` with whom there was one. */
export async function deleteFriendships(
  db: Executor,
  userId: string,
  otherIds: string[]
): Promise<string[]> {
  const rows = await db
    .delete(friendships)
    .where(and(involving(userId), inArray(otherThan(userId), otherIds)))
    .returning({ otherId: otherThan(userId) });

  return rows.map(({ otherId }) => otherId);
}
