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

interface Tally {
  unsent: number;
  sendable: boolean;
  urgency: number;
  setAside: Entry[];
}

export interface Outbox extends Follower {
  /** Finds what earlier runs left unsent. Opening the store does not wait for it. */
  load(): Promise<void>;
  /** Has the next `load` count again. */
  forget(): void;
  unsent(): number;
  setAside(): { key: string; entry: Entry }[];
  /** Parents first, and the workout in progress ahead of any backlog, an import's last. */
  sendableKeys(): string[];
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

function urgencyOf(bundle: Bundle): number {
  const imported = recordsOf(bundle, 'sessions')[0]?.origin === 'imported';

  return Number(holdsActiveSession(bundle)) - Number(imported);
}

export function createOutbox(values: Values, inTurn: InTurn): Outbox {
  /** Every key here has its pointer on disk. */
  const tallies = new Map<string, Tally>();
  let loaded = false;

  async function count(key: string, bundle: Bundle): Promise<void> {
    const unsent = bundle.filter(entry => entry.unsent);
    const setAside = unsent.filter(entry => entry.unsent?.error);
    const active = holdsActiveSession(bundle);

    // A workout in progress keeps its pointer, so that a tick is one write.
    if (unsent.length > 0 || active) {
      tallies.set(key, {
        unsent: unsent.length - setAside.length,
        sendable: sendableIn(bundle).length > 0,
        urgency: urgencyOf(bundle),
        setAside
      });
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
      tallies.clear();
      loaded = false;
    },
    unsent: () =>
      [...tallies.values()].reduce((sum, { unsent }) => sum + unsent, 0),
    setAside: () =>
      [...tallies].flatMap(([key, { setAside }]) =>
        setAside.map(entry => ({ key, entry }))
      ),
    sendableKeys: () =>
      [...tallies]
        .filter(([, { sendable }]) => sendable)
        .map(([key, { urgency }]) => ({
          key,
          urgency,
          rank: RESOURCES.indexOf(partsOf(key)[0])
        }))
        .sort((a, b) => a.rank - b.rank || b.urgency - a.urgency)
        .map(({ key }) => key),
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
