import { useLinkState } from '@/features/heart-rate/hooks/use-monitor-link';
import { useServices } from '@/providers/services-context';
import { STALE_MS } from '@ironcue/domain/live/heart-rate';

/** Null with no monitor, and once the last reading is stale. The caller renders on each new value. */
export function useLiveBpm(): number | null {
  const { clock } = useServices();

  return useLinkState(({ reading }) =>
    reading && clock.now().getTime() - reading.t < STALE_MS ? reading.bpm : null
  );
}
