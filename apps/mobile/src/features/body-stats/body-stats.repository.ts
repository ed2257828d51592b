import type { LocalStore, StoreQuery } from '@/db/store.types';
import { newestFirst } from '@ironcue/domain/history/body-measures';
import type { BodyStat } from '@ironcue/domain/records/body-stat';

export const bodyStatsQuery: StoreQuery<BodyStat[]> = {
  key: ['body-stats'],
  topics: ['body-stats'],
  read: async ({ bodyStats }) => newestFirst(await bodyStats.list())
};

export function putBodyStat(
  { bodyStats }: LocalStore,
  { id, ...data }: BodyStat
): Promise<void> {
  return bodyStats.put(id, data);
}

export function removeBodyStat(
  { bodyStats }: LocalStore,
  id: string
): Promise<void> {
  return bodyStats.remove(id);
}
