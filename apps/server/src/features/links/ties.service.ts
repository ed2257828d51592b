import type { Context } from '@server/context';
import type { Transaction } from '@server/db/client';
import { deletePosts } from '@server/features/feed/posts.repository';
import { findAcquaintanceIds } from '@server/features/friends/friendships.repository';
import { partFrom } from '@server/features/friends/parting.service';
import { lockLinks } from '@server/features/links/links.repository';
import { endLinks } from '@server/features/links/links.service';
import { lockCounters } from '@server/features/sync/counter.repository';
import {
  writeWithin,
  type Saved
} from '@server/features/sync/server-write.service';

/**
 * Parts a user from their trainer, clients and friends, and takes down their
 * feed items. Blocks stay, or a reset would be a way out of one.
 */
export async function cutTies(
  context: Context,
  tx: Transaction,
  userId: string
): Promise<Saved> {
  const links = await lockLinks(tx, userId);
  const everyone = [
    userId,
    ...links.flatMap(({ clientId, trainerId }) => [clientId, trainerId]),
    ...(await findAcquaintanceIds(tx, userId))
  ];

  return writeWithin(context, tx, everyone, async write => {
    // Someone may have asked just before the lock.
    const otherIds = await findAcquaintanceIds(tx, userId);

    await lockCounters(tx, [userId, ...otherIds]);
    await endLinks(
      context,
      write,
      userId,
      links.map(({ clientId }) => clientId)
    );
    await deletePosts(tx, userId);
    await partFrom(write, userId, otherIds);
  });
}
