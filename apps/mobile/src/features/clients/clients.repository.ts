import type { ServerQuery } from '@/providers/server-query';
import type { Api } from '@/services/api/api';
import { readAllPages } from '@/services/api/read-all-pages';
import {
  clientDetailSchema,
  clientSchema,
  type Client,
  type ClientDetail
} from '@ironcue/domain/coaching/client';

export function clientPath(clientId: string, ...rest: string[]): string {
  return ['/clients', ...[clientId, ...rest].map(encodeURIComponent)].join('/');
}

export const clientsQuery: ServerQuery<Client[]> = {
  key: ['clients'],
  read: api => readAllPages(api, '/clients', clientSchema)
};

export function clientQuery(clientId: string): ServerQuery<ClientDetail> {
  return {
    key: ['client', clientId, 'detail'],
    read: api =>
      api.request({
        method: 'GET',
        path: clientPath(clientId),
        reply: clientDetailSchema
      })
  };
}

export function unlinkClient(api: Api, clientId: string): Promise<void> {
  return api.request({ method: 'DELETE', path: clientPath(clientId) });
}
