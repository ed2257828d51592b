import type { ActiveSessions } from '@/db/active-sessions';
import {
  partsOf,
  recordOf,
  recordsOf,
  WORKOUT_KEYS,
  workoutKey,
  workoutOf,
  type Bundle
} from '@/db/bundle';
import type { Draft } from '@/db/draft';
import type { Records } from '@/db/records';
import type { Stamps } from '@/db/stamps';
import type { Workouts } from '@/db/store.types';
import type { Values } from '@/db/values';
import { LIMITS } from '@ironcue/domain/limits';
import { Refusal } from '@ironcue/domain/problems';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import type { Workout } from '@ironcue/domain/training/workout';

function existingWorkout(bundle: Bundle = []): Workout {
  const workout = workoutOf(bundle);

  if (!workout) {
    throw new Refusal('not_found');
  }

  return workout;
}

function setsLeftOut(bundle: Bundle, sets: SetEntry[]): SetEntry[] {
  const ids = new Set(sets.map(({ id }) => id));

  return recordsOf(bundle, 'sets').filter(({ id }) => !ids.has(id));
}

function checkSets(bundle: Bundle, sessionId: string, sets: SetEntry[]): void {
  // Two devices together can pass the limit; such a workout stays editable.
  if (
    sets.length > LIMITS.sessionSets &&
    sets.length > recordsOf(bundle, 'sets').length
  ) {
    throw new Refusal('session_sets');
  }

  if (
    sets.some(set => set.sessionId !== sessionId) ||
    new Set(sets.map(({ id }) => id)).size < sets.length
  ) {
    throw new Refusal('invalid', 'sets');
  }
}

export function createWorkouts(
  values: Values,
  records: Records,
  stamps: Stamps,
  active: ActiveSessions
): Workouts {
  function write(
    draft: Draft,
    id: string,
    { session, sets }: Workout,
    proposedAt?: string
  ): void {
    checkSets(draft.before, id, sets);

    if (session !== recordOf(draft.get('sessions', id))) {
      stamps.write(draft, 'sessions', id, session, proposedAt);
    }

    for (const set of sets) {
      if (set !== recordOf(draft.get('sets', set.id))) {
        stamps.write(draft, 'sets', set.id, set, proposedAt);
      }
    }

    for (const set of setsLeftOut(draft.before, sets)) {
      stamps.write(draft, 'sets', set.id, null);
    }
  }

  return {
    get: async id => workoutOf(await records.read(workoutKey(id))),
    ids: async () =>
      (await values.keys(WORKOUT_KEYS)).map(key => partsOf(key)[1]),
    active: active.latest,
    async create({ session, sets }) {
      // An undo keeps what arrived meanwhile: sets, or the session itself, edited elsewhere.
      await records.edit([workoutKey(session.id)], draft =>
        write(draft, session.id, {
          session: workoutOf(draft.before)?.session ?? session,
          sets: [...sets, ...setsLeftOut(draft.before, sets)]
        })
      );
    },
    async update(id, edit, proposedAt) {
      const [bundle] = await records.edit([workoutKey(id)], draft =>
        write(draft, id, edit(existingWorkout(draft.before)), proposedAt)
      );

      return existingWorkout(bundle);
    },
    async remove(id) {
      await records.edit([workoutKey(id)], draft =>
        stamps.write(draft, 'sessions', id, null)
      );
    }
  };
}
