import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FigureRow } from '@/components/ui/figures';
import { Hairline } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import {
  likesText,
  nameOf,
  sortName
} from '@/features/social/social-format.utils';
import { classes } from '@/lib/classes.utils';
import { formatRecentDate } from '@/lib/date-format.utils';
import {
  formatNumber,
  formatTimeSpan,
  formatWeight
} from '@/lib/number-format.utils';
import { useUser } from '@/providers/account-context';
import type { FeedItem } from '@ironcue/domain/social/feed';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  item: FeedItem;
  today: string;
  friendNames: ReadonlyMap<string, string>;
  onLike(itemId: string, liked: boolean): void;
}

export function FeedCard({
  item,
  today,
  friendNames,
  onLike
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reader = useUser();
  const { volumeKg, sets, durationMin, pbCount } = item.summary;
  const own = item.userId === reader.id;
  const who = own ? t('social.you') : nameOf(item.user);
  const when = t('social.feed.trained', {
    day: formatRecentDate(item.localDate, today)
  });
  const liked = item.likes.includes(reader.id);
  const figures = [
    { label: t('summary.duration'), value: formatTimeSpan(durationMin * 60) },
    { label: t('summary.sets'), value: formatNumber(sets) },
    volumeKg > 0 && {
      label: t('summary.volume'),
      value: formatWeight(volumeKg, reader.units, 0)
    }
  ].filter(figure => figure !== false);

  return (
    <Card role="article" aria-label={`${who}, ${when}`} className="gap-0 p-0">
      <View className="flex-row flex-wrap items-center gap-3 p-4">
        <Avatar name={sortName(item.user)} />
        <View className="min-w-24 flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {who}
          </Text>
          <Text variant="small" tone="quiet">
            {when}
          </Text>
        </View>
        {pbCount > 0 && (
          <Badge
            tone="done"
            icon={Trophy}
            label={t('social.feed.bests', { count: pbCount })}
          />
        )}
      </View>
      <View className="pb-4">
        <FigureRow figures={figures} />
      </View>
      <Hairline />
      <View className="flex-row items-center gap-1 px-1 py-0.5">
        <Button
          compact
          role="checkbox"
          aria-checked={liked}
          aria-label={t('social.feed.like')}
          label={t(`social.feed.${liked ? 'liked' : 'like'}`)}
          variant="bare"
          tone={liked ? 'ember-ink' : 'quiet'}
          icon={ThumbsUp}
          onPress={() => onLike(item.id, !liked)}
        />
        <Text
          variant="small"
          tone="quiet"
          numberOfLines={2}
          className={classes('min-w-0 flex-1 py-2 text-right', !own && 'pr-3')}
        >
          {likesText(item.likes, reader.id, friendNames)}
        </Text>
        {own && (
          <IconButton
            compact
            icon={ChevronRight}
            tone="quiet"
            label={t('social.feed.open')}
            onPress={() =>
              navigation.navigate('SessionDetail', {
                sessionId: item.sessionId
              })
            }
          />
        )}
      </View>
    </Card>
  );
}
