import { nextSet } from '@ironcue/domain/logging/next-set';
import { setsByBlock } from '@ironcue/domain/logging/prefill';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import {
  isLinkedToNext,
  tidySupersets
} from '@ironcue/domain/training/supersets';
import {
  blocksOf,
  type BlockWithSets,
  type Workout
} from '@ironcue/domain/training/workout';

/** A block with all that its card needs to know of the rest of the workout. */
export interface PlacedBlock {
  block: BlockWithSets;
  /** The sets of each block of the same exercise above it, and below it. */
  earlier: SetEntry[][];
  later: SetEntry[][];
  linkedAbove: boolean;
  linkedBelow: boolean;
  /** Only on the block that holds the set to do now. */
  nextSetId: string | undefined;
}

export function outlineOf(workout: Workout): PlacedBlock[] {
  const blocks = tidySupersets(blocksOf(workout));
  const next = nextSet(workout);

  return blocks.map((block, index) => ({
    block,
    earlier: setsByBlock(blocks.slice(0, index), block.exerciseId),
    later: setsByBlock(blocks.slice(index + 1), block.exerciseId),
    linkedAbove: isLinkedToNext(blocks, index - 1),
    linkedBelow: isLinkedToNext(blocks, index),
    nextSetId: block.sets.find(set => set === next)?.id
  }));
}

/** Warm-ups and working sets are counted apart. */
export function rowNumbers(rows: Pick<SetEntry, 'kind'>[]): number[] {
  let warmups = 0;
  let working = 0;

  return rows.map(({ kind }) => (kind === 'warmup' ? ++warmups : ++working));
}
