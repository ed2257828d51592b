import {
  BluetoothBlocked,
  type HeartRateMonitor,
  type Obstacle
} from '@/services/monitor/heart-rate-monitor';
import type { Clock } from '@ironcue/domain/clock';
import type { Sample } from '@ironcue/domain/heart-rate/chunk';
import { parseMeasurement } from '@ironcue/domain/heart-rate/measurement';
import { STALE_MS } from '@ironcue/domain/live/heart-rate';
import { createStore, type StoreApi } from 'zustand/vanilla';

export const RETRIES = 3;

export interface LinkState {
  phase: 'idle' | 'connecting' | 'connected' | 'disconnected';
  /** Which retry is under way; 0 for the first attempt. */
  retry: number;
  obstacle: Obstacle | null;
  reading: Sample | null;
  noContact: boolean;
}

export interface MonitorLink extends Omit<StoreApi<LinkState>, 'setState'> {
  /** Which monitor to use. Naming it again starts afresh. */
  point(id: string | null): void;
  /** The link is kept only while someone holds it, which spares both batteries. */
  hold(): () => void;
  reconnect(): void;
}

const IDLE: LinkState = {
  phase: 'idle',
  retry: 0,
  obstacle: null,
  reading: null,
  noContact: false
};

export function createMonitorLink(
  monitor: HeartRateMonitor,
  clock: Clock,
  pause: () => Promise<void>
): MonitorLink {
  const { setState, ...state } = createStore<LinkState>(() => IDLE);
  let monitorId: string | null = null;
  let holders = 0;
  let run = new AbortController();
  let running = Promise.resolve();
  let expiry: ReturnType<typeof setTimeout> | undefined;

  function hear(bytes: Uint8Array): void {
    const measured = parseMeasurement(bytes);

    if ('bpm' in measured) {
      clearTimeout(expiry);
      expiry = setTimeout(() => setState({ reading: null }), STALE_MS);
      setState({
        reading: { t: clock.now().getTime(), bpm: measured.bpm },
        noContact: false
      });
    } else if (measured.fault === 'noContact') {
      setState({ reading: null, noContact: true });
    }
  }

  async function keepLinked(id: string, signal: AbortSignal): Promise<void> {
    let retry = 0;

    function show(change: Partial<LinkState>): void {
      if (!signal.aborted) {
        setState({ ...IDLE, ...change });
      }
    }

    function onPayload(bytes: Uint8Array): void {
      // Only data earns new retries, or a link that drops at once would loop for ever.
      retry = 0;

      if (!signal.aborted) {
        hear(bytes);
      }
    }

    const onConnected = (): void => show({ phase: 'connected' });

    while (!signal.aborted) {
      const obstacle = await monitor
        .listen(id, { onConnected, onPayload }, signal)
        .catch((error: unknown) =>
          error instanceof BluetoothBlocked ? error.obstacle : null
        );

      if (obstacle || retry === RETRIES) {
        return show({ phase: 'disconnected', obstacle: obstacle ?? null });
      }

      retry += 1;
      show({ phase: 'connecting', retry });

      if (!signal.aborted) {
        await pause();
      }
    }
  }

  function restart(): void {
    const id = holders > 0 ? monitorId : null;

    run.abort();
    run = new AbortController();
    clearTimeout(expiry);
    setState({ ...IDLE, phase: id ? 'connecting' : 'idle' });

    if (id) {
      const { signal } = run;

      // The last attempt must have let go, or its clean-up would cut this link.
      running = running.then(() => keepLinked(id, signal));
    }
  }

  return {
    ...state,
    reconnect: restart,
    point(id) {
      monitorId = id;
      restart();
    },
    hold() {
      holders += 1;

      if (holders === 1) {
        restart();
      }

      return () => {
        holders -= 1;

        if (holders === 0) {
          restart();
        }
      };
    }
  };
}
