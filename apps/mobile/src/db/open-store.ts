import { createActiveSessions } from '@/db/active-sessions';
import { createBulk } from '@/db/bulk/bulk';
import { createCollection } from '@/db/collection';
import { openCustomExercises } from '@/db/custom-exercises';
import { noteDiscardsFromElsewhere } from '@/db/discarded-elsewhere';
import { createHealthQueue } from '@/db/health-queue';
import { createHeartRate } from '@/db/heart-rate';
import { createHistoryIndex } from '@/db/history/history-index';
import { createLocalValues } from '@/db/local-values';
import { createOutbox } from '@/db/outbox';
import { createReceived } from '@/db/received/received';
import { createRecords, type InTurn } from '@/db/records';
import { keepUnreadable, recover } from '@/db/recovery';
import { openReplica, type Replica } from '@/db/replica';
import { openStamps } from '@/db/stamps';
import type { LocalStore, Topic } from '@/db/store.types';
import { createValues, leaveForLater } from '@/db/values';
import { createWorkouts } from '@/db/workouts';
import type { KeyValueStore } from '@/services/storage/storage';
import { StorageFailure } from '@/services/storage/storage-failure';
import type { Clock } from '@ironcue/domain/clock';
import { Mutex } from 'async-mutex';

export interface AccountStore extends LocalStore {
  replica: Replica;
  /** Lets the writes already asked for finish, then closes the storage. */
  close(): Promise<void>;
}

interface Options {
  storage: KeyValueStore;
  userId: string;
  clock: Clock;
}

export async function openStore({
  storage,
  userId,
  clock
}: Options): Promise<AccountStore> {
  const listeners = new Set<(topics: ReadonlySet<Topic>) => void>();
  const mutex = new Mutex();
  let opened = false;
  let closed = false;
  let closing: Promise<void> | undefined;

  const inTurn: InTurn = task =>
    closing
      ? Promise.reject(new StorageFailure('The store is closed.'))
      : mutex.runExclusive(task);

  function notify(topics: ReadonlySet<Topic>): void {
    listeners.forEach(listener => listener(topics));
  }

  function repair(): Promise<void> {
    return inTurn(async () => {
      await index.catchUp();

      if (await recover(values, outbox, active, index)) {
        notify(new Set(['active', 'history', 'assignments', 'recovered']));
      }
    }).catch(leaveForLater);
  }

  const values = createValues(storage, async (key, text) => {
    // Reads take no turn, and a phone's storage would still take this write.
    if (closed) {
      throw new StorageFailure('The store is closed.');
    }

    await keepUnreadable(values, key, text, clock.now());

    if (opened) {
      void repair();
    }
  });
  const [stamps, exercises] = await Promise.all([
    openStamps(values, inTurn, clock),
    openCustomExercises(values, userId)
  ]);
  const active = createActiveSessions(values);
  const outbox = createOutbox(values, inTurn);
  const index = createHistoryIndex(values, exercises);
  const healthQueue = createHealthQueue(values, inTurn);
  // The index scores sets by the exercises' tracking, so it follows them.
  const followers = [
    outbox,
    active,
    exercises,
    index,
    healthQueue,
    noteDiscardsFromElsewhere(values)
  ];
  const records = createRecords({ values, inTurn, followers, notify });
  const local = createLocalValues(values, inTurn, notify);
  const { receive, ...received } = createReceived({
    values,
    inTurn,
    notify,
    finishOf: index.finishOf
  });

  opened = true;
  await repair();

  return {
    ...received,
    exercises: createCollection('exercises', records, stamps),
    templates: createCollection('templates', records, stamps),
    programmes: createCollection('programmes', records, stamps),
    bodyStats: createCollection('body-stats', records, stamps),
    workouts: createWorkouts(values, records, stamps, active),
    bulk: createBulk({ values, inTurn, records, clock }),
    healthQueue,
    heartRate: createHeartRate(records, stamps, local),
    history: index.history,
    local,
    replica: await openReplica({
      values,
      inTurn,
      records,
      stamps,
      outbox,
      receive
    }),
    customExercises: exercises.list,
    subscribe(listener) {
      listeners.add(listener);

      return () => listeners.delete(listener);
    },
    close: () =>
      (closing ??= mutex.runExclusive(() => {
        closed = true;

        return storage.close();
      }))
  };
}
