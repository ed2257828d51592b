import type { Counts } from '@/db/bulk/bulk.types';
import { pause } from '@/lib/pause';
import type { Resource } from '@ironcue/domain/sync/resources';

const BATCH_ITEMS = 600;
const BATCH_KEYS = 40;

/** A key's items stay in one batch, so a workout is written whole or not at all. */
export async function inBatches<Item>(
  byKey: Map<string, Item[]>,
  task: (batch: Map<string, Item[]>, size: number) => Promise<void>
): Promise<void> {
  let batch = new Map<string, Item[]>();
  let size = 0;

  for (const [key, group] of byKey) {
    if (size >= BATCH_ITEMS || batch.size === BATCH_KEYS) {
      await task(batch, size);
      await pause();
      batch = new Map();
      size = 0;
    }

    batch.set(key, group);
    size += group.length;
  }

  if (size > 0) {
    await task(batch, size);
  }
}

export function countIn(counts: Counts, resource: Resource): void {
  counts[resource] = (counts[resource] ?? 0) + 1;
}
