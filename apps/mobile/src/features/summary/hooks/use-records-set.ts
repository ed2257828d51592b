import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { recordsSetQuery } from '@/features/summary/summary.repository';
import { useStoreQuery } from '@/providers/store-query';
import { groupBy } from '@ironcue/domain/collections';
import type { SetRecord } from '@ironcue/domain/lifecycle/records-set';
import type { Exercise } from '@ironcue/domain/records/exercise';

export interface ExerciseRecords {
  exercise: Exercise;
  records: SetRecord[];
}

function isFirst({ records }: ExerciseRecords): boolean {
  return records.every(({ change }) => change === null);
}

export function recordsByExercise(
  all: SetRecord[],
  exerciseOf: (id: string) => Exercise
): ExerciseRecords[] {
  return [...groupBy(all, ({ exerciseId }) => exerciseId)].map(
    ([id, records]) => ({ exercise: exerciseOf(id), records })
  );
}

/** The exercises on which a session beat a record, and those that had none before. */
export function useRecordsSet(
  sessionId: string
): Record<'beaten' | 'firsts', ExerciseRecords[]> {
  const { exerciseOf } = useExerciseIndex();
  const all = useStoreQuery(recordsSetQuery(sessionId)) ?? [];
  const groups = recordsByExercise(all, exerciseOf);

  return {
    beaten: groups.filter(group => !isFirst(group)),
    firsts: groups.filter(isFirst)
  };
}
