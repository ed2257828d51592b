import type { ChartLayout } from '@/components/chart/chart-layout.utils';
import type { Spot } from '@/components/chart/chart.types';
import { Text } from '@/components/ui/text';
import { formatDate } from '@/lib/date-format.utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

// Views, not Skia: labels follow the text size, and a drag redraws no canvas.

export const PLOT_HEIGHT = 172;
export const PLOT_INSET = 8;

export function ValueAxis({ labels }: { labels: string[] }): ReactNode {
  return (
    <View
      aria-hidden
      className="flex-col-reverse items-end justify-between"
      style={{ height: PLOT_HEIGHT }}
    >
      {labels.map((label, index) => (
        <Text
          key={index}
          variant="caption"
          tone="quiet"
          tabular
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

export function DateAxis({
  ticks
}: {
  ticks: ChartLayout['dateTicks'];
}): ReactNode {
  return (
    <View aria-hidden className="h-6" style={{ marginHorizontal: PLOT_INSET }}>
      {ticks.map(({ date, unit, x }) => (
        <Text
          key={date}
          variant="caption"
          tone="quiet"
          maxFontSizeMultiplier={1.3}
          className="absolute top-1 -ml-8 w-16 text-center"
          style={{ left: `${x * 100}%` }}
        >
          {unit === 'year'
            ? date.slice(0, 4)
            : formatDate(date, unit === 'day' ? 'dayMonth' : 'month')}
        </Text>
      ))}
    </View>
  );
}

export function Grid({ lines }: { lines: number }): ReactNode {
  return (
    <View
      className="absolute inset-0 justify-between"
      style={{ margin: PLOT_INSET }}
    >
      {Array.from({ length: lines }, (_, line) => (
        <View key={line} className="h-px bg-line" />
      ))}
    </View>
  );
}

export function Guide({ x, y }: Spot): ReactNode {
  return (
    <View
      pointerEvents="none"
      className="absolute inset-0"
      style={{ margin: PLOT_INSET }}
    >
      <View
        className="absolute top-0 bottom-0 w-px bg-quiet"
        style={{ left: `${x * 100}%` }}
      />
      <View
        className="absolute -mb-[7.5px] -ml-[7px] h-[15px] w-[15px] rounded-full border-2 border-surface bg-ember"
        style={{ left: `${x * 100}%`, bottom: `${y * 100}%` }}
      />
    </View>
  );
}
