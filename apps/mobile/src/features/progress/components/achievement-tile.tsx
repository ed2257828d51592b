import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Meter } from '@/components/ui/meter';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { presentAchievement } from '@/features/progress/achievement-format.utils';
import { classes } from '@/lib/classes.utils';
import { formatDate } from '@/lib/date-format.utils';
import { useUnits } from '@/providers/account-context';
import type { Achievement } from '@ironcue/domain/progress/achievements';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  achievement: Achievement;
  onOpenSession(sessionId: string): void;
}

/** An unlocked one opens the session that earned it. */
export function AchievementTile({
  achievement,
  onOpenSession
}: Props): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const { unlockedBy, value, goal } = achievement;
  const { icon, name, task, progress } = presentAchievement(achievement, units);
  const status = unlockedBy
    ? formatDate(unlockedBy.localDate, 'dayMonthYear')
    : progress;
  const face = (
    <Card className="grow gap-2 p-3">
      <View
        className={classes(
          'h-9 w-9 items-center justify-center rounded-full',
          unlockedBy ? 'bg-ember-tint' : 'bg-fill'
        )}
      >
        <Icon
          glyph={icon}
          tone={unlockedBy ? 'ember-ink' : 'quiet'}
          size={18}
        />
      </View>
      <View className="grow">
        <Text weight="semibold">{name}</Text>
        <Text variant="small" tone="quiet">
          {task}
        </Text>
      </View>
      {!unlockedBy && <Meter share={value / goal} />}
      <View className="flex-row items-center gap-1">
        {unlockedBy && <Icon glyph={Check} tone="done" size={14} />}
        <Text
          variant="caption"
          tone={unlockedBy ? 'done' : 'quiet'}
          className="shrink"
        >
          {status}
        </Text>
      </View>
    </Card>
  );

  return unlockedBy ? (
    <Touchable
      aria-label={t('progress.achievements.unlockedLabel', {
        name,
        task,
        status
      })}
      className="grow"
      onPress={() => onOpenSession(unlockedBy.sessionId)}
    >
      {face}
    </Touchable>
  ) : (
    <View
      accessible
      role="img"
      aria-label={t('progress.achievements.lockedLabel', {
        name,
        task,
        status
      })}
      className="grow"
    >
      {face}
    </View>
  );
}
