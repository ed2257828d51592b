import { monthOf, shiftDate, weekStartOf } from '@ironcue/domain/dates';
import { isCounted } from '@ironcue/domain/progress/counted';
import type { WorkoutSummary } from '@ironcue/domain/training/summary';

export function shiftMonth(month: string, months: number): string {
  const first = new Date(`${month}-01`);

  first.setUTCMonth(first.getUTCMonth() + months);

  return monthOf(first.toISOString());
}

/** The whole weeks that cover a month, as plain dates. */
export function weeksOf(month: string, firstWeekday: number): string[][] {
  const corner = weekStartOf(`${month}-01`, firstWeekday);

  return Array.from({ length: 6 }, (_, week) =>
    Array.from({ length: 7 }, (_, day) => shiftDate(corner, week * 7 + day))
  ).filter(week => week.some(date => monthOf(date) === month));
}

/** Every year from the earliest of the months to the latest. */
export function yearsSpanning(months: string[]): string[] {
  const years = months.map(month => Number(month.slice(0, 4)));
  const first = Math.min(...years);

  return Array.from({ length: Math.max(...years) - first + 1 }, (_, index) =>
    String(first + index)
  );
}

export function totalsOf(sessions: WorkoutSummary[]): {
  workouts: number;
  seconds: number;
  volumeKg: number;
} {
  const counted = sessions.filter(isCounted);

  return {
    workouts: counted.length,
    seconds: counted.reduce(
      (sum, { durationSeconds }) => sum + durationSeconds,
      0
    ),
    volumeKg: counted.reduce((sum, { volumeKg }) => sum + volumeKg, 0)
  };
}
