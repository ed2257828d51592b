import { NO_WATCH } from '@/services/watch/no-watch';
import type { WatchLink } from '@/services/watch/watch-link';

export function createPlatformWatch(): WatchLink {
  return NO_WATCH;
}
