import { pause } from '@/lib/pause';

const SLICE = 50;

/**
 * Works through many keys with a pause between slices. MMKV answers at once,
 * so without one no tap would be heard until the end.
 */
export async function inSlices(
  keys: string[],
  task: (slice: string[]) => Promise<unknown>
): Promise<void> {
  for (let start = 0; start < keys.length; start += SLICE) {
    if (start > 0) {
      await pause();
    }

    await task(keys.slice(start, start + SLICE));
  }
}
