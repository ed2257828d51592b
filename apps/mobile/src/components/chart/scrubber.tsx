import { Guide, PLOT_HEIGHT, PLOT_INSET } from '@/components/chart/chart-axes';
import { nearestSpot } from '@/components/chart/chart-layout.utils';
import type { Spot } from '@/components/chart/chart.types';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };
const SWIPES = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  label: string;
  spots: Spot[];
  describe(index: number): string;
  onPoint(index: number | null): void;
}

/** Lies over the plot, so that a drag renders nothing else again. */
export function Scrubber({
  label,
  spots,
  describe,
  onPoint
}: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const [held, setHeld] = useState<number | null>(null);
  const spot = held === null ? undefined : spots[held];
  const last = spots.length - 1;
  const current = Math.min(held ?? last, last);

  function hold(index: number | null): void {
    setHeld(index);
    onPoint(index);
  }

  function step(by: number | undefined): void {
    if (by) {
      hold(Math.max(0, Math.min(current + by, last)));
    }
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
        // iOS gives `role="slider"` no trait. A browser reads this as a slider.
        accessibilityRole="adjustable"
        accessibilityActions={SWIPES}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={last}
        aria-valuenow={current}
        aria-valuetext={describe(current)}
        tabIndex={0}
        onAccessibilityAction={({ nativeEvent }) =>
          step(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        {...{ onKeyDown: ({ key }: { key: string }) => step(KEY_STEPS[key]) }}
        onBlur={() => hold(null)}
        collapsable={false}
        className="absolute inset-0"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {spot && <Guide {...spot} />}
      </View>
    </GestureDetector>
  );
}
