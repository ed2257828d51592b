import {
  agendaQuery,
  inProgressQuery
} from '@/features/assignments/agenda.repository';
import { useStoreQuery } from '@/providers/store-query';
import type { Agenda } from '@ironcue/domain/coaching/agenda';

/** The assignment that the active workout was started from. */
export function useInProgressId(): string | null {
  return useStoreQuery(inProgressQuery) ?? null;
}

export function useAgenda(today: string): Agenda | undefined {
  return useStoreQuery(agendaQuery(today, useInProgressId()), {
    keepPrevious: true
  });
}
