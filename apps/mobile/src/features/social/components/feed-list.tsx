import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { LongList } from '@/components/ui/long-list';
import { NothingHere } from '@/components/ui/states';
import { FeedCard } from '@/features/social/components/feed-card';
import type { Feed } from '@/features/social/hooks/use-feed';
import type { Circle } from '@/features/social/hooks/use-friends';
import { useLikes } from '@/features/social/hooks/use-likes';
import { nameOf } from '@/features/social/social-format.utils';
import { joinDetails } from '@/lib/number-format.utils';
import { useToday } from '@/lib/use-clock';
import { useTheme } from '@/theme/theme';
import type { FeedItem } from '@ironcue/domain/social/feed';
import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';

const MOST_NAMED = 3;

interface Props {
  ref: RefObject<FlashListRef<FeedItem> | null>;
  feed: Feed;
  circle: Circle | undefined;
}

export function FeedList({ ref, feed, circle }: Props): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  const { withTaps, setLike } = useLikes();
  const items = (feed.items ?? []).map(withTaps);
  const requests = circle?.received ?? [];
  const friendNames = new Map(
    circle?.friend.map(({ user }) => [user.id, nameOf(user)])
  );
  const alone = friendNames.size === 0;
  const openFriends = (): void => navigation.navigate('Friends');

  return (
    <LongList
      ref={ref}
      data={items}
      keyExtractor={({ id }) => id}
      contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 4 }}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={feed.showOlder}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl
          refreshing={feed.refreshing}
          onRefresh={feed.refresh}
          tintColor={palette.quiet}
          colors={[palette['ember-ink']]}
          progressBackgroundColor={palette.surface}
        />
      }
      ListHeaderComponent={
        <>
          {requests.length > 0 && (
            <Card variant="action" className="mb-3 py-0.5">
              <ListRow
                icon={UserPlus}
                iconTone="ember-ink"
                title={t('social.feed.requests', { count: requests.length })}
                detail={joinDetails(
                  ...requests
                    .slice(0, MOST_NAMED)
                    .map(({ user }) => nameOf(user))
                )}
                onPress={openFriends}
              />
            </Card>
          )}
          {(items.length === 0 || (circle && alone)) && (
            <NothingHere
              className={items.length === 0 ? 'pt-32' : 'pt-4'}
              icon={Users}
              message={t(`social.feed.${alone ? 'empty' : 'quiet'}`)}
              action={{
                label: t('social.feed.addFriends'),
                variant: alone ? 'solid' : 'outline',
                onPress: openFriends
              }}
            />
          )}
        </>
      }
      ListFooterComponent={
        feed.query.hasNextPage ? (
          <Button
            variant="link"
            label={t('social.feed.older')}
            busy={feed.query.isFetchingNextPage}
            onPress={feed.showOlder}
          />
        ) : null
      }
      renderItem={({ item }) => (
        <View className="pb-3">
          <FeedCard
            item={item}
            today={today}
            friendNames={friendNames}
            onLike={setLike}
          />
        </View>
      )}
    />
  );
}
