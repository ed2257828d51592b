import { groupBy } from '@ironcue/domain/collections';
import type {
  Exercise,
  Muscle,
  Tracking
} from '@ironcue/domain/records/exercise';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import { isWorkingSet, wasAchieved } from '@ironcue/domain/training/scores';
import { blocksOf, type Workout } from '@ironcue/domain/training/workout';

export type MusclesWorked = Partial<Record<Muscle, 'primary' | 'secondary'>>;

/** Each exercise's ticked sets, in the order shown. */
export function setsByExercise(workout: Workout): Map<string, SetEntry[]> {
  return groupBy(
    blocksOf(workout).flatMap(({ sets }) => sets.filter(set => set.completed)),
    set => set.exerciseId
  );
}

function rankOf(set: SetEntry, tracking: Tracking): number[] {
  return [
    Number(wasAchieved(set)),
    Number(isWorkingSet(set)),
    tracking === 'assisted' ? -set.weight : set.weight,
    set.reps,
    set.metres ?? 0,
    // Over the same distance, the quicker.
    (set.seconds ?? 0) * (set.metres ? -1 : 1)
  ];
}

/** The hardest of at least one set. A failed attempt or a warm-up comes last. */
export function topSetOf(sets: SetEntry[], tracking: Tracking): SetEntry {
  return sets.reduce((top, set) => {
    const held = rankOf(top, tracking);
    const lead = rankOf(set, tracking)
      .map((value, index) => value - held[index]!)
      .find(Boolean);

    return (lead ?? 0) > 0 ? set : top;
  });
}

export function musclesWorked(exercises: Exercise[]): MusclesWorked {
  return Object.fromEntries([
    ...exercises.flatMap(({ secondaryMuscles }) =>
      secondaryMuscles.map(muscle => [muscle, 'secondary'])
    ),
    ...exercises.map(({ primaryMuscle }) => [primaryMuscle, 'primary'])
  ]);
}
