import { LIMITS } from '@ironcue/domain/limits';
import { Refusal } from '@ironcue/domain/problems';
import { relationOf, type Friendship } from '@ironcue/domain/social/friendship';
import type { Context } from '@server/context';
import type { Executor } from '@server/db/prepared';
import { isBlocked } from '@server/features/friends/blocks.repository';
import {
  countFriends,
  countSent,
  findFriendships,
  insertRequest,
  markAccepted
} from '@server/features/friends/friendships.repository';
import { writeWithNamed } from '@server/features/friends/members.service';
import { notifyOnce, withdraw } from '@server/features/friends/notices.service';
import { partFrom } from '@server/features/friends/parting.service';
import { writeAsServer } from '@server/features/sync/server-write.service';
import type { ServerWrite } from '@server/features/sync/sync.types';

// A friendship changes only under the counters of both its people.

export function listFriendships(
  { db }: Context,
  userId: string
): Promise<Friendship[]> {
  return findFriendships(db, userId);
}

export async function readFriendship(
  db: Executor,
  userId: string,
  which: { id: string } | { otherId: string }
): Promise<Friendship> {
  const [friendship] = await findFriendships(db, userId, which);

  if (!friendship) {
    throw new Refusal('not_found');
  }

  return friendship;
}

async function accept(
  context: Context,
  write: ServerWrite,
  { id, fromId, toId }: Friendship
): Promise<void> {
  for (const userId of [fromId, toId]) {
    if ((await countFriends(write.tx, userId)) >= LIMITS.friends) {
      throw new Refusal('too_many_friends');
    }

    write.tell(userId);
  }

  await markAccepted(write.tx, id);
  await withdraw(write, { to: toId, fromId, event: { kind: 'friendRequest' } });
  await notifyOnce(context, write, {
    to: fromId,
    fromId: toId,
    event: { kind: 'friendAccepted' }
  });
}

async function ask(
  context: Context,
  write: ServerWrite,
  fromId: string,
  toId: string
): Promise<void> {
  const { tx, now } = write;

  if ((await countFriends(tx, fromId)) >= LIMITS.friends) {
    throw new Refusal('too_many_friends', 'username');
  }

  if ((await countSent(tx, fromId)) >= LIMITS.openFriendRequests) {
    throw new Refusal('too_many_friend_requests', 'username');
  }

  await insertRequest(tx, { fromId, toId, createdAt: now });
  write.tell(fromId);

  if (!(await isBlocked(tx, { userId: toId, blockedId: fromId }))) {
    write.tell(toId);
    await notifyOnce(context, write, {
      to: toId,
      fromId,
      event: { kind: 'friendRequest' }
    });
  }
}

/** Asking someone who has asked you accepts their request. */
export function requestFriendship(
  context: Context,
  userId: string,
  username: string
): Promise<Friendship> {
  return writeWithNamed(context, userId, username, async (write, otherId) => {
    if (await isBlocked(write.tx, { userId, blockedId: otherId })) {
      throw new Refusal('user_blocked', 'username');
    }

    const [known] = await findFriendships(write.tx, userId, { otherId });

    if (!known) {
      await ask(context, write, userId, otherId);
    } else if (relationOf(known, userId) === 'received') {
      await accept(context, write, known);
    } else {
      throw new Refusal(
        known.status === 'accepted' ? 'already_friends' : 'request_repeated',
        'username'
      );
    }

    return readFriendship(write.tx, userId, { otherId });
  });
}

export async function acceptFriendship(
  context: Context,
  userId: string,
  id: string
): Promise<Friendship> {
  const { user } = await readFriendship(context.db, userId, { id });

  return writeAsServer(context, [userId, user.id], async write => {
    const friendship = await readFriendship(write.tx, userId, { id });
    const relation = relationOf(friendship, userId);

    if (relation === 'sent') {
      throw new Refusal('forbidden');
    }

    if (relation === 'received') {
      await accept(context, write, friendship);
    }

    return { ...friendship, status: 'accepted' };
  });
}

/** Declines, cancels or unfriends. */
export async function endFriendship(
  context: Context,
  userId: string,
  id: string
): Promise<void> {
  const { user } = await readFriendship(context.db, userId, { id });

  await writeAsServer(context, [userId, user.id], write =>
    partFrom(write, userId, [user.id])
  );
}
