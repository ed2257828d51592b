import { achievementsOf } from '@ironcue/domain/progress/achievements';
import type { AchievementCode } from '@ironcue/domain/progress/milestones';
import type { Context } from '@server/context';
import type { Scope } from '@server/features/access/access.types';
import { loadTotals } from '@server/features/totals/totals.service';

/** The unlocked ones. */
export async function listAchievements(
  context: Context,
  scope: Scope
): Promise<{ userId: string; code: AchievementCode; unlockedAt: string }[]> {
  const { workouts } = await loadTotals(context, scope);

  return achievementsOf(workouts).flatMap(({ code, unlockedBy }) =>
    unlockedBy
      ? { userId: scope.userId, code, unlockedAt: unlockedBy.startedAt }
      : []
  );
}
