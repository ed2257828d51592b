import { wordsOf } from '@ironcue/domain/catalogue/words';
import type { Answers } from '@ironcue/domain/import/reading.types';

type DateOrder = Answers['dateOrder'];

export interface DateStyle {
  order: DateOrder;
  months: Map<string, number>;
}

export interface WrittenDate {
  /** What the file's clock showed, as `2025-03-04T18:30:00`. */
  clock: string;
  /** False for a date alone, which some programs write with 00:00. */
  hasTime: boolean;
  /** In the device's zone, unless the file names one. */
  epochMs: number;
}

const YEAR_LAST = /^\D{0,12}(\d\d?) ?([-/.]) ?(\d\d?) ?\2 ?\d\d/;
const TIME =
  /t?(\d\d?)(?::| ?h ?)(\d\d)(?::(\d\d(?:\.\d+)?))? ?(z$|(?:utc|gmt)?[-+]\d\d?:?(?:\d\d)?$|utc$|gmt$)?/;
// Morning, then afternoon, as Europe's 12-hour clocks mark them.
const HALF_DAY =
  /([\d ])(?:a\.? ?m|vorm|fm|ap|dop|öö|π\.?μ|дп|(p\.? ?m|nachm|em|ip|odp|ös|μ\.?μ|пп))\.?(?=[ ,+-]|$)/;
const DOTTED_TIME = / (\d\d?)\.(\d\d)(?:\.(\d\d))?$/;
const SPREADSHEET_DAYS = /^[3-6]\d{4}([.,]\d+)?$/;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const LONGEST = 80;

/**
 * The order of day and month, where the dates prove one and no other. `unclear`
 * is a date that cannot be read without asking.
 */
export function orderOf(dates: string[]): {
  order: DateOrder;
  unclear?: string;
} {
  const proven = new Set<DateOrder>();
  let unclear: string | undefined;

  for (const date of dates) {
    const [, first, mark, second] =
      YEAR_LAST.exec(date.normalize('NFKC')) ?? [];

    if (Number(first) > 12 !== Number(second) > 12) {
      proven.add(Number(first) > 12 ? 'dayFirst' : 'monthFirst');
    } else if (Number(first) <= 12 && Number(first) !== Number(second)) {
      unclear ??= date;

      // No country puts the month first with dots.
      if (mark === '.') {
        proven.add('dayFirst');
      }
    }
  }

  return proven.size === 1
    ? { order: [...proven][0] }
    : { order: undefined, unclear };
}

function yearMonthDay(text: string, { order, months }: DateStyle): number[] {
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  const [first = NaN, second = NaN, third = NaN] = numbers;

  if (numbers.length === 2) {
    // The last, since a weekday may come before it: `mar. 4 nov. 2025`.
    const month = wordsOf(text.replace(/\d+/g, ' '))
      .map(word => months.get(word))
      .findLast(Boolean);

    return first > 31
      ? [first, month ?? NaN, second]
      : [second, month ?? NaN, first];
  }

  if (numbers.length !== 3 || (first < 1000 && !YEAR_LAST.test(text))) {
    return [];
  }

  if (first >= 1000) {
    return numbers;
  }

  return second > 12 || (first <= 12 && order === 'monthFirst')
    ? [third, first, second]
    : [third, second, first];
}

function spreadsheetDate(days: string): string {
  const seconds = Math.round(Number(days.replace(',', '.')) * 86_400);
  const clock = new Date(SPREADSHEET_EPOCH + seconds * 1000).toISOString();

  return clock.slice(0, seconds % 86_400 === 0 ? 10 : 19);
}

function offsetMs(zone: string): number {
  const [, sign, hours = 0, minutes = 0] =
    /([-+])(\d\d?):?(\d\d)?$/.exec(zone) ?? [];

  return (Number(hours) * 60 + Number(minutes)) * (sign === '-' ? -6e4 : 6e4);
}

/** Null if it is no real date. A date with no time is put at noon. */
export function readDate(cell: string, style: DateStyle): WrittenDate | null {
  if (cell.length > LONGEST) {
    return null;
  }

  const lowered = cell
    .normalize('NFKC')
    .replace(SPREADSHEET_DAYS, spreadsheetDate)
    .toLowerCase();
  const [half, , afternoon] = HALF_DAY.exec(lowered) ?? [];
  const text = lowered
    .replace(HALF_DAY, (_, before: string) => before.trim())
    .replace(DOTTED_TIME, (_, h, m, s = '00') => ` ${h}:${m}:${s}`);
  const [time, h = '12', m = '0', s = '0', zone] = TIME.exec(text) ?? [];
  const [written = NaN, month = NaN, day = NaN] = yearMonthDay(
    text.replace(TIME, ' '),
    style
  );
  const year = written < 100 ? written + (written < 70 ? 2000 : 1900) : written;
  const hour = half ? (Number(h) % 12) + (afternoon ? 12 : 0) : Number(h);
  const ms = Math.round(Number(s) * 1000);
  const parts = [year, month - 1, day, hour, Number(m), 0, ms] as const;
  const utc = new Date(Date.UTC(...parts));
  // A part past its end, as in 30 February, rolls over into the next.
  const isReal =
    utc.getUTCMonth() === month - 1 &&
    utc.getUTCDate() === day &&
    utc.getUTCMinutes() === Number(m);

  if (!isReal || year <= 1900 || year >= 2999) {
    return null;
  }

  return {
    clock: utc.toISOString().slice(0, 19),
    hasTime: time !== undefined && hour + Number(m) > 0,
    epochMs: zone
      ? utc.getTime() - offsetMs(zone)
      : new Date(...parts).getTime()
  };
}
