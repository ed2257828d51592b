import {
  isRemoved,
  isUntouched,
  justPast,
  latestGiven,
  notAhead
} from '@/db/bulk/bulk-stamps';
import type { Bundle, Entry } from '@/db/bundle';

export interface Admission {
  /** What the user gains. */
  fresh: Entry[];
  /** Tombstones for sets of an undone import that this one lacks. */
  dropped: Entry[];
  deletedByHand: boolean;
}

function isSession({ resource }: Entry): boolean {
  return resource === 'sessions';
}

function nameOf({ resource, id }: Entry): string {
  return `${resource}/${id}`;
}

/** Which of the entries offered for one key go in, and with what stamps. */
export function admit(
  bundle: Bundle,
  offered: Entry[],
  now: string
): Admission {
  const [heldSession, session] = [bundle, offered].map(entries =>
    entries.find(isSession)
  );
  const untouched = (held: Entry, entry: Entry): boolean =>
    isUntouched(held, latestGiven(session ?? entry, now));
  const returning =
    session && heldSession?.data === null && untouched(heldSession, session);

  if (heldSession?.data === null && !returning) {
    return { fresh: [], dropped: [], deletedByHand: true };
  }

  const unmatched = new Map(bundle.map(entry => [nameOf(entry), entry]));
  const fresh = offered.flatMap(entry => {
    const held = unmatched.get(nameOf(entry));

    unmatched.delete(nameOf(entry));

    if (!held) {
      const updatedAt = notAhead(entry.updatedAt, now);

      return { ...entry, updatedAt, unsent: { acceptedAt: null } };
    }

    // Like Delete, an undo leaves a workout's sets, perhaps in the wrong unit.
    const replaceable = returning || (isRemoved(held) && !isRemoved(entry));

    return replaceable && untouched(held, entry)
      ? justPast(held, entry.data)
      : [];
  });
  const dropped = [...unmatched.values()]
    .filter(held => returning && held.data && untouched(held, session))
    .map(held => justPast(held, null));

  return { fresh, dropped, deletedByHand: false };
}
