import type { History, StoreQuery } from '@/db/store.types';
import { monthOf, shiftDate } from '@ironcue/domain/dates';
import {
  achievementsOf,
  type Achievement
} from '@ironcue/domain/progress/achievements';
import { weeklyStreak } from '@ironcue/domain/progress/weeks';
import type { Performance } from '@ironcue/domain/training/performance';
import type { WorkoutSummary } from '@ironcue/domain/training/summary';

/** Whole months, from the one that has `date`; all of them without it. */
async function readSince(
  history: History,
  date = ''
): Promise<WorkoutSummary[]> {
  const months = (await history.months()).filter(
    month => month >= monthOf(date)
  );

  return (await Promise.all(months.map(month => history.month(month)))).flat();
}

export function workoutsSinceQuery(date: string): StoreQuery<WorkoutSummary[]> {
  return {
    key: ['workouts-since', date],
    topics: ['history'],
    read: ({ history }) => readSince(history, date)
  };
}

/** Looks further back only for as long as the streak fills what was read. */
export function streakQuery(thisWeek: string): StoreQuery<number> {
  return {
    key: ['streak', thisWeek],
    topics: ['history'],
    async read({ history }) {
      for (let weeks = 7; ; weeks *= 4) {
        const from = shiftDate(thisWeek, -7 * weeks);
        const streak = weeklyStreak(await readSince(history, from), thisWeek);

        if (streak < weeks) {
          return streak;
        }
      }
    }
  };
}

interface ExerciseHistory {
  exerciseId: string;
  performances: Performance[];
}

export function exerciseHistoryQuery(
  exerciseId: string
): StoreQuery<ExerciseHistory> {
  return {
    key: ['exercise-trend', exerciseId],
    topics: ['history'],
    read: async ({ history }) => ({
      exerciseId,
      performances: await history.performances(exerciseId)
    })
  };
}

export const achievementsQuery: StoreQuery<Achievement[]> = {
  key: ['achievements'],
  topics: ['history'],
  read: async ({ history }) => achievementsOf(await readSince(history))
};
