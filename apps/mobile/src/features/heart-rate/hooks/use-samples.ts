import {
  clientSamplesQuery,
  samplesQuery
} from '@/features/heart-rate/heart-rate.repository';
import { useServerQuery } from '@/providers/server-query';
import { useStoreQuery } from '@/providers/store-query';
import type { Sample } from '@ironcue/domain/heart-rate/chunk';

export function useSamples(sessionId: string): Sample[] | undefined {
  return useStoreQuery(samplesQuery(sessionId));
}

export function useClientSamples(
  clientId: string,
  sessionId: string
): Sample[] | undefined {
  return useServerQuery(clientSamplesQuery(clientId, sessionId)).data;
}
