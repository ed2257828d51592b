import { LOCALE } from '@/locales/i18n';
import { formatClock } from '@ironcue/domain/clock';
import type { Exercise } from '@ironcue/domain/records/exercise';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import {
  distanceUnitOf,
  fromKg,
  fromMetres,
  type DistanceUnit,
  type Units
} from '@ironcue/domain/units';
import { t } from 'i18next';

const NUMBER = new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 3 });

export function formatNumber(value: number): string {
  return NUMBER.format(value);
}

/** Takes a value that is in that unit already. */
export function formatMeasure(
  value: number,
  unit: Units | DistanceUnit
): string {
  return t('format.measure', {
    value: formatNumber(value),
    unit: t(`units.${unit}`)
  });
}

/** "102.5 kg". Volumes take 0 decimals and estimates 1. */
export function formatWeight(
  kg: number,
  units: Units,
  decimals?: number
): string {
  return formatMeasure(fromKg(kg, units, decimals), units);
}

export function formatDistance(metres: number, unit: DistanceUnit): string {
  return formatMeasure(fromMetres(metres, unit), unit);
}

/** "45 s", "52 min" or "1 h 51 min". */
export function formatTimeSpan(seconds: number): string {
  if (seconds < 60) {
    return t('format.seconds', { seconds: Math.floor(seconds) });
  }

  const total = Math.round(seconds / 60);
  const parts = { hours: Math.floor(total / 60), minutes: total % 60 };

  if (parts.hours === 0) {
    return t('format.minutes', parts);
  }

  return parts.minutes
    ? t('format.hoursMinutes', parts)
    : t('format.hours', parts);
}

/** "100 kg × 5", "+10 kg × 8", "12 reps", "1:30" or "2 km · 8:05". */
export function formatSet(
  {
    weight,
    reps,
    seconds,
    metres
  }: Pick<SetEntry, 'weight' | 'reps'> &
    Partial<Pick<SetEntry, 'seconds' | 'metres'>>,
  { tracking, equipment }: Pick<Exercise, 'tracking' | 'equipment'>,
  units: Units
): string {
  const load = formatWeight(weight, units);

  if (tracking === 'timed' || tracking === 'distance') {
    return joinDetails(
      weight > 0 && load,
      metres ? formatDistance(metres, distanceUnitOf(equipment, units)) : null,
      seconds || !metres ? formatClock(seconds ?? 0) : null
    );
  }

  return weight === 0
    ? t('counts.reps', { count: reps })
    : t(`format.${tracking}`, { load, reps });
}

/** Joins what is there with middle dots. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
