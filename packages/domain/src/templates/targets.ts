import { groupBy } from '@ironcue/domain/collections';
import { LIMITS } from '@ironcue/domain/limits';
import type { Tracking } from '@ironcue/domain/records/exercise';
import type { Targets } from '@ironcue/domain/records/plan';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import { isWorkingSet } from '@ironcue/domain/training/scores';
import { roundTo } from '@ironcue/domain/units';

const OPEN: Targets = {
  targetSets: 3,
  targetReps: 0,
  targetRepsMax: null,
  targetWeight: null,
  targetPercent: null,
  targetRpe: null,
  targetSeconds: null,
  targetMetres: null
};

const FIRST_TIME: Record<Tracking, Partial<Targets>> = {
  weightReps: { targetReps: 8 },
  bodyweight: { targetReps: 8 },
  assisted: { targetReps: 8 },
  timed: { targetSeconds: 30 },
  distance: { targetSets: 1 }
};

function countsReps(tracking: Tracking): boolean {
  return tracking !== 'timed' && tracking !== 'distance';
}

/** To the gram, so that a unit conversion is no change. */
export function sameTargets(a: Targets, b: Targets): boolean {
  return (Object.keys(OPEN) as (keyof Targets)[]).every(
    name => roundTo(a[name] ?? 0, 3) === roundTo(b[name] ?? 0, 3)
  );
}

/** The sets that share the most frequent score; on a tie, the highest. */
function mostAlike(
  sets: SetEntry[],
  score: (set: SetEntry) => number
): SetEntry[] {
  const groups = [...groupBy(sets, score)].sort(
    (a, b) => b[1].length - a[1].length || b[0] - a[0]
  );

  return groups[0]?.[1] ?? [];
}

/** Drop sets and failed attempts stand for the work only if there was no other. */
function typicalSet(
  working: SetEntry[],
  tracking: Tracking
): SetEntry | undefined {
  const straight = working.filter(
    ({ kind, reps }) => kind !== 'drop' && (reps > 0 || !countsReps(tracking))
  );
  const atLoad = mostAlike(
    straight.length > 0 ? straight : working,
    ({ weight }) => (tracking === 'assisted' ? -weight : weight)
  );

  return mostAlike(atLoad, ({ reps, metres, seconds }) =>
    countsReps(tracking) ? reps : metres || seconds || 0
  )[0];
}

/** A drop set is part of the set before it: planned apart, it would come back at the full load. */
function setCount(working: SetEntry[]): number {
  return working.filter(({ kind }) => kind !== 'drop').length || working.length;
}

/** Targets that repeat the working sets, or a starting point if there are none. */
export function targetsFrom(sets: SetEntry[], tracking: Tracking): Targets {
  const working = sets.filter(isWorkingSet);
  const typical = typicalSet(working, tracking);

  if (!typical) {
    return { ...OPEN, ...FIRST_TIME[tracking] };
  }

  return {
    ...OPEN,
    targetSets: Math.min(setCount(working), LIMITS.targetSets),
    targetWeight: typical.weight || null,
    ...(countsReps(tracking)
      ? { targetReps: typical.reps }
      : { targetSeconds: typical.seconds || null }),
    ...(tracking === 'distance' && { targetMetres: typical.metres || null })
  };
}

/**
 * A plan brought up to what was done. What it left open stays open. Its reps
 * stand if the typical set met them, or any set fell in its range, and a
 * percentage stands with them. A planned set goes only if its row was deleted.
 */
export function revisedTargets(
  plan: Targets,
  sets: SetEntry[],
  tracking: Tracking
): Targets {
  const done = targetsFrom(sets, tracking);
  const rows = sets.filter(({ kind }) => kind !== 'warmup');
  const { targetReps, targetRepsMax } = plan;
  const repsStand =
    targetRepsMax === null
      ? targetReps === 0 || targetReps === done.targetReps
      : sets.some(
          set =>
            isWorkingSet(set) &&
            set.reps >= targetReps &&
            set.reps <= targetRepsMax
        );
  const targetPercent = repsStand ? plan.targetPercent : null;
  const loadStands =
    plan.targetPercent === null ? plan.targetWeight === null : repsStand;

  return {
    ...done,
    targetSets: Math.max(
      done.targetSets,
      Math.min(plan.targetSets, rows.length)
    ),
    ...(repsStand && { targetReps, targetRepsMax }),
    targetWeight: loadStands ? plan.targetWeight : (done.targetWeight ?? 0),
    ...(plan.targetSeconds === null && { targetSeconds: null }),
    ...(plan.targetMetres === null && { targetMetres: null }),
    targetPercent,
    targetRpe: plan.targetRpe
  };
}
