import { builtInExercises } from '@ironcue/domain/catalogue/catalogue';
import { Refusal } from '@ironcue/domain/problems';
import type { ExerciseData } from '@ironcue/domain/records/exercise';
import { findUsedExerciseIds } from '@server/features/exercises/exercises.repository';
import type { Versions, WriteHooks } from '@server/features/sync/sync.types';

const BUILT_IN_IDS = new Set(builtInExercises.map(({ id }) => id));

function isAssisted(versions: Versions<ExerciseData>, id: string): boolean {
  return versions.get(id)?.data?.tracking === 'assisted';
}

export const exerciseHooks: WriteHooks<ExerciseData> = {
  async guard() {
    return ({ id }) => {
      if (BUILT_IN_IDS.has(id)) {
        throw new Refusal('built_in_exercise');
      }
    };
  },

  /** Deleting a used exercise archives it, so that its sets keep their name. */
  async settle({ db, userId, stored }, changed) {
    const deleted = [...changed].flatMap(([id, { updatedAt, data }]) => {
      const last = stored.get(id)?.data;

      return !data && last ? { id, updatedAt, last } : [];
    });

    if (deleted.length === 0) {
      return;
    }

    const used = await findUsedExerciseIds(
      db,
      userId,
      deleted.map(({ id }) => id)
    );

    for (const { id, updatedAt, last } of deleted) {
      if (used.has(id)) {
        changed.set(id, { updatedAt, data: { ...last, archived: true } });
      }
    }
  },

  // Only assistance changes how sets score.
  touched: ({ stored }, changed) => ({
    exerciseIds: [...changed.keys()].filter(
      id => isAssisted(changed, id) !== isAssisted(stored, id)
    )
  })
};
