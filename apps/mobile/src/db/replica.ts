import {
  bucketKey,
  heartRateKey,
  isOf,
  RECORD_KEYS,
  workoutKey,
  type Entry
} from '@/db/bundle';
import type { Draft } from '@/db/draft';
import { sendableIn, type Outbox } from '@/db/outbox';
import {
  movePosition,
  readPosition,
  type PullPosition
} from '@/db/pull-position';
import type { Receive } from '@/db/received/received';
import type { InTurn, Records } from '@/db/records';
import { countUnreadableRecords } from '@/db/recovery';
import { inSlices } from '@/db/slices';
import type { Stamps } from '@/db/stamps';
import type { Values } from '@/db/values';
import { groupBy } from '@ironcue/domain/collections';

/** An entry with the key that it is stored under. */
export interface Located {
  key: string;
  entry: Entry;
}

/** The store as the sync engine sees it. */
export interface Replica extends Pick<Stamps, 'restamp' | 'learnServerTime'> {
  outbox: Pick<Outbox, 'load' | 'unsent' | 'setAside' | 'sendableKeys'>;
  sendable(key: string): Promise<Entry[]>;
  /** Stores what `decide` makes of each item and the entry now held, as one edit. */
  merge<Item extends Located>(
    items: Item[],
    decide: (item: Item, held: Entry | undefined) => Entry,
    moreFollows?: boolean
  ): Promise<void>;
  receive: Receive;
  markAllUnsent(): Promise<void>;
  requeueSetAside(): Promise<void>;
  position(): Promise<PullPosition>;
  positionAtOpen: PullPosition;
  /** False if the store moved the cursor back since `from` was read. */
  advance(from: PullPosition, to: PullPosition): Promise<boolean>;
  countUnreadable(): Promise<number>;
}

interface Parts {
  values: Values;
  inTurn: InTurn;
  records: Records;
  stamps: Stamps;
  outbox: Outbox;
  receive: Receive;
}

/** Null for the tombstone of a set or chunk that the server never placed in a session. */
export function locate(entry: Entry, parentId?: string): Located | null {
  if (isOf(entry, 'sets')) {
    const sessionId = entry.data?.sessionId ?? parentId;

    return sessionId ? { key: workoutKey(sessionId), entry } : null;
  }

  if (isOf(entry, 'heart-rate-chunks')) {
    const sessionId = entry.data?.sessionId ?? parentId;

    return sessionId ? { key: heartRateKey(sessionId), entry } : null;
  }

  const { resource, id } = entry;

  return {
    key: resource === 'sessions' ? workoutKey(id) : bucketKey(resource, id),
    entry
  };
}

function markUnsent(draft: Draft): void {
  for (const entry of draft.before) {
    draft.put({ ...entry, unsent: { acceptedAt: null } });
  }
}

function requeue(draft: Draft): void {
  for (const { unsent, ...entry } of draft.before) {
    if (unsent?.error) {
      draft.put({ ...entry, unsent: { ...unsent, error: undefined } });
    }
  }
}

export async function openReplica({
  values,
  inTurn,
  records,
  stamps,
  outbox,
  receive
}: Parts): Promise<Replica> {
  return {
    outbox,
    receive,
    restamp: stamps.restamp,
    learnServerTime: stamps.learnServerTime,
    sendable: async key => sendableIn(await records.read(key)),
    async merge(items, decide, moreFollows) {
      const byKey = groupBy(items, ({ key }) => key);

      await records.edit(
        [...byKey.keys()],
        draft => {
          for (const item of byKey.get(draft.key) ?? []) {
            draft.put(
              decide(item, draft.get(item.entry.resource, item.entry.id))
            );
          }
        },
        moreFollows
      );
    },
    markAllUnsent: async () =>
      inSlices(await values.keys(RECORD_KEYS), keys =>
        records.edit(keys, markUnsent)
      ),
    async requeueSetAside() {
      await outbox.load();
      await records.edit(
        [...new Set(outbox.setAside().map(({ key }) => key))],
        requeue
      );
    },
    position: () => readPosition(values),
    positionAtOpen: await readPosition(values),
    advance: (from, to) =>
      inTurn(async () => {
        const unmoved = (await readPosition(values)).cursor === from.cursor;

        if (unmoved) {
          await movePosition(values, to);
        }

        return unmoved;
      }),
    countUnreadable: () => countUnreadableRecords(values)
  };
}
