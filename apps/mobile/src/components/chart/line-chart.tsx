import {
  DateAxis,
  Grid,
  Guide,
  PLOT_HEIGHT,
  PLOT_INSET,
  ValueAxis
} from '@/components/chart/chart-axes';
import {
  layOutChart,
  nearestSpot,
  type ValueScale
} from '@/components/chart/chart-layout.utils';
import { describeChart } from '@/components/chart/chart-text.utils';
import type { ChartPoint, Spot } from '@/components/chart/chart.types';
import { usePlot } from '@/components/chart/use-plot';
import { Failed } from '@/components/ui/states';
import { formatNumber } from '@/lib/number-format.utils';
import { useTheme } from '@/theme/theme';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

export interface LineChartProps {
  label: string;
  /** Oldest first, and at least one. */
  points: ChartPoint[];
  formatValue(value: number): string;
  scale?: ValueScale;
  /** The index under the finger, or null when it lifts. */
  onPoint(index: number | null): void;
}

/** Lies over the plot, so that a drag renders nothing else again. */
function Scrubber({
  label,
  spots,
  onPoint
}: Pick<LineChartProps, 'label' | 'onPoint'> & { spots: Spot[] }): ReactNode {
  const [width, setWidth] = useState(0);
  const [held, setHeld] = useState<number | null>(null);
  const spot = held === null ? undefined : spots[held];

  function hold(index: number | null): void {
    setHeld(index);
    onPoint(index);
  }

  function follow({ x, y }: { x: number; y: number }): void {
    hold(
      nearestSpot(spots, {
        x: (x - PLOT_INSET) / (width - 2 * PLOT_INSET),
        y: 1 - (y - PLOT_INSET) / (PLOT_HEIGHT - 2 * PLOT_INSET)
      })
    );
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-6, 6])
      .failOffsetY([-8, 8])
      .onBegin(follow)
      .onUpdate(follow)
      .onFinalize(() => hold(null)),
    Gesture.Hover()
      .runOnJS(true)
      .onUpdate(follow)
      .onFinalize(() => hold(null))
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        className="absolute inset-0"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {spot && <Guide {...spot} />}
      </View>
    </GestureDetector>
  );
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
          <Scrubber
            label={describeChart(label, points, formatValue)}
            spots={spots}
            onPoint={onPoint}
          />
        </View>
        <DateAxis ticks={dateTicks} />
      </View>
    </View>
  );
}
