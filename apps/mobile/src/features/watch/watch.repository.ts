import type { LocalStore, LocalValue } from '@/db/store.types';
import { STOPWATCHES } from '@/features/logging/stopwatch.repository';
import { restAfterSet } from '@/features/rest/rest-after.service';
import type { Services } from '@/services/services';
import { blockOfSet, findSet } from '@ironcue/domain/logging/set-edits';
import { lastActivityAt } from '@ironcue/domain/training/workout';
import {
  afterHandling,
  afterSeeing,
  EMPTY_LEDGER,
  isStale,
  ledgerSchema,
  type Ledger
} from '@ironcue/domain/watch/ledger';
import type { SetDone } from '@ironcue/domain/watch/protocol';
import { withSetDone } from '@ironcue/domain/watch/set-done';
import { replaceEqualDeep } from '@tanstack/query-core';

export const LEDGER: LocalValue<Ledger> = {
  key: 'watch-ledger',
  schema: ledgerSchema,
  initial: EMPTY_LEDGER
};

// The device's, since one watch sees every account that signs in here.
const REVISION_KEY = 'watch-revision';

/** The clock carries it over a reinstall, and the count over a clock set back. */
export async function nextRevision({
  storage,
  clock
}: Pick<Services, 'storage' | 'clock'>): Promise<number> {
  const last = Number(await storage.device.get(REVISION_KEY)) || 0;
  const revision = Math.max(last + 1, clock.now().getTime());

  await storage.device.set(REVISION_KEY, String(revision));

  return revision;
}

/** Brings the ledger up to date with the ticks in the store. */
export async function reviewTicks(
  { local, workouts }: LocalStore,
  now: Date
): Promise<Ledger> {
  const before = await local.get(LEDGER);
  const last = before.sessionId ? await workouts.get(before.sessionId) : null;
  const ledger = [last, await workouts.active()].reduce(
    (seen, workout) => (workout ? afterSeeing(seen, workout, now) : seen),
    before
  );

  if (replaceEqualDeep(before, ledger) !== before) {
    await local.set(LEDGER, ledger);
  }

  return ledger;
}

async function dropStopwatch(
  { local }: LocalStore,
  setId: string
): Promise<void> {
  const running = await local.get(STOPWATCHES);
  const others = running.filter(each => each.setId !== setId);

  if (others.length < running.length) {
    await local.set(STOPWATCHES, others);
  }
}

async function tick(
  store: LocalStore,
  command: SetDone,
  now: Date
): Promise<void> {
  const { sessionId, setId } = command;
  let ticked = false;
  const workout = await store.workouts.update(sessionId, before => {
    const after = withSetDone(before, command, now);

    ticked = after !== before;

    return after;
  });
  const latest = lastActivityAt(workout);

  if (!ticked || workout.session.state !== 'active') {
    return;
  }

  await dropStopwatch(store, setId);

  // A late arrival leaves the rest of a later set running.
  if (findSet(workout, setId)?.completedAt === latest) {
    await restAfterSet(
      store,
      setId,
      blockOfSet(workout, setId)!,
      new Date(latest)
    );
  }
}

/** The command counts as handled only once its set is on disk. */
export async function takeCommand(
  store: LocalStore,
  command: SetDone,
  now: Date
): Promise<void> {
  const ledger = await reviewTicks(store, now);

  if (
    !isStale(ledger, command) &&
    (await store.workouts.get(command.sessionId))
  ) {
    await tick(store, command, now);
  }

  await store.local.set(LEDGER, afterHandling(ledger, command));
}
