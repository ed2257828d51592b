import {
  draftsQuery,
  type KeptDraft
} from '@/features/history/drafts.repository';
import {
  monthQuery,
  trainedMonthsQuery,
  type HistoryMonth
} from '@/features/history/history.repository';
import { useStoreQuery } from '@/providers/store-query';

/** The month before stands in while another is being read. */
export function useHistoryMonth(month: string): HistoryMonth | undefined {
  return useStoreQuery(monthQuery(month), { keepPrevious: true });
}

export function useTrainedMonths(): string[] | undefined {
  return useStoreQuery(trainedMonthsQuery);
}

export function useKeptDrafts(): KeptDraft[] {
  return useStoreQuery(draftsQuery) ?? [];
}
