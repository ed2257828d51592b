import type { Standing } from '@/db/store.types';
import { standingsQuery } from '@/features/library/library.repository';
import { useStoreQuery } from '@/providers/store-query';

/** By exercise id, for each that the user has done. Undefined until read. */
export function useStandings(): ReadonlyMap<string, Standing> | undefined {
  return useStoreQuery(standingsQuery);
}
