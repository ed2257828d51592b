import type { SetEntry } from '@ironcue/domain/records/set-entry';
import { isPosted, type FeedSummary } from '@ironcue/domain/social/feed';
import type { TrackingOf } from '@ironcue/domain/training/performance';
import { BEST_KINDS, beats, scoreOf } from '@ironcue/domain/training/scores';
import { summarise } from '@ironcue/domain/training/summary';
import type { Workout } from '@ironcue/domain/training/workout';

/**
 * By session id, for those that are posted among a run of finished workouts,
 * oldest first. `earlier` holds the lifts that counted before the run. An
 * exercise's first showing beats nothing, so it adds nothing to `pbCount`.
 */
export function feedSummaries(
  run: Workout[],
  earlier: SetEntry[],
  trackingOf: TrackingOf
): Map<string, FeedSummary> {
  const records = new Map<string, number>();
  const summaries = new Map<string, FeedSummary>();

  /** Returns how many standing records fell. */
  function raiseRecords(sets: SetEntry[]): number {
    const stood = new Map<string, boolean>();

    for (const set of sets) {
      const tracking = trackingOf(set.exerciseId);

      for (const kind of BEST_KINDS) {
        const key = `${kind} ${set.exerciseId}`;
        const score = scoreOf(set, kind, tracking);

        if (score !== null && beats(score, records.get(key), kind, tracking)) {
          stood.set(key, stood.get(key) ?? records.has(key));
          records.set(key, score);
        }
      }
    }

    return [...stood.values()].filter(Boolean).length;
  }

  raiseRecords(earlier);

  for (const workout of run) {
    const { session } = workout;
    const pbCount =
      session.origin === 'external' ? 0 : raiseRecords(workout.sets);

    if (isPosted(session)) {
      const { volumeKg, sets, durationSeconds } = summarise(
        workout,
        trackingOf
      );
      const durationMin = Math.round(durationSeconds / 60);

      summaries.set(session.id, { volumeKg, sets, durationMin, pbCount });
    }
  }

  return summaries;
}
