import type { ChartPoint } from '@/components/chart/chart.types';
import { formatDate } from '@/lib/date-format.utils';
import { t } from 'i18next';

export function describePoint(
  { date, value }: ChartPoint,
  formatValue: (value: number) => string
): string {
  return t('progress.chart.point', {
    value: formatValue(value),
    date: formatDate(date, 'dayMonthYear')
  });
}

/** What a screen reader says in place of the picture. */
export function describeChart(
  label: string,
  points: ChartPoint[],
  formatValue: (value: number) => string
): string {
  const say = (point: ChartPoint): string => describePoint(point, formatValue);

  return t('progress.chart.summary', {
    label,
    count: points.length,
    first: say(points[0]!),
    latest: say(points.at(-1)!),
    lowest: say(points.reduce((a, b) => (b.value < a.value ? b : a))),
    highest: say(points.reduce((a, b) => (b.value > a.value ? b : a)))
  });
}
