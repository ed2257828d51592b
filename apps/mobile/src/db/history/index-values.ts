import { allWritten, type Values } from '@/db/values';
import { replaceEqualDeep } from '@tanstack/query-core';

const INDEX_KEYS = 'index/';

/** Lists that are read from memory until saved, so a full disk shows nothing stale. */
export interface IndexValues {
  read<Item>(name: string): Promise<Item[]>;
  change<Item>(name: string, edit: (items: Item[]) => Item[]): Promise<Item[]>;
  clear(): Promise<void>;
  save(): Promise<void>;
}

export function createIndexValues(values: Values): IndexValues {
  const unsaved = new Map<string, unknown[]>();

  async function read<Item>(name: string): Promise<Item[]> {
    const key = INDEX_KEYS + name;

    return (unsaved.get(key) ?? (await values.read(key)) ?? []) as Item[];
  }

  return {
    read,
    async change<Item>(name: string, edit: (items: Item[]) => Item[]) {
      const before = await read<Item>(name);
      const after = edit(before);

      if (
        after.length !== before.length ||
        replaceEqualDeep(before, after) !== before
      ) {
        unsaved.set(INDEX_KEYS + name, after);
      }

      return after;
    },
    async clear() {
      for (const key of [
        ...unsaved.keys(),
        ...(await values.keys(INDEX_KEYS))
      ]) {
        unsaved.set(key, []);
      }
    },
    save: () =>
      allWritten(
        [...unsaved].map(async ([key, items]) => {
          await values.write(key, items.length > 0 ? items : undefined);
          unsaved.delete(key);
        })
      )
  };
}
