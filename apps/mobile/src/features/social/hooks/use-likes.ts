import { attempt } from '@/components/ui/toast';
import { sendLike, type FeedPage } from '@/features/social/feed.repository';
import { FEED_KEY } from '@/features/social/hooks/use-feed';
import { haptic } from '@/lib/haptics';
import { useAccount, useUser } from '@/providers/account-context';
import { withLike, type FeedItem } from '@ironcue/domain/social/feed';
import {
  useMutation,
  useMutationState,
  useQueryClient,
  type InfiniteData
} from '@tanstack/react-query';

const mutationKey = ['like'];

interface Tap {
  itemId: string;
  liked: boolean;
}

interface Likes {
  /** The item as it will be once the taps on their way have arrived. */
  withTaps(item: FeedItem): FeedItem;
  setLike(itemId: string, liked: boolean): void;
}

export function useLikes(): Likes {
  const { api } = useAccount();
  const { id: userId } = useUser();
  const client = useQueryClient();
  const feed = { queryKey: FEED_KEY };

  function tapped(item: FeedItem, { itemId, liked }: Tap): FeedItem {
    return item.id === itemId ? withLike(item, userId, liked) : item;
  }

  const { mutateAsync } = useMutation({
    mutationKey,
    // In order, so that the last tap decides. Offline it fails at once: a restart would lose one that waited.
    scope: { id: 'like' },
    networkMode: 'always',
    mutationFn: ({ itemId, liked }: Tap) => sendLike(api, itemId, liked),
    async onSuccess(_, tap) {
      client.setQueryData<InfiniteData<FeedPage>>(
        FEED_KEY,
        data =>
          data && {
            ...data,
            pages: data.pages.map(page => ({
              ...page,
              items: page.items.map(item => tapped(item, tap))
            }))
          }
      );

      // A read that began before the tap would undo it.
      if (client.isFetching(feed)) {
        await client.invalidateQueries(feed);
      }
    },
    onError: () => void client.invalidateQueries(feed)
  });
  const taps = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as Tap
  });

  return {
    withTaps: item => taps.reduce(tapped, item),
    setLike(itemId, liked) {
      haptic('selection');
      void attempt(() => mutateAsync({ itemId, liked }));
    }
  };
}
