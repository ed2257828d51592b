import type * as Parts from '@/later/parts';
import { lazyCode, useLazyCode, type Loading } from '@/lib/lazy-code';

const parts = lazyCode(() => import('@/later/parts'));

export function useParts(): Loading<typeof Parts> {
  return useLazyCode(parts);
}

/** For when the first screen is up, so that no tap waits for the rest. */
export function prefetchParts(): void {
  // Safari has no requestIdleCallback.
  const whenIdle = window.requestIdleCallback ?? setTimeout;

  whenIdle(parts.load);
}
