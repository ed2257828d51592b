import type { PlotProps } from '@/components/chart/chart.types';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CartesianChart, Line, Scatter } from 'victory-native';

// Past these counts, dots and then a full-width line merge into a blot.
const MOST_DOTS = 40;
const MOST_AT_FULL_WIDTH = 200;

export function SkiaPlot({ spots, color, inset }: PlotProps): ReactNode {
  return (
    <View aria-hidden pointerEvents="none" className="flex-1">
      <CartesianChart
        data={spots}
        xKey="x"
        yKeys={['y']}
        domain={{ x: [0, 1], y: [0, 1] }}
        padding={inset}
        yAxis={[{ lineWidth: 0 }]}
        // What is drawn as a child is clipped, which would halve the end dots.
        renderOutside={({ points }) => (
          <>
            <Line
              points={points.y}
              color={color}
              strokeWidth={spots.length > MOST_AT_FULL_WIDTH ? 1 : 2}
              strokeJoin="round"
              strokeCap="round"
            />
            <Scatter
              points={spots.length > MOST_DOTS ? points.y.slice(-1) : points.y}
              color={color}
              radius={3.5}
            />
          </>
        )}
      >
        {() => null}
      </CartesianChart>
    </View>
  );
}
