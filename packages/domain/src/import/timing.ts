import { readDuration } from '@ironcue/domain/import/cells/durations';
import { readDate } from '@ironcue/domain/import/cells/written-dates';
import type {
  DraftWorkout,
  Log,
  ReadContext
} from '@ironcue/domain/import/log.types';

// Beyond the time of its own sets, such as a day's hike.
const LONGEST_SECONDS = 6 * 3600;

export interface Timing {
  /** As written, without the seconds, which a spreadsheet drops. Null for a date alone. */
  minute: string | null;
  localDate: string;
  startedAt: string;
  endedAt: string;
}

/**
 * When a date began in the first zone to reach it. That is the same on every
 * device, and earlier than anything a user did to a workout of that day.
 */
export function stampOf(localDate: string): string {
  return new Date(`${localDate}T00:00:00+14:00`).toISOString();
}

/** The other apps' clocks run until Finish is tapped, which can be days later. */
function wasLeftOpen(draft: DraftWorkout, seconds: number, log: Log): boolean {
  if (seconds <= LONGEST_SECONDS || log.source === 'Ironcue') {
    return false;
  }

  const timed = draft.blocks
    .flatMap(({ sets }) => sets)
    .map(set => readDuration(set.seconds, 'set', log.decimalMark) || 0);

  return seconds > timed.reduce((sum, each) => sum + each, LONGEST_SECONDS);
}

/** When a workout took place, or why its rows are skipped. */
export function timingOf(
  draft: DraftWorkout,
  { log, answers, now, changed }: ReadContext
): Timing | 'bad_date' | 'future_date' {
  const style = { ...log.dates, order: log.dates.order ?? answers.dateOrder };
  const date = readDate(draft.date, style);

  if (!date) {
    return 'bad_date';
  }

  const localDate = date.clock.slice(0, 10);
  const settled =
    style.order || log.questions.every(({ about }) => about !== 'dateOrder');

  if (settled && stampOf(localDate) > now.toISOString()) {
    return 'future_date';
  }

  const start = ((draft.start && readDate(draft.start, style)) || date).epochMs;
  const length = draft.end
    ? (readDate(draft.end, style)?.epochMs ?? NaN) - start
    : readDuration(draft.duration, 'workout', log.decimalMark) * 1000;
  // Today's workout can lie ahead: it has no time, or was in another zone.
  const instant = (ms: number): string =>
    new Date(Math.min(ms, now.getTime())).toISOString();

  const fault =
    length >= 0
      ? wasLeftOpen(draft, length / 1000, log) && 'left_open'
      : 'bad_duration';

  if (fault) {
    changed.push({
      line: draft.line,
      reason: fault,
      value: draft.end || draft.duration
    });
  }

  return {
    minute: date.hasTime ? date.clock.slice(0, 16).replace(/\D/g, '') : null,
    localDate,
    startedAt: instant(start),
    endedAt: instant(start + (fault ? 0 : length))
  };
}
