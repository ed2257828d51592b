import { TrendCard } from '@/components/chart/trend-card';
import { Segments } from '@/components/ui/segments';
import { formatBodyValue } from '@/features/body-stats/body-format.utils';
import { useUnits } from '@/providers/account-context';
import {
  BODY_MEASURES,
  bodyTrend,
  type BodyMeasure
} from '@ironcue/domain/history/body-measures';
import type { BodyStat } from '@ironcue/domain/records/body-stat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** The trend of one measure at a time, among those that were logged. */
export function BodyTrend({ stats }: { stats: BodyStat[] }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const [chosen, setChosen] = useState<BodyMeasure>();
  const logged = BODY_MEASURES.filter(each =>
    stats.some(stat => stat[each] !== null)
  );
  const measure = logged.find(each => each === chosen) ?? logged[0];

  return (
    measure && (
      <TrendCard
        label={t(`bodyStats.measures.${measure}`)}
        points={bodyTrend(stats, measure, units)}
        formatValue={value => formatBodyValue(value, measure, units)}
      >
        {logged.length > 1 && (
          <Segments<BodyMeasure>
            label={t('bodyStats.measure')}
            options={logged}
            labelOf={each => t(`bodyStats.measures.${each}`)}
            value={measure}
            onChange={setChosen}
          />
        )}
      </TrendCard>
    )
  );
}
