import type { PlotState } from '@/components/chart/chart.types';
import { useEffect } from 'react';
import { create } from 'zustand';

// Leaves the network to the first sync.
const PREFETCH_AFTER_MS = 3000;

const usePlotState = create<PlotState>(() => ({}));

let started = false;

async function fetchPlot(): Promise<PlotState> {
  // LoadSkiaWeb remembers a failure for good, so it is given nothing to fetch.
  const [compiled, { LoadSkiaWeb }] = await Promise.all([
    WebAssembly.compileStreaming(fetch('/canvaskit.wasm', { priority: 'low' })),
    import('@shopify/react-native-skia/lib/module/web')
  ]);

  await LoadSkiaWeb({
    instantiateWasm(imports, ready) {
      void WebAssembly.instantiate(compiled, imports).then(ready, fail);

      return {};
    }
  });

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

export function usePlot(): PlotState {
  useEffect(load, []);

  return usePlotState();
}

/** Fetches the drawing code in idle time, so that charts outlast the network. */
export function usePlotPrefetch(): void {
  useEffect(() => {
    // Safari has no requestIdleCallback.
    const whenIdle = window.requestIdleCallback ?? setTimeout;
    const timer = setTimeout(() => whenIdle(load), PREFETCH_AFTER_MS);

    return () => clearTimeout(timer);
  }, []);
}
