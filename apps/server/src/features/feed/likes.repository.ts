import type { Executor } from '@server/db/prepared';
import { feedItems, feedLikes } from '@server/db/schema/feed';
import { and, eq, inArray } from 'drizzle-orm';

type Like = typeof feedLikes.$inferSelect;

/** Whether it is new. */
export async function insertLike(db: Executor, like: Like): Promise<boolean> {
  const rows = await db
    .insert(feedLikes)
    .values(like)
    .onConflictDoNothing()
    .returning();

  return rows.length > 0;
}

/** Whether there was one. */
export async function deleteLike(
  db: Executor,
  { itemId, userId }: Like
): Promise<boolean> {
  const rows = await db
    .delete(feedLikes)
    .where(and(eq(feedLikes.itemId, itemId), eq(feedLikes.userId, userId)))
    .returning();

  return rows.length > 0;
}

/** Both ways. */
export async function deleteLikesBetween(
  db: Executor,
  userId: string,
  otherIds: string[]
): Promise<void> {
  const remove = (likerIds: string[], authorIds: string[]): Promise<unknown> =>
    db
      .delete(feedLikes)
      .where(
        and(
          inArray(feedLikes.userId, likerIds),
          inArray(
            feedLikes.itemId,
            db
              .select({ id: feedItems.id })
              .from(feedItems)
              .where(inArray(feedItems.userId, authorIds))
          )
        )
      );

  await remove([userId], otherIds);
  await remove(otherIds, [userId]);
}
