import { Figures } from '@/components/ui/figures';
import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { NewBests } from '@/features/summary/components/new-bests';
import {
  formatTimeSpan,
  formatNumber,
  formatWeight
} from '@/lib/number-format.utils';
import { useUnits } from '@/providers/account-context';
import {
  summarise,
  type WorkoutSummary
} from '@ironcue/domain/training/summary';
import type { Workout } from '@ironcue/domain/training/workout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function WorkoutTotals({
  summary
}: {
  summary: WorkoutSummary;
}): ReactNode {
  const { durationSeconds, origin, sets, volumeKg } = summary;
  const { t } = useTranslation();
  const units = useUnits();
  const duration = {
    label: t('summary.duration'),
    value: formatTimeSpan(durationSeconds)
  };
  const lifting = [
    { label: t('summary.sets'), value: formatNumber(sets) },
    { label: t('summary.volume'), value: formatWeight(volumeKg, units, 0) }
  ];

  if (origin === 'imported' && durationSeconds === 0) {
    return <Figures figures={lifting} />;
  }

  // A health store holds no sets, and zeros would read as a workout left undone.
  const timedOnly = origin === 'external' && sets === 0;

  return <Figures figures={timedOnly ? [duration] : [duration, ...lifting]} />;
}

/** The totals of the user's own workout, then the bests that it set. */
export function WorkoutResults({ workout }: { workout: Workout }): ReactNode {
  const { trackingOf } = useExerciseIndex();

  return (
    <>
      <WorkoutTotals summary={summarise(workout, trackingOf)} />
      <NewBests sessionId={workout.session.id} />
    </>
  );
}
