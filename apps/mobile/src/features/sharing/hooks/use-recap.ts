import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { recapOf, type Recap } from '@/features/sharing/recap.utils';
import { recordsSetQuery } from '@/features/summary/summary.repository';
import { useUnits } from '@/providers/account-context';
import { useStoreQuery } from '@/providers/store-query';
import type { Workout } from '@ironcue/domain/training/workout';

export function useRecap(workout: Workout): Recap | undefined {
  const index = useExerciseIndex();
  const units = useUnits();
  const records = useStoreQuery(recordsSetQuery(workout.session.id));

  return records && recapOf(workout, { index, records, units });
}
