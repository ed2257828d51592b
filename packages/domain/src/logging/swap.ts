import {
  existingBlock,
  replaceBlock,
  type NewBlocks
} from '@ironcue/domain/logging/block-edits';
import { measuresOf, type Tracked } from '@ironcue/domain/logging/measures';
import {
  editSet,
  withoutSets,
  withSets
} from '@ironcue/domain/logging/set-edits';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { Block } from '@ironcue/domain/records/session';
import type { BlockWithSets, Workout } from '@ironcue/domain/training/workout';

function measuredAlike(from: Tracked, to: Tracked): boolean {
  return measuresOf(from).join() === measuresOf(to).join();
}

/** Whether one exercise's numbers mean the same for another. Help is no load. */
export function canRelabel(from: Tracked, to: Tracked): boolean {
  return (
    measuredAlike(from, to) &&
    (from.tracking === 'assisted') === (to.tracking === 'assisted')
  );
}

/** The new exercise takes over the sets and reps still planned, but not the load. */
export function swappedSlot(
  { plan, sets, restSeconds, supersetGroup, note }: BlockWithSets,
  from: Tracked,
  to: Exercise
): Omit<Block, 'id'> {
  const left = sets.filter(
    ({ completed, kind }) => !completed && kind !== 'warmup'
  ).length;

  return {
    exerciseId: to.id,
    restSeconds,
    supersetGroup,
    note: sets.some(set => set.completed) ? '' : note,
    plan:
      plan && measuredAlike(from, to)
        ? {
            ...plan,
            targetSets: Math.min(plan.targetSets, left || 1),
            targetWeight: null,
            targetPercent: null
          }
        : null
  };
}

/** However many swaps follow, the block remembers what was planned in its place. */
function inPlaceOf(old: Block, block: Block): Block {
  const plannedExerciseId =
    old.plannedExerciseId ?? (old.plan && old.exerciseId);

  return plannedExerciseId ? { ...block, plannedExerciseId } : block;
}

/** Replaces what is still to do. Done sets stay, under the exercise that they were done as. */
export function swapBlock(
  workout: Workout,
  blockId: string,
  { blocks, sets }: NewBlocks
): Workout {
  const rows = existingBlock(workout, blockId).sets;
  const swapped = replaceBlock(workout, blockId, old => [
    ...(rows.some(set => set.completed) ? [old] : []),
    ...blocks.map(block => inPlaceOf(old, block))
  ]);

  return withSets(
    withoutSets(
      swapped,
      rows.filter(set => !set.completed)
    ),
    sets
  );
}

/** For sets logged under the wrong exercise: all of them move, to a block with a new id. */
export function relabelBlock(
  workout: Workout,
  blockId: string,
  to: Pick<Block, 'id' | 'exerciseId'>,
  now: string
): Workout {
  return existingBlock(workout, blockId).sets.reduce(
    (edited, { id }) =>
      editSet(edited, id, { blockId: to.id, exerciseId: to.exerciseId }, now),
    replaceBlock(workout, blockId, old => [inPlaceOf(old, { ...old, ...to })])
  );
}
