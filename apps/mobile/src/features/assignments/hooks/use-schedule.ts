import {
  ownScheduleQuery,
  type DueSpan
} from '@/features/assignments/agenda.repository';
import { clientScheduleQuery } from '@/features/assignments/assignments.repository';
import { useServerQuery } from '@/providers/server-query';
import { useStoreQuery } from '@/providers/store-query';
import {
  OVERDUE_DAYS,
  type ScheduleView
} from '@ironcue/domain/coaching/agenda';
import type { Assignment } from '@ironcue/domain/coaching/assignment';
import { shiftDate } from '@ironcue/domain/dates';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

/** The past opens on this many days, however many years there are. */
export const RECENT_DAYS = 90;

export interface ScheduleRange {
  view: ScheduleView;
  span: DueSpan;
  setView(view: ScheduleView): void;
  /** Undefined unless the past is shown and cut short. */
  showEarlier?(): void;
}

export function useScheduleRange(today: string): ScheduleRange {
  const [{ view, whole }, show] = useState<{
    view: ScheduleView;
    whole?: boolean;
  }>({ view: 'current' });
  const setView = (next: ScheduleView): void => show({ view: next });
  const to = shiftDate(today, -1);

  if (view === 'current') {
    return { view, setView, span: { from: shiftDate(today, -OVERDUE_DAYS) } };
  }

  return whole
    ? { view, setView, span: { to } }
    : {
        view,
        setView,
        span: { from: shiftDate(today, -RECENT_DAYS), to },
        showEarlier: () => show({ view, whole: true })
      };
}

export function useOwnSchedule({
  span
}: Pick<ScheduleRange, 'span'>): Assignment[] | undefined {
  return useStoreQuery(ownScheduleQuery(span), { keepPrevious: !span.from });
}

export function useClientSchedule(
  clientId: string,
  { span }: ScheduleRange
): UseQueryResult<Assignment[]> {
  return useServerQuery(clientScheduleQuery(clientId, span), {
    keepPrevious: !span.from
  });
}
