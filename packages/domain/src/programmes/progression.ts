import { LIMITS } from '@ironcue/domain/limits';
import { Refusal } from '@ironcue/domain/problems';
import { putDay, workoutOn, type Week } from '@ironcue/domain/programmes/weeks';
import { roundTo } from '@ironcue/domain/units';

/** A deload week's share of its full load. */
const DELOAD_PERCENT = 60;

export interface Progression {
  times: number;
  /** Percentage points added from one full week to the next. */
  step: number;
  /** 4 makes every fourth week a deload, counting the repeated one. */
  deloadEvery: number | null;
}

function nearestAllowed(load: number): number {
  const { min, max } = LIMITS.loadPercent;

  return Math.min(Math.max(load, min), max);
}

function withLoads(week: Week, change: (load: number) => number): Week {
  return {
    ...week,
    days: week.days.map(day => ({
      ...day,
      loadPercent: roundTo(change(day.loadPercent), 2)
    }))
  };
}

/** Marking lightens each day, and unmarking brings its load back. */
export function markDeload(week: Week, deload: boolean): Week {
  const factor = deload ? DELOAD_PERCENT / 100 : 100 / DELOAD_PERCENT;

  return week.deload === deload
    ? week
    : withLoads({ ...week, deload }, load => nearestAllowed(load * factor));
}

/** A day keeps its load; a rest day takes that of the week's first workout. */
export function planDay(week: Week, day: number, templateId: string): Week {
  const loadPercent =
    (workoutOn(week, day) ?? week.days[0])?.loadPercent ??
    (week.deload ? DELOAD_PERCENT : 100);

  return putDay(week, { day, templateId, loadPercent });
}

/** The weeks that follow one, from its full load. A deload lightens the week before it and takes no step. */
export function repeatsOf(
  week: Week,
  { times, step, deloadEvery }: Progression
): Week[] {
  let full = markDeload(week, false);

  return Array.from({ length: times }, (_, index) => {
    if (deloadEvery && (index + 2) % deloadEvery === 0) {
      return markDeload(full, true);
    }

    full = withLoads(full, load => load + step);

    if (
      full.days.some(day => day.loadPercent !== nearestAllowed(day.loadPercent))
    ) {
      throw new Refusal('load_range', 'step');
    }

    return full;
  });
}
