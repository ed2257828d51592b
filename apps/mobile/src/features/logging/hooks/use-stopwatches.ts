import { STOPWATCHES } from '@/features/logging/stopwatch.repository';
import { useRestControls } from '@/features/rest/hooks/use-rest';
import { useServices } from '@/providers/services-context';
import { useLocalValue } from '@/providers/store-query';
import { LIMITS } from '@ironcue/domain/limits';

export interface Stopwatches {
  /** Whole seconds run by `now`; undefined if the set has no stopwatch running. */
  read(setId: string, now: Date): number | undefined;
  isRunning(setId: string): boolean;
  start(setId: string): Promise<void>;
  clear(setId: string): Promise<void>;
}

export function useStopwatches(): Stopwatches {
  const { clock } = useServices();
  const [running, keep] = useLocalValue(STOPWATCHES);
  const rest = useRestControls();

  return {
    isRunning: id => running.some(({ setId }) => setId === id),
    read: (id, now) => {
      const watch = running.find(({ setId }) => setId === id);

      return watch && Math.floor((now.getTime() - watch.startedAtMs) / 1000);
    },
    start: id => {
      const now = clock.now().getTime();
      // One left running in an old workout is dropped here.
      const others = running.filter(
        ({ setId, startedAtMs }) =>
          setId !== id && now - startedAtMs < LIMITS.seconds * 1000
      );

      // Or its alarm would ring in the middle of the set.
      rest.skip();

      return keep([...others, { setId: id, startedAtMs: now }]);
    },
    clear: id => keep(running.filter(({ setId }) => setId !== id))
  };
}
