import { programmesQuery } from '@/features/programmes/programmes.repository';
import { useStoreQuery } from '@/providers/store-query';
import type { Programme } from '@ironcue/domain/records/programme';

/** By name; undefined until read. */
export function useProgrammes(): Programme[] | undefined {
  return useStoreQuery(programmesQuery);
}
