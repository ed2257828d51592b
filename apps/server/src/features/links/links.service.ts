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
import { writeWithin } from '@server/features/sync/server-write.service';
import type { ServerWrite } from '@server/features/sync/sync.types';
import { dateIn } from '@server/lib/local-date';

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

async function part(write: ServerWrite, client: LinkedClient): Promise<void> {
  const { tx, now, remove, tell } = write;
  const { trainerId } = client.link;

  for (const { id } of await findNotYetDue(
    tx,
    client,
    dateIn(client.timeZone, now)
  )) {
    remove('assignments', client.userId, id);
  }

  for (const id of await findToldOf(tx, client)) {
    remove('notifications', trainerId, id);
  }

  tell(client.userId);
  tell(trainerId);
}

/** The clients' accounts must be locked, and then their counters and their trainers'. */
export async function endLinks(
  write: ServerWrite,
  clientIds: string[]
): Promise<void> {
  for (const client of (await findPeople(write.tx, clientIds)).filter(
    isLinked
  )) {
    await part(write, client);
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
      endLinks(write, [clientId])
    );
  });

  announce();
}
