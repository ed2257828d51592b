import type { LocalStore, Standing, StoreQuery } from '@/db/store.types';
import {
  indexExercises,
  type ExerciseIndex
} from '@ironcue/domain/catalogue/exercise-index';
import type { Exercise } from '@ironcue/domain/records/exercise';

const indexes = new WeakMap<Exercise[], ExerciseIndex>();

/** The same index, sorted at most once, until a custom exercise changes. */
export function currentExercises(store: LocalStore): ExerciseIndex {
  const custom = ownExercises(store);
  const index = indexes.get(custom) ?? indexExercises(custom);

  indexes.set(custom, index);

  return index;
}

export function ownExercises(store: LocalStore): Exercise[] {
  return store.customExercises();
}

export function watchExercises(
  store: LocalStore,
  listener: () => void
): () => void {
  return store.subscribe(topics => {
    if (topics.has('exercises')) {
      listener();
    }
  });
}

export const standingsQuery: StoreQuery<ReadonlyMap<string, Standing>> = {
  key: ['standings'],
  topics: ['history'],
  read: ({ history }) => history.standings()
};
