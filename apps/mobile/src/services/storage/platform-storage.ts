import type { KeyValueStore, Storage } from '@/services/storage/storage';
import { createMMKV } from 'react-native-mmkv';

function openMmkv(id: string): KeyValueStore {
  // By default a bad checksum discards the whole store.
  const mmkv = createMMKV({ id, recoveryStrategy: 'recover-on-error' });

  return {
    get: async key => mmkv.getString(key),
    set: async (key, value) => mmkv.set(key, value),
    async remove(key) {
      mmkv.remove(key);
    },
    keys: async prefix =>
      mmkv.getAllKeys().filter(key => key.startsWith(prefix)),
    close: async () => mmkv.trim()
  };
}

function idOf(userId: string): string {
  return `account-${userId}`;
}

export function createPlatformStorage(): Storage {
  return {
    device: openMmkv('device'),
    openAccount: async userId => openMmkv(idOf(userId)),
    // `deleteMMKV` would free an instance that the library's own listeners still call.
    eraseAccount: async userId => createMMKV({ id: idOf(userId) }).clearAll()
  };
}
