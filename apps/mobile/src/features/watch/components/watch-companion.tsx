import { useCompanion } from '@/features/watch/hooks/use-companion';
import { useWatchReach } from '@/features/watch/hooks/use-watch-reach';
import type { ReactNode } from 'react';

function PairedWatch(): ReactNode {
  useCompanion();

  return null;
}

/** Mount once while signed in. Without a watch, nothing listens to the store. */
export function WatchCompanion(): ReactNode {
  const reach = useWatchReach();

  return (reach === 'near' || reach === 'away') && <PairedWatch />;
}
