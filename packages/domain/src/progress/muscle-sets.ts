import { shiftDate } from '@ironcue/domain/dates';
import { isCounted } from '@ironcue/domain/progress/counted';
import {
  MUSCLES,
  type Exercise,
  type Muscle
} from '@ironcue/domain/records/exercise';
import type { WorkoutSummary } from '@ironcue/domain/training/summary';

export interface MuscleSets {
  muscle: Muscle;
  sets: number;
}

function shareOf(muscle: Muscle, exercise: Exercise | undefined): number {
  if (!exercise || exercise.equipment === 'cardio') {
    return 0;
  }

  if (exercise.primaryMuscle === muscle) {
    return 1;
  }

  return exercise.secondaryMuscles.includes(muscle) ? 0.5 : 0;
}

/** Every muscle's working sets in the seven days up to today, most first. */
export function recentMuscleSets(
  summaries: WorkoutSummary[],
  today: string,
  exerciseOf: (id: string) => Exercise | undefined
): MuscleSets[] {
  const from = shiftDate(today, -6);
  const done = summaries
    .filter(({ localDate }) => localDate >= from && localDate <= today)
    .filter(isCounted)
    .flatMap(({ exercises }) => exercises);

  return MUSCLES.map(muscle => ({
    muscle,
    sets: done.reduce(
      (sum, { exerciseId, workingSets }) =>
        sum + workingSets * shareOf(muscle, exerciseOf(exerciseId)),
      0
    )
  })).sort((a, b) => b.sets - a.sets);
}
