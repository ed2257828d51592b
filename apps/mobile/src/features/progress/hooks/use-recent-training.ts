import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import {
  streakQuery,
  workoutsSinceQuery
} from '@/features/progress/progress.repository';
import { FIRST_WEEKDAY } from '@/lib/date-format.utils';
import { useToday } from '@/lib/use-clock';
import { useStoreQuery } from '@/providers/store-query';
import { shiftDate, weekStartOf } from '@ironcue/domain/dates';
import { mostDoneExercise } from '@ironcue/domain/progress/highlights';
import {
  recentMuscleSets,
  type MuscleSets
} from '@ironcue/domain/progress/muscle-sets';
import { weeklyTotals, type WeekTotal } from '@ironcue/domain/progress/weeks';

const WEEKS_SHOWN = 8;

interface RecentTraining {
  weeks: WeekTotal[];
  muscles: MuscleSets[];
  mostDone: string | undefined;
}

export function useRecentTraining(): RecentTraining | undefined {
  const today = useToday();
  const { get } = useExerciseIndex();
  const thisWeek = weekStartOf(today, FIRST_WEEKDAY);
  const workouts = useStoreQuery(
    workoutsSinceQuery(shiftDate(thisWeek, -7 * (WEEKS_SHOWN - 1))),
    { keepPrevious: true }
  );

  return (
    workouts && {
      weeks: weeklyTotals(workouts, thisWeek, WEEKS_SHOWN),
      muscles: recentMuscleSets(workouts, today, get),
      mostDone: mostDoneExercise(workouts)
    }
  );
}

export function useStreak(thisWeek: string): number | undefined {
  return useStoreQuery(streakQuery(thisWeek));
}
