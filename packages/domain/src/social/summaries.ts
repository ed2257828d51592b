import { groupBy } from '@ironcue/domain/collections';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import type { FeedSummary } from '@ironcue/domain/social/feed';
import { recordKinds, type Marks } from '@ironcue/domain/training/bests';
import { topSets, type TrackingOf } from '@ironcue/domain/training/performance';
import type { Scored } from '@ironcue/domain/training/scores';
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
  const counts = new Map<string, number>();

  for (const [exerciseId, all] of groupBy(lifts, lift => lift.exerciseId)) {
    const tracking = trackingOf(exerciseId);
    const standing: Marks = {};

    for (const [id, own] of groupBy(all, lift => lift.sessionId)) {
      const top = topSets(own, tracking);

      for (const kind of recordKinds(standing, top, tracking)) {
        counts.set(id, (counts.get(id) ?? 0) + (standing[kind] ? 1 : 0));
        standing[kind] = top[kind];
      }
    }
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
