import type { Context } from '@server/context';
import {
  deleteAllSecrets,
  endAllSharing,
  renewAllEpochs
} from '@server/features/restore/restore.repository';
import { markDeleted } from '@server/features/users/users.repository';

/**
 * A backup may hold access that was later withdrawn, and nothing says which,
 * so all of it ends. Returns how many of `deletedIds` the backup held.
 */
export async function settleRestore(
  { db, clock, events }: Context,
  deletedIds: string[]
): Promise<number> {
  const deleted = await db.transaction(async tx => {
    await renewAllEpochs(tx);
    await deleteAllSecrets(tx);
    await endAllSharing(tx, clock.now());

    return markDeleted(tx, deletedIds, clock.now());
  });

  events.emit('allSignInsEnded');

  return deleted;
}
