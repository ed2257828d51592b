import type { ExerciseStanding } from '@ironcue/domain/coaching/client-training';
import { listOfBests } from '@ironcue/domain/progress/highlights';
import type { PersonalBest } from '@ironcue/domain/training/bests';
import type { Context } from '@server/context';
import type { Scope } from '@server/features/access/access.types';
import { loadTotals } from '@server/features/totals/totals.service';

export async function listStandings(
  context: Context,
  scope: Scope,
  exerciseId?: string
): Promise<ExerciseStanding[]> {
  const { standings } = await loadTotals(context, scope);

  return standings.filter(
    standing => !exerciseId || standing.exerciseId === exerciseId
  );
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
