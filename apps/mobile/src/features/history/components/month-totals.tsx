import { Figures } from '@/components/ui/figures';
import {
  formatTimeSpan,
  formatNumber,
  formatWeight
} from '@/lib/number-format.utils';
import { useUnits } from '@/providers/account-context';
import { totalsOf } from '@ironcue/domain/history/months';
import type { WorkoutSummary } from '@ironcue/domain/training/summary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function MonthTotals({
  sessions
}: {
  sessions: WorkoutSummary[];
}): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const { workouts, seconds, volumeKg } = totalsOf(sessions);

  return (
    workouts > 0 && (
      <Figures
        figures={[
          {
            label: t('history.totals.workouts'),
            value: formatNumber(workouts)
          },
          { label: t('history.totals.time'), value: formatTimeSpan(seconds) },
          {
            label: t('history.totals.volume'),
            value: formatWeight(volumeKg, units, 0)
          }
        ]}
      />
    )
  );
}
