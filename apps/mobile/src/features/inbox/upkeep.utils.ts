import { ApiError, Unreachable } from '@/services/api/api';
import { StorageFailure } from '@/services/storage/storage-failure';
import type { SyncEngine } from '@/sync/sync.types';

/** Upkeep runs again after the next pull, so no network or a closed store is no fault. */
export function carryOn(error: unknown): void {
  if (
    ![ApiError, Unreachable, StorageFailure].some(kind => error instanceof kind)
  ) {
    console.error('Notifications could not be updated.', error);
  }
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
