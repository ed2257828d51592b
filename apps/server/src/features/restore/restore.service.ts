import type { Context } from '@server/context';
import {
  deleteAllSecrets,
  endAllSharing,
  insertRestore,
  listRestores,
  renewAllEpochs
} from '@server/features/restore/restore.repository';
import { markDeleted } from '@server/features/users/users.repository';
import { digest } from '@server/lib/digest';

function digestOf(id: string): string {
  return digest(id.toLowerCase());
}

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
    await insertRestore(tx, clock.now(), deletedIds.map(digestOf));

    return markDeleted(tx, deletedIds, clock.now());
  });

  events.emit('allSignInsEnded');

  return deleted;
}

/** A lost account has left no row, so the device that holds its log says when it was made. */
export async function wasLost(
  { db }: Context,
  id: string,
  createdAt: Date
): Promise<boolean> {
  const restores = await listRestores(db);

  return (
    restores.some(
      ({ lostAfter, restoredAt }) =>
        lostAfter < createdAt && createdAt < restoredAt
    ) && !restores.some(({ deleted }) => deleted.includes(digestOf(id)))
  );
}
