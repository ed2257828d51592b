import type { SyncEngine } from '@/sync/sync.types';

const CATCH_UP_MS = 2000;

/** Another device's import or undo changes what is new. A slow network is not waited for. */
export function catchUp(sync: SyncEngine): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, CATCH_UP_MS);

    void sync.syncNow().then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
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
