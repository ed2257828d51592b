import { wordsOf } from '@ironcue/domain/catalogue/words';
import type {
  Equipment,
  Exercise,
  Muscle
} from '@ironcue/domain/records/exercise';

export interface ExerciseSearch {
  query?: string;
  muscle?: Muscle;
  equipment?: Equipment;
  usage?: (exerciseId: string) => number;
}

export function searchExercises(
  exercises: readonly Exercise[],
  { query = '', muscle, equipment, usage = () => 0 }: ExerciseSearch
): Exercise[] {
  const typed = wordsOf(query);

  return exercises
    .filter(each => !equipment || each.equipment === equipment)
    .filter(
      each =>
        !muscle ||
        each.primaryMuscle === muscle ||
        each.secondaryMuscles.includes(muscle)
    )
    .filter(each =>
      typed.every(word => wordsOf(each.name).join(' ').includes(word))
    )
    .sort(
      (a, b) =>
        Number(b.primaryMuscle === muscle) -
          Number(a.primaryMuscle === muscle) || usage(b.id) - usage(a.id)
    );
}
