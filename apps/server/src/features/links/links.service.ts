import { DELETED_USER_ID } from '@ironcue/domain/accounts/user';
import type { LinkedPerson } from '@ironcue/domain/coaching/client';
import { Refusal } from '@ironcue/domain/problems';
import type { Context } from '@server/context';
import { isLinked } from '@server/features/access/access.service';
import type { LinkedClient } from '@server/features/access/access.types';
import {
  findPeople,
  readPerson
} from '@server/features/access/people.repository';
import { findNotYetDue } from '@server/features/assignments/assignments.repository';
import { clearLinks, lockLinks } from '@server/features/links/links.repository';
import { findToldOf } from '@server/features/notifications/notifications.repository';
import { notify } from '@server/features/notifications/notifications.service';
import { writeWithin } from '@server/features/sync/server-write.service';
import type { ServerWrite } from '@server/features/sync/sync.types';
import { dateIn } from '@server/lib/local-date';

const NOBODY = { userId: DELETED_USER_ID, name: '' };

export async function readTrainer(
  { db }: Context,
  userId: string
): Promise<LinkedPerson> {
  const { link } = await readPerson(db, userId);

  if (!link) {
    throw new Refusal('not_found');
  }

  const { name, username } = await readPerson(db, link.trainerId);

  return {
    id: link.trainerId,
    displayName: name,
    username,
    linkedAt: link.linkedAt.toISOString()
  };
}

/** Returns how many workouts it cancelled. */
async function part(write: ServerWrite, client: LinkedClient): Promise<number> {
  const { tx, now, remove, tell } = write;
  const { trainerId } = client.link;
  const upcoming = await findNotYetDue(
    tx,
    client,
    dateIn(client.timeZone, now)
  );

  for (const { id } of upcoming) {
    remove('assignments', client.userId, id);
  }

  for (const id of await findToldOf(tx, client)) {
    remove('notifications', trainerId, id);
  }

  tell(client.userId);
  tell(trainerId);

  return upcoming.length;
}

/**
 * Ends links of `userId`, and tells the other side of each. The clients' accounts
 * must be locked, and then their counters and their trainers'.
 */
export async function endLinks(
  context: Context,
  write: ServerWrite,
  userId: string,
  clientIds: string[]
): Promise<void> {
  for (const client of (await findPeople(write.tx, clientIds)).filter(
    isLinked
  )) {
    const count = await part(write, client);
    const left = client.userId === userId;

    notify(context, write, {
      to: left ? client.link.trainerId : client.userId,
      from: NOBODY,
      event: left ? { kind: 'clientLeft' } : { kind: 'trainerLeft', count }
    });
  }

  await clearLinks(write.tx, clientIds);
}

/** `userId` is the client or their trainer. */
export async function unlink(
  context: Context,
  userId: string,
  clientId: string
): Promise<void> {
  const { announce } = await context.db.transaction(async tx => {
    const [link] = await lockLinks(tx, userId, clientId);

    if (!link) {
      throw new Refusal('not_found');
    }

    return writeWithin(context, tx, [clientId, link.trainerId], write =>
      endLinks(context, write, userId, [clientId])
    );
  });

  announce();
}
