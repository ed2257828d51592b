import {
  layOutChart,
  nearestSpot
} from '@/components/chart/chart-layout.utils';
import { shiftDate } from '@ironcue/domain/dates';
import { array, assert, constantFrom, nat, property, tuple } from 'fast-check';
import { expect, it } from 'vitest';

function pointsOf(...pairs: [day: number, value: number][]) {
  return pairs.map(([day, value]) => ({
    date: shiftDate('2026-01-01', day),
    value
  }));
}

it('spaces points by time, between round values', () => {
  const { spots, valueTicks, dateTicks } = layOutChart(
    pointsOf([0, 105], [10, 112], [100, 119.6]),
    'decimal'
  );

  expect(spots.map(({ x }) => x)).toEqual([0, 0.1, 1]);
  expect(valueTicks).toEqual([105, 110, 115, 120]);
  expect(dateTicks.map(({ date }) => date.slice(5))).toEqual([
    '01-01',
    '02-01',
    '03-01',
    '04-01'
  ]);
});

it('centres a single point', () => {
  expect(layOutChart(pointsOf([0, 100]), 'decimal').spots).toEqual([
    { x: 0.5, y: 0.5 }
  ]);
});

it('keeps reps whole and times on the clock', () => {
  expect(layOutChart(pointsOf([0, 5], [1, 6]), 'whole').valueTicks).toEqual([
    5, 6
  ]);
  expect(
    layOutChart(pointsOf([0, 45], [1, 115]), 'seconds').valueTicks
  ).toEqual([30, 60, 90, 120]);
});

it('keeps any series inside the plot, with few enough labels for a phone', () => {
  assert(
    property(
      array(tuple(nat(400), nat(100_000)), { minLength: 1 }),
      constantFrom(0.01, 0.2, 1, 20),
      (pairs, stretch) => {
        const points = pointsOf(
          ...pairs
            .map(([day, value]) => [Math.floor(day * stretch), value / 100])
            .sort(([a], [b]) => a - b)
        );
        const { spots, valueTicks, dateTicks } = layOutChart(points, 'decimal');
        const shares = [
          ...spots.flatMap(({ x, y }) => [x, y]),
          ...dateTicks.map(({ x }) => x)
        ];

        expect(shares.filter(share => !(share >= 0 && share <= 1))).toEqual([]);
        expect([2, 3, 4, 5]).toContain(valueTicks.length);
        expect([1, 2, 3, 4, 5]).toContain(dateTicks.length);
      }
    ),
    { seed: 4, numRuns: 500 }
  );
});

it('tells two sessions on one day apart by height', () => {
  const spots = [
    { x: 0, y: 0.9 },
    { x: 1, y: 0.2 },
    { x: 1, y: 0.8 }
  ];

  expect(nearestSpot(spots, { x: 0.6, y: 0.9 })).toBe(2);
  expect(nearestSpot(spots, { x: 1.4, y: 0 })).toBe(1);
});
