import { useClock } from '@/lib/use-clock';
import { useAccount } from '@/providers/account-context';
import { useServices } from '@/providers/services-context';
import type { Sample } from '@ironcue/domain/heart-rate/chunk';
import { STALE_MS } from '@ironcue/domain/live/heart-rate';
import { useEffect, useState } from 'react';

/** The heart rate of a client who is training now. Null once it is stale. */
export function useClientPulse(clientId: string): number | null {
  const { connection } = useAccount();
  const { clock } = useServices();
  const [{ t, bpm }, setHeard] = useState<Sample>({ t: 0, bpm: 0 });
  const current = useClock(now => now.getTime() - t < STALE_MS, 1000);

  useEffect(
    () =>
      connection.on('pulse', pulse => {
        if (pulse.userId === clientId) {
          setHeard({ t: clock.now().getTime(), bpm: pulse.bpm });
        }
      }),
    [connection, clock, clientId]
  );

  return current ? bpm : null;
}
