import { useAccount } from '@/providers/account-context';
import { ApiError, type Api } from '@/services/api/api';
import type { RealtimeConnection } from '@/services/realtime/realtime';
import {
  keepPreviousData,
  useQuery,
  type QueryClient,
  type UseQueryResult
} from '@tanstack/react-query';

/** An online read that a repository declares. */
export interface ServerQuery<Result> {
  key: unknown[];
  read(api: Api): Promise<Result>;
}

/** A query under this key is read again whenever the server says that something changed. */
export function serverKey(...key: unknown[]): unknown[] {
  return ['server', ...key];
}

/** `keepPrevious` bridges a change of key. Never use it across clients: no wipe of the cache reaches it. */
export function useServerQuery<Result>(
  { key, read }: ServerQuery<Result>,
  { keepPrevious = false } = {}
): UseQueryResult<Result> {
  const { api } = useAccount();

  return useQuery({
    queryKey: serverKey(...key),
    queryFn: () => read(api),
    placeholderData: keepPrevious ? keepPreviousData : undefined
  });
}

/** A refusal would only be repeated. */
export function worthRetrying(failures: number, error: Error): boolean {
  return failures < 2 && !(error instanceof ApiError && error.status < 500);
}

export function refreshQueriesOnNews(
  connection: RealtimeConnection,
  client: QueryClient
): void {
  async function refresh(): Promise<void> {
    const queryKey = serverKey();
    // Invalidating lets a first read stand, though it began before the news.
    const early = client.getQueryCache().findAll({
      queryKey,
      fetchStatus: 'fetching',
      predicate: ({ state }) => state.data === undefined
    });

    await client.invalidateQueries({ queryKey });
    await client.invalidateQueries({
      predicate: query => early.includes(query)
    });
  }

  for (const event of ['connect', 'changed'] as const) {
    connection.on(event, () => void refresh());
  }
}
