import type { ChartPoint, Spot } from '@/components/chart/chart.types';
import { daysBetween, shiftDate } from '@ironcue/domain/dates';
import { roundTo } from '@ironcue/domain/units';

const MOST_TICKS = 4;
const DAY_STEPS = [1, 2, 4, 7, 14, 21];
const MONTH_STEPS = [1, 2, 3, 4, 6, 12];
const CLOCK_STEPS = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600];

/** What the values are, which decides where the grid lines may fall. */
export type ValueScale = 'decimal' | 'whole' | 'seconds';

interface DateTick {
  date: string;
  unit: 'day' | 'month' | 'year';
}

export interface ChartLayout {
  spots: Spot[];
  /** Evenly spaced from the bottom of the plot to its top. */
  valueTicks: number[];
  dateTicks: (DateTick & { x: number })[];
}

function stepFor(span: number, scale: ValueScale): number {
  const least = Math.max(span / 3, scale === 'decimal' ? 0.1 : 1);
  const power = 10 ** Math.floor(Math.log10(least));
  const steps = [1, 2, 5, 10].map(multiple => multiple * power);

  return [...(scale === 'seconds' ? CLOCK_STEPS : []), ...steps].find(
    step => step >= least
  )!;
}

function valueTicksOf(values: number[], scale: ValueScale): number[] {
  const low = Math.min(...values);
  const high = Math.max(...values);
  const step = stepFor(high - low || high / 10, scale);
  // A flat line gets room above and below.
  const margin = low === high ? 1 : 0;
  const first = Math.max(0, Math.floor(roundTo(low / step, 6)) - margin);
  const last = Math.max(first + 1, Math.ceil(roundTo(high / step, 6)) + margin);

  return Array.from({ length: last - first + 1 }, (_, index) =>
    roundTo((first + index) * step, 6)
  );
}

function monthNumber(date: string): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

function dateTicksOf(from: string, to: string): DateTick[] {
  const days = daysBetween(from, to);
  const dayStep = DAY_STEPS.find(step => days < step * MOST_TICKS);

  if (dayStep) {
    return Array.from({ length: Math.floor(days / dayStep) + 1 }, (_, n) => ({
      date: shiftDate(from, n * dayStep),
      unit: 'day'
    }));
  }

  const first = monthNumber(shiftDate(from, -1)) + 1;
  const count = monthNumber(to) - first + 1;
  const step =
    MONTH_STEPS.find(months => count <= months * (MOST_TICKS + 1)) ??
    12 * Math.ceil(count / 12 / (MOST_TICKS + 1));

  return Array.from({ length: count }, (_, index) => first + index)
    .filter(month => month % step === 0)
    .map(month => ({
      date: new Date(Date.UTC(Math.floor(month / 12), month % 12))
        .toISOString()
        .slice(0, 10),
      unit: step > 1 && month % 12 === 0 ? 'year' : 'month'
    }));
}

/** `points` is oldest first, and not empty. */
export function layOutChart(
  points: ChartPoint[],
  scale: ValueScale
): ChartLayout {
  const from = points[0]!.date;
  const to = points.at(-1)!.date;
  const days = daysBetween(from, to);
  const valueTicks = valueTicksOf(
    points.map(({ value }) => value),
    scale
  );
  const bottom = valueTicks[0]!;
  const height = valueTicks.at(-1)! - bottom;
  const xOf = (date: string): number =>
    days ? daysBetween(from, date) / days : 0.5;

  return {
    valueTicks,
    spots: points.map(({ date, value }) => ({
      x: xOf(date),
      y: (value - bottom) / height
    })),
    dateTicks: dateTicksOf(from, to).map(tick => ({
      ...tick,
      x: xOf(tick.date)
    }))
  };
}

/** The index nearest in time; of two on one day, the nearer in height. */
export function nearestSpot(spots: Spot[], { x, y }: Spot): number {
  return spots.reduce((nearest, spot, index) => {
    const held = spots[nearest]!;
    const gain =
      Math.abs(held.x - x) - Math.abs(spot.x - x) ||
      Math.abs(held.y - y) - Math.abs(spot.y - y);

    return gain > 0 ? index : nearest;
  }, 0);
}
