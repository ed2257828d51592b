import { useClients } from '@/features/clients/hooks/use-clients';
import { visitRoom, type RoomState } from '@/features/live/room.service';
import { useAccount } from '@/providers/account-context';
import { useServices } from '@/providers/services-context';
import { isSameRoom } from '@ironcue/domain/live/events';
import { useEffect, useState } from 'react';

/** A socket that is still connecting, as after a reload, is not yet called offline. */
const CONNECT_WITHIN_MS = 3000;

/** Watches a client's workout for as long as the caller is mounted. */
export function useRoom(
  userId: string,
  sessionId: string
): RoomState & { retry(): void } {
  const { connection } = useAccount();
  const { clock } = useServices();
  const [state, setState] = useState<RoomState>({ phase: 'joining' });
  const [tries, setTries] = useState(0);
  const [waited, setWaited] = useState(false);
  const connecting = !waited && state.phase === 'offline' && !state.room;
  const unlinked = useClients().data?.every(({ id }) => id !== userId);
  // A room that has ended hears no more from the server, not even of an unlinking.
  const shown: RoomState =
    unlinked && state.phase === 'ended' ? { phase: 'shut' } : state;

  useEffect(() => {
    const timer = setTimeout(() => setWaited(true), CONNECT_WITHIN_MS);

    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    const key = { userId, sessionId };
    const visit = visitRoom(connection, clock, key, setState);
    const stopListening = connection.on('training', ({ items }) => {
      if (items.some(item => isSameRoom(item, key))) {
        visit.knock();
      }
    });

    return () => {
      stopListening();
      visit.leave();
    };
  }, [connection, clock, userId, sessionId, tries]);

  return {
    ...shown,
    phase: connecting ? 'joining' : shown.phase,
    retry: () => setTries(tries + 1)
  };
}
