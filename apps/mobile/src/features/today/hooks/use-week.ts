import { trainedDaysQuery } from '@/features/today/today.repository';
import { FIRST_WEEKDAY } from '@/lib/date-format.utils';
import { useStoreQuery } from '@/providers/store-query';
import { shiftDate, weekStartOf } from '@ironcue/domain/dates';

export function useWeek(today: string): { date: string; trained: boolean }[] {
  const start = weekStartOf(today, FIRST_WEEKDAY);
  const dates = Array.from({ length: 7 }, (_, day) => shiftDate(start, day));
  const trained = useStoreQuery(trainedDaysQuery(dates)) ?? [];

  return dates.map(date => ({ date, trained: trained.includes(date) }));
}
