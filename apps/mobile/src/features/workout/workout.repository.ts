import type { LocalStore, StoreQuery } from '@/db/store.types';
import { leaveForLater } from '@/db/values';
import { recorderOf } from '@/features/heart-rate/recorder.repository';
import { prepareBlocks } from '@/features/logging/logging.repository';
import { sessionLinksOf } from '@ironcue/domain/coaching/agenda';
import type { Assignment } from '@ironcue/domain/coaching/assignment';
import { withHeartRate } from '@ironcue/domain/heart-rate/summary';
import {
  discarded,
  finished,
  withSession
} from '@ironcue/domain/lifecycle/finish';
import { plannedSlots, repeatOf } from '@ironcue/domain/lifecycle/start';
import type { Session } from '@ironcue/domain/records/session';
import type { Template } from '@ironcue/domain/records/template';
import type { WorkoutSummary } from '@ironcue/domain/training/summary';
import type { Workout } from '@ironcue/domain/training/workout';
import type { Units } from '@ironcue/domain/units';
import { randomUUID } from 'expo-crypto';

export type WorkoutSource =
  { template: Template } | { assignment: Assignment } | { repeat: Workout };

// The next start closes a workout, so it lies in the last months trained.
const AUTO_CLOSED_MONTHS = 3;

export const activeWorkoutQuery: StoreQuery<Workout | null> = {
  key: ['workout', 'active'],
  topics: ['active'],
  read: store => store.workouts.active()
};

/** Cached apart, or a new workout's screen would open on the bar's stale "none". */
export const minimisedWorkoutQuery: StoreQuery<Workout | null> = {
  ...activeWorkoutQuery,
  key: ['workout', 'minimised']
};

export function workoutQuery(id: string): StoreQuery<Workout | null> {
  return {
    key: ['workout', 'by-id', id],
    topics: [`workout:${id}`],
    read: store => store.workouts.get(id)
  };
}

export const autoClosedQuery: StoreQuery<WorkoutSummary[]> = {
  key: ['workout', 'auto-closed'],
  topics: ['history'],
  async read({ history }) {
    const recent = (await history.months()).slice(-AUTO_CLOSED_MONTHS);
    const months = await Promise.all(recent.map(month => history.month(month)));

    return months.flat().filter(({ autoClosed }) => autoClosed);
  }
};

export function editWorkout(
  store: LocalStore,
  id: string,
  edit: (workout: Workout) => Workout
): Promise<Workout> {
  return store.workouts.update(id, edit);
}

/** At `at`, or else at the last set. Samples that cannot be saved or read do not stop it. */
export async function finishWorkout(
  store: LocalStore,
  id: string,
  at?: Date,
  shared?: boolean
): Promise<void> {
  await recorderOf(store).close();

  const samples = await store.heartRate.samples(id).catch(leaveForLater);

  await editWorkout(store, id, workout =>
    withHeartRate(finished(workout, at, shared), samples ?? [])
  );
}

interface Start {
  session: Session;
  source: WorkoutSource | undefined;
  units: Units;
  /** The active session, and how the user chose to end it. */
  replaced?: { id: string; by: 'finish' | 'discard' };
}

/** A new session with its source's rows. A plan's rows start ticked in a past one. */
export async function fillWorkout(
  store: LocalStore,
  { session, source, units }: Start
): Promise<Workout> {
  if (!source) {
    return { session, sets: [] };
  }

  if ('repeat' in source) {
    return repeatOf(source.repeat, session, randomUUID);
  }

  const [plan, links] =
    'template' in source
      ? [source.template, { templateId: source.template.id }]
      : [source.assignment.workout, sessionLinksOf(source.assignment)];
  const { blocks, sets } = await prepareBlocks(store, {
    sessionId: session.id,
    units,
    slots: plannedSlots(plan),
    before:
      session.state === 'finished'
        ? { sessionId: session.id, startedAt: session.startedAt }
        : undefined
  });

  return withSession({ session, sets }, { ...links, name: plan.name, blocks });
}

export async function beginWorkout(
  store: LocalStore,
  start: Start
): Promise<void> {
  const { replaced, session } = start;

  // First, so that the new rows are filled from it.
  if (replaced?.by === 'finish') {
    await finishWorkout(store, replaced.id, undefined, session.shared);
  }

  const workout = await fillWorkout(store, start);

  if (replaced?.by === 'discard') {
    await editWorkout(store, replaced.id, discarded);
  }

  await store.workouts.create(workout);
}
