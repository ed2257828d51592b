import type { Entry } from '@/db/bundle';
import { locate, type Located, type Replica } from '@/db/replica';
import { lastStampOf } from '@/db/stamps';
import { entryOf, type Exchange } from '@/sync/exchange';
import type { Clock } from '@ironcue/domain/clock';
import { LIMITS } from '@ironcue/domain/limits';
import { resolveWrite } from '@ironcue/domain/sync/conflicts';
import { pullReplySchema } from '@ironcue/domain/sync/protocol';

/** An unsent change gives way only where the server would keep none of it. */
function afterPull({ entry: pulled }: Located, held: Entry | undefined): Entry {
  return held?.unsent && resolveWrite(pulled.resource, pulled, held) !== pulled
    ? { ...held, unsent: { ...held.unsent, acceptedAt: lastStampOf(pulled) } }
    : pulled;
}

/** Resolves to whether there is more to pull. */
export async function pullPage(
  replica: Replica,
  exchange: Exchange,
  clock: Clock
): Promise<boolean> {
  const from = await replica.position();
  const { changes, cursor, epoch, hasMore } = await exchange({
    method: 'GET',
    path: '/sync/pull',
    query: { cursor: from.cursor, limit: LIMITS.pageSize },
    reply: pullReplySchema
  });
  const pulled = changes.flatMap(change => {
    const entry = entryOf(change);

    return (entry && locate(entry, change.parentId)) ?? [];
  });

  // The server was restored from a backup, and may lack anything held here.
  if (from.epoch !== undefined && from.epoch !== epoch) {
    await replica.markAllUnsent();
  }

  await replica.merge(pulled, afterPull);
  // A pull from the top brings every server-written record that still exists.
  await replica.receive(changes, !from.cursor || from.epoch !== epoch);

  // Last, so that a kill before this line only repeats the page.
  const advanced = await replica.advance(from, {
    cursor,
    epoch,
    lastSyncedAt: hasMore ? from.lastSyncedAt : clock.now().toISOString()
  });

  return hasMore || !advanced;
}
