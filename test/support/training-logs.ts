import { trainingArrivals } from '@/features/import/readers/arrivals';
import type { Workout } from '@ironcue/domain/training/workout';

const HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';

type Row = [date: string, exercise: string, weight: number, reps: number];

/** A log in Strong's layout, which states no unit. */
export function strongLog(rows: Row[]) {
  const lines = rows.map(
    ([date, exercise, weight, reps]) =>
      `${date} 18:00:00,"Evening",1h 5m,"${exercise}",1,${weight},${reps},0,0,,,`
  );

  return [HEADER, ...lines].join('\n');
}

/** Three workouts with six sets, one unknown name, and an empty row on line 5. */
export const THREE_DAYS: Row[] = [
  ['2025-03-03', 'Squat (Barbell)', 100, 5],
  ['2025-03-03', 'Bench Press (Barbell)', 80, 5],
  ['2025-03-03', 'Garage Heave', 40, 8],
  ['2025-03-05', 'Squat (Barbell)', 0, 0],
  ['2025-03-05', 'Squat (Barbell)', 120, 3],
  ['2025-03-07', 'Squat (Barbell)', 110, 5],
  ['2025-03-07', 'Garage Heave', 45, 8]
];

/** Workouts as the bulk write takes them, stamped with their own start. */
export function arrivalsFor(...workouts: Workout[]) {
  return trainingArrivals({
    exercises: [],
    workouts: workouts.map(each => ({
      ...each,
      updatedAt: each.session.startedAt
    }))
  });
}
