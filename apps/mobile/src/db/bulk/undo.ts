import { countIn, inBatches } from '@/db/bulk/batches';
import { isRemoved, isUntouched, justPast } from '@/db/bulk/bulk-stamps';
import type { Undone, UndoOptions } from '@/db/bulk/bulk.types';
import type { Line } from '@/db/bulk/receipts';
import { isOf, type Entry } from '@/db/bundle';
import type { Draft } from '@/db/draft';
import type { Records } from '@/db/records';
import { lastStampOf } from '@/db/stamps';
import { groupBy } from '@ironcue/domain/collections';
import { RESOURCES } from '@ironcue/domain/sync/resources';

const SAMPLED_WORKOUTS = 10;

function removalOf(held: Entry): Entry {
  return justPast(
    held,
    isOf(held, 'exercises') && held.data
      ? { ...held.data, archived: true }
      : null
  );
}

function takeBack(
  draft: Draft,
  { resource, id, stamp }: Line,
  used: ReadonlySet<string>
): keyof Undone | null {
  const held = draft.get(resource, id);

  if (!held || isRemoved(held)) {
    return null;
  }

  const watched = resource === 'sessions' ? draft.before : [held];

  if (used.has(id) || watched.some(entry => lastStampOf(entry) > stamp)) {
    return 'kept';
  }

  draft.put(removalOf(held));

  return 'removed';
}

/** Judged by its oldest workouts, which overlapping exports share. */
export async function isUndone(
  records: Records,
  lines: Line[]
): Promise<boolean> {
  const workouts = lines.filter(({ resource }) => resource === 'sessions');

  for (const { key, stamp } of workouts.slice(0, SAMPLED_WORKOUTS)) {
    const held = (await records.read(key)).find(each => isOf(each, 'sessions'));

    if (held && isRemoved(held) && isUntouched(held, stamp)) {
      return true;
    }
  }

  return false;
}

/** Children first. Safe to repeat after a kill. */
export async function undo(
  records: Records,
  lines: Line[],
  { inUse, onProgress }: UndoOptions
): Promise<Undone> {
  const undone: Undone = { removed: {}, kept: {} };
  let done = 0;

  for (const resource of [...RESOURCES].reverse()) {
    const own = groupBy(
      lines.filter(line => line.resource === resource),
      line => line.key
    );
    const used = await inUse(resource);

    await inBatches(own, async (batch, size) => {
      await records.edit([...batch.keys()], draft => {
        for (const line of batch.get(draft.key) ?? []) {
          const outcome = takeBack(draft, line, used);

          if (outcome) {
            countIn(undone[outcome], resource);
          }
        }
      });
      done += size;
      onProgress?.(done / lines.length);
    });
  }

  return undone;
}
