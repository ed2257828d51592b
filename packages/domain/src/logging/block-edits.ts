import { LIMITS } from '@ironcue/domain/limits';
import { withoutSets, withSets } from '@ironcue/domain/logging/set-edits';
import { Refusal } from '@ironcue/domain/problems';
import type { Block } from '@ironcue/domain/records/session';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import {
  moveSlot,
  tidySupersets,
  toggleLinkToNext
} from '@ironcue/domain/training/supersets';
import {
  blocksOf,
  type BlockWithSets,
  type Workout
} from '@ironcue/domain/training/workout';

export interface NewBlocks {
  blocks: Block[];
  sets: SetEntry[];
}

export function existingBlock(
  workout: Workout,
  blockId: string
): BlockWithSets {
  const block = blocksOf(workout).find(({ id }) => id === blockId);

  if (!block) {
    throw new Refusal('not_found');
  }

  return block;
}

/** The blocks as shown, so that one made up for stray sets is stored with the rest. */
function shownBlocks(workout: Workout): Block[] {
  return blocksOf(workout).map(({ sets: _sets, ...block }) => block);
}

function withBlocks(workout: Workout, blocks: Block[]): Workout {
  if (blocks.length > LIMITS.sessionExercises) {
    throw new Refusal('session_exercises');
  }

  return {
    ...workout,
    session: { ...workout.session, blocks: tidySupersets(blocks) }
  };
}

function positionOf(workout: Workout, blockId: string): number {
  const { id } = existingBlock(workout, blockId);

  return shownBlocks(workout).findIndex(block => block.id === id);
}

export function replaceBlock(
  workout: Workout,
  blockId: string,
  replace: (block: Block) => Block[]
): Workout {
  return withBlocks(
    workout,
    shownBlocks(workout).flatMap(block =>
      block.id === blockId ? replace(block) : block
    )
  );
}

export function addBlocks(
  workout: Workout,
  { blocks, sets }: NewBlocks
): Workout {
  return withSets(
    withBlocks(workout, [...shownBlocks(workout), ...blocks]),
    sets
  );
}

export function patchBlock(
  workout: Workout,
  blockId: string,
  patch: Partial<Pick<Block, 'note' | 'restSeconds'>>
): Workout {
  return replaceBlock(workout, blockId, block => [{ ...block, ...patch }]);
}

export function moveBlock(
  workout: Workout,
  blockId: string,
  to: number
): Workout {
  return withBlocks(
    workout,
    moveSlot(shownBlocks(workout), positionOf(workout, blockId), to)
  );
}

export function toggleSuperset(workout: Workout, blockId: string): Workout {
  return withBlocks(
    workout,
    toggleLinkToNext(shownBlocks(workout), positionOf(workout, blockId))
  );
}

export function removeBlock(workout: Workout, blockId: string): Workout {
  return withoutSets(
    replaceBlock(workout, blockId, () => []),
    existingBlock(workout, blockId).sets
  );
}

/** Brings a block back as it stood in `before`, and keeps what was logged since. */
export function restoreBlock(
  workout: Workout,
  before: Workout,
  blockId: string
): Workout {
  const { sets, ...block } = existingBlock(before, blockId);
  const groups = new Map(
    before.session.blocks.map(({ id, supersetGroup }) => [id, supersetGroup])
  );
  const blocks = shownBlocks(workout)
    .filter(({ id }) => id !== blockId)
    .map(other =>
      block.supersetGroup === null
        ? other
        : { ...other, supersetGroup: groups.get(other.id) ?? null }
    );

  blocks.splice(positionOf(before, blockId), 0, block);

  return withSets(withBlocks(workout, blocks), sets);
}
