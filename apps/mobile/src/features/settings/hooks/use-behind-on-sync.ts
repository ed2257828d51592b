import { useSyncState } from '@/providers/account-context';
import { useEffect, useState } from 'react';

const GRACE_MS = 2000;

/** True once something has waited a moment, so that an ordinary push flashes no warning. */
export function useBehindOnSync(): boolean {
  const behind = useSyncState(
    ({ unsent, setAside, lastSyncedAt }) =>
      unsent + setAside.length > 0 || lastSyncedAt === null
  );
  const [waited, setWaited] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setWaited(behind), behind ? GRACE_MS : 0);

    return () => clearTimeout(timer);
  }, [behind]);

  return behind && waited;
}
