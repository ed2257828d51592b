import { formatNumber } from '@/lib/number-format.utils';
import {
  bodyUnitOf,
  type BodyMeasure
} from '@ironcue/domain/history/body-measures';
import type { Units } from '@ironcue/domain/units';
import { t } from 'i18next';

export function bodyUnitText(measure: BodyMeasure, units: Units): string {
  const unit = bodyUnitOf(measure, units);

  return unit === 'percent' ? t('bodyStats.percentSign') : t(`units.${unit}`);
}

/** Takes a value that is in the user's units already: "82.4 kg", "18%", "33.5 in". */
export function formatBodyValue(
  shown: number,
  measure: BodyMeasure,
  units: Units
): string {
  return t(measure === 'bodyFatPct' ? 'bodyStats.percent' : 'format.measure', {
    value: formatNumber(shown),
    unit: bodyUnitText(measure, units)
  });
}
