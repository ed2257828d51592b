import type { ExerciseIndex } from '@ironcue/domain/catalogue/exercise-index';
import { groupBy } from '@ironcue/domain/collections';
import { recordsSetBy } from '@ironcue/domain/lifecycle/records-set';
import { TRACKINGS } from '@ironcue/domain/records/exercise';
import type { LoggedLift } from '@ironcue/domain/social/summaries';
import { personalBestSchema } from '@ironcue/domain/training/bests';
import {
  countedPerformances,
  topSets
} from '@ironcue/domain/training/performance';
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
    const before = topSets(earlierOf.get(exerciseId) ?? [], tracking);
    const exerciseName = get(exerciseId)?.name ?? '';

    return recordsSetBy(performance, before, tracking).flatMap(
      ({ change, ...best }) =>
        change === null ? [] : { ...best, tracking, exerciseName }
    );
  });
}
