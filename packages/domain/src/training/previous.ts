import type { SetEntry } from '@ironcue/domain/records/set-entry';

/**
 * For each row, the set done in its place last time. Warm-ups match warm-ups
 * and working sets match working sets, so an extra warm-up shifts no hint.
 */
export function matchPrevious(
  rows: Pick<SetEntry, 'kind'>[],
  previous: SetEntry[]
): (SetEntry | undefined)[] {
  const warmups = previous.filter(({ kind }) => kind === 'warmup');
  const working = previous.filter(({ kind }) => kind !== 'warmup');

  return rows.map(({ kind }) =>
    (kind === 'warmup' ? warmups : working).shift()
  );
}
