import { bestLabel, formatBest } from '@/features/library/best-format.utils';
import { formatDistance, formatSet } from '@/lib/number-format.utils';
import { formatClock } from '@ironcue/domain/clock';
import type { Exercise } from '@ironcue/domain/records/exercise';
import { bestsOf } from '@ironcue/domain/training/bests';
import type { Performance } from '@ironcue/domain/training/performance';
import { BEST_KINDS } from '@ironcue/domain/training/scores';
import { distanceUnitOf, type Units } from '@ironcue/domain/units';
import { t } from 'i18next';

interface BestLine extends Pick<Performance, 'sessionId' | 'localDate'> {
  label: string;
  value: string;
  /** The set that made it. */
  set?: string;
}

/** `performances` is oldest first, so the earliest keeps a tied record. */
export function bestLinesOf(
  performances: Performance[],
  exercise: Exercise,
  units: Units
): BestLine[] {
  const { tracking, equipment } = exercise;

  function longest(
    measure: 'longestSeconds' | 'longestMetres',
    format: (value: number) => string
  ): BestLine[] {
    const most = Math.max(...performances.map(each => each[measure]));
    const holder = performances.find(each => each[measure] === most);

    return holder && most > 0
      ? [
          {
            ...holder,
            label: t(`library.bests.${measure}`),
            value: format(most)
          }
        ]
      : [];
  }

  if (tracking === 'timed' || tracking === 'distance') {
    return [
      ...longest('longestMetres', metres =>
        formatDistance(metres, distanceUnitOf(equipment, units))
      ),
      ...longest('longestSeconds', formatClock)
    ];
  }

  const bests = bestsOf(performances, tracking);

  return BEST_KINDS.flatMap(kind => bests[kind] ?? []).map(best => ({
    ...best,
    label: bestLabel(best.kind, tracking),
    value: formatBest(best, tracking, units),
    set:
      best.kind === 'maxReps' && best.weight === 0
        ? undefined
        : formatSet(best, exercise, units)
  }));
}
