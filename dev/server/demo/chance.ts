import { createHash } from 'node:crypto';

/** From 0 up to 1, and the same for the same keys: every run tells one story. */
export function chance(...keys: (string | number)[]): number {
  const bytes = createHash('sha256').update(keys.join()).digest();

  return bytes.readUInt32BE() / 2 ** 32;
}
