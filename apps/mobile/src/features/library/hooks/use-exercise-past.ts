import {
  pastQuery,
  type ExercisePast
} from '@/features/library/library.repository';
import { useStoreQuery } from '@/providers/store-query';

export function useExercisePast(exerciseId: string): ExercisePast | undefined {
  return useStoreQuery(pastQuery(exerciseId));
}
