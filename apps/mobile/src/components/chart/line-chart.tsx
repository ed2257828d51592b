import {
  DateAxis,
  Grid,
  PLOT_HEIGHT,
  PLOT_INSET,
  ValueAxis
} from '@/components/chart/chart-axes';
import {
  layOutChart,
  type ValueScale
} from '@/components/chart/chart-layout.utils';
import {
  describeChart,
  describePoint
} from '@/components/chart/chart-text.utils';
import type { ChartPoint } from '@/components/chart/chart.types';
import { Scrubber } from '@/components/chart/scrubber';
import { usePlot } from '@/components/chart/use-plot';
import { Failed } from '@/components/ui/states';
import { formatNumber } from '@/lib/number-format.utils';
import { useTheme } from '@/theme/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

export interface LineChartProps {
  label: string;
  /** Oldest first, and at least one. */
  points: ChartPoint[];
  formatValue(value: number): string;
  scale?: ValueScale;
  /** The index under the finger, or null when it lifts. */
  onPoint(index: number | null): void;
}

/** The plot alone, with its text alternative. The caller draws the readout. */
export function LineChart({
  label,
  points,
  formatValue,
  scale = 'decimal',
  onPoint
}: LineChartProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { Plot, retry } = usePlot();
  const { spots, valueTicks, dateTicks } = layOutChart(points, scale);

  if (retry) {
    return <Failed message={t('progress.chart.failed')} onRetry={retry} />;
  }

  return (
    <View className="flex-row gap-0.5">
      <ValueAxis
        labels={valueTicks.map(tick =>
          scale === 'seconds' ? formatValue(tick) : formatNumber(tick)
        )}
      />
      <View className="flex-1">
        <View className="justify-center" style={{ height: PLOT_HEIGHT }}>
          <Grid lines={valueTicks.length} />
          {Plot ? (
            <Plot spots={spots} color={palette.ember} inset={PLOT_INSET} />
          ) : (
            <ActivityIndicator aria-hidden color={palette.quiet} />
          )}
          <View
            accessible
            role="img"
            aria-label={describeChart(label, points, formatValue)}
            className="absolute inset-0"
          />
          <Scrubber
            label={label}
            describe={index => describePoint(points[index]!, formatValue)}
            spots={spots}
            onPoint={onPoint}
          />
        </View>
        <DateAxis ticks={dateTicks} />
      </View>
    </View>
  );
}
