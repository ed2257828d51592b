import type { LocalStore, LocalValue, StoreQuery } from '@/db/store.types';
import { localTopic, onWriteTo } from '@/db/topics';
import { MUTED } from '@/features/inbox/muted.repository';
import {
  restFrom,
  restIn,
  restSchema,
  type Rest
} from '@ironcue/domain/lifecycle/rest';
import type { Workout } from '@ironcue/domain/training/workout';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

export const DEFAULT_REST: LocalValue<number> = {
  key: 'rest-seconds',
  schema: z.int().min(0),
  initial: 90
};

export const REST_SOUND: LocalValue<boolean> = {
  key: 'rest-sound',
  schema: z.boolean(),
  initial: true
};

export const LAST_REST: LocalValue<Rest | null> = {
  key: 'rest',
  schema: restSchema.nullable(),
  initial: null
};

export const PERMISSION_ASKED: LocalValue<boolean> = {
  key: 'rest-permission-asked',
  schema: z.boolean(),
  initial: false
};

export interface Resting {
  rest: Rest;
  workout: Workout;
  /** False when the user has switched the rest alert off. */
  alert: boolean;
  sound: boolean;
}

/** The active workout's last rest, which may have run out. */
export const restingQuery: StoreQuery<Resting | null> = {
  key: ['rest'],
  topics: [
    'active',
    localTopic(LAST_REST),
    localTopic(REST_SOUND),
    localTopic(MUTED)
  ],
  async read({ workouts, local }) {
    const [workout, last, sound, muted] = await Promise.all([
      workouts.active(),
      local.get(LAST_REST),
      local.get(REST_SOUND),
      local.get(MUTED)
    ]);
    const rest = restIn(workout, last);
    const alert = !muted.includes('rest');

    return workout && rest && { rest, workout, alert, sound };
  }
};

export function onRestingChange(
  store: LocalStore,
  listener: () => void
): () => void {
  return onWriteTo(store, restingQuery.topics, listener);
}

// Each of two quick taps on +30 s must start from the other's result.
const changes = new Mutex();

/** `seconds` is the block's own rest: null takes the user's default. */
export function beginRest(
  store: LocalStore,
  setId: string,
  seconds: number | null,
  now: Date
): Promise<void> {
  return changes.runExclusive(async () =>
    store.local.set(
      LAST_REST,
      restFrom(setId, seconds ?? (await store.local.get(DEFAULT_REST)), now)
    )
  );
}

export function changeRest(
  store: LocalStore,
  change: (rest: Rest) => Rest | null
): Promise<void> {
  return changes.runExclusive(async () => {
    const rest = await store.local.get(LAST_REST);

    await store.local.set(LAST_REST, rest && change(rest));
  });
}

/** True only the first time, so that a refusal is not asked about again. */
export async function claimPermissionQuestion({
  local
}: LocalStore): Promise<boolean> {
  const asked = await local.get(PERMISSION_ASKED);

  if (!asked) {
    await local.set(PERMISSION_ASKED, true);
  }

  return !asked;
}
