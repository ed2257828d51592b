import { attempt } from '@/components/ui/toast';
import { pickExercises } from '@/features/library/components/pick-exercises';
import {
  changeThrough,
  cutoffOf,
  type EditorMode,
  type EditWorkout
} from '@/features/logging/editor-context';
import { prepareBlocks } from '@/features/logging/logging.repository';
import { useStore, useUnits } from '@/providers/account-context';
import { addBlocks } from '@ironcue/domain/logging/block-edits';
import { slotSchema } from '@ironcue/domain/records/plan';
import { blocksOf } from '@ironcue/domain/training/workout';

/** For an "Add exercise" button: opens the picker and adds a block of prefilled rows for each pick. */
export function useAddExercises({
  edit,
  mode
}: {
  edit: EditWorkout;
  mode: EditorMode;
}): () => Promise<void> {
  const store = useStore();
  const units = useUnits();

  async function add(exerciseIds: string[]): Promise<void> {
    const workout = await changeThrough(edit);
    const prepared = await prepareBlocks(store, {
      sessionId: workout.session.id,
      units,
      slots: exerciseIds.map(exerciseId => ({
        ...slotSchema.parse({ exerciseId }),
        plan: null
      })),
      above: blocksOf(workout),
      before: cutoffOf(workout.session, mode)
    });

    await edit(latest => addBlocks(latest, prepared));
  }

  return async () => {
    const exerciseIds = await pickExercises();

    if (exerciseIds.length > 0) {
      await attempt(() => add(exerciseIds));
    }
  };
}
