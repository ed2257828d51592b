import type { Transaction } from '@server/db/client';
import { loadVersions } from '@server/features/sync/load.repository';
import { writeResource } from '@server/features/sync/write.service';
import { findSharedIds } from '@server/features/workouts/workouts.repository';

/**
 * Switches sharing off on all of a user's workouts, under their counter. Each
 * keeps its `updatedAt`, so that an edit still waiting on a device counts.
 */
export async function unshareAll(
  tx: Transaction,
  userId: string,
  now: Date
): Promise<void> {
  const ids = await findSharedIds(tx, userId);
  const { stored } = (await loadVersions(tx, userId, 'sessions', ids))!;
  const writes = [...stored].map(([id, { updatedAt, data }]) => {
    // The choice may have come from a clock that runs ahead.
    const chosenAt = Date.parse(data!.privacyAt ?? updatedAt);
    const privacyAt = new Date(Math.max(now.getTime(), chosenAt + 1));

    return {
      id,
      updatedAt,
      data: { ...data, shared: false, privacyAt: privacyAt.toISOString() }
    };
  });

  await writeResource(tx, userId, 'sessions', writes, now);
}
