import { AwaitingServer } from '@/components/ui/awaiting-server';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/button';
import { TabTitle } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { FeedList } from '@/features/social/components/feed-list';
import { useFeed, type Feed } from '@/features/social/hooks/use-feed';
import { useCircle } from '@/features/social/hooks/use-friends';
import type { FeedItem } from '@ironcue/domain/social/feed';
import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserPlus from 'lucide-react-native/icons/user-plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function Staleness({
  feed: { offline, items, query }
}: {
  feed: Feed;
}): ReactNode {
  const { t } = useTranslation();

  return (
    items &&
    (offline || query.isError) && (
      <View
        role="status"
        className="flex-row items-center gap-2 px-4 pt-3 pb-1"
      >
        <Badge
          tone="caution"
          icon={WifiOff}
          label={t(`social.feed.${offline ? 'offline' : 'notRefreshed'}`)}
        />
        <Text variant="small" tone="quiet" className="flex-1">
          {t('social.feed.lastCopy')}
        </Text>
      </View>
    )
  );
}

export function SocialScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useRef<FlashListRef<FeedItem>>(null);
  const feed = useFeed();
  const { circle } = useCircle();
  const count = circle?.friend.length ?? 0;

  return (
    <Screen
      scroll={false}
      header={
        <TabTitle
          title={t('tabs.Social')}
          subtitle={count > 0 && t('social.feed.friends', { count })}
        >
          <IconButton
            variant="outline"
            icon={RefreshCw}
            label={t('social.feed.refresh')}
            disabled={feed.refreshing}
            onPress={() => {
              list.current?.scrollToOffset({ offset: 0, animated: false });
              feed.refresh();
            }}
          />
          <IconButton
            variant="outline"
            icon={UserPlus}
            label={t('social.friends.title')}
            onPress={() => navigation.navigate('Friends')}
          />
        </TabTitle>
      }
    >
      <Staleness feed={feed} />
      {feed.items ? (
        <View className="flex-1 pt-3">
          <FeedList ref={list} feed={feed} circle={circle} />
        </View>
      ) : (
        <AwaitingServer query={feed.query} className="p-4" />
      )}
    </Screen>
  );
}
