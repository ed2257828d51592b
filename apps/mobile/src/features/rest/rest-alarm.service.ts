import type { LocalStore } from '@/db/store.types';
import {
  claimPermissionQuestion,
  onRestingChange,
  restingQuery
} from '@/features/rest/rest.repository';
import type { Alarm, Alarms } from '@/services/alarms/alarms';
import type { Clock } from '@ironcue/domain/clock';
import type { Workout } from '@ironcue/domain/training/workout';
import { replaceEqualDeep } from '@tanstack/query-core';
import { Mutex } from 'async-mutex';

/** Any later, and the app was asleep: the notification has told the user. */
const STILL_NEWS_MS = 2000;

interface Options {
  store: LocalStore;
  alarms: Alarms;
  clock: Clock;
  wordsFor(workout: Workout): Pick<Alarm, 'title' | 'body'>;
}

// Each turn reads the latest state, so a slow call never undoes a later one.
const turns = new Mutex();

/** The countdown on screen works without its alarm. */
function carryOn(error: unknown): void {
  console.error('The rest alarm failed.', error);
}

/** Keeps the alarm in step with the stored rest. Stopping leaves a scheduled one, since the app may just be closing. */
export function followRest({
  store,
  alarms,
  clock,
  wordsFor
}: Options): () => void {
  let armed: Alarm | null | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function msUntil(atMs: number): number {
    return atMs - clock.now().getTime();
  }

  function check(): void {
    turns.runExclusive(bringInStep).catch(carryOn);
  }

  async function arm(alarm: Alarm): Promise<void> {
    if (await claimPermissionQuestion(store)) {
      // Not awaited: the question can stay open for longer than the rest.
      alarms.askPermission().then(rearm, carryOn);
    }

    await alarms.schedule(alarm);
  }

  function rearm(): void {
    armed = undefined;
    check();
  }

  async function bringInStep(): Promise<void> {
    const stored = await restingQuery.read(store);
    const resting = stored?.alert ? stored : null;
    const before = armed;

    if (stopped) {
      return;
    }

    clearTimeout(timer);

    if (resting && msUntil(resting.rest.endMs) > 0) {
      const { rest, workout, sound } = resting;
      const alarm = replaceEqualDeep(before, {
        ...wordsFor(workout),
        atMs: rest.endMs,
        sound
      });

      armed = alarm;
      timer = setTimeout(check, msUntil(alarm.atMs));

      if (alarm !== before) {
        await arm(alarm);
      }

      return;
    }

    armed = null;

    if (
      before &&
      before.atMs === resting?.rest.endMs &&
      -msUntil(before.atMs) < STILL_NEWS_MS
    ) {
      await alarms.ring(before.sound);
    } else {
      await alarms.cancel();
    }
  }

  const unsubscribe = onRestingChange(store, check);

  check();

  return () => {
    stopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
}
