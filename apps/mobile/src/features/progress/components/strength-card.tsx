import { TrendCard } from '@/components/chart/trend-card';
import { Card } from '@/components/ui/card';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { trendFormat, trendName } from '@/features/progress/trend-format.utils';
import { formatSet, joinDetails } from '@/lib/number-format.utils';
import { useToday } from '@/lib/use-clock';
import { useUnits } from '@/providers/account-context';
import { withinRange, type Range } from '@ironcue/domain/progress/ranges';
import { trendsOf, type TrendView } from '@ironcue/domain/progress/trends';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { Performance } from '@ironcue/domain/training/performance';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  exercise: Exercise;
  performances: Performance[];
  heading: ReactNode;
}

export function StrengthCard({
  exercise,
  performances,
  heading
}: Props): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const today = useToday();
  const [chosen, setChosen] = useState<TrendView>();
  // Opens on a view with recent data: sets of over 12 reps give no estimate.
  const [range, setRange] = useState<Range>('quarter');
  const trends = trendsOf(performances, exercise.tracking);
  const trend =
    trends.find(({ view }) => view === chosen) ??
    trends.find(({ points }) => withinRange(points, range, today).length > 0) ??
    trends[0];

  if (!trend) {
    return (
      <Card className="gap-0 pt-1">
        {heading}
        <Text tone="quiet">{t('progress.strength.nothingCounted')}</Text>
      </Card>
    );
  }

  const { scale, convert, format } = trendFormat(trend.view, exercise, units);
  const name = trendName(trend.view, exercise);
  const isHelp = (view: TrendView): boolean =>
    view === 'maxWeight' && exercise.tracking === 'assisted';

  return (
    <TrendCard
      heading={heading}
      label={t('progress.strength.label', {
        exercise: exercise.name,
        view: name
      })}
      points={trend.points.map(point => ({
        ...point,
        value: convert(point.value)
      }))}
      scale={scale}
      better={isHelp(trend.view) ? 'down' : 'up'}
      formatValue={format}
      describe={({ lift }) =>
        joinDetails(
          name,
          lift?.weight ? formatSet(lift, exercise, units) : null
        )
      }
      onRange={setRange}
    >
      {trends.length > 1 && (
        <Segments<TrendView>
          label={t('progress.strength.view')}
          options={trends.map(({ view }) => view)}
          labelOf={view =>
            t(
              `progress.strength.shortViews.${isHelp(view) ? 'leastHelp' : view}`
            )
          }
          value={trend.view}
          onChange={setChosen}
        />
      )}
    </TrendCard>
  );
}
