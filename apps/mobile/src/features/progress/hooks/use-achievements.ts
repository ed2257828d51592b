import { achievementsQuery } from '@/features/progress/progress.repository';
import { useStoreQuery } from '@/providers/store-query';
import type { Achievement } from '@ironcue/domain/progress/achievements';

export function useAchievements(): Achievement[] | undefined {
  return useStoreQuery(achievementsQuery);
}
