import {
  browse,
  type ExerciseGroup,
  type Filters
} from '@/features/library/browse.utils';
import {
  useExerciseIndex,
  useOwnExercises
} from '@/features/library/hooks/use-exercise-index';
import { useStandings } from '@/features/library/hooks/use-standings';

/** `among` offers just those ids, archived or not. Undefined until history is read. */
export function useExerciseGroups(
  filters: Filters,
  among?: string[]
): ExerciseGroup[] | undefined {
  const { all } = useExerciseIndex();
  const own = useOwnExercises();
  const standings = useStandings();
  const archived = own
    .filter(exercise => exercise.archived)
    .sort((a, b) => a.name.localeCompare(b.name));
  const sources = among
    ? {
        offered: [...all, ...archived].filter(({ id }) => among.includes(id)),
        archived: []
      }
    : { offered: all, archived };

  return standings && browse({ ...sources, standings }, filters);
}
