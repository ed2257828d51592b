import type { ChartPoint } from '@/components/chart/chart.types';
import { DropButton } from '@/components/chart/drop-button';
import { LineChart, type LineChartProps } from '@/components/chart/line-chart';
import { TrendReadout } from '@/components/chart/trend-readout';
import { Card } from '@/components/ui/card';
import { chooseOne } from '@/components/ui/menu';
import { NothingHere } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { capitalised, formatRecentDate } from '@/lib/date-format.utils';
import { joinDetails } from '@/lib/number-format.utils';
import { useToday } from '@/lib/use-clock';
import {
  openingRange,
  RANGES,
  withinRange,
  type Range
} from '@ironcue/domain/progress/ranges';
import { roundTo } from '@ironcue/domain/units';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface TrendProps<Point> extends Omit<LineChartProps, 'points' | 'onPoint'> {
  /** The whole history, oldest first. */
  points: Point[];
  /** Which change is green. With neither, the badge stays grey. */
  better?: 'up' | 'down';
  /** Goes before the date, under the readout. */
  describe?(point: Point): string;
}

function Trend<Point extends ChartPoint>({
  label,
  points,
  formatValue,
  scale,
  better,
  describe,
  today
}: TrendProps<Point> & { today: string }): ReactNode {
  const [held, setHeld] = useState<number | null>(null);
  const shown = points.at(held ?? -1) ?? points.at(-1)!;

  return (
    <>
      <TrendReadout
        value={shown.value}
        change={roundTo(shown.value - points[0]!.value, 3)}
        detail={capitalised(
          joinDetails(describe?.(shown), formatRecentDate(shown.date, today))
        )}
        better={better}
        formatValue={formatValue}
      />
      <LineChart
        label={label}
        points={points}
        formatValue={formatValue}
        scale={scale}
        onPoint={setHeld}
      />
    </>
  );
}

/** A range choice, the latest or touched value with its change, and the chart. */
export function TrendCard<Point extends ChartPoint>({
  heading,
  children,
  onRange,
  ...trend
}: TrendProps<Point> & {
  /** In place of the label, such as a DropButton. */
  heading?: ReactNode;
  /** Goes under the chart. */
  children?: ReactNode;
  onRange?(range: Range): void;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [chosen, setChosen] = useState<Range>();
  const range = chosen ?? openingRange(trend.points, today);
  const points = withinRange(trend.points, range, today);

  function choose(next: Range): void {
    setChosen(next);
    onRange?.(next);
  }

  async function chooseRange(): Promise<void> {
    const options = RANGES.map(value => ({
      value,
      label: t(`progress.chart.ranges.${value}`)
    }));
    const next = await chooseOne(t('progress.chart.range'), options, range);

    if (next) {
      choose(next);
    }
  }

  return (
    <Card role="group" aria-label={trend.label} className="gap-2 pt-1 pb-3">
      <View className="-mb-2 flex-row items-center justify-between gap-4">
        {heading ?? (
          <Text weight="semibold" className="shrink">
            {trend.label}
          </Text>
        )}
        <DropButton
          quiet
          label={t('progress.chart.range')}
          value={t(`progress.chart.ranges.${range}`)}
          onPress={chooseRange}
        />
      </View>
      {points.length > 0 ? (
        <Trend {...trend} points={points} today={today} />
      ) : (
        <NothingHere
          icon={ChartLine}
          message={t('progress.chart.emptyRange')}
          action={{
            label: t('progress.chart.showAll'),
            onPress: () => choose('all')
          }}
        />
      )}
      {children}
    </Card>
  );
}
