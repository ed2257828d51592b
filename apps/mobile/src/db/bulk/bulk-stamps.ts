import { isOf, type Entry } from '@/db/bundle';
import { lastStampOf } from '@/db/stamps';

// A tombstone carries nothing but its stamp. An undo and an import after it
// each move the record's given stamp on by 1 ms, whereas the user's own delete
// has the time of day. So any device can tell them apart, and any edit made
// elsewhere outranks both.

const WINDOW_MS = 200;

/** In place of a stamp in the future, which the server would have replaced. */
const LONG_AGO = '2000-01-01T00:00:00.000Z';

export function notAhead(stamp: string, now: string): string {
  return stamp > now ? LONG_AGO : stamp;
}

/** An exercise is archived instead, as an offline device may be logging it. */
export function isRemoved(entry: Entry): boolean {
  return !entry.data || (isOf(entry, 'exercises') && entry.data.archived);
}

export function wasUndone(held: Entry, given: string): boolean {
  return (
    isRemoved(held) && held.updatedAt !== given && isUntouched(held, given)
  );
}

/** Whether only imports and undos have written the record. */
export function isUntouched(held: Entry, given: string): boolean {
  return [given, LONG_AGO].some(stamp => {
    const moved = Date.parse(held.updatedAt) - Date.parse(stamp);

    return moved >= 0 && moved < WINDOW_MS;
  });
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
