import { topSetOf } from '@ironcue/domain/export/shared-workout';
import { aSet } from '@test/support/records';
import { expect, it } from 'vitest';

it.each([
  ['weightReps', { weight: 105, reps: 1 }, { reps: 12 }],
  ['weightReps', { reps: 6 }, {}],
  ['weightReps', {}, { weight: 200, reps: 0 }],
  ['weightReps', {}, { weight: 120, kind: 'warmup' }],
  ['assisted', { weight: 10 }, { weight: 30 }],
  ['timed', { seconds: 90 }, { seconds: 60 }],
  ['distance', { metres: 500, seconds: 99 }, { metres: 500, seconds: 110 }]
])('for %s, %j tops %j', (tracking, better, worse) => {
  const sets = [aSet(better), aSet(worse)];

  expect(topSetOf(sets, tracking)).toBe(sets[0]);
  expect(topSetOf(sets.toReversed(), tracking)).toBe(sets[0]);
});
