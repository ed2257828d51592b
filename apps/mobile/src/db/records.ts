import { partsOf, type Bundle } from '@/db/bundle';
import { revise, type Draft, type Revision } from '@/db/draft';
import type { Topic } from '@/db/store.types';
import { allWritten, leaveForLater, type Values } from '@/db/values';

/** Something worked out from the records, which a kill must not leave wrong. */
export interface Follower {
  /** Before the write: notes on disk which keys to look at after a kill. */
  prepare?(revisions: Revision[]): Promise<void>;
  /** After it, with the revisions that reached the disk. */
  follow(revisions: Revision[], topics: Set<Topic>): Promise<void>;
  /** Once screens have heard: saves what `follow` left in memory. */
  flush?(moreFollows: boolean): Promise<void>;
}

/** Runs one task at a time, in order. */
export type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

export interface Records {
  read(key: string): Promise<Bundle>;
  /**
   * The one way that records are written, by the user and by sync. With
   * `moreFollows`, the indexes may reach the disk with a later edit.
   */
  edit(
    keys: string[],
    edit: (draft: Draft) => void,
    moreFollows?: boolean
  ): Promise<Bundle[]>;
}

interface Parts {
  values: Values;
  inTurn: InTurn;
  followers: Follower[];
  notify(topics: ReadonlySet<Topic>): void;
}

export async function readBundle(values: Values, key: string): Promise<Bundle> {
  return (await values.read<Bundle>(key)) ?? [];
}

function topicOf({ key }: Revision): Topic {
  const [resource, id] = partsOf(key);

  if (resource === 'heart-rate-chunks') {
    return `heart-rate:${id}`;
  }

  return resource === 'sessions' ? `workout:${id}` : resource;
}

export function createRecords({
  values,
  inTurn,
  followers,
  notify
}: Parts): Records {
  async function announce(written: Revision[]): Promise<void> {
    const topics = new Set(
      written.filter(({ dataChanged }) => dataChanged).map(topicOf)
    );

    for (const follower of followers) {
      await follower.follow(written, topics).catch(leaveForLater);
    }

    if (topics.size > 0) {
      notify(topics);
    }
  }

  async function commit(revisions: Revision[]): Promise<void> {
    const written: Revision[] = [];

    await allWritten(
      followers.map(async follower => follower.prepare?.(revisions))
    );

    try {
      await allWritten(
        revisions.map(async revision => {
          await values.write(revision.key, revision.after);
          written.push(revision);
        })
      );
    } finally {
      await announce(written);
    }
  }

  return {
    read: key => readBundle(values, key),
    edit: (keys, edit, moreFollows = false) =>
      inTurn(async () => {
        const revisions = await Promise.all(
          keys.map(async key =>
            revise(key, await readBundle(values, key), edit)
          )
        );
        const changed = revisions.filter(
          ({ before, after }) => before !== after
        );

        if (changed.length > 0) {
          await commit(changed);
        }

        for (const follower of followers) {
          await follower.flush?.(moreFollows).catch(leaveForLater);
        }

        return revisions.map(({ after }) => after);
      })
  };
}
