import type { SyncEngine } from '@/sync/sync.types';

/** Syncs now, but waits no longer than this for a slow network. */
export async function syncWithin(sync: SyncEngine, ms: number): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;

  await Promise.race([
    sync.syncNow(),
    new Promise(resolve => (timer = setTimeout(resolve, ms)))
  ]);
  clearTimeout(timer);
}

/** However long that takes. */
export function untilSynced(sync: SyncEngine): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = sync.subscribe(check);

    function check(): void {
      const { phase, unsent } = sync.state();

      if (phase === 'idle' && unsent === 0) {
        unsubscribe();
        resolve();
      }
    }

    check();
  });
}

/** Hears each time the device has caught up with the server. */
export function onPulled(sync: SyncEngine, listener: () => void): () => void {
  let last = sync.state().lastSyncedAt;

  return sync.subscribe(() => {
    if (sync.state().lastSyncedAt !== last) {
      last = sync.state().lastSyncedAt;
      listener();
    }
  });
}
