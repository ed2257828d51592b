import { ask } from '@/components/ui/question';
import { pickOneExercise } from '@/features/library/components/pick-exercises';
import { currentExercises } from '@/features/library/library.repository';
import {
  cutoffOf,
  useEditor,
  type EditorMode
} from '@/features/logging/editor-context';
import { prepareBlocks } from '@/features/logging/logging.repository';
import { useStore } from '@/providers/account-context';
import { existingBlock } from '@ironcue/domain/logging/block-edits';
import {
  canRelabel,
  relabelBlock,
  swapBlock,
  swappedSlot
} from '@ironcue/domain/logging/swap';
import type { Exercise } from '@ironcue/domain/records/exercise';
import { blocksOf, type BlockWithSets } from '@ironcue/domain/training/workout';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

async function fateOfDoneSets(
  { sets }: BlockWithSets,
  from: Exercise,
  to: Exercise,
  mode: EditorMode
): Promise<'keep' | 'relabel' | undefined> {
  const count = sets.filter(set => set.completed).length;

  if (count === 0) {
    return 'keep';
  }

  // A finished workout has nothing left to do, so a swap there is a correction.
  if (mode === 'past' && canRelabel(from, to)) {
    return 'relabel';
  }

  const names = { from: from.name, to: to.name };
  const relabel = {
    label: t('logging.swap.relabel', names),
    value: 'relabel',
    variant: 'outline'
  } as const;

  return ask({
    title: t('logging.swap.title', { ...names, count }),
    message: t('logging.swap.message', names),
    answers: [
      { label: t('logging.swap.keep', names), value: 'keep', variant: 'solid' },
      ...(canRelabel(from, to) ? [relabel] : []),
      { label: t('common.cancel'), value: undefined, variant: 'outline' }
    ]
  });
}

/** Asks which exercise takes a block's place, and what becomes of its done sets. */
export function useSwap(blockId: string, from: Exercise): () => Promise<void> {
  const editor = useEditor();
  const store = useStore();

  return async () => {
    const exerciseId = await pickOneExercise({
      title: t('logging.swap.pick', { from: from.name })
    });
    // Read afresh, since the picker can create an exercise.
    const to = exerciseId ? currentExercises(store).get(exerciseId) : undefined;

    if (!to || to.id === from.id) {
      return;
    }

    const workout = await editor.change();
    const block = existingBlock(workout, blockId);
    const answer = await fateOfDoneSets(block, from, to, editor.mode);

    if (answer === 'relabel') {
      await editor.change(latest =>
        relabelBlock(
          latest,
          blockId,
          { id: randomUUID(), exerciseId: to.id },
          editor.now()
        )
      );
    } else if (answer === 'keep') {
      const blocks = blocksOf(workout);
      const prepared = await prepareBlocks(store, {
        sessionId: workout.session.id,
        units: editor.units,
        slots: [swappedSlot(block, from, to)],
        above: blocks.slice(
          0,
          blocks.findIndex(({ id }) => id === blockId)
        ),
        before: cutoffOf(workout.session, editor.mode)
      });

      await editor.change(latest => swapBlock(latest, blockId, prepared));
    }
  };
}
