import type {
  LocalStore,
  LocalValue,
  StoreQuery,
  Topic
} from '@/db/store.types';
import { localQuery } from '@/db/topics';
import { useStore } from '@/providers/account-context';
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type Query,
  type QueryClient
} from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const SCOPE = 'store';

/**
 * Reads from the device and again after each write to the query's topics.
 * Undefined until the first read; `keepPrevious` bridges a change of key.
 */
export function useStoreQuery<Result>(
  { key, topics, read }: StoreQuery<Result>,
  { keepPrevious = false } = {}
): Result | undefined {
  const store = useStore();

  return useQuery({
    queryKey: [SCOPE, ...key],
    queryFn: () => read(store),
    meta: { topics },
    networkMode: 'always',
    staleTime: Infinity,
    retry: false,
    throwOnError: true,
    placeholderData: keepPrevious ? keepPreviousData : undefined
  }).data;
}

/** Renders in the task that stored the write, where useQuery's timer can lose a frame. */
export function useUrgentStoreQuery<Result>(
  query: StoreQuery<Result>
): Result | undefined {
  const client = useQueryClient();

  useSyncExternalStore(
    listener =>
      client.getQueryCache().subscribe(event => {
        // Other events also fire while a component renders.
        if (event.type === 'updated' && event.action.type === 'success') {
          listener();
        }
      }),
    () => client.getQueryData([SCOPE, ...query.key])
  );

  return useStoreQuery(query);
}

/** The slot's initial value stands in until the stored one is read. */
export function useLocalValue<Value>(
  slot: LocalValue<Value>
): [Value, (value: Value) => Promise<void>] {
  const store = useStore();
  const stored = useStoreQuery(localQuery(slot));

  return [
    stored === undefined ? slot.initial : stored,
    value => store.local.set(slot, value)
  ];
}

export function refreshQueriesOnWrite(
  store: LocalStore,
  client: QueryClient
): () => void {
  return store.subscribe(written => {
    const predicate = ({ meta }: Query): boolean =>
      (meta?.topics as Topic[] | undefined)?.some(topic =>
        written.has(topic)
      ) ?? false;

    // A screen that opens later must not start from what is now out of date.
    const dropUnwatched = (): void =>
      client.removeQueries({
        predicate,
        type: 'inactive',
        fetchStatus: 'idle'
      });

    dropUnwatched();
    // Invalidating alone would let a first read from before the write stand.
    void client.cancelQueries({ predicate }).then(() => {
      // The screen that wrote may have closed meanwhile.
      dropUnwatched();

      return client.invalidateQueries({ predicate });
    });
  });
}
