import type { PlotState } from '@/components/chart/chart.types';
import { lazyCode, useLazyCode } from '@/lib/lazy-code';
import { useIsFocused } from '@react-navigation/native';

const plot = lazyCode(async () =>
  (await import('@/components/chart/start-skia.web')).startSkia()
);

export function usePlot(): PlotState {
  const focused = useIsFocused();
  const { code, retry } = useLazyCode(plot, focused);

  // A canvas on a hidden screen would go on running every frame.
  return { Plot: focused ? code?.SkiaPlot : undefined, retry };
}
