import { wasWorked } from '@ironcue/domain/progress/counted';
import { weeksFrom } from '@ironcue/domain/progress/weeks';
import { beats } from '@ironcue/domain/training/scores';
import type { WorkoutSummary } from '@ironcue/domain/training/summary';

// Not the device's first weekday: every phone and the server must agree.
const A_MONDAY = '2024-01-01';

/** Where a history stands. Volumes and lifts are in kilograms. */
export const EMPTY_TALLY = {
  workouts: 0,
  /** The most days trained in one week. */
  daysInWeek: 0,
  /** The longest run of weeks. */
  streak: 0,
  volume: 0,
  /** The most in one workout. */
  workoutVolume: 0,
  reps: 0,
  /** How often an exercise's heaviest weight was beaten. */
  bests: 0,
  exercises: 0,
  bench: 0,
  squat: 0,
  deadlift: 0,
  press: 0,
  total: 0
};

export type Tally = typeof EMPTY_TALLY;

/** Give the result each workout in order of date; it returns the tally so far. */
export function startTally(): (workout: WorkoutSummary) => Tally {
  const heaviest = new Map<string, number>();
  const weeks = new Map<number, { days: Set<string>; run: number }>();
  const heaviestOf = (id: string): number => heaviest.get(id) ?? 0;
  let tally = EMPTY_TALLY;

  return ({ localDate, volumeKg, exercises }) => {
    const number = weeksFrom(A_MONDAY, localDate);
    const week = weeks.get(number) ?? {
      days: new Set<string>(),
      run: (weeks.get(number - 1)?.run ?? 0) + 1
    };
    let { bests, reps } = tally;

    week.days.add(localDate);
    weeks.set(number, week);

    for (const exercise of exercises.filter(wasWorked)) {
      const { exerciseId, heaviestKg } = exercise;
      const before = heaviest.get(exerciseId);

      if (before !== undefined) {
        bests += Number(beats(heaviestKg, before, 'maxWeight', 'weightReps'));
      }

      reps += exercise.reps;
      heaviest.set(exerciseId, Math.max(heaviestKg, before ?? 0));
    }

    const bench = heaviestOf('bench-press');
    const squat = heaviestOf('squat');
    const deadlift = heaviestOf('deadlift');

    tally = {
      workouts: tally.workouts + 1,
      daysInWeek: Math.max(tally.daysInWeek, week.days.size),
      streak: Math.max(tally.streak, week.run),
      volume: tally.volume + volumeKg,
      workoutVolume: Math.max(tally.workoutVolume, volumeKg),
      reps,
      bests,
      exercises: heaviest.size,
      bench,
      squat,
      deadlift,
      press: heaviestOf('overhead-press'),
      total: bench + squat + deadlift
    };

    return tally;
  };
}
