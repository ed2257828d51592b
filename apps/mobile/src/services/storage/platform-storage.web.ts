import { openIndexedDb } from '@/services/storage/indexed-db';
import type { Storage } from '@/services/storage/storage';
import { claimTabLock } from '@/services/storage/tab-lock';
import { deleteDB } from 'idb';

function nameOf(userId: string): string {
  return `ironcue-account-${userId}`;
}

export function createPlatformStorage(): Storage {
  return {
    device: openIndexedDb('ironcue-device'),
    async openAccount(userId, { takeOver, onLost }) {
      const name = nameOf(userId);
      const store = openIndexedDb(name);
      const release = await claimTabLock(name, {
        takeOver,
        onLost() {
          void store.close();
          onLost();
        }
      });

      if (!release) {
        return null;
      }

      // Asks the browser not to evict unsent workouts. Firefox prompts, so don't wait.
      void navigator.storage.persist();

      return { ...store, close: () => store.close().finally(release) };
    },
    eraseAccount: userId => deleteDB(nameOf(userId))
  };
}
