import { everTrainedQuery } from '@/features/today/today.repository';
import { useStoreQuery } from '@/providers/store-query';

/** Undefined until read. */
export function useEverTrained(): boolean | undefined {
  return useStoreQuery(everTrainedQuery);
}
