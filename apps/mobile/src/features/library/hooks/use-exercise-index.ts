import {
  currentExercises,
  watchExercises
} from '@/features/library/library.repository';
import { useStore } from '@/providers/account-context';
import type { ExerciseIndex } from '@ironcue/domain/catalogue/exercise-index';
import {
  exerciseSchema,
  type Exercise
} from '@ironcue/domain/records/exercise';
import { t } from 'i18next';
import { useSyncExternalStore } from 'react';

interface Exercises extends ExerciseIndex {
  /** For an id that has not arrived, a stand-in whose muscle means nothing. */
  exerciseOf: (id: string) => Exercise;
}

function standIn(id: string): Exercise {
  const data = exerciseSchema.parse({
    name: t('library.unknown'),
    primaryMuscle: 'abs',
    equipment: 'other'
  });

  return { ...data, id, ownerId: null };
}

export function withStandIns(index: ExerciseIndex): Exercises {
  return {
    get all() {
      return index.all;
    },
    get: index.get,
    trackingOf: index.trackingOf,
    exerciseOf: id => index.get(id) ?? standIn(id)
  };
}

/** The built-in exercises and the user's own, kept current. */
export function useExerciseIndex(): Exercises {
  const store = useStore();
  const index = useSyncExternalStore(
    listener => watchExercises(store, listener),
    () => currentExercises(store)
  );

  return withStandIns(index);
}
