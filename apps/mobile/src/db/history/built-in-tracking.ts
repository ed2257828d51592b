import type { Values } from '@/db/values';
import { builtInExercises } from '@ironcue/domain/catalogue/catalogue';
import type { Tracking } from '@ironcue/domain/records/exercise';

/** How the release that last built the indexes scored each built-in exercise. */
const NOTE_KEY = 'notes/built-in-tracking';

/** Calls `reindex` with the exercises that this release scores differently, until it has once succeeded. */
export async function followCatalogue(
  values: Values,
  reindex: (exerciseIds: Set<string>) => Promise<void>
): Promise<void> {
  const was = (await values.read<Record<string, Tracking>>(NOTE_KEY)) ?? {};
  // An id that a release does not know scores by weight and reps as well.
  const is = Object.fromEntries(
    builtInExercises
      .filter(({ tracking }) => tracking !== 'weightReps')
      .map(({ id, tracking }) => [id, tracking])
  );
  const changed = Object.keys({ ...was, ...is }).filter(
    id => was[id] !== is[id]
  );

  if (changed.length > 0) {
    await reindex(new Set(changed));
    await values.write(NOTE_KEY, is);
  }
}
