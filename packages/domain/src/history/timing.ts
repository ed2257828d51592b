import { daysBetween, localDateOf } from '@ironcue/domain/dates';
import { dateSchema } from '@ironcue/domain/fields';
import {
  minuteOfDay,
  readTimeOfDay,
  writeTimeOfDay
} from '@ironcue/domain/history/time-of-day';
import type { Problem } from '@ironcue/domain/problems';
import { addDays } from 'date-fns/addDays';
import { max } from 'date-fns/max';
import { startOfMinute } from 'date-fns/startOfMinute';
import { z } from 'zod';

/** When a workout took place, as typed. The times are on the device's clock. */
export const timingSchema = z.object({
  date: z.string(),
  start: z.string(),
  end: z.string(),
  /** How many midnights lie between the start and the end. */
  nights: z.int()
});

export type Timing = z.output<typeof timingSchema>;

export interface Span {
  localDate: string;
  start: Date;
  end: Date;
}

export interface TimingFault {
  field: 'date' | 'start' | 'end';
  problem: Problem;
}

export function timingOf(
  { localDate, start, end }: Span,
  twelveHour: boolean
): Timing {
  return {
    date: localDate,
    start: writeTimeOfDay(minuteOfDay(start), twelveHour),
    end: writeTimeOfDay(minuteOfDay(end), twelveHour),
    nights: daysBetween(localDateOf(start), localDateOf(end))
  };
}

function isSameTime(a: string, b: string): boolean {
  return readTimeOfDay(a) === readTimeOfDay(b);
}

export function isSameTiming(a: Timing, b: Timing): boolean {
  return (
    a.date === b.date &&
    a.nights === b.nights &&
    isSameTime(a.start, b.start) &&
    isSameTime(a.end, b.end)
  );
}

function atMinute(day: Date, minute: number): Date {
  return new Date(new Date(day).setHours(0, minute, 0, 0));
}

/**
 * Moves a span by what differs between `opened` and `typed`. Working from the
 * difference keeps what was left alone, down to its seconds, and also where the
 * device's zone puts the start on another day than `localDate`.
 */
export function retime(
  span: Span,
  opened: Timing,
  typed: Timing
): Span | TimingFault {
  const startMinute = readTimeOfDay(typed.start);
  const endMinute = readTimeOfDay(typed.end);

  if (!dateSchema.safeParse(typed.date).success) {
    return { field: 'date', problem: 'bad_date' };
  }

  if (startMinute === null || endMinute === null) {
    return {
      field: startMinute === null ? 'start' : 'end',
      problem: 'bad_time_of_day'
    };
  }

  const moved = addDays(span.start, daysBetween(opened.date, typed.date));
  const start = isSameTime(opened.start, typed.start)
    ? moved
    : atMinute(moved, startMinute);
  const end =
    isSameTime(opened.end, typed.end) && opened.nights === typed.nights
      ? new Date(moved.getTime() + span.end.getTime() - span.start.getTime())
      : atMinute(addDays(moved, typed.nights), endMinute);

  return end < startOfMinute(start)
    ? { field: 'end', problem: 'end_before_start' }
    : { localDate: typed.date, start, end: max([start, end]) };
}

export function futureFault(
  { localDate, start, end }: Span,
  now: Date
): TimingFault | null {
  if (localDate > localDateOf(now) && start > now) {
    return { field: 'date', problem: 'future_date' };
  }

  return startOfMinute(end) > now
    ? { field: start > now ? 'start' : 'end', problem: 'future_time' }
    : null;
}
