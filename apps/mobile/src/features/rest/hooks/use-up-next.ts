import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { formatSet, joinDetails } from '@/lib/number-format.utils';
import { useUnits } from '@/providers/account-context';
import { nextSet } from '@ironcue/domain/logging/next-set';
import type { Workout } from '@ironcue/domain/training/workout';
import { t } from 'i18next';

/** Gives "Next: Squat · 100 kg × 5", or undefined if every set is done. */
export function useUpNext(): (workout: Workout) => string | undefined {
  const { exerciseOf } = useExerciseIndex();
  const units = useUnits();

  return workout => {
    const set = nextSet(workout);

    if (!set) {
      return undefined;
    }

    const exercise = exerciseOf(set.exerciseId);
    const filledIn = Boolean(set.reps || set.seconds || set.metres);

    return t('rest.next', {
      set: joinDetails(
        exercise.name,
        filledIn && formatSet(set, exercise, units)
      )
    });
  };
}
