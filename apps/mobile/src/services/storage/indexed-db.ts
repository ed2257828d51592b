import type { KeyValueStore } from '@/services/storage/storage';
import { openDB, type IDBPDatabase } from 'idb';

const STORE = 'values';

export function openIndexedDb(name: string): KeyValueStore {
  let connection: Promise<IDBPDatabase> | undefined;
  let closed = false;
  let batch:
    { values: Map<string, string | null>; done: Promise<void> } | undefined;

  function forget(): void {
    connection = undefined;
  }

  function connect(): Promise<IDBPDatabase> {
    if (closed) {
      return Promise.reject(new Error(`${name} is closed.`));
    }

    if (!connection) {
      connection = openDB(name, 1, {
        upgrade: database => database.createObjectStore(STORE),
        // Browsers may drop the connection of a page in the background.
        terminated: forget
      });
      connection.catch(forget);
    }

    return connection;
  }

  async function commit(values: Map<string, string | null>): Promise<void> {
    const database = await connect().finally(() => {
      batch = undefined;
    });
    const transaction = database.transaction(STORE, 'readwrite', {
      durability: 'strict'
    });
    const { store, done } = transaction;
    const writes = [...values].map(([key, value]) =>
      value === null ? store.delete(key) : store.put(value, key)
    );

    // Or the flush would wait until the page is free to hear of each write.
    transaction.commit();
    await Promise.all([done, ...writes]);
  }

  // Writes asked for together share a transaction, and so one flush to disk.
  function write(key: string, value: string | null): Promise<void> {
    if (!batch) {
      const values = new Map<string, string | null>();

      batch = { values, done: commit(values) };
    }

    batch.values.set(key, value);

    return batch.done;
  }

  return {
    get: async key => (await connect()).get(STORE, key),
    set: write,
    remove: key => write(key, null),
    async keys(prefix) {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);

      return (await (await connect()).getAllKeys(STORE, range)).map(String);
    },
    async close() {
      closed = true;
      (await connection)?.close();
    }
  };
}
