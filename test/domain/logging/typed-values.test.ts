import { missingMeasure, shownEffort } from '@ironcue/domain/logging/measures';
import { readMeasure, withColons } from '@ironcue/domain/logging/typed-values';
import { fromKg } from '@ironcue/domain/units';
import { aSet } from '@test/support/records';
import { expect, it } from 'vitest';

it.each([
  ['65,5', 'weight', 65.5],
  [' 65.5 ', 'weight', 65.5],
  ['', 'weight', 0],
  ['0', 'reps', 0],
  ['90', 'seconds', 90],
  ['1:02:05', 'seconds', 3725],
  ['', 'seconds', null],
  ['2,5', 'metres', 2500]
])('reads %j as %s %s', (typed, measure, value) => {
  expect(readMeasure(typed, measure, 'cardio', 'kg')).toEqual({ value });
});

it.each([
  ['6o', 'weight', 'kg', 'not_a_number'],
  ['1e2', 'weight', 'kg', 'not_a_number'],
  ['1005', 'weight', 'kg', 'weight_range'],
  ['-5', 'weight', 'kg', 'weight_range'],
  ['2205', 'weight', 'lb', 'weight_range'],
  ['1000', 'reps', 'kg', 'reps_range'],
  ['5.5', 'reps', 'kg', 'not_whole'],
  ['1.5', 'seconds', 'kg', 'not_a_number'],
  ['25:00:00', 'seconds', 'kg', 'seconds_range']
])('refuses %j as %s in %s', (typed, measure, units, problem) => {
  expect(readMeasure(typed, measure, 'barbell', units)).toEqual({ problem });
});

it.each([
  [225, 'lb'],
  [233, 'lb'],
  [2204, 'lb'],
  [1.25, 'kg']
])('reads %d %s back as typed', (weight, units) => {
  const { value } = readMeasure(String(weight), 'weight', 'barbell', units);

  expect(fromKg(value, units)).toBe(weight);
});

it.each([
  ['45', '45'],
  ['130', '1:30'],
  ['1:305', '13:05'],
  ['13:050', '1:30:50'],
  ['0:453', '4:53'],
  ['1:3', '13'],
  ['1m', '1m']
])('shows the keys %j as the time %j', (keys, time) => {
  expect(withColons(keys)).toBe(time);
});

it.each([
  ['weightReps', 'barbell', {}, 'reps'],
  ['bodyweight', 'bodyweight', { weight: 0, reps: 8 }, undefined],
  ['timed', 'bodyweight', {}, 'seconds'],
  ['distance', 'dumbbell', {}, 'metres'],
  ['distance', 'cardio', { seconds: 600 }, undefined]
])(
  'knows what a %s set with %s still lacks',
  (tracking, equipment, values, missing) => {
    expect(
      missingMeasure(aSet({ reps: 0, ...values }), { tracking, equipment })
    ).toBe(missing);
  }
);

it('prefills no reps for an exercise that has no field for them', () => {
  expect(
    shownEffort(aSet({ seconds: 60 }), {
      tracking: 'timed',
      equipment: 'bodyweight'
    })
  ).toEqual({ weight: 100, reps: 0, seconds: 60, metres: null });
});
