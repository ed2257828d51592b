import { deleteLikesBetween } from '@server/features/feed/likes.repository';
import { deleteFriendships } from '@server/features/friends/friendships.repository';
import { findNoticesBetween } from '@server/features/friends/notices.repository';
import type { ServerWrite } from '@server/features/sync/sync.types';

/** Ends a user's friendships and requests with others, and the likes and notices between them. */
export async function partFrom(
  { tx, remove, tell }: ServerWrite,
  userId: string,
  otherIds: string[]
): Promise<void> {
  const parted = await deleteFriendships(tx, userId, otherIds);

  await deleteLikesBetween(tx, userId, parted);

  for (const { to, id } of await findNoticesBetween(tx, userId, parted)) {
    remove('notifications', to, id);
  }

  [userId, ...parted].forEach(tell);
}
