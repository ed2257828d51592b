import type { ActiveSessions } from '@/db/active-sessions';
import {
  holdsActiveSession,
  partsOf,
  RECORD_KEYS,
  WORKOUT_KEYS
} from '@/db/bundle';
import type { HistoryIndex } from '@/db/history/history-index';
import type { Outbox } from '@/db/outbox';
import { movePosition } from '@/db/pull-position';
import { readBundle } from '@/db/records';
import type { Values } from '@/db/values';

const UNREADABLE_KEYS = 'unreadable/';
const NOTE_KEY = 'notes/recover';
const COUNT_KEY = 'notes/unreadable-records';

/** Frees the key, but only once its text is safe under another. */
export async function keepUnreadable(
  values: Values,
  key: string,
  text: string,
  now: Date
): Promise<void> {
  await values.write(`${UNREADABLE_KEYS}${key}/${now.toISOString()}`, text);
  await values.write(NOTE_KEY, true);
  await values.write(key, undefined);
}

export async function countUnreadableRecords(values: Values): Promise<number> {
  return (await values.read<number>(COUNT_KEY)) ?? 0;
}

/**
 * After a value was found unreadable: has the next pull start from the top,
 * and rebuilds what is worked out from the records. False if nothing was due.
 */
export async function recover(
  values: Values,
  outbox: Outbox,
  active: ActiveSessions,
  index: HistoryIndex
): Promise<boolean> {
  if (!(await values.read(NOTE_KEY))) {
    return false;
  }

  outbox.forget();

  const keys = await values.keys(WORKOUT_KEYS);

  for (const key of keys) {
    if (holdsActiveSession(await readBundle(values, key))) {
      await active.note([key]);
    }
  }

  await values.write(
    COUNT_KEY,
    (await values.keys(UNREADABLE_KEYS + RECORD_KEYS)).length
  );
  await movePosition(values, { cursor: undefined });
  await index.rebuild(keys.map(key => partsOf(key)[1]));
  await values.write(NOTE_KEY, undefined);

  return true;
}
