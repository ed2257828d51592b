import { formatWeight } from '@/lib/number-format.utils';
import type { Tracking } from '@ironcue/domain/records/exercise';
import type { Bests, PersonalBest } from '@ironcue/domain/training/bests';
import type { BestKind } from '@ironcue/domain/training/scores';
import type { Units } from '@ironcue/domain/units';
import { t } from 'i18next';

export function bestLabel(kind: BestKind, tracking: Tracking): string {
  if (kind === 'maxWeight' && tracking === 'assisted') {
    return t('library.bests.leastHelp');
  }

  if (kind === 'maxWeight' && tracking === 'bodyweight') {
    return t('library.bests.mostAdded');
  }

  return t(`library.bests.${kind}`);
}

/** "102.5 kg", "128.3 kg", "+10 kg" or "12 reps". */
export function formatBest(
  { kind, value }: Pick<PersonalBest, 'kind' | 'value'>,
  tracking: Tracking,
  units: Units
): string {
  if (kind === 'maxReps') {
    return t('counts.reps', { count: value });
  }

  const load = formatWeight(value, units, kind === 'est1RM' ? 1 : 2);

  return tracking === 'bodyweight' ? t('library.bests.added', { load }) : load;
}

/** The one best that a list row has room for: "best 75 kg". */
export function headlineBest(
  { maxWeight, maxReps }: Bests,
  tracking: Tracking,
  units: Units
): string | undefined {
  const best = maxWeight ?? maxReps;
  const wording = maxWeight && tracking === 'assisted' ? 'helpInRow' : 'inRow';

  return (
    best &&
    t(`library.bests.${wording}`, { value: formatBest(best, tracking, units) })
  );
}
