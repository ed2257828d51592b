import { bucketKeys, partsOf, recordsOf, type Bundle } from '@/db/bundle';
import type { Revision } from '@/db/draft';
import { readBundle, type Follower } from '@/db/records';
import type { Values } from '@/db/values';
import { indexExercises } from '@ironcue/domain/catalogue/exercise-index';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { TrackingOf } from '@ironcue/domain/training/performance';
import { replaceEqualDeep } from '@tanstack/query-core';

/** Held in memory, since every screen that names an exercise needs them. */
export interface CustomExercises extends Follower {
  list(): Exercise[];
  trackingOf: TrackingOf;
  /** The exercises whose sets would score differently after these revisions. */
  retrackedBy(revisions: Revision[]): Set<string>;
}

function changesExercises({ key, dataChanged }: Revision): boolean {
  return dataChanged && partsOf(key)[0] === 'exercises';
}

export async function openCustomExercises(
  values: Values,
  ownerId: string
): Promise<CustomExercises> {
  function exercisesIn(bundle: Bundle): Exercise[] {
    return recordsOf(bundle, 'exercises').map(record => ({
      ...record,
      ownerId
    }));
  }

  const keys = bucketKeys('exercises');
  const buckets = await Promise.all(
    keys.map(async key => exercisesIn(await readBundle(values, key)))
  );
  let exercises = buckets.flat();
  let index = indexExercises(exercises);

  return {
    list: () => exercises,
    trackingOf: id => index.trackingOf(id),
    retrackedBy(revisions) {
      const own = revisions.filter(changesExercises);
      const before = own.flatMap(revision => exercisesIn(revision.before));
      const after = own.flatMap(revision => exercisesIn(revision.after));
      const was = indexExercises(before);
      const is = indexExercises(after);

      return new Set(
        [...before, ...after]
          .map(({ id }) => id)
          .filter(id => was.trackingOf(id) !== is.trackingOf(id))
      );
    },
    async follow(revisions) {
      for (const { key, after } of revisions.filter(changesExercises)) {
        buckets[keys.indexOf(key)] = exercisesIn(after).map(exercise =>
          replaceEqualDeep(index.get(exercise.id), exercise)
        );
        exercises = buckets.flat();
        index = indexExercises(exercises);
      }
    }
  };
}
