import {
  agendaQuery,
  inProgressQuery,
  trainingQuery,
  type TodayAgenda
} from '@/features/assignments/agenda.repository';
import { useStoreQuery } from '@/providers/store-query';

/** The assignment that the active workout was started from. */
export function useInProgressId(): string | null {
  return useStoreQuery(inProgressQuery) ?? null;
}

/** Whether any workout is active. Unlike the workout, it stays the same when a set is ticked. */
export function useIsTraining(): boolean {
  return useStoreQuery(trainingQuery) ?? false;
}

export function useAgenda(today: string): TodayAgenda | undefined {
  return useStoreQuery(agendaQuery(today, useInProgressId()), {
    keepPrevious: true
  });
}
