import type { PlotState } from '@/components/chart/chart.types';
import { SkiaPlot } from '@/components/chart/skia-plot';

// On a phone Skia is part of the app, so there is nothing to fetch.

export function usePlot(): PlotState {
  return { Plot: SkiaPlot };
}
