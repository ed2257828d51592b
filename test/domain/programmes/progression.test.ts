import { PROBLEMS } from '@ironcue/domain/problems';
import {
  markDeload,
  planDay,
  repeatsOf
} from '@ironcue/domain/programmes/progression';
import { REST_WEEK } from '@ironcue/domain/programmes/weeks';
import { expect, it } from 'vitest';

function weekAt(...loads) {
  return {
    deload: false,
    days: loads.map((loadPercent, index) => ({
      day: index + 1,
      templateId: 'legs',
      loadPercent
    }))
  };
}

function loadsOf({ days }) {
  return days.map(({ loadPercent }) => loadPercent);
}

it('steps each day from its own load, without floating-point noise', () => {
  expect(
    repeatsOf(weekAt(100, 80), { times: 3, step: 0.1, deloadEvery: null }).map(
      loadsOf
    )
  ).toEqual([
    [100.1, 80.1],
    [100.2, 80.2],
    [100.3, 80.3]
  ]);
});

it('makes every fourth week a deload that takes no step', () => {
  const weeks = repeatsOf(weekAt(100), { times: 7, step: 5, deloadEvery: 4 });

  expect(weeks.flatMap(loadsOf)).toEqual([105, 110, 66, 115, 120, 125, 75]);
  expect(weeks.filter(({ deload }) => deload)).toEqual([weeks[2], weeks[6]]);
});

it('carries on from the full load after a deload', () => {
  expect(
    repeatsOf(markDeload(weekAt(110), true), {
      times: 1,
      step: 5,
      deloadEvery: null
    })
  ).toEqual([weekAt(115)]);
});

it.each([10, -10])(
  'refuses a step of %d that leaves the load’s range',
  step => {
    expect(() =>
      repeatsOf(weekAt(100), { times: 21, step, deloadEvery: null })
    ).toThrow(PROBLEMS.load_range);
  }
);

it('lightens a deload once, and gives its loads back when unmarked', () => {
  const week = weekAt(102.5, 33.3, 300);
  const light = markDeload(markDeload(week, true), true);

  expect(loadsOf(light)).toEqual([61.5, 19.98, 180]);
  expect(markDeload(light, false)).toEqual(week);
});

it('keeps marked and unmarked loads within range', () => {
  expect(loadsOf(markDeload(weekAt(10), true))).toEqual([10]);
  expect(loadsOf(markDeload({ ...weekAt(250), deload: true }, false))).toEqual([
    300
  ]);
});

it('plans a day at its own load, else its week’s', () => {
  expect(loadsOf(planDay(weekAt(110, 90), 2, 'push'))).toEqual([110, 90]);
  expect(loadsOf(planDay(weekAt(110), 2, 'push'))).toEqual([110, 110]);
  expect(loadsOf(planDay(REST_WEEK, 2, 'push'))).toEqual([100]);
  expect(loadsOf(planDay(markDeload(REST_WEEK, true), 2, 'push'))).toEqual([
    60
  ]);
});
