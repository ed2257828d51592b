import { allWritten, type Values } from '@/db/values';
import { groupBy } from '@ironcue/domain/collections';

const INDEX_KEYS = 'index/';

/** Values that are read from memory until saved, so a full disk shows nothing stale. */
export interface IndexValues {
  read<Value>(name: string): Promise<Value | undefined>;
  /** `undefined` removes it. It is saved only once all of a higher `priority` are. */
  write(name: string, value: unknown, priority?: number): void;
  clear(): Promise<void>;
  save(): Promise<void>;
}

interface Unsaved {
  name: string;
  value: unknown;
  priority: number;
}

export function createIndexValues(values: Values): IndexValues {
  const unsaved = new Map<string, Unsaved>();

  function write(name: string, value: unknown, priority = 0): void {
    unsaved.set(name, {
      name,
      value,
      priority: Math.max(priority, unsaved.get(name)?.priority ?? 0)
    });
  }

  async function saveOne({ name, value }: Unsaved): Promise<void> {
    await values.write(INDEX_KEYS + name, value);
    unsaved.delete(name);
  }

  return {
    write,
    read: <Value>(name: string) =>
      unsaved.has(name)
        ? Promise.resolve(unsaved.get(name)?.value as Value | undefined)
        : values.read<Value>(INDEX_KEYS + name),
    async clear() {
      const keys = await values.keys(INDEX_KEYS);

      unsaved.clear();
      keys.forEach(key => write(key.slice(INDEX_KEYS.length), undefined));
    },
    async save() {
      const waves = groupBy(unsaved.values(), ({ priority }) => priority);

      for (const [, wave] of [...waves].sort(([a], [b]) => b - a)) {
        await allWritten(wave.map(saveOne));
      }
    }
  };
}
