import { loadReaders } from '@/features/import/load-readers';
import { useEffect } from 'react';

// Leaves the network to the first sync.
const AFTER_MS = 2000;

/** Fetches the readers after start-up, so that importing outlasts the network. */
export function useReadersPrefetch(): void {
  useEffect(() => {
    // Choosing a file tries again, and says so if it fails.
    const timer = setTimeout(() => loadReaders().catch(() => {}), AFTER_MS);

    return () => clearTimeout(timer);
  }, []);
}
