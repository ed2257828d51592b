import { isPlausible } from '@ironcue/domain/heart-rate/chunk';

const WIDE_BPM = 0x01;
const CONTACT_DETECTED = 0x02;
const CONTACT_SUPPORTED = 0x04;
const HAS_ENERGY = 0x08;
const HAS_INTERVALS = 0x10;

export type Measurement =
  { bpm: number } | { fault: 'truncated' | 'noContact' | 'outOfRange' };

/** Reads a Bluetooth Heart Rate Measurement (0x2A37). */
export function parseMeasurement(bytes: Uint8Array): Measurement {
  const [flags = 0, low = 0, high = 0] = bytes;
  const bpm = flags & WIDE_BPM ? low + high * 256 : low;
  const needed = (flags & WIDE_BPM ? 3 : 2) + (flags & HAS_ENERGY ? 2 : 0);
  const left = bytes.length - needed;

  if (left < 0 || (flags & HAS_INTERVALS && left % 2 === 1)) {
    return { fault: 'truncated' };
  }

  if (flags & CONTACT_SUPPORTED && !(flags & CONTACT_DETECTED)) {
    return { fault: 'noContact' };
  }

  return isPlausible(bpm) ? { bpm } : { fault: 'outOfRange' };
}
