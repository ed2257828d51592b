import {
  agendaQuery,
  inProgressQuery,
  type TodayAgenda
} from '@/features/assignments/agenda.repository';
import { useStoreQuery } from '@/providers/store-query';

/** The assignment that the active workout was started from. */
export function useInProgressId(): string | null {
  return useStoreQuery(inProgressQuery) ?? null;
}

export function useAgenda(today: string): TodayAgenda | undefined {
  return useStoreQuery(agendaQuery(today, useInProgressId()), {
    keepPrevious: true
  });
}
