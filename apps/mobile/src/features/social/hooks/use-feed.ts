import {
  FEED_COPY,
  keepFeedCopy,
  readFeedPage
} from '@/features/social/feed.repository';
import { carryOn } from '@/lib/carry-on';
import { useAccount, useSyncState } from '@/providers/account-context';
import { serverKey } from '@/providers/server-query';
import { useLocalValue } from '@/providers/store-query';
import { Unreachable } from '@/services/api/api';
import type { FeedItem } from '@ironcue/domain/social/feed';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQueryClient,
  type UseInfiniteQueryResult
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

export const FEED_KEY = serverKey('feed');

export interface Feed {
  /** The device's copy until the server has answered. */
  items: FeedItem[] | null;
  query: UseInfiniteQueryResult;
  offline: boolean;
  /** Only while the user waits for a refresh that they asked for. */
  refreshing: boolean;
  refresh(): void;
  showOlder(): void;
}

export function useFeed(): Feed {
  const { api, store, sync } = useAccount();
  const client = useQueryClient();
  const [copy] = useLocalValue(FEED_COPY);
  const [asked, setAsked] = useState(false);
  const cutOff = useSyncState(({ phase }) => phase === 'offline');
  const query = useInfiniteQuery({
    queryKey: FEED_KEY,
    queryFn: ({ pageParam }) => readFeedPage(api, pageParam),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    // The tab stays mounted under a workout, where it should cost nothing.
    subscribed: useIsFocused()
  });
  const pages = query.data?.pages;
  const newest = pages?.[0]?.items;

  useEffect(() => {
    if (newest) {
      keepFeedCopy(store, newest).catch(carryOn);
    }
  }, [store, newest]);

  return {
    query,
    items: pages?.flatMap(page => page.items) ?? copy,
    offline:
      cutOff || query.isPaused || query.failureReason instanceof Unreachable,
    refreshing: asked && !query.isPaused,
    refresh() {
      setAsked(true);
      void sync.syncNow();
      void client.invalidateQueries({ queryKey: serverKey('friends') });
      void query.refetch().then(() => setAsked(false));
    },
    showOlder() {
      if (query.hasNextPage && !query.isFetching) {
        void query.fetchNextPage();
      }
    }
  };
}
