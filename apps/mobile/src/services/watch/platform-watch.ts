// PLACEHOLDER
import type { WatchLink } from '@/services/watch/watch-link';

export function createPlatformWatch(): WatchLink {
  return {} as WatchLink;
}
