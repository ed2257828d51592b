import { compareText, groupBy } from '@ironcue/domain/collections';
import type { Tracking } from '@ironcue/domain/records/exercise';
import {
  BEST_KINDS,
  beats,
  isWorkingSet,
  scoreOf,
  volumeOf,
  wasAchieved,
  type BestKind,
  type Lift,
  type Scored
} from '@ironcue/domain/training/scores';
import { blocksOf, type Workout } from '@ironcue/domain/training/workout';

export type TrackingOf = (exerciseId: string) => Tracking;

export interface TopSet extends Lift {
  value: number;
}

/** One exercise in one session, reduced to what bests and trends need. */
export interface Performance {
  exerciseId: string;
  sessionId: string;
  startedAt: string;
  localDate: string;
  /** Without failed attempts. */
  workingSets: number;
  reps: number;
  volumeKg: number;
  longestSeconds: number;
  longestMetres: number;
  top: Partial<Record<BestKind, TopSet>>;
}

type Started = Pick<Performance, 'startedAt' | 'sessionId'>;

/** Oldest first, the same on every device. */
export function byStart(a: Started, b: Started): number {
  return (
    compareText(a.startedAt, b.startedAt) ||
    compareText(a.sessionId, b.sessionId)
  );
}

/** One exercise's best set of each kind. */
export function topSets(
  sets: Scored[],
  tracking: Tracking
): Performance['top'] {
  const top: Performance['top'] = {};

  for (const set of sets) {
    for (const kind of BEST_KINDS) {
      const value = scoreOf(set, kind, tracking);

      if (value !== null && beats(value, top[kind]?.value, kind, tracking)) {
        top[kind] = { value, weight: set.weight, reps: set.reps };
      }
    }
  }

  return top;
}

/** One entry for each exercise with a completed set, whatever the session's state. */
export function performancesOf(
  workout: Workout,
  trackingOf: TrackingOf
): Performance[] {
  const { id: sessionId, startedAt, localDate } = workout.session;
  const completed = blocksOf(workout).flatMap(({ sets }) =>
    sets.filter(set => set.completed)
  );

  return [...groupBy(completed, set => set.exerciseId)].map(
    ([exerciseId, sets]) => {
      const tracking = trackingOf(exerciseId);
      const working = sets.filter(isWorkingSet);

      return {
        exerciseId,
        sessionId,
        startedAt,
        localDate,
        workingSets: working.filter(wasAchieved).length,
        reps: working.reduce((sum, set) => sum + set.reps, 0),
        volumeKg: working.reduce(
          (sum, set) => sum + volumeOf(set, tracking),
          0
        ),
        longestSeconds: Math.max(0, ...working.map(set => set.seconds ?? 0)),
        longestMetres: Math.max(0, ...working.map(set => set.metres ?? 0)),
        top: topSets(working, tracking)
      };
    }
  );
}

/** What a workout adds to bests, trends and "last: …" hints. */
export function countedPerformances(
  workout: Workout,
  trackingOf: TrackingOf
): Performance[] {
  const { state, origin } = workout.session;

  return state === 'finished' && origin !== 'external'
    ? performancesOf(workout, trackingOf)
    : [];
}
