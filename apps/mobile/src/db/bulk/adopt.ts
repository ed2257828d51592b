import { bucketKey, heartRateKey, RECORD_KEYS, type Entry } from '@/db/bundle';
import { OPEN_CHUNK } from '@/db/heart-rate';
import { LOCAL_KEYS } from '@/db/local-values';
import { readBundle, type Records } from '@/db/records';
import type { Located } from '@/db/replica';
import { inSlices } from '@/db/slices';
import { createValues, type Values } from '@/db/values';
import type { KeyValueStore } from '@/services/storage/storage';
import { groupBy } from '@ironcue/domain/collections';
import type { HeartRateChunk } from '@ironcue/domain/heart-rate/chunk';
import { uniqueBodyStatId } from '@ironcue/domain/records/body-stat';
import { resolveWrite } from '@ironcue/domain/sync/conflicts';
import { RESOURCES } from '@ironcue/domain/sync/resources';

function placed(key: string, entry: Entry, ownerId: string): Located {
  if (entry.resource !== 'body-stats') {
    return { key, entry };
  }

  const id = uniqueBodyStatId(entry.id, ownerId);

  return { key: bucketKey(entry.resource, id), entry: { ...entry, id } };
}

async function openChunkIn(values: Values): Promise<Located[]> {
  const chunk = await values.read<HeartRateChunk | null>(
    LOCAL_KEYS + OPEN_CHUNK.key
  );

  return (chunk ? [chunk] : []).map(({ id, ...data }) => ({
    key: heartRateKey(data.sessionId),
    entry: {
      resource: 'heart-rate-chunks',
      id,
      updatedAt: data.startedAt,
      data
    }
  }));
}

async function merge(records: Records, items: Located[]): Promise<void> {
  const byKey = groupBy(items, ({ key }) => key);

  await records.edit([...byKey.keys()], draft => {
    for (const { entry } of byKey.get(draft.key) ?? []) {
      const held = draft.get(entry.resource, entry.id);
      const winner = resolveWrite(entry.resource, held, entry);

      if (winner !== held) {
        draft.put({ ...entry, ...winner, unsent: { acceptedAt: null } });
      }
    }
  });
}

export async function adopt(
  records: Records,
  storage: KeyValueStore,
  ownerId: string
): Promise<void> {
  const values = createValues(storage, () => Promise.resolve());

  // Parents first, since sync sends each slice as it lands.
  for (const resource of RESOURCES) {
    await inSlices(
      await values.keys(`${RECORD_KEYS}${resource}/`),
      async keys => {
        const items = await Promise.all(
          keys.map(async key =>
            (await readBundle(values, key)).map(entry =>
              placed(key, entry, ownerId)
            )
          )
        );

        await merge(records, items.flat());
      }
    );
  }

  await merge(records, await openChunkIn(values));
}
