import { isOf, partsOf, type Entry } from '@/db/bundle';
import type { Located, Replica } from '@/db/replica';
import { LIMITS } from '@ironcue/domain/limits';
import type { Change } from '@ironcue/domain/sync/protocol';
import { RESOURCES } from '@ironcue/domain/sync/resources';

// Well under the server's limit, so that it also gets through a weak signal.
const BATCH_BYTES = LIMITS.requestBytes / 4;

const encoder = new TextEncoder();

export function changeOf({ resource, id, updatedAt, data }: Entry): Change {
  return { resource, id, updatedAt, data };
}

/**
 * Parents first. Within a resource, what makes room goes first: a deleted set
 * before a new one, a finished session before the next one's start.
 */
function inSendingOrder(a: Entry, b: Entry): number {
  const takesRoom = (entry: Entry): boolean =>
    isOf(entry, 'sessions')
      ? entry.data?.state === 'active'
      : entry.data !== null;

  return (
    RESOURCES.indexOf(a.resource) - RESOURCES.indexOf(b.resource) ||
    Number(takesRoom(a)) - Number(takesRoom(b))
  );
}

function holdsHeartRate(key: string): boolean {
  return partsOf(key)[0] === 'heart-rate-chunks';
}

async function gather(replica: Replica, limit: number): Promise<Located[]> {
  const batch: Located[] = [];
  let bytes = 0;

  for (const key of replica.outbox.sendableKeys(limit)) {
    // Heart rate comes last and travels alone, so no set waits for its bytes.
    if (batch[0] && holdsHeartRate(key) && !holdsHeartRate(batch[0].key)) {
      break;
    }

    for (const entry of (await replica.sendable(key)).sort(inSendingOrder)) {
      bytes += encoder.encode(JSON.stringify(changeOf(entry))).length;

      if (batch.length === limit || (batch.length > 0 && bytes > BATCH_BYTES)) {
        return batch;
      }

      batch.push({ key, entry });
    }
  }

  return batch;
}

export async function nextBatch(
  replica: Replica,
  limit: number
): Promise<Located[]> {
  return (await gather(replica, limit)).sort((a, b) =>
    inSendingOrder(a.entry, b.entry)
  );
}
