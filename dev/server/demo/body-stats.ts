import { chance } from '@dev/server/demo/chance';
import type { DemoRecord } from '@dev/server/demo/demo-account';
import { shiftDate } from '@ironcue/domain/dates';
import { roundTo } from '@ironcue/domain/units';

/** A weigh-in each week, with body fat and waist every other week. */
export function bodyStatRecords(
  firstDate: string,
  weeks: number
): DemoRecord[] {
  return Array.from({ length: weeks }, (_, week) => {
    const measure = (start: number, weekly: number, wobble: number): number =>
      roundTo(start + weekly * week + wobble * chance(start, week), 1);

    return {
      resource: 'body-stats',
      id: `demo-w${week}-body`,
      data: {
        date: shiftDate(firstDate, week * 7 + 5),
        weightKg: measure(78, 0.1, 0.9),
        ...(week % 2 === 1 && {
          bodyFatPct: measure(18, -0.06, 0.6),
          waistCm: measure(85, -0.08, 0.8)
        })
      }
    };
  });
}
