import { indexExercises } from '@ironcue/domain/catalogue/exercise-index';
import { summarise } from '@ironcue/domain/training/summary';
import { aWorkout } from '@test/support/records';

export const exercises = indexExercises([]);

/** The summary of a workout on that date, whose id is the date. */
export function on(date: string, sets: object[] = [{}], session = {}) {
  return summarise(
    aWorkout(sets, {
      id: date,
      startedAt: `${date}T12:00:00.000Z`,
      ...session
    }),
    exercises.trackingOf
  );
}
