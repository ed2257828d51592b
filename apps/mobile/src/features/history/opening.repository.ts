import type { LocalStore } from '@/db/store.types';
import {
  readDraft,
  type DraftSubject
} from '@/features/history/drafts.repository';
import { fillWorkout } from '@/features/workout/workout.repository';
import {
  beginForgotten,
  forgottenSession
} from '@ironcue/domain/history/forgotten-workout';
import { beginRevision, type Revision } from '@ironcue/domain/history/revision';
import { isInHistory } from '@ironcue/domain/training/workout';
import type { Units } from '@ironcue/domain/units';
import { randomUUID } from 'expo-crypto';

interface Setting {
  now: Date;
  units: Units;
  twelveHour: boolean;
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

  return beginForgotten(workout, twelveHour);
}
