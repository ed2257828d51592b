import { compareText } from '@ironcue/domain/collections';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import type { Bests } from '@ironcue/domain/training/bests';
import { BEST_KINDS, beats, scoreOf } from '@ironcue/domain/training/scores';

/** The sets that beat a best when they were ticked. A first session has none to beat. */
export function bestSetIds(
  sets: SetEntry[],
  { id, tracking }: Pick<Exercise, 'id' | 'tracking'>,
  bests: Bests
): Set<string> {
  const ids = new Set<string>();

  if (!BEST_KINDS.some(kind => bests[kind])) {
    return ids;
  }

  const inTurn = sets
    .filter(({ exerciseId }) => exerciseId === id)
    .sort(
      (a, b) =>
        compareText(a.completedAt ?? '', b.completedAt ?? '') ||
        a.order - b.order
    );

  for (const kind of BEST_KINDS) {
    let record = bests[kind]?.value;

    for (const set of inTurn) {
      const score = scoreOf(set, kind, tracking);

      if (score !== null && beats(score, record, kind, tracking)) {
        record = score;
        ids.add(set.id);
      }
    }
  }

  return ids;
}
