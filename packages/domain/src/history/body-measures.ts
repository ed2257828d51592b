import { compareText } from '@ironcue/domain/collections';
import type { BodyStat } from '@ironcue/domain/records/body-stat';
import { fromKg, roundTo, toKg, type Units } from '@ironcue/domain/units';

export const BODY_MEASURES = ['weightKg', 'bodyFatPct', 'waistCm'] as const;

export type BodyMeasure = (typeof BODY_MEASURES)[number];

const UNIT_OF = {
  kg: { weightKg: 'kg', bodyFatPct: 'percent', waistCm: 'cm' },
  lb: { weightKg: 'lb', bodyFatPct: 'percent', waistCm: 'in' }
} as const;

const CM_PER_INCH = 2.54;

export function bodyUnitOf(
  measure: BodyMeasure,
  units: Units
): (typeof UNIT_OF)[Units][BodyMeasure] {
  return UNIT_OF[units][measure];
}

/** Unrounded, so that it reads back as typed. */
export function storedMeasure(
  value: number,
  measure: BodyMeasure,
  units: Units
): number {
  if (measure === 'weightKg') {
    return toKg(value, units);
  }

  return bodyUnitOf(measure, units) === 'in' ? value * CM_PER_INCH : value;
}

/** For showing only: never store the result. */
export function shownMeasure(
  stored: number,
  measure: BodyMeasure,
  units: Units
): number {
  if (measure === 'weightKg') {
    return fromKg(stored, units);
  }

  return roundTo(
    bodyUnitOf(measure, units) === 'in' ? stored / CM_PER_INCH : stored,
    2
  );
}

/** An entry has no time, so its id orders it within its day, after the one called "first-run". */
export function bodyStatId(now: Date, unique: string): string {
  return `measured.${now.getTime()}.${unique}`;
}

export function newestFirst(stats: BodyStat[]): BodyStat[] {
  return [...stats].sort(
    (a, b) => compareText(b.date, a.date) || compareText(b.id, a.id)
  );
}

/** Oldest first and in the user's units, from entries given newest first. */
export function bodyTrend(
  stats: BodyStat[],
  measure: BodyMeasure,
  units: Units
): { date: string; value: number }[] {
  return stats
    .flatMap(({ date, [measure]: stored }) =>
      stored === null
        ? []
        : { date, value: shownMeasure(stored, measure, units) }
    )
    .reverse();
}
