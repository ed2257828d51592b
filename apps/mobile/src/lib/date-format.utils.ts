import { firstWeekday } from '@/lib/first-weekday';
import { LOCALE } from '@/locales/i18n';
import { daysBetween } from '@ironcue/domain/dates';
import { t } from 'i18next';

/** 0 for Sunday, 1 for Monday. */
export const FIRST_WEEKDAY = firstWeekday();

const STYLES = {
  weekdayInitial: { weekday: 'narrow' },
  weekday: { weekday: 'long' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' }
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof STYLES;

const formatters: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

/** Takes a plain date, which reads the same in every time zone. */
export function formatDate(date: string, style: DateStyle): string {
  formatters[style] ??= new Intl.DateTimeFormat(LOCALE, {
    ...STYLES[style],
    timeZone: 'UTC'
  });

  return formatters[style].format(new Date(date));
}

/** "today", "yesterday", "Monday", "7 Jan" or "7 Jan 2025". */
export function formatRecentDate(date: string, today: string): string {
  const daysAgo = daysBetween(date, today);

  if (daysAgo === 0 || daysAgo === 1) {
    return t(daysAgo ? 'format.yesterday' : 'format.today');
  }

  if (daysAgo > 1 && daysAgo < 7) {
    return formatDate(date, 'weekday');
  }

  return formatDate(
    date,
    date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear'
  );
}

/** For a line that may start with "today". */
export function capitalised(line: string): string {
  return line.charAt(0).toUpperCase() + line.slice(1);
}

export function formatTimeOfDay(instant: string): string {
  return new Date(instant).toLocaleTimeString(LOCALE, {
    hour: 'numeric',
    minute: '2-digit'
  });
}

/** Whether the locale tells the time with am and pm. */
export const TWELVE_HOUR = !formatTimeOfDay('2000-01-01T13:00:00').startsWith(
  '13'
);
