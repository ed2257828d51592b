import type { Network } from '@/services/network/network';

// Not NetInfo: where `navigator.connection` exists, as in Chromium, it listens
// to that alone and ignores the `online` and `offline` events.
export const platformNetwork: Network = {
  subscribe(listener) {
    const subscription = new AbortController();
    const report = (): void => listener(navigator.onLine);

    window.addEventListener('online', report, { signal: subscription.signal });
    window.addEventListener('offline', report, { signal: subscription.signal });
    report();

    return () => subscription.abort();
  }
};
