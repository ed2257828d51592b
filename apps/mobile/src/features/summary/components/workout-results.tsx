import { Figures } from '@/components/ui/figures';
import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { NewBests } from '@/features/summary/components/new-bests';
import {
  formatDuration,
  formatNumber,
  formatWeight
} from '@/lib/number-format.utils';
import { useUnits } from '@/providers/account-context';
import { summarise } from '@ironcue/domain/training/summary';
import type { Workout } from '@ironcue/domain/training/workout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Duration, sets and volume in one ruled card, then the bests that the workout set. */
export function WorkoutResults({ workout }: { workout: Workout }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const { trackingOf } = useExerciseIndex();
  const { sessionId, durationSeconds, sets, volumeKg } = summarise(
    workout,
    trackingOf
  );

  return (
    <>
      <Figures
        figures={[
          {
            label: t('summary.duration'),
            value: formatDuration(durationSeconds)
          },
          { label: t('summary.sets'), value: formatNumber(sets) },
          {
            label: t('summary.volume'),
            value: formatWeight(volumeKg, units, 0)
          }
        ]}
      />
      <NewBests sessionId={sessionId} />
    </>
  );
}
