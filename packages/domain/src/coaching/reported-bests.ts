import type { ExerciseIndex } from '@ironcue/domain/catalogue/exercise-index';
import { groupBy } from '@ironcue/domain/collections';
import { TRACKINGS } from '@ironcue/domain/records/exercise';
import type { LoggedLift } from '@ironcue/domain/social/summaries';
import { newBests, personalBestSchema } from '@ironcue/domain/training/bests';
import { countedPerformances } from '@ironcue/domain/training/performance';
import { beats, scoreOf } from '@ironcue/domain/training/scores';
import type { Workout } from '@ironcue/domain/training/workout';
import { z } from 'zod';

/** Names its exercise, which may be one that the reader does not have. */
export const reportedBestSchema = personalBestSchema.extend({
  exerciseName: z.string(),
  tracking: z.enum(TRACKINGS)
});

export type ReportedBest = z.output<typeof reportedBestSchema>;

/**
 * The records that a workout broke, given the earlier sets that the reader may
 * see. An exercise's first showing is none: the history may just not be shared.
 */
export function reportedBests(
  workout: Workout,
  earlier: LoggedLift[],
  { get, trackingOf }: ExerciseIndex
): ReportedBest[] {
  const earlierOf = groupBy(earlier, set => set.exerciseId);

  return countedPerformances(workout, trackingOf).flatMap(performance => {
    const { exerciseId } = performance;
    const tracking = trackingOf(exerciseId);
    const sets = earlierOf.get(exerciseId) ?? [];

    return newBests({}, performance, tracking)
      .filter(({ kind, value }) => {
        const scores = sets.flatMap(set => scoreOf(set, kind, tracking) ?? []);

        return (
          scores.length > 0 &&
          scores.every(score => beats(value, score, kind, tracking))
        );
      })
      .map(best => ({
        ...best,
        tracking,
        exerciseName: get(exerciseId)?.name ?? ''
      }));
  });
}
