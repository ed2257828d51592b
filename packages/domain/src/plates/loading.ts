import { groupBy } from '@ironcue/domain/collections';
import { roundTo } from '@ironcue/domain/units';

/** Every plate is a whole number of these, in kg or in lb. */
const STEP = 0.25;
const MOST_SHOWN_SINGLY = 7;

export interface Loading {
  /** Heaviest first. */
  perSide: number[];
  total: number;
  /** The total less the target. */
  difference: number;
}

/** For each load of one side, the heaviest plate with which it can begin. */
function firstPlates(plates: number[], upTo: number): Map<number, number> {
  const first = new Map([[0, 0]]);

  for (let load = 1; load <= upTo; load++) {
    const plate = plates.find(size => first.has(load - size));

    if (plate) {
      first.set(load, plate);
    }
  }

  return first;
}

/**
 * The loading nearest to `target`, the lighter on a tie, from any number of
 * pairs of each size. All weights are in one unit. Always taking the heaviest
 * plate that fits would miss 20 + 20 where there are only 25s and 20s.
 */
export function loadBar(target: number, bar: number, sizes: number[]): Loading {
  const plates = sizes.map(size => size / STEP).sort((a, b) => b - a);
  const wanted = (target - bar) / 2 / STEP;
  const first = firstPlates(plates, wanted + (plates[0] ?? 0));
  const nearest = [...first.keys()].reduce((best, load) =>
    Math.abs(load - wanted) < Math.abs(best - wanted) ? load : best
  );
  const perSide: number[] = [];

  for (let left = nearest; left > 0; left -= first.get(left)!) {
    perSide.push(first.get(left)! * STEP);
  }

  const total = roundTo(bar + nearest * STEP * 2, 3);

  return { perSide, total, difference: roundTo(total - target, 3) };
}

export interface Stack {
  size: number;
  count: number;
}

/** Plate by plate, or size by size where there are too many to take in. */
export function stacksOf(perSide: number[]): Stack[] {
  return perSide.length <= MOST_SHOWN_SINGLY
    ? perSide.map(size => ({ size, count: 1 }))
    : [...groupBy(perSide, size => size)].map(([size, { length }]) => ({
        size,
        count: length
      }));
}
