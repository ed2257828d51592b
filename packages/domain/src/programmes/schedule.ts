import { shiftDate } from '@ironcue/domain/dates';
import type {
  ProgrammeData,
  ProgrammeDay
} from '@ironcue/domain/records/programme';

export interface ScheduledDay extends ProgrammeDay {
  dueDate: string;
}

/** How many days after the start a programme's day falls. */
export function offsetOf({
  week,
  day
}: Pick<ProgrammeDay, 'week' | 'day'>): number {
  return 7 * (week - 1) + (day - 1);
}

/** Each day with its date, earliest first. */
export function scheduleOf(
  { days }: Pick<ProgrammeData, 'days'>,
  startDate: string
): ScheduledDay[] {
  return [...days]
    .sort((a, b) => offsetOf(a) - offsetOf(b))
    .map(day => ({ ...day, dueDate: shiftDate(startDate, offsetOf(day)) }));
}
