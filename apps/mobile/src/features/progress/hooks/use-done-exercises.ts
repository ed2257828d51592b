import { useStandings } from '@/features/library/hooks/use-standings';
import {
  doneExercisesOf,
  type DoneSoFar
} from '@ironcue/domain/progress/highlights';

export function useDoneExercises(): DoneSoFar | undefined {
  const standings = useStandings();

  return standings && doneExercisesOf(standings);
}
