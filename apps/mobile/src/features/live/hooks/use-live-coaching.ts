import { useMonitorLink } from '@/features/heart-rate/hooks/use-monitor-link';
import { followTrainer } from '@/features/live/coached.service';
import { liveStore } from '@/features/live/live.store';
import { sendPulse } from '@/features/live/pulse.service';
import { followClients } from '@/features/live/training.service';
import { useAccount, useUser } from '@/providers/account-context';
import { useServices } from '@/providers/services-context';
import { useEffect } from 'react';

/** Whether the user lets a trainer watch their workouts. */
export function useCoachedLive(): boolean {
  const { role, allowLive } = useUser();

  return role === 'client' && allowLive;
}

function isWatched(): boolean {
  return liveStore.getState().sharing === 'watched';
}

/** Call once while signed in. */
export function useLiveCoaching(): void {
  const { connection, store, sync } = useAccount();
  const { clock, network } = useServices();
  const { id: userId, role, trainerId } = useUser();
  const coached = useCoachedLive();
  const link = useMonitorLink();

  useEffect(
    () => network.subscribe(connection.setOnline),
    [network, connection]
  );

  useEffect(
    () =>
      coached ? sendPulse({ store, connection }, link, isWatched) : undefined,
    [coached, store, connection, link]
  );

  useEffect(() => {
    if (coached) {
      return followTrainer({
        userId,
        trainerId,
        store,
        sync,
        connection,
        clock,
        onSharing: sharing => liveStore.setState({ sharing })
      });
    }

    return role === 'trainer'
      ? followClients(connection, training => liveStore.setState({ training }))
      : undefined;
  }, [coached, role, userId, trainerId, store, sync, connection, clock]);
}
