import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import {
  streakQuery,
  workoutsSinceQuery
} from '@/features/progress/progress.repository';
import { FIRST_WEEKDAY } from '@/lib/date-format.utils';
import { useToday } from '@/lib/use-clock';
import { useStoreQuery } from '@/providers/store-query';
import type { ExerciseIndex } from '@ironcue/domain/catalogue/exercise-index';
import { shiftDate, weekStartOf } from '@ironcue/domain/dates';
import { mostDoneExercise } from '@ironcue/domain/progress/highlights';
import {
  recentMuscleSets,
  type MuscleSets
} from '@ironcue/domain/progress/muscle-sets';
import { weeklyTotals, type WeekTotal } from '@ironcue/domain/progress/weeks';
import type { WorkoutSummary } from '@ironcue/domain/training/summary';

const WEEKS_SHOWN = 8;

interface RecentTraining {
  weeks: WeekTotal[];
  muscles: MuscleSets[];
  mostDone: string | undefined;
}

/** The first day that `recentTrainingOf` needs the workouts of. */
export function recentTrainingFrom(today: string): string {
  return shiftDate(weekStartOf(today, FIRST_WEEKDAY), -7 * (WEEKS_SHOWN - 1));
}

export function recentTrainingOf(
  workouts: WorkoutSummary[],
  today: string,
  get: ExerciseIndex['get']
): RecentTraining {
  return {
    weeks: weeklyTotals(
      workouts,
      weekStartOf(today, FIRST_WEEKDAY),
      WEEKS_SHOWN
    ),
    muscles: recentMuscleSets(workouts, today, get),
    mostDone: mostDoneExercise(workouts)
  };
}

export function useRecentTraining(): RecentTraining | undefined {
  const today = useToday();
  const { get } = useExerciseIndex();
  const workouts = useStoreQuery(
    workoutsSinceQuery(recentTrainingFrom(today)),
    { keepPrevious: true }
  );

  return workouts && recentTrainingOf(workouts, today, get);
}

export function useStreak(thisWeek: string): number | undefined {
  return useStoreQuery(streakQuery(thisWeek));
}
