import { admit, type Admission } from '@/db/bulk/admission';
import { countIn, inBatches } from '@/db/bulk/batches';
import type { Arrival, Counts, Progress, Survey } from '@/db/bulk/bulk.types';
import type { Line } from '@/db/bulk/receipts';
import { workoutKey, workoutOf, type Bundle, type Entry } from '@/db/bundle';
import type { Records } from '@/db/records';
import { locate, type Located } from '@/db/replica';
import { lastStampOf } from '@/db/stamps';
import { idSchema } from '@ironcue/domain/fields';
import { RESOURCE_SCHEMAS, RESOURCES } from '@ironcue/domain/sync/resources';

interface Options extends Progress {
  now: string;
  note?(lines: Line[]): Promise<void>;
}

function parentsFirst(arrivals: Arrival[]): Located[] {
  return RESOURCES.flatMap(name =>
    arrivals.filter(({ resource }) => resource === name)
  ).flatMap(arrival => locate(arrival as Entry) ?? []);
}

function isHeartRate({ resource }: Pick<Entry, 'resource'>): boolean {
  return resource === 'heart-rate-chunks';
}

function checked({ entry: { resource, id, updatedAt, data } }: Located): Entry {
  return {
    resource,
    id: idSchema.parse(id),
    updatedAt,
    data: RESOURCE_SCHEMAS[resource].parse(data)
  };
}

/** Kept under a key of its own, for a workout that is not here. */
async function isOrphan(
  records: Records,
  { key, entry: { data } }: Located
): Promise<boolean> {
  const home = data && 'sessionId' in data ? workoutKey(data.sessionId) : key;

  return home !== key && !workoutOf(await records.read(home));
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
  const found: Survey = { fresh: {}, deletedWorkouts: 0 };

  async function look([key, items]: [string, Located[]]): Promise<void> {
    const offered = items.map(({ entry }) => entry);
    const admission = admit(await records.read(key), offered, now);

    admission.fresh.forEach(({ resource }) => countIn(found.fresh, resource));
    found.deletedWorkouts += Number(admission.deletedByHand);
  }

  await inBatches(parentsFirst(arrivals), async batch => {
    await Promise.all([...batch].map(look));
  });

  return found;
}

export async function add(
  records: Records,
  arrivals: Arrival[],
  { now, note, onProgress }: Options
): Promise<Counts> {
  const added: Counts = {};
  let done = 0;

  async function write(
    batch: Map<string, Located[]>,
    size: number
  ): Promise<void> {
    const offers = new Map<string, Entry[]>();
    const lines: Line[] = [];

    await Promise.all(
      [...batch].map(async ([key, items]) => {
        if (items[0] && !(await isOrphan(records, items[0]))) {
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
      await records.edit([...offers.keys()], ({ key, before, put }) => {
        const { fresh, dropped } = admit(before, offers.get(key) ?? [], now);

        [...fresh, ...dropped].forEach(put);
        fresh.forEach(({ resource }) => countIn(added, resource));
      });
    }

    done += size;
    onProgress?.(done / arrivals.length);
  }

  await inBatches(
    parentsFirst(arrivals.filter(each => !isHeartRate(each))),
    write
  );
  // Only now can the store say which of their workouts are here.
  await inBatches(parentsFirst(arrivals.filter(isHeartRate)), write);

  return added;
}
