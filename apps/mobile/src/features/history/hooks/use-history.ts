import {
  draftsQuery,
  type KeptDraft
} from '@/features/history/drafts.repository';
import {
  assignedWorkoutQuery,
  monthQuery,
  trainedMonthsQuery,
  type HistoryMonth
} from '@/features/history/history.repository';
import { useStoreQuery } from '@/providers/store-query';
import type { TemplateData } from '@ironcue/domain/records/template';

/** The month before stands in while another is being read. */
export function useHistoryMonth(month: string): HistoryMonth | undefined {
  return useStoreQuery(monthQuery(month), { keepPrevious: true });
}

export function useTrainedMonths(): string[] | undefined {
  return useStoreQuery(trainedMonthsQuery);
}

export function useAssignedWorkout(
  assignmentId: string | null
): TemplateData | null | undefined {
  return useStoreQuery(assignedWorkoutQuery(assignmentId));
}

export function useKeptDrafts(): KeptDraft[] {
  return useStoreQuery(draftsQuery) ?? [];
}
