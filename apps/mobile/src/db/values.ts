import type { KeyValueStore } from '@/services/storage/storage';
import { StorageFailure } from '@/services/storage/storage-failure';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

export const FORMAT = 1;

const CACHED_VALUES = 500;

const envelopeSchema = z.object({ format: z.int().min(1), value: z.unknown() });

/** Versioned JSON over the device's storage, with the hot values in memory. */
export interface Values {
  /** Rejects for a newer format, so that no edit is ever based on one. */
  read<Value>(key: string): Promise<Value | undefined>;
  /** `undefined` removes the key. Readers see a value once it is on disk. */
  write(key: string, value: unknown): Promise<void>;
  keys(prefix: string): Promise<string[]>;
}

function unwrap(text: string): z.output<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

function failure(action: string): (cause: unknown) => never {
  return cause => {
    throw new StorageFailure(`Could not ${action}.`, { cause });
  };
}

export function createValues(
  storage: KeyValueStore,
  onUnreadable: (key: string, text: string) => Promise<void>
): Values {
  // Promises are cached, so a slow read cannot replace a later write.
  const cache = new LRUCache<string, Promise<unknown>>({ max: CACHED_VALUES });

  async function load(key: string): Promise<unknown> {
    const text = await storage.get(key).catch(failure(`read ${key}`));

    if (text === undefined) {
      return undefined;
    }

    const envelope = unwrap(text);

    if (!envelope) {
      await onUnreadable(key, text);
    } else if (envelope.format > FORMAT) {
      throw new StorageFailure(`${key} was saved by a newer Ironcue.`);
    }

    return envelope?.value;
  }

  return {
    read<Value>(key: string) {
      let value = cache.get(key);

      if (!value) {
        value = load(key);
        value.catch(() => cache.delete(key));
        cache.set(key, value);
      }

      return value as Promise<Value | undefined>;
    },
    async write(key, value) {
      const written =
        value === undefined
          ? storage.remove(key)
          : storage.set(key, JSON.stringify({ format: FORMAT, value }));

      await written.catch(failure(`save ${key}`));
      cache.set(key, Promise.resolve(value));
    },
    keys: prefix => storage.keys(prefix).catch(failure(`list ${prefix}`))
  };
}

/** Like Promise.all, but leaves no write running when one fails. */
export async function allWritten(writes: Promise<void>[]): Promise<void> {
  await Promise.allSettled(writes);
  await Promise.all(writes);
}

/** For upkeep that a note on disk will cause to be tried again. */
export function leaveForLater(error: unknown): void {
  if (!(error instanceof StorageFailure)) {
    throw error;
  }
}
