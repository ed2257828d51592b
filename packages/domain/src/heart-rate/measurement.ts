import { isPlausible } from '@ironcue/domain/heart-rate/chunk';

const WIDE_BPM = 0x01;
const CONTACT_DETECTED = 0x02;
const CONTACT_SUPPORTED = 0x04;

export type Measurement =
  { bpm: number } | { fault: 'truncated' | 'noContact' | 'outOfRange' };

/** Reads a Bluetooth Heart Rate Measurement (0x2A37). A whole rate counts, even if the fields after it are cut short. */
export function parseMeasurement(bytes: Uint8Array): Measurement {
  const [flags = 0, low = 0, high = 0] = bytes;
  const bpm = flags & WIDE_BPM ? low + high * 256 : low;

  if (bytes.length < (flags & WIDE_BPM ? 3 : 2)) {
    return { fault: 'truncated' };
  }

  if (flags & CONTACT_SUPPORTED && !(flags & CONTACT_DETECTED)) {
    return { fault: 'noContact' };
  }

  return isPlausible(bpm) ? { bpm } : { fault: 'outOfRange' };
}
