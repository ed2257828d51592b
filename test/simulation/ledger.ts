import { isDeepStrictEqual } from 'node:util';

export interface Version {
  resource: string;
  id: string;
  updatedAt: string;
  data: Record<string, unknown> | null;
}

/** One change that a user made to one record. */
export interface Write extends Version {
  author: string;
  step: number;
  /** Every stamp that it was sent with. A refused one is followed by another. */
  sentAs: string[];
  /** The true time, where the device had the means to know it. */
  madeAt?: string;
  /** The writes that its author had in front of them, directly or through others. */
  replaces: Set<Write>;
}

export function nameOf({ resource, id }: Pick<Version, 'resource' | 'id'>) {
  return `${resource}/${id}`;
}

/** A record's data without the stamp that a session carries inside. */
export function unstamped(version?: Pick<Version, 'data'>) {
  return version?.data && { ...version.data, privacyAt: null };
}

/** Whether `version` is that write, allowing for what the server may change in it. */
export function stemsFrom(
  { resource, updatedAt, data }: Version,
  write: Write
) {
  if (updatedAt !== write.updatedAt && !write.sentAs.includes(updatedAt)) {
    return false;
  }

  if (!data || !write.data) {
    // Deleting an exercise that is in use archives it.
    return !write.data && (!data || data.archived === true);
  }

  const { shared, liveEnabled, privacyAt, state, endedAt, autoClosed } = data;

  return isDeepStrictEqual(data, {
    ...write.data,
    ...(resource === 'sessions' && { shared, liveEnabled, privacyAt }),
    ...(autoClosed && { state, endedAt, autoClosed })
  });
}

/** Everything that one account's user wrote, on any device. */
export function createLedger() {
  const writes = new Map<string, Write[]>();
  const pushes: { author: string; step: number; change: Version }[] = [];

  // A push can leave before the edit that caused it has returned.
  function matchPushes(before = Infinity) {
    while (pushes[0]?.step < before) {
      const { author, change } = pushes.shift();

      writes
        .get(nameOf(change))
        ?.findLast(
          write =>
            write.author === author &&
            isDeepStrictEqual(unstamped(write), unstamped(change))
        )
        ?.sentAs.push(change.updatedAt);
    }
  }

  return {
    wrote(
      { resource, id, updatedAt, data }: Version,
      made: Pick<Write, 'author' | 'step' | 'madeAt'>,
      held?: Version
    ) {
      matchPushes(made.step);

      const name = nameOf({ resource, id });
      const earlier = writes.get(name) ?? [];
      const seen = earlier.filter(
        write =>
          write.author === made.author || (held && stemsFrom(held, write))
      );
      const replaces = new Set(seen.flatMap(one => [one, ...one.replaces]));

      writes.set(name, [
        ...earlier,
        { resource, id, updatedAt, data, ...made, sentAs: [], replaces }
      ]);
    },
    pushed(author: string, step: number, changes: Version[]) {
      pushes.push(...changes.map(change => ({ author, step, change })));
    },
    /** By `resource/id`, oldest first. */
    writes() {
      matchPushes();

      return writes;
    }
  };
}
