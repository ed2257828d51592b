import type { LocalStore } from '@/db/store.types';
import {
  readDraft,
  type DraftSubject
} from '@/features/history/drafts.repository';
import { currentExercises } from '@/features/library/library.repository';
import { fillWorkout } from '@/features/workout/workout.repository';
import {
  beginForgotten,
  forgottenSession
} from '@ironcue/domain/history/forgotten-workout';
import { beginRevision, type Revision } from '@ironcue/domain/history/revision';
import { missingMeasure } from '@ironcue/domain/logging/measures';
import { lacksWeight } from '@ironcue/domain/logging/plausibility';
import { isInHistory, type Workout } from '@ironcue/domain/training/workout';
import type { Units } from '@ironcue/domain/units';
import { randomUUID } from 'expo-crypto';

interface Setting {
  now: Date;
  units: Units;
  twelveHour: boolean;
}

/** A row that the plan and last time leave blank waits for its numbers, as in a live workout. */
async function untickBlanks(
  store: LocalStore,
  workout: Workout
): Promise<Workout> {
  const sets = workout.sets.map(async set => {
    const exercise = currentExercises(store).get(set.exerciseId);
    const standing = await store.history.standing(set.exerciseId);
    const blank =
      exercise &&
      (missingMeasure(set, exercise) ||
        lacksWeight(set, workout, standing?.bests ?? {}, exercise.tracking));

    return blank ? { ...set, completed: false } : set;
  });

  return { ...workout, sets: await Promise.all(sets) };
}

/** What the editor opens with: the kept draft, or else a fresh one. Null if there is no such workout. */
export async function openRevision(
  store: LocalStore,
  subject: DraftSubject,
  { now, units, twelveHour }: Setting
): Promise<Revision | null> {
  const kept = await readDraft(store, subject);

  if (kept) {
    return kept;
  }

  if ('sessionId' in subject) {
    const workout = await store.workouts.get(subject.sessionId);

    return workout && isInHistory(workout)
      ? beginRevision(workout, twelveHour)
      : null;
  }

  const { date, assignmentId } = subject;
  const assignment =
    assignmentId && (await store.assignments.get(assignmentId));
  const workout = await fillWorkout(store, {
    session: forgottenSession(randomUUID(), date, now),
    source: assignment ? { assignment } : undefined,
    units
  });

  return beginForgotten(await untickBlanks(store, workout), twelveHour);
}
