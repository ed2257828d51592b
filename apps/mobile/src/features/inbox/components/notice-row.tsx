import { Icon, type Glyph } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Notice } from '@/features/inbox/inbox.repository';
import {
  bestSentence,
  formatSentAt,
  wordNotice
} from '@/features/inbox/notice-format.utils';
import { classes } from '@/lib/classes.utils';
import { useUser } from '@/providers/account-context';
import type { Tone } from '@/theme/theme';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import Trophy from 'lucide-react-native/icons/trophy';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const SIGNS: Record<
  Notice['event']['kind'],
  { glyph: Glyph; tone: Tone; ground: string }
> = {
  workoutFinished: { glyph: Check, tone: 'done', ground: 'bg-done-tint' },
  workoutMissed: { glyph: CalendarX, tone: 'alert', ground: 'bg-alert-tint' },
  assigned: { glyph: CalendarPlus, tone: 'ink', ground: 'bg-surface' },
  rescheduled: { glyph: CalendarClock, tone: 'ink', ground: 'bg-surface' },
  comment: { glyph: MessageCircle, tone: 'ink', ground: 'bg-surface' },
  clientJoined: { glyph: UserCheck, tone: 'done', ground: 'bg-done-tint' },
  clientLeft: { glyph: UserMinus, tone: 'ink', ground: 'bg-surface' },
  trainerLeft: { glyph: UserMinus, tone: 'ink', ground: 'bg-surface' },
  friendRequest: { glyph: UserPlus, tone: 'ink', ground: 'bg-surface' },
  friendAccepted: { glyph: UserCheck, tone: 'done', ground: 'bg-done-tint' },
  liked: { glyph: ThumbsUp, tone: 'ink', ground: 'bg-surface' }
};

interface Props {
  notice: Notice;
  today: string;
  onOpen(notice: Notice): void;
  onMarkRead(notice: Notice): void;
}

export function NoticeRow({
  notice,
  today,
  onOpen,
  onMarkRead
}: Props): ReactNode {
  const { t } = useTranslation();
  const { title, body, bests = [], moreBests } = wordNotice(notice, useUser());
  const { ground, ...sign } = SIGNS[notice.event.kind];
  const sentAt = formatSentAt(notice.createdAt, today);
  const spoken = [
    title,
    notice.unread && t('inbox.unread'),
    body,
    ...bests.map(bestSentence),
    moreBests,
    sentAt
  ];

  return (
    <View>
      <Touchable
        aria-label={spoken.filter(Boolean).join(', ')}
        className="flex-row gap-3 py-3"
        onPress={() => onOpen(notice)}
      >
        <View
          className={classes(
            'h-10 w-10 items-center justify-center rounded-full border border-line',
            ground
          )}
        >
          <Icon {...sign} size={18} />
        </View>
        <View className="flex-1 gap-0.5">
          <Text
            className="pr-7"
            weight={notice.unread ? 'semibold' : 'regular'}
            numberOfLines={3}
          >
            {title}
          </Text>
          <Text variant="small" tone="quiet" numberOfLines={3}>
            {body}
          </Text>
          {bests.map(({ exercise, values }) => (
            <View key={exercise} className="flex-row gap-1.5 py-0.5">
              <View className="pt-0.5">
                <Icon glyph={Trophy} tone="ember-ink" size={14} />
              </View>
              <View className="flex-1">
                <Text variant="small" weight="semibold" numberOfLines={1}>
                  {exercise}
                </Text>
                <View className="flex-row flex-wrap gap-x-3">
                  {values.map(value => (
                    <Text key={value} variant="small" tone="quiet">
                      {value}
                    </Text>
                  ))}
                </View>
              </View>
            </View>
          ))}
          {moreBests ? (
            <Text variant="small" tone="quiet">
              {moreBests}
            </Text>
          ) : null}
          <Text variant="caption" tone="quiet">
            {sentAt}
          </Text>
        </View>
      </Touchable>
      {notice.unread && (
        <View className="absolute top-0 right-0">
          <Touchable
            aria-label={t('inbox.markRead', { title })}
            className="h-11 w-11 items-end justify-center pr-1"
            onPress={() => onMarkRead(notice)}
          >
            <View className="h-2.5 w-2.5 rounded-full bg-ember" />
          </Touchable>
        </View>
      )}
    </View>
  );
}
