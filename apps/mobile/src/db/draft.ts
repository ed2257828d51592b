import type { Bundle, Entry } from '@/db/bundle';
import type { Resource } from '@ironcue/domain/sync/resources';
import { replaceEqualDeep } from '@tanstack/query-core';

/** A bundle being edited. */
export interface Draft {
  key: string;
  before: Bundle;
  get<Name extends Resource>(
    resource: Name,
    id: string
  ): Entry<Name> | undefined;
  put(entry: Entry): void;
}

export interface Revision {
  key: string;
  before: Bundle;
  after: Bundle;
  /** False when only stamps and marks moved, which no screen shows. */
  dataChanged: boolean;
}

/** `after` is `before` itself if the edit changed nothing. */
export function revise(
  key: string,
  before: Bundle,
  edit: (draft: Draft) => void
): Revision {
  const entries = new Map(
    before.map(entry => [`${entry.resource}/${entry.id}`, entry])
  );
  let changed = false;
  let dataChanged = false;

  edit({
    key,
    before,
    get: <Name extends Resource>(resource: Name, id: string) =>
      entries.get(`${resource}/${id}`) as Entry<Name> | undefined,
    put(entry) {
      const name = `${entry.resource}/${entry.id}`;
      const held = entries.get(name);
      const next = replaceEqualDeep(held, entry);

      changed ||= next !== held;
      dataChanged ||= next.data !== (held?.data ?? null);
      entries.set(name, next);
    }
  });

  return {
    key,
    before,
    after: changed ? [...entries.values()] : before,
    dataChanged
  };
}
