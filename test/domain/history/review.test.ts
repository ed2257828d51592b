import { doneOrPlanned, runsOf } from '@ironcue/domain/history/review';
import { aWorkout } from '@test/support/records';
import { expect, it } from 'vitest';

it('merges equal neighbours, and numbers warm-ups apart', () => {
  const { sets } = aWorkout([
    { kind: 'warmup' },
    {},
    {},
    { rpe: 9 },
    {},
    { kind: 'drop' }
  ]);

  expect(
    runsOf(sets).map(({ set, first, last }) => `${set.kind} ${first}-${last}`)
  ).toEqual([
    'warmup 1-1',
    'normal 1-2',
    'normal 3-3',
    'normal 4-4',
    'drop 5-5'
  ]);
});

it('shows a skipped exercise only if it was planned', () => {
  const workout = aWorkout([{}, { exerciseId: 'deadlift', completed: false }], {
    blocks: [
      { id: 'block-squat', exerciseId: 'squat' },
      { id: 'block-dip', exerciseId: 'dip' },
      {
        id: 'block-deadlift',
        exerciseId: 'deadlift',
        plan: { targetSets: 1, targetReps: 5 }
      }
    ]
  });

  expect(
    doneOrPlanned(workout).map(({ exerciseId, sets }) => [
      exerciseId,
      sets.length
    ])
  ).toEqual([
    ['squat', 1],
    ['deadlift', 0]
  ]);
});
