import type { HeartRatePull, PullReply } from '@ironcue/domain/sync/protocol';
import type { Context } from '@server/context';
import {
  endEpoch,
  noteSync,
  withCountersLocked
} from '@server/features/sync/counter.repository';
import {
  readChanges,
  type ChangePage
} from '@server/features/sync/pull.repository';
import { readCursor, writeCursor, type PageQuery } from '@server/lib/cursor';
import { z } from 'zod';

const positionSchema = z.tuple([z.string(), z.int().min(0)]);

/** Close enough for "not synced since", and most pulls write nothing. */
const SYNC_NOTED_EVERY_MS = 5 * 60_000;

export async function pullChanges(
  { db, clock }: Context,
  userId: string,
  {
    cursor,
    limit,
    heartRate = 'with'
  }: PageQuery & { heartRate?: HeartRatePull }
): Promise<PullReply> {
  async function pageAfter(after: number): Promise<ChangePage> {
    const wanted = { userId, after, limit, heartRate };
    // Locking makes a new user's counter, and with it their epoch.
    const page =
      (await readChanges(db, wanted)) ??
      (await withCountersLocked(db, [userId], tx => readChanges(tx, wanted)));

    return page!;
  }

  const [epoch, after = 0] = readCursor(cursor, positionSchema) ?? [];
  let page = await pageAfter(after);

  if (epoch === page.epoch && after > page.latest) {
    // The database has gone back in time, as to a disk snapshot.
    await endEpoch(db, userId, epoch);
    page = await pageAfter(0);
  } else if (after > 0 && epoch !== page.epoch) {
    page = await pageAfter(0);
  }

  const now = clock.now();

  if (now.getTime() - (page.syncedAt?.getTime() ?? 0) >= SYNC_NOTED_EVERY_MS) {
    await noteSync(db, userId, now);
  }

  return {
    changes: page.changes,
    cursor: writeCursor([page.epoch, page.reached]),
    epoch: page.epoch,
    hasMore: page.reached < page.latest,
    heartRateLeftOut: page.leftOut || undefined,
    serverTime: now.toISOString()
  };
}
