import type { TrainingDay } from '@dev/server/demo/calendar';
import { chance } from '@dev/server/demo/chance';
import type { Movement } from '@dev/server/demo/routine';
import type { SetData } from '@ironcue/domain/records/set-entry';

type Effort = Pick<SetData, 'weight' | 'reps'> & Partial<SetData>;

const WARM_UPS = [
  { share: 0.5, reps: 8 },
  { share: 0.75, reps: 3 }
];
const EMPTY_BAR_KG = 20;

function toStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

/** Double progression: reps climb through their range, then the load steps on. */
function workingSet(movement: Movement, day: TrainingDay, set: number): Effort {
  const { exerciseId, load, targetReps, targetRepsMax, targetRpe } = movement;
  const luck = chance(day.id, exerciseId);
  const steps = (Math.abs(load.weekly) * day.progress) / load.step;
  const direction = Math.sign(load.weekly);
  const reached = load.start + direction * Math.floor(steps) * load.step;
  const easy = day.phase === 'deload';
  const level = easy
    ? toStep(reached * (1 - direction * 0.2), load.step)
    : reached;

  if (movement.targetMetres) {
    const seconds = level + Math.round(luck * 9);

    return { weight: 0, reps: 0, metres: movement.targetMetres, seconds };
  }

  if (movement.targetSeconds) {
    return { weight: 0, reps: 0, seconds: level - Math.round(set * luck * 8) };
  }

  const range = (targetRepsMax ?? targetReps) - targetReps;
  const fresh = targetReps + Math.ceil((steps % 1) * range);
  const tired = Math.max(fresh - Math.floor(set * luck), targetReps - 1);

  return {
    weight: level,
    reps: easy ? targetReps : tired,
    rpe: targetRpe && !easy ? toStep(targetRpe - 1 + luck + set / 2, 0.5) : null
  };
}

/** One exercise's sets on one day, warm-ups first. */
export function effortsOf(movement: Movement, day: TrainingDay): Effort[] {
  const { exerciseId, targetSets, warmsUp, finisher, load } = movement;
  const length = day.phase === 'deload' ? Math.min(targetSets, 2) : targetSets;
  const sets = Array.from({ length }, (_, set) =>
    workingSet(movement, day, set)
  );
  const last = sets.at(-1)!;
  const keen =
    day.phase === 'building' && chance('keen', day.id, exerciseId) < 0.3;

  if (keen && finisher === 'failure') {
    Object.assign(last, { kind: 'failure', reps: last.reps + 2, rpe: 10 });
  }

  if (keen && finisher === 'drop') {
    sets.push({
      kind: 'drop',
      weight: toStep(last.weight * 0.7, load.step),
      reps: 9
    });
  }

  const warmUps = (warmsUp ? WARM_UPS : []).map(({ share, reps }): Effort => ({
    kind: 'warmup',
    weight: Math.max(toStep(last.weight * share, 5), EMPTY_BAR_KG),
    reps
  }));

  return [...warmUps, ...sets];
}
