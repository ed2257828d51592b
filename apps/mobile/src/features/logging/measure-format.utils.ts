import { problemText } from '@/lib/failure.utils';
import { formatClock } from '@ironcue/domain/clock';
import type { Measure, Tracked } from '@ironcue/domain/logging/measures';
import {
  distanceUnitOf,
  fromKg,
  fromMetres,
  type Units
} from '@ironcue/domain/units';
import { t } from 'i18next';

/** A stored value as its field shows it, without grouping: "1,000" would read back as 1. */
export function fieldText(
  value: number | null,
  measure: Measure,
  { equipment }: Tracked,
  units: Units
): string {
  if (!value) {
    return '';
  }

  switch (measure) {
    case 'weight':
      return String(fromKg(value, units));
    case 'metres':
      return String(fromMetres(value, distanceUnitOf(equipment, units)));
    case 'seconds':
      return formatClock(value);
    case 'reps':
      return String(value);
  }
}

export function columnTitle(
  measure: Measure,
  { tracking, equipment }: Tracked,
  units: Units
): string {
  if (measure === 'metres') {
    return t(`units.${distanceUnitOf(equipment, units)}`);
  }

  if (measure !== 'weight') {
    return t(`logging.columns.${measure}`);
  }

  const unit = t(`units.${units}`);

  if (tracking === 'assisted') {
    return t('logging.columns.help', { unit });
  }

  return tracking === 'bodyweight' || equipment === 'bodyweight'
    ? t('logging.columns.added', { unit })
    : unit;
}

/** "Such as 62.5" is no help with reps or a time. */
export function refusalText(
  problem: string,
  measure: Measure,
  units: Units
): string {
  if (problem === 'not_a_number' && measure === 'seconds') {
    return t('logging.notATime');
  }

  return problemText(
    problem === 'not_a_number' && measure === 'reps' ? 'not_whole' : problem,
    units
  );
}
