import { heartRateKey, recordsOf } from '@/db/bundle';
import type { Records } from '@/db/records';
import { inSlices } from '@/db/slices';
import type { Stamps } from '@/db/stamps';
import type { HeartRate, LocalValue, LocalValues } from '@/db/store.types';
import { groupBy } from '@ironcue/domain/collections';
import { idSchema } from '@ironcue/domain/fields';
import {
  heartRateChunkSchema,
  unpackSamples,
  type HeartRateChunk
} from '@ironcue/domain/heart-rate/chunk';

/** The chunk being recorded. It is saved every few seconds, and synced only once closed. */
export const OPEN_CHUNK: LocalValue<HeartRateChunk | null> = {
  key: 'open-heart-rate-chunk',
  schema: heartRateChunkSchema.extend({ id: idSchema }).nullable(),
  initial: null
};

export function createHeartRate(
  records: Records,
  stamps: Stamps,
  local: LocalValues
): HeartRate {
  async function chunks(sessionId: string): Promise<HeartRateChunk[]> {
    // In this order, a chunk that is closed meanwhile is still found.
    const open = await local.get(OPEN_CHUNK);
    const closed = recordsOf(
      await records.read(heartRateKey(sessionId)),
      'heart-rate-chunks'
    );

    return open?.sessionId === sessionId
      ? [...closed.filter(({ id }) => id !== open.id), open]
      : closed;
  }

  return {
    chunks,
    samples: async sessionId => unpackSamples(await chunks(sessionId)),
    put(added) {
      const byKey = groupBy(added, ({ sessionId }) => heartRateKey(sessionId));

      return inSlices([...byKey.keys()], keys =>
        records.edit(keys, draft => {
          for (const chunk of byKey.get(draft.key) ?? []) {
            stamps.write(draft, 'heart-rate-chunks', chunk.id, chunk);
          }
        })
      );
    }
  };
}
