import { stemsFrom, type Version, type Write } from '@test/simulation/ledger';
import { inspect } from 'node:util';

// What docs/sync.md promises, said again without any of the product's code.

/** When a write counts as made: its last stamp, but never before its true time. */
function timeOf({ updatedAt, sentAs, madeAt = '' }: Write) {
  const stamp = sentAs.at(-1) ?? updatedAt;

  return stamp > madeAt ? stamp : madeAt;
}

function isFinish({ data }: Version) {
  return data.state === 'finished' && !data.autoClosed;
}

function outranks(rival: Version, write: Write, mayBeAutoClosed: boolean) {
  if (write.resource === 'sessions' && rival.data && write.data) {
    if (isFinish(rival) !== isFinish(write)) {
      return isFinish(rival);
    }

    // Once the server has closed a session, any Discard by its owner counts.
    if (
      mayBeAutoClosed &&
      rival.data.state === 'discarded' &&
      write.data.state !== 'discarded'
    ) {
      return true;
    }
  }

  return rival.updatedAt >= timeOf(write);
}

/** A session's rules go in a circle, so its write may lose to one that lost in turn. */
function passingRivals(write: Write, writes: Write[]) {
  return writes
    .filter(
      other =>
        write.resource === 'sessions' &&
        other !== write &&
        !write.replaces.has(other)
    )
    .flatMap(other =>
      other.sentAs.slice(-1).map(updatedAt => ({ ...other, updatedAt }))
    );
}

function fail(problem: string, stored: Version | undefined, writes: Write[]) {
  const listed = writes.map(({ replaces, ...write }) => ({
    ...write,
    replaces: [...replaces].map(({ step }) => step)
  }));

  throw new Error(`${problem}\n${inspect({ stored, listed }, { depth: 3 })}`);
}

interface Facts {
  /** The record as the server has it in the end. */
  stored?: Version;
  /** Oldest first. */
  writes: Write[];
  isSetAside(write: Write): boolean;
  /** Whether the account ever had a second session in progress. */
  mayBeAutoClosed: boolean;
}

/** What became of each write to one record. Throws if one is unaccounted for. */
export function judge({ stored, writes, isSetAside, mayBeAutoClosed }: Facts) {
  const winners = writes.filter(write => stored && stemsFrom(stored, write));

  if (stored && winners.length === 0) {
    fail('The server holds what this account never wrote.', stored, writes);
  }

  return writes.map((write, position) => {
    if (winners.includes(write)) {
      return 'applied';
    }

    if (writes.slice(position + 1).some(next => next.author === write.author)) {
      return 'edited again';
    }

    if (isSetAside(write)) {
      return 'set aside';
    }

    // Whatever the clocks say, an edit is newer than the version that it changed.
    const rivals = passingRivals(write, writes).concat(
      winners.some(winner => !write.replaces.has(winner)) ? stored : []
    );

    if (!rivals.some(rival => outranks(rival, write, mayBeAutoClosed))) {
      fail(`The write of step ${write.step} was lost.`, stored, writes);
    }

    return 'lost to a newer one';
  });
}
