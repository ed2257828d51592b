import { groupBy } from '@ironcue/domain/collections';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import type { Workout } from '@ironcue/domain/training/workout';

type Likeness = (read: SetEntry, stored: SetEntry) => boolean;

/** The first set of each block whose id comes from its position. */
function openers({ session, sets }: Workout): SetEntry[] {
  const placed = sets
    .filter(({ blockId }) => blockId?.startsWith(`${session.id}.`))
    .sort((a, b) => a.order - b.order);

  return [...groupBy(placed, set => set.blockId).values()].map(
    ([first]) => first!
  );
}

/**
 * Ids come from positions, which survive a renamed exercise, another language
 * and another unit. Where exercises were since added to, moved in or taken from
 * a stored workout, this gives the old ones their old ids and the new ones new.
 */
export function alignedWith(
  stored: Workout,
  read: Workout,
  exerciseIdOf: (key: string) => string | undefined
): Workout {
  const samePlace: Likeness = (a, b) => a.blockId === b.blockId;
  const sameExercise: Likeness = (a, b) =>
    exerciseIdOf(a.exerciseId) === b.exerciseId;
  const sameCount: Likeness = (a, b) =>
    a.reps === b.reps && a.seconds === b.seconds;
  const sameLoad: Likeness = (a, b) => a.weight === b.weight;
  const blocks = openers(read);
  const free = new Set(openers(stored));
  const homes = new Map<string | null, string>();

  for (const tests of [
    [samePlace, sameExercise],
    [sameExercise, sameCount, sameLoad],
    [samePlace, sameCount, sameLoad],
    [sameCount, sameLoad],
    [sameExercise, sameCount]
  ]) {
    for (const set of blocks.filter(({ blockId }) => !homes.has(blockId))) {
      const home = [...free].find(each => tests.every(test => test(set, each)));

      if (home) {
        free.delete(home);
        homes.set(set.blockId, home.blockId!);
      }
    }
  }

  const taken = new Set(homes.values());

  for (const { blockId } of blocks.filter(set => !homes.has(set.blockId))) {
    let id = blockId!;

    while (taken.has(id)) {
      id += 'n';
    }

    homes.set(blockId, id);
  }

  return {
    session: {
      ...read.session,
      blocks: read.session.blocks.map(block => ({
        ...block,
        id: homes.get(block.id) ?? block.id
      }))
    },
    sets: read.sets.map(set => {
      const blockId = homes.get(set.blockId) ?? set.blockId;

      return blockId === set.blockId
        ? set
        : { ...set, blockId, id: `${blockId}.${set.order}` };
    })
  };
}
