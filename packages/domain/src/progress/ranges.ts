import { shiftDate } from '@ironcue/domain/dates';

export const RANGES = ['month', 'quarter', 'halfYear', 'year', 'all'] as const;

export type Range = (typeof RANGES)[number];

const DAYS = { month: 31, quarter: 92, halfYear: 184, year: 366 };

export function withinRange<Point extends { date: string }>(
  points: Point[],
  range: Range,
  today: string
): Point[] {
  if (range === 'all') {
    return points;
  }

  const from = shiftDate(today, -DAYS[range]);

  return points.filter(({ date }) => date >= from);
}

/** Three months, or as much longer as it takes to show a line. */
export function openingRange(points: { date: string }[], today: string): Range {
  const wanted = Math.min(2, points.length);

  return (
    RANGES.slice(1).find(
      range => withinRange(points, range, today).length >= wanted
    ) ?? 'all'
  );
}
