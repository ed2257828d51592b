import { compareText } from '@ironcue/domain/collections';
import { localDateOf } from '@ironcue/domain/dates';
import { isSameWorkout, type Span } from '@ironcue/domain/health/span';
import { isPlausible } from '@ironcue/domain/heart-rate/chunk';
import { LIMITS } from '@ironcue/domain/limits';
import { sessionSchema, type Session } from '@ironcue/domain/records/session';

/** A workout as a health store holds it. */
export interface StoredWorkout extends Span {
  /** Whether Ironcue wrote it, from any device. */
  own: boolean;
  /** The store's name for its kind, such as ROWING_MACHINE or TrackAndField. */
  activity: string;
  title?: string | null;
  notes?: string | null;
  /** Where it took place, if the store knows. */
  utcOffsetSeconds?: number;
}

export type ExternalSession = Session & Span;

export type HeartRateFigures = Pick<Session, 'hrAvg' | 'hrMax'>;

function inWords(activity: string): string {
  const words = activity.replace(/([a-z])([A-Z])|_/g, '$1 $2');

  return words.charAt(0) + words.slice(1).toLowerCase();
}

/** Another app's text, cut to the limit, without a NUL or half a character. */
function storable(text: string | null | undefined, limit: number): string {
  return (text ?? '')
    .slice(0, limit)
    .replace(/[\0\ud800-\udfff]/gu, '')
    .trim();
}

function dateOf(start: number, utcOffsetSeconds: number | undefined): string {
  return utcOffsetSeconds === undefined
    ? localDateOf(new Date(start))
    : new Date(start + utcOffsetSeconds * 1000).toISOString().slice(0, 10);
}

/** Null for Ironcue's own workout, and for one whose times make no sense. */
export function externalSession(stored: StoredWorkout): ExternalSession | null {
  const start = Date.parse(stored.startedAt);

  if (stored.own || Number.isNaN(start)) {
    return null;
  }

  const { data } = sessionSchema.safeParse({
    state: 'finished',
    origin: 'external',
    startedAt: stored.startedAt,
    endedAt: stored.endedAt,
    localDate: dateOf(start, stored.utcOffsetSeconds),
    name: storable(stored.title, LIMITS.name) || inWords(stored.activity),
    note: storable(stored.notes, LIMITS.note)
  });
  // The stores' own ids differ from phone to phone. The start does not.
  const id = `health-${Math.floor(start / 1000)}`;

  return data?.endedAt ? { ...data, id, endedAt: data.endedAt } : null;
}

/** Gathers what several apps recorded of one workout. Oldest first, within each too. */
export function groupRecordings<Recording extends Span>(
  recordings: Recording[]
): [Recording, ...Recording[]][] {
  const groups: [Recording, ...Recording[]][] = [];
  let running: typeof groups = [];

  for (const next of [...recordings].sort((a, b) =>
    compareText(a.startedAt, b.startedAt)
  )) {
    running = running.filter(([first]) => first.endedAt > next.startedAt);

    const same = running.find(([first]) => isSameWorkout(first, next));

    if (same) {
      same.push(next);
    } else {
      groups.push([next]);
      running.push(groups.at(-1)!);
    }
  }

  return groups;
}

/** Health Connect gives 0 for no readings, and other apps keep what Ironcue would drop. */
export function believable({
  hrAvg,
  hrMax
}: HeartRateFigures): HeartRateFigures {
  const checked = (bpm: number | null): number | null =>
    bpm !== null && isPlausible(bpm) ? Math.round(bpm) : null;

  return { hrAvg: checked(hrAvg), hrMax: checked(hrMax) };
}
