import {
  searchFaultOf,
  signalOf,
  type Fault
} from '@/features/heart-rate/monitor-format.utils';
import { useServices } from '@/providers/services-context';
import type { FoundMonitor } from '@/services/monitor/heart-rate-monitor';
import { useEffect, useRef, useState } from 'react';

const SCAN_MS = 20_000;

interface MonitorSearch {
  phase: 'idle' | 'scanning' | 'over';
  /** In the order found, so that no row moves under a thumb. */
  found: FoundMonitor[];
  fault: Fault | null;
  start(): void;
  stop(): void;
  choose(monitor: FoundMonitor): void;
}

/** A monitor advertises many times a second, and not always with its name. */
function withFound(list: FoundMonitor[], next: FoundMonitor): FoundMonitor[] {
  const held = list.find(({ id }) => id === next.id);
  const name = next.name ?? held?.name ?? null;

  if (!held) {
    return [...list, next];
  }

  return name === held.name && signalOf(next) === signalOf(held)
    ? list
    : list.map(item => (item === held ? { ...next, name } : item));
}

export function useMonitorSearch(
  onChoose: (monitor: FoundMonitor) => void
): MonitorSearch {
  const { monitor } = useServices();
  const scan = useRef<AbortController>(null);
  const [phase, setPhase] = useState<MonitorSearch['phase']>('idle');
  const [found, setFound] = useState<FoundMonitor[]>([]);
  const [fault, setFault] = useState<Fault | null>(null);

  useEffect(() => () => scan.current?.abort(), []);

  function stop(): void {
    scan.current?.abort();
  }

  function choose(chosen: FoundMonitor): void {
    stop();
    setPhase('idle');
    setFound([]);
    onChoose(chosen);
  }

  function list(next: FoundMonitor): void {
    setFound(held => withFound(held, next));
  }

  function start(): void {
    const timer = setTimeout(stop, SCAN_MS);

    scan.current = new AbortController();
    setPhase('scanning');
    setFound([]);
    setFault(null);
    void monitor
      .scan(monitor.finds === 'chooser' ? choose : list, scan.current.signal)
      .catch((error: unknown) => setFault(searchFaultOf(error)))
      .finally(() => {
        clearTimeout(timer);
        setPhase(now => (now === 'scanning' ? 'over' : now));
      });
  }

  return { phase, found, fault, start, stop, choose };
}
