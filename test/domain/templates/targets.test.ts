import {
  revisedTargets,
  sameTargets,
  targetsFrom
} from '@ironcue/domain/templates/targets';
import { toKg } from '@ironcue/domain/units';
import { anItem } from '@test/domain/templates/support';
import { aSet } from '@test/support/records';
import { describe, expect, it } from 'vitest';

function lifts(...rows) {
  return rows.map(([weight, reps, kind]) => aSet({ weight, reps, kind }));
}

describe('targetsFrom', () => {
  it.each([
    [
      'leaves out warm-ups',
      lifts([60, 8, 'warmup'], [60, 8, 'warmup'], [100, 5]),
      [1, 5, 100]
    ],
    [
      'takes the usual load, not a top single',
      lifts([140, 1], [100, 5], [100, 5], [100, 4]),
      [4, 5, 100]
    ],
    [
      'takes the top of a pyramid with its own reps',
      lifts([80, 10], [90, 8], [100, 6]),
      [3, 6, 100]
    ],
    [
      'takes neither a load nor extra sets from drop sets',
      lifts([100, 8], [60, 9, 'drop'], [60, 9, 'drop']),
      [1, 8, 100]
    ],
    [
      'takes no load from a failed attempt',
      lifts([180, 1], [200, 0]),
      [2, 1, 180]
    ],
    [
      'stops at the most sets that a plan holds',
      lifts(...Array(30).fill([20, 5])),
      [25, 5, 20]
    ]
  ])('%s', (_, sets, [targetSets, targetReps, targetWeight]) => {
    expect(targetsFrom(sets, 'weightReps')).toMatchObject({
      targetSets,
      targetReps,
      targetWeight
    });
  });

  it('keeps a weight in pounds unrounded', () => {
    expect(
      targetsFrom(lifts([toKg(233, 'lb'), 5]), 'weightReps').targetWeight
    ).toBe(toKg(233, 'lb'));
  });

  it('takes the least help on a tie', () => {
    expect(targetsFrom(lifts([30, 8], [20, 6]), 'assisted')).toMatchObject({
      targetWeight: 20,
      targetReps: 6
    });
  });

  it('gives time and distance only to exercises that track them', () => {
    const sets = [aSet({ weight: 0, reps: 0, seconds: 480, metres: 2000 })];

    expect(targetsFrom(sets, 'distance')).toMatchObject({
      targetWeight: null,
      targetSeconds: 480,
      targetMetres: 2000
    });
    expect(targetsFrom(sets, 'timed')).toMatchObject({
      targetSeconds: 480,
      targetMetres: null
    });
    expect(targetsFrom(sets, 'bodyweight')).toMatchObject({
      targetSeconds: null,
      targetMetres: null
    });
  });

  it('starts an exercise never done from a default that suits it', () => {
    expect(targetsFrom([], 'weightReps')).toMatchObject({
      targetSets: 3,
      targetReps: 8,
      targetWeight: null
    });
    expect(targetsFrom([], 'timed')).toMatchObject({
      targetReps: 0,
      targetSeconds: 30
    });
  });
});

describe('revisedTargets', () => {
  const range = {
    targetReps: 8,
    targetRepsMax: 12,
    targetWeight: 50,
    targetRpe: 8
  };

  it.each([
    [
      'keeps a range that a set fell in, and the RPE',
      range,
      lifts([55, 9], [55, 7], [55, 7]),
      { ...range, targetWeight: 55 }
    ],
    [
      'drops a range that no set fell in',
      range,
      lifts([70, 3]),
      { targetSets: 1, targetReps: 3, targetRepsMax: null }
    ],
    [
      'keeps a percentage when the reps were as planned',
      { targetPercent: 75 },
      lifts([90, 5]),
      { targetPercent: 75, targetWeight: null }
    ],
    [
      'replaces a percentage when they were not',
      { targetPercent: 75 },
      lifts([60, 15]),
      { targetPercent: null, targetWeight: 60, targetReps: 15 }
    ],
    [
      'adds no set for a drop set after the plan',
      { targetSets: 2 },
      lifts([100, 5], [100, 5], [60, 9, 'drop']),
      { targetSets: 2 }
    ],
    [
      'keeps a planned set that was done as a drop set',
      { targetSets: 3 },
      lifts([100, 5], [100, 5], [60, 9, 'drop']),
      { targetSets: 3 }
    ],
    ['leaves an open weight open', {}, lifts([90, 5]), { targetWeight: null }]
  ])('%s', (_, plan, sets, expected) => {
    expect(revisedTargets(anItem(plan), sets, 'weightReps')).toMatchObject(
      expected
    );
  });
});

it('sees no change in floating-point noise, but does in the smallest plate', () => {
  const plan = anItem({ targetWeight: 100 });

  expect(sameTargets(plan, anItem({ targetWeight: 100 + 1e-9 }))).toBe(true);
  expect(sameTargets(plan, anItem({ targetWeight: 100.125 }))).toBe(false);
});
