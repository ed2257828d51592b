import { achievementsOf } from '@ironcue/domain/progress/achievements';
import type { AchievementCode } from '@ironcue/domain/progress/milestones';
import { summarise } from '@ironcue/domain/training/summary';
import type { Context } from '@server/context';
import type { Scope } from '@server/features/access/access.types';
import { loadFinishedWorkouts } from '@server/features/workouts/workouts.service';

/** The unlocked ones, worked out from the sets each time. */
export async function listAchievements(
  context: Context,
  scope: Scope
): Promise<{ userId: string; code: AchievementCode; unlockedAt: string }[]> {
  const { workouts, trackingOf } = await loadFinishedWorkouts(context, scope);

  return achievementsOf(
    workouts.map(workout => summarise(workout, trackingOf))
  ).flatMap(({ code, unlockedBy }) =>
    unlockedBy
      ? { userId: scope.userId, code, unlockedAt: unlockedBy.startedAt }
      : []
  );
}
