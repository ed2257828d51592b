import type { BlockedUser } from '@ironcue/domain/social/friendship';
import type { Executor } from '@server/db/prepared';
import { blockedUsers } from '@server/db/schema/friendships';
import { users } from '@server/db/schema/users';
import { and, eq, isNull, type SQL } from 'drizzle-orm';

type Block = typeof blockedUsers.$inferSelect;

function matching({ userId, blockedId }: Block): SQL | undefined {
  return and(
    eq(blockedUsers.userId, userId),
    eq(blockedUsers.blockedId, blockedId)
  );
}

export function findBlocked(
  db: Executor,
  userId: string
): Promise<BlockedUser[]> {
  return db
    .select({ id: users.id, username: users.username })
    .from(blockedUsers)
    .innerJoin(users, eq(users.id, blockedUsers.blockedId))
    .where(and(eq(blockedUsers.userId, userId), isNull(users.deletedAt)))
    .orderBy(users.username, users.id);
}

export async function isBlocked(db: Executor, block: Block): Promise<boolean> {
  return (await db.$count(blockedUsers, matching(block))) > 0;
}

export async function insertBlock(db: Executor, block: Block): Promise<void> {
  await db.insert(blockedUsers).values(block).onConflictDoNothing();
}

/** Whether there was one. */
export async function deleteBlock(
  db: Executor,
  block: Block
): Promise<boolean> {
  const rows = await db.delete(blockedUsers).where(matching(block)).returning();

  return rows.length > 0;
}
