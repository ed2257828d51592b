import type { ValueScale } from '@/components/chart/chart-layout.utils';
import { bestLabel } from '@/features/library/best-format.utils';
import { formatMeasure } from '@/lib/number-format.utils';
import { formatClock } from '@ironcue/domain/clock';
import type { TrendView } from '@ironcue/domain/progress/trends';
import type { Exercise } from '@ironcue/domain/records/exercise';
import {
  distanceUnitOf,
  fromKg,
  fromMetres,
  type Units
} from '@ironcue/domain/units';
import { t } from 'i18next';

interface TrendFormat {
  scale: ValueScale;
  /** From the stored value to the one plotted. */
  convert(value: number): number;
  /** Takes a plotted value. */
  format(value: number): string;
}

const WEIGHT_DECIMALS = { volume: 0, est1RM: 1, maxWeight: 2 };

export function trendFormat(
  view: TrendView,
  { equipment }: Exercise,
  units: Units
): TrendFormat {
  const distanceUnit = distanceUnitOf(equipment, units);

  switch (view) {
    case 'maxReps':
    case 'totalReps':
      return {
        scale: 'whole',
        convert: count => count,
        format: count => t('counts.reps', { count })
      };
    case 'seconds':
      return { scale: 'seconds', convert: time => time, format: formatClock };
    case 'metres':
      return {
        scale: 'decimal',
        convert: metres => fromMetres(metres, distanceUnit),
        format: distance => formatMeasure(distance, distanceUnit)
      };
    default:
      return {
        scale: 'decimal',
        convert: kg => fromKg(kg, units, WEIGHT_DECIMALS[view]),
        format: weight => formatMeasure(weight, units)
      };
  }
}

export function trendName(view: TrendView, { tracking }: Exercise): string {
  return view === 'est1RM' || view === 'maxWeight' || view === 'maxReps'
    ? bestLabel(view, tracking)
    : t(`progress.strength.views.${view}`);
}
