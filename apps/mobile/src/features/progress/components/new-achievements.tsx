import { ListRow, Ruled } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { presentAchievement } from '@/features/progress/achievement-format.utils';
import { useAchievements } from '@/features/progress/hooks/use-achievements';
import { useUnits } from '@/providers/account-context';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** The achievements that this session unlocked, or nothing. */
export function NewAchievements({
  sessionId
}: {
  sessionId: string;
}): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const earned = (useAchievements() ?? [])
    .filter(({ unlockedBy }) => unlockedBy?.sessionId === sessionId)
    .map(achievement => presentAchievement(achievement, units));

  if (earned.length === 0) {
    return null;
  }

  return (
    <Section label={t('progress.achievements.new', { count: earned.length })}>
      <Ruled>
        {earned.map(({ icon, name, task }) => (
          <ListRow
            key={name}
            icon={icon}
            iconTone="ember-ink"
            title={name}
            detail={task}
          />
        ))}
      </Ruled>
    </Section>
  );
}
