import type { PlotState } from '@/components/chart/chart.types';
import { useIsFocused } from '@react-navigation/native';
import axios from 'axios';
import { useEffect } from 'react';
import { create } from 'zustand';

const CANVASKIT = '/canvaskit.wasm';
// Leaves the network to the first sync.
const PREFETCH_AFTER_MS = 3000;

const usePlotState = create<PlotState>(() => ({}));

let started = false;

async function fetchPlot(): Promise<PlotState> {
  const { LoadSkiaWeb } =
    await import('@shopify/react-native-skia/lib/module/web');

  // LoadSkiaWeb remembers a failure for good, so the long download is done
  // first, where it can be tried again.
  const { data } = await axios.get<Blob>(CANVASKIT, { responseType: 'blob' });
  const address = URL.createObjectURL(data);

  await LoadSkiaWeb({ locateFile: () => address });
  URL.revokeObjectURL(address);

  // Skia's modules read CanvasKit as they load, so they come after it.
  return { Plot: (await import('@/components/chart/skia-plot')).SkiaPlot };
}

function fail(): void {
  started = false;
  usePlotState.setState({ retry: load }, true);
}

function load(): void {
  if (!started) {
    started = true;
    usePlotState.setState({}, true);
    fetchPlot().then(state => usePlotState.setState(state, true), fail);
  }
}

/** After a failure, the next try is the user's or a chart's. */
function prefetch(): void {
  if (!usePlotState.getState().retry) {
    load();
  }
}

export function usePlot(): PlotState {
  const state = usePlotState();
  const focused = useIsFocused();

  useEffect(() => {
    if (focused) {
      load();
    }
  }, [focused]);

  // A canvas on a hidden screen would go on running every frame.
  return { ...state, Plot: focused ? state.Plot : undefined };
}

/** Fetches the drawing code in idle time, so that charts outlast the network. */
export function usePlotPrefetch(): void {
  useEffect(() => {
    // Safari has no requestIdleCallback.
    const whenIdle = window.requestIdleCallback ?? setTimeout;
    const timer = setTimeout(() => whenIdle(prefetch), PREFETCH_AFTER_MS);

    return () => clearTimeout(timer);
  }, []);
}
