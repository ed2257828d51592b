import { nextSet } from '@ironcue/domain/logging/next-set';
import { rowNumbers } from '@ironcue/domain/logging/outline';
import { blockOfSet } from '@ironcue/domain/logging/set-edits';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import {
  blocksOf,
  lastActivityAt,
  type BlockWithSets,
  type Workout
} from '@ironcue/domain/training/workout';

/** "Set 2 of 3", numbered as on the lifter's own screen. */
export interface Place {
  block: BlockWithSets;
  set: SetEntry;
  warmup: boolean;
  number: number;
  of: number;
}

export function placeIn(block: BlockWithSets, set: SetEntry): Place {
  const warmup = set.kind === 'warmup';
  const peers = block.sets.filter(({ kind }) => (kind === 'warmup') === warmup);

  return {
    block,
    set,
    warmup,
    number: rowNumbers(block.sets)[block.sets.indexOf(set)]!,
    of: peers.length
  };
}

export function placeOf(workout: Workout, setId: string): Place | undefined {
  const block = blockOfSet(workout, setId);

  return (
    block &&
    placeIn(
      block,
      block.sets.find(({ id }) => id === setId)!
    )
  );
}

/** Where the lifter is: the set to do now, or with all of them done, the latest. */
export function currentPlace(workout: Workout): Place | undefined {
  const latest = lastActivityAt(workout);
  const set =
    nextSet(workout) ??
    workout.sets.find(({ completedAt }) => completedAt === latest) ??
    blocksOf(workout)
      .flatMap(({ sets }) => sets)
      .at(-1);

  return set && placeOf(workout, set.id);
}
