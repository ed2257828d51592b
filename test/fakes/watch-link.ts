// PLACEHOLDER
import type { WatchLink } from '@/services/watch/watch-link';

export function createLocalWatchLink(): WatchLink {
  return {} as WatchLink;
}
