import type { SetEntry } from '@ironcue/domain/records/set-entry';

/**
 * For each row, the set done in its place last time. Warm-ups match warm-ups
 * and working sets match working sets, so an extra warm-up shifts no hint.
 * Nor does a drop set that only one of the two days has.
 */
export function matchPrevious(
  rows: Pick<SetEntry, 'kind'>[],
  previous: SetEntry[]
): (SetEntry | undefined)[] {
  const warmups = previous.filter(({ kind }) => kind === 'warmup');
  const working = previous.filter(({ kind }) => kind !== 'warmup');

  return rows.map(({ kind }) => {
    if (kind === 'warmup') {
      return warmups.shift();
    }

    const straight = working.findIndex(set => set.kind !== 'drop');

    if (kind === 'drop') {
      return straight === 0 ? undefined : working.shift();
    }

    return working.splice(0, Math.max(straight, 0) + 1).at(-1);
  });
}
