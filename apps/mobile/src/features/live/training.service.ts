import type { RealtimeConnection } from '@/services/realtime/realtime';
import { startStandingRequest } from '@/services/realtime/standing-request';
import type { Training } from '@ironcue/domain/live/protocol';

/** Tells a trainer who is training now, or null while that is not known. */
export function followClients(
  connection: RealtimeConnection,
  onChange: (training: Training[] | null) => void
): () => void {
  const show = ({ items }: { items: Training[] }): void => onChange(items);
  const forget = (): void => onChange(null);
  const stops = [
    connection.on('training', show),
    connection.on('disconnect', forget),
    startStandingRequest(connection, {
      send: () => connection.request('training', {}),
      onReply: show
    }).stop,
    forget
  ];

  return () => stops.forEach(stop => stop());
}
