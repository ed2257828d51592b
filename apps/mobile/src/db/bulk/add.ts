import { admit, type Admission } from '@/db/bulk/admission';
import { countIn, inBatches } from '@/db/bulk/batches';
import type { Arrival, Counts, Progress, Survey } from '@/db/bulk/bulk.types';
import type { Line } from '@/db/bulk/receipts';
import {
  isOf,
  workoutKey,
  workoutOf,
  type Bundle,
  type Entry
} from '@/db/bundle';
import type { Records } from '@/db/records';
import { locate, type Located } from '@/db/replica';
import { lastStampOf } from '@/db/stamps';
import { pause } from '@/lib/pause';
import { idSchema } from '@ironcue/domain/fields';
import { RESOURCE_SCHEMAS, RESOURCES } from '@ironcue/domain/sync/resources';

const PLACED_AT_ONCE = 5000;

interface Options extends Progress {
  now: string;
  note?(lines: Line[]): Promise<void>;
}

function isHeartRate({ resource }: Entry): boolean {
  return resource === 'heart-rate-chunks';
}

/** Heart rate has batches of its own, once the fate of its workouts is known. */
async function parentsFirst(
  arrivals: Arrival[],
  task: (batch: Map<string, Located[]>, size: number) => Promise<void>
): Promise<void> {
  const parents = new Map<string, Located[]>();
  const heartRate = new Map<string, Located[]>();
  let placed = 0;

  for (const name of RESOURCES) {
    for (const arrival of arrivals.filter(each => each.resource === name)) {
      const item = locate(arrival as Entry)!;
      const groups = isHeartRate(item.entry) ? heartRate : parents;
      const group = groups.get(item.key) ?? [];

      group.push(item);
      groups.set(item.key, group);

      if (++placed % PLACED_AT_ONCE === 0) {
        await pause();
      }
    }
  }

  await inBatches(parents, task);
  await inBatches(heartRate, task);
}

function checked({ entry: { resource, id, updatedAt, data } }: Located): Entry {
  return {
    resource,
    id: idSchema.parse(id),
    updatedAt,
    data: RESOURCE_SCHEMAS[resource].parse(data)
  };
}

/** The key of the workout that these belong to, if they are heart rate. */
function homeOf([first]: Located[]): string | null {
  return first && isOf(first.entry, 'heart-rate-chunks') && first.entry.data
    ? workoutKey(first.entry.data.sessionId)
    : null;
}

function linesOf(
  key: string,
  bundle: Bundle,
  { fresh, dropped }: Admission
): Line[] {
  const session = fresh.find(({ resource }) => resource === 'sessions');

  if (!session) {
    // Heart rate goes with its workout, which an undo may have to keep.
    return fresh
      .filter(entry => !isHeartRate(entry))
      .map(({ resource, id, updatedAt }) => ({
        key,
        resource,
        id,
        stamp: updatedAt
      }));
  }

  const stamp = [...bundle, ...fresh, ...dropped]
    .map(lastStampOf)
    .reduce((a, b) => (a > b ? a : b));

  return [{ key, resource: 'sessions', id: session.id, stamp }];
}

export async function survey(
  records: Records,
  arrivals: Arrival[],
  now: string
): Promise<Survey> {
  const fresh: Counts = {};
  const deleted = new Set<string | null>();

  async function look([key, items]: [string, Located[]]): Promise<void> {
    const offered = items.map(({ entry }) => entry);
    const admission = admit(await records.read(key), offered, now);

    if (admission.deletedByHand) {
      deleted.add(key);
    } else if (!deleted.has(homeOf(items))) {
      admission.fresh.forEach(({ resource }) => countIn(fresh, resource));
    }
  }

  await parentsFirst(arrivals, async batch => {
    await Promise.all([...batch].map(look));
  });

  return { fresh, deletedWorkouts: deleted.size };
}

export async function add(
  records: Records,
  arrivals: Arrival[],
  { now, note, onProgress }: Options
): Promise<Counts> {
  const added: Counts = {};
  let done = 0;

  await parentsFirst(arrivals, async (batch, size) => {
    const offers = new Map<string, Entry[]>();
    const lines: Line[] = [];

    await Promise.all(
      [...batch].map(async ([key, items]) => {
        const home = homeOf(items);

        if (!home || workoutOf(await records.read(home))) {
          const bundle = await records.read(key);
          const offered = items.map(checked);

          offers.set(key, offered);
          lines.push(...linesOf(key, bundle, admit(bundle, offered, now)));
        }
      })
    );

    // The receipt goes first, so that a kill leaves nothing that an undo misses.
    if (lines.length > 0) {
      await note?.(lines);
    }

    done += size;
    await records.edit(
      [...offers.keys()],
      ({ key, before, put }) => {
        const { fresh, dropped } = admit(before, offers.get(key) ?? [], now);

        [...fresh, ...dropped].forEach(put);
        fresh.forEach(({ resource }) => countIn(added, resource));
      },
      done < arrivals.length
    );
    onProgress?.(done / arrivals.length);
  });

  return added;
}
