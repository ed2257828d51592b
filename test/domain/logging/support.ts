import { targetsSchema } from '@ironcue/domain/records/plan';
import { blocksOf } from '@ironcue/domain/training/workout';
import { aWorkout } from '@test/support/records';

export const NOW = '2026-03-02T17:30:00.000Z';
export const SQUAT = {
  id: 'squat',
  tracking: 'weightReps',
  equipment: 'barbell'
};

/** An active workout whose sets are unticked unless told otherwise. */
export function underWay(sets, session = {}) {
  return aWorkout(
    sets.map(set => ({ completed: false, ...set })),
    { state: 'active', ...session }
  );
}

export function aPlan(targets = {}) {
  return targetsSchema.parse({ targetSets: 2, targetReps: 5, ...targets });
}

/** One field of each row, block by block. */
export function shown(workout, field) {
  return blocksOf(workout).map(({ sets }) => sets.map(set => set[field]));
}
