import {
  restFrom,
  secondsLeft,
  shareLeft,
  shiftRest
} from '@ironcue/domain/lifecycle/rest';
import { expect, it } from 'vitest';

const after = (seconds: number) => new Date(seconds * 1000);
const rest = restFrom('set', 90, after(0))!;

it('shows 0 only once the time is up', () => {
  expect(
    [0, 0.5, 89.9, 90, 500].map(seconds => secondsLeft(rest, after(seconds)))
  ).toEqual([90, 90, 1, 0, 0]);
});

it('has no rest when the timer is off', () => {
  expect(restFrom('set', 0, after(0))).toBeNull();
});

it('counts added time in the whole', () => {
  const longer = shiftRest(rest, 30, after(60))!;

  expect(shareLeft(longer, secondsLeft(longer, after(60)))).toBe(0.5);
});

it('ends when more is taken off than is left', () => {
  expect(shiftRest(rest, -15, after(80))).toBeNull();
});
