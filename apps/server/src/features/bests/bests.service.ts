import { compareText, groupBy } from '@ironcue/domain/collections';
import { bestsOf, type PersonalBest } from '@ironcue/domain/training/bests';
import { countedPerformances } from '@ironcue/domain/training/performance';
import { BEST_KINDS } from '@ironcue/domain/training/scores';
import type { Context } from '@server/context';
import { loadFinishedWorkouts } from '@server/features/workouts/workouts.service';

/** Worked out from the sets each time, so they follow every edit and deletion. */
export async function listBests(
  context: Context,
  userId: string,
  exerciseId?: string
): Promise<(PersonalBest & { userId: string })[]> {
  const { workouts, trackingOf } = await loadFinishedWorkouts(
    context,
    userId,
    exerciseId
  );
  const performances = workouts.flatMap(workout =>
    countedPerformances(workout, trackingOf)
  );

  return [...groupBy(performances, performance => performance.exerciseId)]
    .sort(([a], [b]) => compareText(a, b))
    .flatMap(([id, history]) => {
      const bests = bestsOf(history, trackingOf(id));

      return BEST_KINDS.flatMap(kind => bests[kind] ?? []);
    })
    .map(best => ({ ...best, userId }));
}
