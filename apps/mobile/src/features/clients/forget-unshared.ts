import { serverKey } from '@/providers/server-query';
import { ApiError } from '@/services/api/api';
import type { Client } from '@ironcue/domain/coaching/client';
import { matchQuery, type QueryClient } from '@tanstack/react-query';

/** The server gives the same answer for what is deleted and what is not shared. */
export function isWithdrawn(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

function forgetLosses(
  cache: QueryClient,
  before: Client[],
  after: Client[]
): void {
  const current = new Map(after.map(client => [client.id, client]));

  // What is off screen is not read again, so it would never meet its 404.
  cache.removeQueries({
    queryKey: serverKey('client'),
    predicate: query =>
      query.state.isInvalidated && query.getObserversCount() === 0
  });

  for (const { id, linkedAt, shareHistory, shareBodyStats } of before) {
    const now = current.get(id);

    if (now?.linkedAt !== linkedAt || (shareHistory && !now.shareHistory)) {
      void cache.resetQueries({ queryKey: serverKey('client', id) });
    } else if (shareBodyStats && !now.shareBodyStats) {
      void cache.resetQueries({
        queryKey: serverKey('client', id, 'body-stats')
      });
    }
  }
}

/**
 * React Query keeps old data when a read fails. This drops a client's data once
 * the server refuses it, or the client list shows that it is no longer shared.
 */
export function forgetUnshared(cache: QueryClient): () => void {
  const list = { queryKey: serverKey('clients'), exact: true };
  const listed = (): Client[] => cache.getQueryData(list.queryKey) ?? [];
  let known = listed();

  return cache.getQueryCache().subscribe(event => {
    if (event.type !== 'updated') {
      return;
    }

    const { query, action } = event;

    if (action.type === 'success' && matchQuery(list, query)) {
      const before = known;

      known = listed();
      forgetLosses(cache, before, known);
    } else if (
      action.type === 'error' &&
      isWithdrawn(action.error) &&
      matchQuery({ queryKey: serverKey('client') }, query)
    ) {
      query.setState({ data: undefined });
    }
  });
}
