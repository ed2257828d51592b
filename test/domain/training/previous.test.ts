import { matchPrevious } from '@ironcue/domain/training/previous';
import { aSet } from '@test/support/records';
import { expect, it } from 'vitest';

function hints(kinds, lastTime) {
  return matchPrevious(
    kinds.map(kind => ({ kind })),
    lastTime.map(([weight, kind]) => aSet({ weight, kind }))
  ).map(set => set?.weight);
}

const WITH_DROPS = [[100], [60, 'drop'], [95], [55, 'drop']];

it('matches drop sets that both days have', () => {
  expect(hints(['normal', 'drop', 'failure', 'drop'], WITH_DROPS)).toEqual([
    100, 60, 95, 55
  ]);
});

it('passes over last time’s drop sets on the way to a straight set', () => {
  expect(hints(['normal', 'normal'], WITH_DROPS)).toEqual([100, 95]);
});

it('shifts no hint for a drop set that is new today', () => {
  expect(hints(['normal', 'drop', 'normal'], [[100], [95]])).toEqual([
    100,
    undefined,
    95
  ]);
});
