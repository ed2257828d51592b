import type {
  BlockedUser,
  BlockRequest
} from '@ironcue/domain/social/friendship';
import type { Context } from '@server/context';
import {
  deleteBlock,
  findBlocked,
  insertBlock,
  isBlocked
} from '@server/features/friends/blocks.repository';
import { readFriendship } from '@server/features/friends/friends.service';
import { writeWithNamed } from '@server/features/friends/members.service';
import { partFrom } from '@server/features/friends/parting.service';
import { writeAsServer } from '@server/features/sync/server-write.service';
import type { ServerWrite } from '@server/features/sync/sync.types';

export function listBlocked(
  { db }: Context,
  userId: string
): Promise<BlockedUser[]> {
  return findBlocked(db, userId);
}

/** To the other person it looks like a decline or an unfriending. */
export async function block(
  context: Context,
  userId: string,
  whom: BlockRequest
): Promise<void> {
  async function shutOut(write: ServerWrite, blockedId: string): Promise<void> {
    await insertBlock(write.tx, { userId, blockedId });
    await partFrom(write, userId, [blockedId]);
  }

  if ('username' in whom) {
    return writeWithNamed(context, userId, whom.username, shutOut);
  }

  const { user } = await readFriendship(context.db, userId, {
    id: whom.friendshipId
  });

  return writeAsServer(context, [userId, user.id], write =>
    shutOut(write, user.id)
  );
}

/** A request made during the block is dropped unseen. */
export async function unblock(
  context: Context,
  userId: string,
  blockedId: string
): Promise<void> {
  if (await isBlocked(context.db, { userId, blockedId })) {
    await writeAsServer(context, [userId, blockedId], async write => {
      if (await deleteBlock(write.tx, { userId, blockedId })) {
        await partFrom(write, userId, [blockedId]);
      }
    });
  }
}
