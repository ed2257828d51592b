import { Figures } from '@/components/ui/figures';
import { formatWeight } from '@/lib/number-format.utils';
import { useUnits } from '@/providers/account-context';
import type { WeekTotal } from '@ironcue/domain/progress/weeks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  week: WeekTotal;
  streak: number | undefined;
}

export function WeekFigures({ week, streak }: Props): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();

  return (
    <Figures
      figures={[
        {
          label: t('progress.weeks.thisWeek'),
          value: t('counts.workouts', { count: week.workouts })
        },
        {
          label: t('progress.weeks.volume'),
          value: formatWeight(week.volumeKg, units, 0)
        },
        {
          label: t('progress.weeks.streak'),
          value:
            streak === undefined
              ? ''
              : t('progress.weeks.count', { count: streak })
        }
      ]}
    />
  );
}
