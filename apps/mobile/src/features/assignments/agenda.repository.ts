import type { LocalStore, StoreQuery } from '@/db/store.types';
import {
  agendaOf,
  OVERDUE_DAYS,
  type Agenda
} from '@ironcue/domain/coaching/agenda';
import type { Assignment } from '@ironcue/domain/coaching/assignment';
import { monthOf, shiftDate } from '@ironcue/domain/dates';

const DAYS_AHEAD = 14;

/** Due dates, both ends included. */
export interface DueSpan {
  from?: string;
  to?: string;
}

export interface TodayAgenda extends Agenda {
  /** Schedule has something, even if none of it is near today. */
  hasSchedule: boolean;
}

export const inProgressQuery: StoreQuery<string | null> = {
  key: ['assignment-in-progress'],
  topics: ['active'],
  read: async ({ workouts }) =>
    (await workouts.active())?.session.assignmentId ?? null
};

export const trainingQuery: StoreQuery<boolean> = {
  key: ['training'],
  topics: ['active'],
  read: async ({ workouts }) => (await workouts.active()) !== null
};

/** Looks further ahead only when nothing is coming up soon. */
async function around(
  { assignments }: LocalStore,
  today: string
): Promise<Assignment[]> {
  const horizon = shiftDate(today, DAYS_AHEAD);
  const near = await assignments.between(
    shiftDate(today, -OVERDUE_DAYS),
    horizon
  );

  return near.some(
    ({ dueDate, status }) => dueDate > today && status !== 'done'
  )
    ? near
    : [...near, ...(await assignments.between(shiftDate(horizon, 1)))];
}

export function agendaQuery(
  today: string,
  inProgressId: string | null
): StoreQuery<TodayAgenda> {
  return {
    key: ['agenda', today, inProgressId],
    topics: ['assignments', 'history'],
    async read(store) {
      const [assignments, workouts, hasSchedule] = await Promise.all([
        around(store, today),
        store.history.month(monthOf(today)),
        store.assignments.any()
      ]);
      const sessionIds = workouts
        .filter(({ localDate }) => localDate === today)
        .map(({ sessionId }) => sessionId);

      return {
        ...agendaOf(assignments, { today, inProgressId, sessionIds }),
        hasSchedule
      };
    }
  };
}

export function ownScheduleQuery({
  from = '0001-01-01',
  to
}: DueSpan): StoreQuery<Assignment[]> {
  return {
    key: ['schedule', from, to],
    topics: ['assignments', 'history'],
    read: ({ assignments }) => assignments.between(from, to)
  };
}
