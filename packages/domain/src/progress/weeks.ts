import { groupBy } from '@ironcue/domain/collections';
import { daysBetween, shiftDate } from '@ironcue/domain/dates';
import { isCounted } from '@ironcue/domain/progress/counted';
import type { WorkoutSummary } from '@ironcue/domain/training/summary';

export interface WeekTotal {
  start: string;
  workouts: number;
  volumeKg: number;
}

/** 0 for the week that begins on `weekStart`, 1 for the next, −1 for the last. */
export function weeksFrom(weekStart: string, date: string): number {
  return Math.floor(daysBetween(weekStart, date) / 7);
}

function byWeek(
  summaries: WorkoutSummary[],
  thisWeek: string
): Map<number, WorkoutSummary[]> {
  return groupBy(summaries.filter(isCounted), ({ localDate }) =>
    weeksFrom(thisWeek, localDate)
  );
}

/** Oldest first, ending with the week that begins on `thisWeek`. */
export function weeklyTotals(
  summaries: WorkoutSummary[],
  thisWeek: string,
  count: number
): WeekTotal[] {
  const weeks = byWeek(summaries, thisWeek);

  return Array.from({ length: count }, (_, index) => {
    const week = index + 1 - count;
    const workouts = weeks.get(week) ?? [];

    return {
      start: shiftDate(thisWeek, 7 * week),
      workouts: workouts.length,
      volumeKg: workouts.reduce((sum, { volumeKg }) => sum + volumeKg, 0)
    };
  });
}

/** Weeks in a row with a workout. This week adds to it, but cannot break it yet. */
export function weeklyStreak(
  summaries: WorkoutSummary[],
  thisWeek: string
): number {
  const weeks = byWeek(summaries, thisWeek);
  let before = 0;

  while (weeks.has(-before - 1)) {
    before++;
  }

  return before + Number(weeks.has(0));
}
