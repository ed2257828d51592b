import type { Session } from '@ironcue/domain/records/session';
import {
  countedPerformances,
  performancesOf,
  type Performance,
  type TrackingOf
} from '@ironcue/domain/training/performance';
import { endOf, type Workout } from '@ironcue/domain/training/workout';

interface ExerciseSummary extends Pick<
  Performance,
  'exerciseId' | 'workingSets' | 'reps'
> {
  /** The heaviest counted load; 0 for an assisted exercise. */
  heaviestKg: number;
}

/** A session as lists, weekly totals and achievements need it. */
export interface WorkoutSummary extends Pick<
  Session,
  'name' | 'startedAt' | 'localDate' | 'origin' | 'autoClosed' | 'templateId'
> {
  sessionId: string;
  durationSeconds: number;
  /** Every completed set, warm-ups too. */
  sets: number;
  volumeKg: number;
  exercises: ExerciseSummary[];
}

export function summarise(
  workout: Workout,
  trackingOf: TrackingOf,
  performances = performancesOf(workout, trackingOf)
): WorkoutSummary {
  const { id, name, startedAt, localDate, origin, autoClosed, templateId } =
    workout.session;
  const end = Date.parse(endOf(workout));

  return {
    sessionId: id,
    name,
    startedAt,
    localDate,
    origin,
    autoClosed,
    templateId,
    durationSeconds: Math.round((end - Date.parse(startedAt)) / 1000),
    sets: workout.sets.filter(set => set.completed).length,
    volumeKg: performances.reduce((sum, { volumeKg }) => sum + volumeKg, 0),
    exercises: performances.map(({ exerciseId, workingSets, reps, top }) => ({
      exerciseId,
      workingSets,
      reps,
      heaviestKg:
        trackingOf(exerciseId) === 'assisted' ? 0 : (top.maxWeight?.value ?? 0)
    }))
  };
}

/** `summarise` and `countedPerformances` together, going through the sets once. */
export function summariseAndCount(
  workout: Workout,
  trackingOf: TrackingOf
): { summary: WorkoutSummary; performances: Performance[] } {
  const performances = countedPerformances(workout, trackingOf);
  const known = performances.length > 0 ? performances : undefined;

  return { summary: summarise(workout, trackingOf, known), performances };
}
