import type { Tracking } from '@ironcue/domain/records/exercise';
import type { SetEntry } from '@ironcue/domain/records/set-entry';

export const BEST_KINDS = ['maxWeight', 'est1RM', 'maxReps'] as const;

export type BestKind = (typeof BEST_KINDS)[number];

export type Lift = Pick<SetEntry, 'weight' | 'reps'>;

export type Scored = Lift & Pick<SetEntry, 'kind' | 'completed'>;

// Far below any plate, far above the error of a unit conversion.
const NOISE = 1e-6;

export function oneRepMaxFactor(reps: number): number {
  return 1 + reps / 30;
}

/** Null outside 1 to 12 reps, where the formula says little. */
export function estimateOneRepMax({ weight, reps }: Lift): number | null {
  return reps >= 1 && reps <= 12 ? weight * oneRepMaxFactor(reps) : null;
}

export function isWorkingSet({ completed, kind }: Scored): boolean {
  return completed && kind !== 'warmup';
}

/** False for a load alone, as in a failed attempt. */
export function wasAchieved({
  reps,
  seconds,
  metres
}: Pick<SetEntry, 'reps' | 'seconds' | 'metres'>): boolean {
  return Boolean(reps || seconds || metres);
}

/** What a set scores towards one kind of best, or null if it does not count. */
export function scoreOf(
  set: Scored,
  kind: BestKind,
  tracking: Tracking
): number | null {
  if (!isWorkingSet(set) || set.reps < 1) {
    return null;
  }

  if (kind === 'maxReps') {
    return set.reps;
  }

  if (tracking === 'assisted') {
    return kind === 'maxWeight' ? set.weight : null;
  }

  if (set.weight === 0) {
    return null;
  }

  return kind === 'maxWeight' ? set.weight : estimateOneRepMax(set);
}

/** A tie is no improvement. With assistance, less weight is better. */
export function beats(
  score: number,
  record: number | undefined,
  kind: BestKind,
  tracking: Tracking
): boolean {
  if (record === undefined) {
    return true;
  }

  const lessIsBetter = kind === 'maxWeight' && tracking === 'assisted';

  return (lessIsBetter ? record - score : score - record) > NOISE;
}

export function volumeOf(set: SetEntry, tracking: Tracking): number {
  return isWorkingSet(set) && tracking !== 'assisted'
    ? set.weight * set.reps
    : 0;
}
