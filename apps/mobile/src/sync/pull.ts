import type { Entry } from '@/db/bundle';
import { locate, type Located, type Replica } from '@/db/replica';
import { lastStampOf } from '@/db/stamps';
import { entryOf, type Exchange } from '@/sync/exchange';
import type { Clock } from '@ironcue/domain/clock';
import { LIMITS } from '@ironcue/domain/limits';
import { resolveWrite } from '@ironcue/domain/sync/conflicts';
import {
  pullReplySchema,
  type HeartRatePull,
  type PullReply
} from '@ironcue/domain/sync/protocol';

/** An unsent change gives way only where the server would keep none of it. */
function afterPull({ entry: pulled }: Located, held: Entry | undefined): Entry {
  return held?.unsent && resolveWrite(pulled.resource, pulled, held) !== pulled
    ? { ...held, unsent: { ...held.unsent, acceptedAt: lastStampOf(pulled) } }
    : pulled;
}

async function fetchPage(
  exchange: Exchange,
  cursor: string | undefined,
  heartRate: HeartRatePull | undefined
): Promise<PullReply & { pulled: Located[] }> {
  const page = await exchange({
    method: 'GET',
    path: '/sync/pull',
    query: { cursor, limit: LIMITS.pageSize, heartRate },
    reply: pullReplySchema
  });
  const pulled = page.changes.flatMap(change => {
    const entry = entryOf(change);

    return (entry && locate(entry, change.parentId)) ?? [];
  });

  return { ...page, pulled };
}

/** Resolves to whether there is more to pull. */
export async function pullPage(
  replica: Replica,
  exchange: Exchange,
  clock: Clock
): Promise<boolean> {
  const from = await replica.position();
  const skipping = !from.cursor || from.heartRate === 'skipping';
  const { changes, pulled, cursor, epoch, hasMore, heartRateLeftOut } =
    await fetchPage(exchange, from.cursor, skipping ? 'without' : undefined);

  // The server was restored from a backup, and may lack anything held here.
  if (from.epoch !== undefined && from.epoch !== epoch) {
    await replica.markAllUnsent();
  }

  await replica.merge(pulled, afterPull, hasMore);
  // A pull from the top brings every server-written record that still exists.
  await replica.receive(changes, !from.cursor || from.epoch !== epoch);

  // Last, so that a kill before this line only repeats the page.
  const advanced = await replica.advance(from, {
    cursor,
    epoch,
    lastSyncedAt: hasMore ? from.lastSyncedAt : clock.now().toISOString(),
    ...(skipping && {
      heartRate: hasMore ? 'skipping' : heartRateLeftOut && {}
    })
  });

  return hasMore || !advanced;
}

export async function owesHeartRate(replica: Replica): Promise<boolean> {
  return typeof (await replica.position()).heartRate === 'object';
}

/** One page of the chunks that a pull from the top skipped. */
export async function pullHeartRatePage(
  replica: Replica,
  exchange: Exchange
): Promise<void> {
  const from = await replica.position();

  if (typeof from.heartRate === 'object') {
    const { pulled, cursor, hasMore } = await fetchPage(
      exchange,
      from.heartRate.cursor,
      'only'
    );

    await replica.merge(pulled, afterPull);
    await replica.advance(from, {
      heartRate: hasMore ? { cursor } : undefined
    });
  }
}
