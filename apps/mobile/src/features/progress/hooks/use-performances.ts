import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { exerciseHistoryQuery } from '@/features/progress/progress.repository';
import { useStoreQuery } from '@/providers/store-query';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { Performance } from '@ironcue/domain/training/performance';

/** Stays on the last exercise, name and all, until the next one is read. */
export function usePerformances(
  exerciseId: string
): { exercise: Exercise; performances: Performance[] } | undefined {
  const { exerciseOf } = useExerciseIndex();
  const read = useStoreQuery(exerciseHistoryQuery(exerciseId), {
    keepPrevious: true
  });

  return (
    read && {
      exercise: exerciseOf(read.exerciseId),
      performances: read.performances
    }
  );
}
