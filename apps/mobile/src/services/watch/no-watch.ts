import type { WatchLink } from '@/services/watch/watch-link';

/** For a browser, and for a build made without IRONCUE_WATCH. */
export const NO_WATCH: WatchLink = {
  send: () => Promise.reject(new Error('This build has no watch link.')),
  onText: () => () => undefined,
  onReach(listener) {
    listener('unsupported');

    return () => undefined;
  }
};
