import { Section } from '@/components/ui/section';
import { AchievementTile } from '@/features/progress/components/achievement-tile';
import { compareText } from '@ironcue/domain/collections';
import type { Achievement } from '@ironcue/domain/progress/achievements';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

const COLUMN_WIDTH = 160;

interface Props {
  achievements: Achievement[];
  onOpenSession(sessionId: string): void;
}

/** The newest unlocked first, then the locked ones that are nearest. */
export function AchievementGrid({
  achievements,
  onOpenSession
}: Props): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const columns =
    Math.min(3, Math.floor(width / fontScale / COLUMN_WIDTH)) || 1;
  const unlocked = achievements
    .filter(({ unlockedBy }) => unlockedBy)
    .sort((a, b) =>
      compareText(b.unlockedBy!.startedAt, a.unlockedBy!.startedAt)
    );
  const locked = achievements
    .filter(({ unlockedBy }) => !unlockedBy)
    .sort((a, b) => b.value / b.goal - a.value / a.goal);

  function section(label: string, tiles: Achievement[]): ReactNode {
    return (
      tiles.length > 0 && (
        <Section label={label}>
          <View className="-mx-1 flex-row flex-wrap">
            {tiles.map(achievement => (
              <View
                key={achievement.code}
                className="px-1 pb-2"
                style={{ width: `${100 / columns}%` }}
              >
                <AchievementTile
                  achievement={achievement}
                  onOpenSession={onOpenSession}
                />
              </View>
            ))}
          </View>
        </Section>
      )
    );
  }

  return (
    <View className="gap-1">
      {section(
        t('progress.achievements.tally', {
          unlocked: unlocked.length,
          total: achievements.length
        }),
        unlocked
      )}
      {section(t('progress.achievements.locked'), locked)}
    </View>
  );
}
