import type { InTurn } from '@/db/records';
import type { LocalValues, Topic } from '@/db/store.types';
import { localTopic } from '@/db/topics';
import type { Values } from '@/db/values';

export const LOCAL_KEYS = 'local/';

export function createLocalValues(
  values: Values,
  inTurn: InTurn,
  notify: (topics: ReadonlySet<Topic>) => void
): LocalValues {
  return {
    async get({ key, schema, initial }) {
      const stored = await values.read(LOCAL_KEYS + key);
      const parsed = stored === undefined ? null : schema.safeParse(stored);

      return parsed?.success ? parsed.data : initial;
    },
    set: ({ key, schema }, value) =>
      inTurn(async () => {
        // Reading first protects a value that is unreadable or of a newer format.
        await values.read(LOCAL_KEYS + key);
        await values.write(LOCAL_KEYS + key, schema.parse(value));
        notify(new Set([localTopic({ key })]));
      })
  };
}
