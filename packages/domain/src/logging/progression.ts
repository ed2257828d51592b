import { LIMITS } from '@ironcue/domain/limits';
import { measuresOf, type Tracked } from '@ironcue/domain/logging/measures';
import { PLATE_STEP } from '@ironcue/domain/logging/prefill';
import { patchUnticked } from '@ironcue/domain/logging/set-edits';
import type { Equipment } from '@ironcue/domain/records/exercise';
import type { Targets } from '@ironcue/domain/records/plan';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import { isWorkingSet } from '@ironcue/domain/training/scores';
import type { BlockWithSets, Workout } from '@ironcue/domain/training/workout';
import { fromKg, toKg, type Units } from '@ironcue/domain/units';

export interface Progression {
  setIds: string[];
  weight: number;
  /** The foot of the plan's rep range, where it has one. */
  reps?: number;
}

const STEPS: Partial<Record<Equipment, Record<Units, number>>> = {
  dumbbell: { kg: 2, lb: 5 },
  kettlebell: { kg: 4, lb: 10 }
};

/** Above this, a set had less than a rep to spare. */
const SPARE_REP_RPE = 9;

function isStraight({ kind }: SetEntry): boolean {
  return kind === 'normal' || kind === 'failure';
}

/** Without a plan, the first set's reps are the goal for the rest. */
function metEveryGoal(
  sets: SetEntry[],
  first: SetEntry,
  plan: Targets | null
): boolean {
  const reps =
    plan?.targetRepsMax || plan?.targetReps || Math.max(first.reps, 1);

  return (
    sets.length >= (plan?.targetSets ?? 2) &&
    sets.every(
      set =>
        set.kind === 'normal' &&
        set.weight === first.weight &&
        set.reps >= reps &&
        (set.rpe ?? 0) <= (plan?.targetRpe ?? SPARE_REP_RPE)
    )
  );
}

/** The next step up (less help, if assisted) for a block that is about to repeat a weight it has outgrown. */
export function progressionOf(
  { plan, sets }: BlockWithSets,
  previous: SetEntry[],
  exercise: Tracked,
  units: Units
): Progression | undefined {
  const done = previous.filter(
    set => isStraight(set) && set.blockId === previous[0]?.blockId
  );
  const [first] = done;

  if (
    !first?.weight ||
    plan?.targetPercent ||
    !measuresOf(exercise).includes('reps') ||
    sets.some(isWorkingSet) ||
    !metEveryGoal(done, first, plan)
  ) {
    return undefined;
  }

  const step = (STEPS[exercise.equipment] ?? PLATE_STEP)[units];
  const shown =
    fromKg(first.weight, units) +
    (exercise.tracking === 'assisted' ? -step : step);
  const weight = toKg(Math.max(shown, 0), units);
  const setIds = sets
    .filter(set => isStraight(set) && set.weight === first.weight)
    .map(({ id }) => id);

  if (setIds.length === 0 || weight > LIMITS.weightKg) {
    return undefined;
  }

  return plan?.targetRepsMax && plan.targetReps
    ? { setIds, weight, reps: plan.targetReps }
    : { setIds, weight };
}

export function applyProgression(
  workout: Workout,
  { setIds, ...values }: Progression
): Workout {
  return patchUnticked(workout, setIds, values);
}
