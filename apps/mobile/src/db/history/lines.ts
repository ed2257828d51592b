import { compareText } from '@ironcue/domain/collections';
import { replaceEqualDeep } from '@tanstack/query-core';

export type Line<Value> = [name: string, value: Value];

export function byName(a: Line<unknown>, b: Line<unknown>): number {
  return compareText(a[0], b[0]);
}

/** In order of name. Null removes a line. Gives `lines` itself if nothing differs. */
export function withLines<Value>(
  lines: Line<Value>[],
  changes: Line<Value | null>[]
): Line<Value>[] {
  const table = new Map<string, Value | null>(lines);
  let changed = false;

  for (const [name, value] of changes) {
    const held = table.get(name) ?? null;

    if (replaceEqualDeep(held, value) !== held) {
      table.set(name, value);
      changed = true;
    }
  }

  return changed
    ? [...table]
        .filter((line): line is Line<Value> => line[1] !== null)
        .sort(byName)
    : lines;
}
