import type { Tracking } from '@ironcue/domain/records/exercise';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import type { Bests } from '@ironcue/domain/training/bests';
import { beats } from '@ironcue/domain/training/scores';
import type { Workout } from '@ironcue/domain/training/workout';

/**
 * More than twice the user's best, as 375 is for 37.5. Such a weight, once ticked
 * in this workout, counts as the best, so the question is asked once.
 */
export function isUnlikelyWeight(
  set: SetEntry,
  workout: Workout,
  { maxWeight }: Bests,
  tracking: Tracking
): boolean {
  if (!maxWeight || tracking === 'assisted') {
    return false;
  }

  const accepted = workout.sets
    .filter(
      ({ id, exerciseId, completed }) =>
        completed && exerciseId === set.exerciseId && id !== set.id
    )
    .map(({ weight }) => weight)
    .filter(weight => weight > 2 * maxWeight.value);

  return beats(
    set.weight,
    2 * Math.max(maxWeight.value, ...accepted),
    'maxWeight',
    tracking
  );
}

/** A weighted lift's working set has no weight, and the user is not known to do it without. */
export function lacksWeight(
  set: SetEntry,
  workout: Workout,
  { maxWeight, maxReps }: Bests,
  tracking: Tracking
): boolean {
  const isBare = ({ exerciseId, weight, kind }: SetEntry): boolean =>
    exerciseId === set.exerciseId && weight === 0 && kind !== 'warmup';
  const alwaysBare = maxReps && !maxWeight;

  return (
    tracking === 'weightReps' &&
    isBare(set) &&
    !alwaysBare &&
    !workout.sets.some(other => other.completedAt && isBare(other))
  );
}
