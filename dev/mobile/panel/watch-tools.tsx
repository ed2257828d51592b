// PLACEHOLDER
import type { createLocalWatchLink } from '@test/fakes/watch-link';
import type { ReactNode } from 'react';

export function WatchTools(_: { watch: ReturnType<typeof createLocalWatchLink> }): ReactNode {
  return null;
}
