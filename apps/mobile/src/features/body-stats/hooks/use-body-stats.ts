import { bodyStatsQuery } from '@/features/body-stats/body-stats.repository';
import { useStoreQuery } from '@/providers/store-query';
import type { BodyStat } from '@ironcue/domain/records/body-stat';

/** Newest first; undefined until read. */
export function useBodyStats(): BodyStat[] | undefined {
  return useStoreQuery(bodyStatsQuery);
}
