import { DELETED_USER_ID } from '@ironcue/domain/accounts/user';
import type { Context } from '@server/context';
import { writeAsServer } from '@server/features/sync/server-write.service';
import type { ServerWrite } from '@server/features/sync/sync.types';
import {
  findTraceHolders,
  findTraces
} from '@server/features/users/traces.repository';

async function forget(
  { tx, put, remove }: ServerWrite,
  holderId: string,
  userId: string
): Promise<void> {
  const trainerId = DELETED_USER_ID;
  const nobody = { authorId: DELETED_USER_ID, authorName: '' };

  for (const held of await findTraces(tx, 'assignments', holderId, userId)) {
    put('assignments', holderId, { ...held, trainerId });
  }

  for (const held of await findTraces(tx, 'comments', holderId, userId)) {
    put('comments', holderId, {
      ...held,
      trainerId,
      ...(held.authorId === userId && nobody)
    });
  }

  for (const held of await findTraces(tx, 'notifications', holderId, userId)) {
    remove('notifications', holderId, held.id);
  }
}

/** Takes a user's id and name out of other people's records, and so off their devices too. */
export async function removeTraces(
  context: Context,
  userId: string
): Promise<void> {
  for (const holderId of await findTraceHolders(context.db, userId)) {
    await writeAsServer(context, [holderId], write =>
      forget(write, holderId, userId)
    );
  }
}
