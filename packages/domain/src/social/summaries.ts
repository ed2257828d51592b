import { groupBy } from '@ironcue/domain/collections';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import type { FeedSummary } from '@ironcue/domain/social/feed';
import type { TrackingOf } from '@ironcue/domain/training/performance';
import {
  BEST_KINDS,
  beats,
  scoreOf,
  type Scored
} from '@ironcue/domain/training/scores';
import { summarise } from '@ironcue/domain/training/summary';
import type { Workout } from '@ironcue/domain/training/workout';

export type LoggedLift = Scored & Pick<SetEntry, 'sessionId' | 'exerciseId'>;

/**
 * How many standing records each workout beat, by session id, from lifts in
 * their workouts' order. An exercise's first showing beats none.
 */
export function countBests(
  lifts: LoggedLift[],
  trackingOf: TrackingOf
): Map<string, number> {
  const records = new Map<string, number>();
  const counts = new Map<string, number>();

  for (const [id, own] of groupBy(lifts, lift => lift.sessionId)) {
    const stood = new Map<string, boolean>();

    for (const lift of own) {
      const tracking = trackingOf(lift.exerciseId);

      for (const kind of BEST_KINDS) {
        const key = `${kind} ${lift.exerciseId}`;
        const score = scoreOf(lift, kind, tracking);

        if (score !== null && beats(score, records.get(key), kind, tracking)) {
          stood.set(key, stood.get(key) ?? records.has(key));
          records.set(key, score);
        }
      }
    }

    counts.set(id, [...stood.values()].filter(Boolean).length);
  }

  return counts;
}

export function feedSummaryOf(
  workout: Workout,
  pbCount: number,
  trackingOf: TrackingOf
): FeedSummary {
  const { volumeKg, sets, durationSeconds } = summarise(workout, trackingOf);
  const durationMin = Math.round(durationSeconds / 60);

  return { volumeKg, sets, durationMin, pbCount };
}
