import type { MonitorLink } from '@/features/heart-rate/monitor-link.service';
import type { Device } from '@/features/live/reports.service';
import { activeWorkoutQuery } from '@/features/workout/workout.repository';
import { randomUUID } from 'expo-crypto';

const WATCHED_EVERY_MS = 500;
/** Enough for the trainer's list of who is training. */
const UNWATCHED_EVERY_MS = 5000;

/** Sends readings while the workout is shared live. A lost one is soon replaced, so none is sent again. */
export function sendPulse(
  { store, connection }: Omit<Device, 'clock'>,
  link: MonitorLink,
  isWatched: () => boolean
): () => void {
  let sentMs = 0;

  async function send(bpm: number): Promise<void> {
    const session = (await activeWorkoutQuery.read(store))?.session;

    if (session?.liveEnabled) {
      await connection.request('live', {
        id: randomUUID(),
        sessionId: session.id,
        type: 'hr',
        payload: { bpm }
      });
    }
  }

  return link.subscribe(({ reading }, before) => {
    const everyMs = isWatched() ? WATCHED_EVERY_MS : UNWATCHED_EVERY_MS;

    if (
      reading &&
      reading !== before.reading &&
      Math.abs(reading.t - sentMs) >= everyMs
    ) {
      sentMs = reading.t;
      send(reading.bpm).catch(() => undefined);
    }
  });
}
