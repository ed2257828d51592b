import { readDuration } from '@ironcue/domain/import/cells/durations';
import { readDate } from '@ironcue/domain/import/cells/written-dates';
import type {
  DraftWorkout,
  ReadContext
} from '@ironcue/domain/import/log.types';

export interface Timing {
  /** As written, to the minute: a spreadsheet drops the seconds when it saves. */
  minute: string;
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

  if (!(length >= 0)) {
    changed.push({
      line: draft.line,
      reason: 'bad_duration',
      value: draft.end || draft.duration
    });
  }

  return {
    minute: date.clock.slice(0, 16).replace(/\D/g, ''),
    localDate,
    startedAt: instant(start),
    endedAt: instant(start + (length > 0 ? length : 0))
  };
}
