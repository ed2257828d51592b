import {
  clientQuery,
  clientsQuery
} from '@/features/clients/clients.repository';
import { useServerQuery } from '@/providers/server-query';
import type { Client, ClientDetail } from '@ironcue/domain/coaching/client';
import type { UseQueryResult } from '@tanstack/react-query';

/** For trainers only. Those who need attention come first, then by name. */
export function useClients(): UseQueryResult<Client[]> {
  return useServerQuery(clientsQuery);
}

export function useClient(clientId: string): UseQueryResult<ClientDetail> {
  return useServerQuery(clientQuery(clientId));
}
