import type { Pulse } from '@ironcue/domain/watch/protocol';

/** Each reading sent costs a whole snapshot, and both devices' batteries. */
const SEND_EVERY_MS = 3000;
const LIVE_FOR_MS = 8000;

/** The same pulse while it is too soon to send another. */
export function nextPulse(
  sent: Pulse | null,
  bpm: number | null,
  now: Date
): Pulse | null {
  if (bpm === null) {
    return null;
  }

  const staleAtMs = now.getTime() + LIVE_FOR_MS;

  return sent && Math.abs(staleAtMs - sent.staleAtMs) < SEND_EVERY_MS
    ? sent
    : { bpm, staleAtMs };
}
