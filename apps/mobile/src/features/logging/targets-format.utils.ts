import {
  formatDistance,
  formatNumber,
  formatWeight,
  joinDetails
} from '@/lib/number-format.utils';
import { formatClock } from '@ironcue/domain/clock';
import type { Tracked } from '@ironcue/domain/logging/measures';
import type { Targets } from '@ironcue/domain/records/plan';
import { distanceUnitOf, type Units } from '@ironcue/domain/units';
import { t } from 'i18next';

function amountsOf(
  { targetReps: from, targetRepsMax: to, targetSeconds, targetMetres }: Targets,
  { tracking, equipment }: Tracked,
  units: Units
): string[] {
  if (tracking === 'timed' || tracking === 'distance') {
    return [
      targetMetres
        ? formatDistance(targetMetres, distanceUnitOf(equipment, units))
        : '',
      targetSeconds ? formatClock(targetSeconds) : ''
    ].filter(Boolean);
  }

  if (to && to > from) {
    return [t('logging.targets.range', { from, to })];
  }

  return from ? [String(from)] : [];
}

/** "3 × 8–10 · 60 kg · RPE 8". */
export function formatTargets(
  targets: Targets,
  exercise: Tracked,
  units: Units
): string {
  const { targetSets: sets, targetWeight, targetPercent, targetRpe } = targets;
  const [each, time] = amountsOf(targets, exercise, units);
  const weight = targetWeight ? formatWeight(targetWeight, units) : null;

  return joinDetails(
    each
      ? t('logging.targets.sets', { sets, each })
      : t('counts.sets', { count: sets }),
    time,
    targetPercent
      ? t('logging.targets.percent', { percent: formatNumber(targetPercent) })
      : weight,
    targetRpe !== null && t('logging.rpe', { rpe: formatNumber(targetRpe) })
  );
}
