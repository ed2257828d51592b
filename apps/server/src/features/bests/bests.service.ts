import type { ExerciseStanding } from '@ironcue/domain/coaching/client-training';
import { compareText, groupBy } from '@ironcue/domain/collections';
import { listOfBests } from '@ironcue/domain/progress/highlights';
import type { PersonalBest } from '@ironcue/domain/training/bests';
import { countedPerformances } from '@ironcue/domain/training/performance';
import { standingOf } from '@ironcue/domain/training/standing';
import type { Context } from '@server/context';
import type { Scope } from '@server/features/access/access.types';
import { loadFinishedWorkouts } from '@server/features/workouts/workouts.service';

/** Worked out from the sets each time, so they follow every edit and deletion. */
export async function listStandings(
  context: Context,
  scope: Scope,
  exerciseId?: string
): Promise<ExerciseStanding[]> {
  const { workouts, trackingOf } = await loadFinishedWorkouts(
    context,
    scope,
    exerciseId
  );
  const performances = workouts.flatMap(workout =>
    countedPerformances(workout, trackingOf)
  );

  return [...groupBy(performances, performance => performance.exerciseId)]
    .sort(([a], [b]) => compareText(a, b))
    .map(([exerciseId, history]) => ({
      exerciseId,
      ...standingOf(history, trackingOf(exerciseId))!
    }));
}

export async function listBests(
  context: Context,
  scope: Scope,
  exerciseId?: string
): Promise<(PersonalBest & { userId: string })[]> {
  return (await listStandings(context, scope, exerciseId))
    .flatMap(({ bests }) => listOfBests(bests))
    .map(best => ({ ...best, userId: scope.userId }));
}
