import { Ruled } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import {
  BestRow,
  type BestsProps
} from '@/features/progress/components/best-row';
import { useToday } from '@/lib/use-clock';
import { latestBests } from '@ironcue/domain/progress/highlights';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const SHOWN = 3;

export function RecentBests({
  bests,
  exerciseOf,
  onOpenSession,
  onSeeAll
}: BestsProps & { onSeeAll(): void }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();

  if (bests.length === 0) {
    return null;
  }

  return (
    <Section
      label={t('progress.bests.recent')}
      action={{
        label: t('progress.bests.seeAll'),
        'aria-label': t('progress.bests.seeAllBests'),
        onPress: onSeeAll
      }}
    >
      <Ruled>
        {latestBests(bests)
          .slice(0, SHOWN)
          .map(best => (
            <BestRow
              key={best.exerciseId}
              named
              best={best}
              exercise={exerciseOf(best.exerciseId)}
              today={today}
              onOpenSession={onOpenSession}
            />
          ))}
      </Ruled>
    </Section>
  );
}
