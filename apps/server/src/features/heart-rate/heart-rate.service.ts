import type { Context } from '@server/context';
import { findOrphanedChunks } from '@server/features/heart-rate/heart-rate.repository';
import { withCountersLocked } from '@server/features/sync/counter.repository';
import { writeResource } from '@server/features/sync/write.service';

// Long enough for an undo, or a Finish from a device that was offline.
const GRACE_MS = 30 * 86_400_000;

/** Deletes them through sync, so that devices drop their copies too. */
export async function dropOrphanedHeartRate({
  db,
  clock,
  events
}: Context): Promise<void> {
  const now = clock.now();
  const before = new Date(now.getTime() - GRACE_MS);
  const found = await findOrphanedChunks(db, before);

  for (const userId of new Set(found.map(chunk => chunk.userId))) {
    await withCountersLocked(db, [userId], async tx => {
      // Read again under the lock: the session may just have come back.
      const deletions = (await findOrphanedChunks(tx, before, userId)).map(
        ({ id }) => ({ id, updatedAt: now.toISOString(), data: null })
      );

      await writeResource(tx, userId, 'heart-rate-chunks', deletions, now);
    });
    events.emit('recordsChanged', { userId });
  }
}
