import {
  currentExercises,
  ownExercises,
  watchExercises
} from '@/features/library/library.repository';
import { useStore } from '@/providers/account-context';
import type { LocalStore } from '@/db/store.types';
import type { ExerciseIndex } from '@ironcue/domain/catalogue/exercise-index';
import {
  exerciseSchema,
  type Exercise
} from '@ironcue/domain/records/exercise';
import { t } from 'i18next';
import { useSyncExternalStore } from 'react';

interface Exercises extends Pick<ExerciseIndex, 'get' | 'trackingOf'> {
  readonly all: Exercise[];
  /** For an id that has not arrived, a stand-in whose muscle means nothing. */
  exerciseOf: (id: string) => Exercise;
}

function useExercisesAs<Reading>(
  read: (store: LocalStore) => Reading
): Reading {
  const store = useStore();

  return useSyncExternalStore(
    listener => watchExercises(store, listener),
    () => read(store)
  );
}

function standIn(id: string): Exercise {
  const data = exerciseSchema.parse({
    name: t('library.unknown'),
    primaryMuscle: 'abs',
    equipment: 'other'
  });

  return { ...data, id, ownerId: null };
}

function withStandIns(index: ExerciseIndex): Exercises {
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
  return withStandIns(useExercisesAs(currentExercises));
}

/** Archived ones too. */
export function useOwnExercises(): Exercise[] {
  return useExercisesAs(ownExercises);
}
