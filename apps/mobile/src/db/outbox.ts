import {
  holdsActiveSession,
  partsOf,
  recordsOf,
  type Bundle,
  type Entry
} from '@/db/bundle';
import { readBundle, type Follower, type InTurn } from '@/db/records';
import { inSlices } from '@/db/slices';
import { allWritten, type Values } from '@/db/values';
import { RESOURCES } from '@ironcue/domain/sync/resources';

/** One pointer for each key that may hold an unsent change. */
const POINTER_KEYS = 'unsent/';

/** Of each resource: the workout in progress, the rest, and imported ones. */
const LANES = 3;

interface Tally {
  unsent: number;
  /** Where the key waits, if it has something to send. */
  lane?: Set<string>;
}

export interface Outbox extends Follower {
  /** Finds what earlier runs left unsent. Opening the store does not wait for it. */
  load(): Promise<void>;
  /** Has the next `load` count again. */
  forget(): void;
  unsent(): number;
  setAside(): { key: string; entry: Entry }[];
  /** Parents first, and the workout in progress ahead of any backlog, an import's last. */
  sendableKeys(most?: number): string[];
}

/** The sets of a session that is set aside wait for it. */
export function sendableIn(bundle: Bundle): Entry[] {
  return bundle.some(
    ({ resource, unsent }) => resource === 'sessions' && unsent?.error
  )
    ? []
    : bundle.filter(({ unsent }) => unsent && !unsent.error);
}

function hasUnsent(bundle: Bundle): boolean {
  return bundle.some(({ unsent }) => unsent);
}

function laneOf(key: string, bundle: Bundle): number {
  const imported = recordsOf(bundle, 'sessions')[0]?.origin === 'imported';
  const wait = 1 - Number(holdsActiveSession(bundle)) + Number(imported);

  return RESOURCES.indexOf(partsOf(key)[0]) * LANES + wait;
}

export function createOutbox(values: Values, inTurn: InTurn): Outbox {
  /** Every key here has its pointer on disk. */
  const tallies = new Map<string, Tally>();
  // Kept up to date, so that no request of a long push goes through the whole backlog.
  const lanes = Array.from(
    { length: RESOURCES.length * LANES },
    () => new Set<string>()
  );
  const refused = new Map<string, Entry[]>();
  let total = 0;
  let loaded = false;

  async function count(key: string, bundle: Bundle): Promise<void> {
    const unsent = bundle.filter(entry => entry.unsent);
    const setAside = unsent.filter(entry => entry.unsent?.error);
    const lane =
      sendableIn(bundle).length > 0 ? lanes[laneOf(key, bundle)] : undefined;
    const tally = { unsent: unsent.length - setAside.length, lane };
    const was = tallies.get(key);

    total += tally.unsent - (was?.unsent ?? 0);

    if (lane !== was?.lane) {
      was?.lane?.delete(key);
      lane?.add(key);
    }

    if (setAside.length > 0) {
      refused.set(key, setAside);
    } else {
      refused.delete(key);
    }

    // A workout in progress keeps its pointer, so that a tick is one write.
    if (unsent.length > 0 || holdsActiveSession(bundle)) {
      tallies.set(key, tally);
    } else {
      tallies.delete(key);
      await values.write(POINTER_KEYS + key, undefined);
    }
  }

  async function recount(pointer: string): Promise<void> {
    const key = pointer.slice(POINTER_KEYS.length);

    await count(key, await readBundle(values, key));
  }

  return {
    async load() {
      if (loaded) {
        return;
      }

      const pointers = await values.keys(POINTER_KEYS);

      loaded = true;
      await inSlices(pointers, slice =>
        inTurn(() => allWritten(slice.map(recount))).catch(() => {
          // The other keys still go out, and the next load tries this one again.
          loaded = false;
        })
      );
    },
    forget() {
      [tallies, refused, ...lanes].forEach(each => each.clear());
      total = 0;
      loaded = false;
    },
    unsent: () => total,
    setAside: () =>
      [...refused].flatMap(([key, entries]) =>
        entries.map(entry => ({ key, entry }))
      ),
    sendableKeys(most = Infinity) {
      const keys: string[] = [];

      for (const lane of lanes) {
        for (const key of lane) {
          if (keys.push(key) >= most) {
            return keys;
          }
        }
      }

      return keys;
    },
    prepare: revisions =>
      allWritten(
        revisions
          .filter(({ key, after }) => !tallies.has(key) && hasUnsent(after))
          .map(({ key }) => values.write(POINTER_KEYS + key, true))
      ),
    async follow(revisions, topics) {
      if (
        revisions.some(({ before, after }) => [before, after].some(hasUnsent))
      ) {
        topics.add('outbox');
      }

      await allWritten(
        revisions
          .filter(({ key, after }) => tallies.has(key) || hasUnsent(after))
          .map(({ key, after }) => count(key, after))
      );
    }
  };
}
