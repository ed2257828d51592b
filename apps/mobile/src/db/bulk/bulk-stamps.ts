import { isOf, type Entry } from '@/db/bundle';
import { lastStampOf } from '@/db/stamps';
import { LONG_AGO } from '@ironcue/domain/sync/conflicts';

// A tombstone carries nothing but its stamp. An undo and an import after it
// each move the record's given stamp on by 1 ms, whereas the user's own delete
// has the time of day. So any device can tell them apart, and any edit made
// elsewhere outranks both.

const WINDOW_MS = 200;

/** The server refuses a stamp in the future. */
export function notAhead(stamp: string, now: string): string {
  return stamp > now ? LONG_AGO : stamp;
}

/** An exercise is archived instead, as an offline device may be logging it. */
export function isRemoved(entry: Entry): boolean {
  return !entry.data || (isOf(entry, 'exercises') && entry.data.archived);
}

/** The latest stamp that any file gives this record: a backup's workouts may also have come from a log. */
export function latestGiven(offered: Entry, now: string): string {
  const isRestored = offered.updatedAt === LONG_AGO;

  return notAhead(
    isRestored && isOf(offered, 'sessions') && offered.data
      ? offered.data.startedAt
      : offered.updatedAt,
    now
  );
}

/** Whether only imports and undos have written the record. */
export function isUntouched(held: Entry, given: string): boolean {
  return Date.parse(held.updatedAt) < Date.parse(given) + WINDOW_MS;
}

export function justPast(held: Entry, data: Entry['data']): Entry {
  const last = lastStampOf(held);

  return {
    ...held,
    updatedAt: new Date(Date.parse(last) + 1).toISOString(),
    data,
    unsent: { acceptedAt: held.unsent ? held.unsent.acceptedAt : last }
  };
}
