import type * as Parts from '@/later/parts';
import type { Loading } from '@/lib/lazy-code';

// On a phone the parts are in the app already, and only wait to be run.

export function useParts(): Loading<typeof Parts> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run them at start-up
  return { code: require('@/later/parts') };
}

export function prefetchParts(): void {}
