import { monthOf } from '@ironcue/domain/dates';
import {
  shiftMonth,
  totalsOf,
  weeksOf,
  yearsSpanning
} from '@ironcue/domain/history/months';
import { summarise } from '@ironcue/domain/training/summary';
import { inEachZone } from '@test/domain/history/zones';
import { aWorkout } from '@test/support/records';
import { expect, it } from 'vitest';

const DAYS_2026 = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

inEachZone(() => {
  it.each([0, 1, 6])(
    'has each day once, clock change or not, in weeks from weekday %i',
    firstWeekday => {
      DAYS_2026.forEach((length, index) => {
        const month = shiftMonth('2026-01', index);
        const weeks = weeksOf(month, firstWeekday);
        const days = weeks.flat().filter(date => monthOf(date) === month);

        expect(days.map(date => Number(date.slice(8)))).toEqual(
          Array.from({ length }, (_, day) => day + 1)
        );
        expect(weeks.map(([first]) => new Date(first).getUTCDay())).toEqual(
          weeks.map(() => firstWeekday)
        );
      });
    }
  );

  it('takes only the weeks that a month needs', () => {
    expect(weeksOf('2026-02', 0)).toHaveLength(4);
    expect(weeksOf('2026-03', 1)).toHaveLength(6);
    expect(weeksOf('2024-02', 1).flat()).toContain('2024-02-29');
  });

  it('turns months across years', () => {
    expect(shiftMonth('2026-01', -1)).toBe('2025-12');
    expect(shiftMonth('2016-12', 121)).toBe('2027-01');
  });
});

it('offers every year between the first workout and now', () => {
  expect(yearsSpanning(['2027-01', '2024-12'])).toEqual([
    '2024',
    '2025',
    '2026',
    '2027'
  ]);
});

it('totals logged and imported workouts, and no external one', () => {
  const month = ['logged', 'imported', 'external'].map(origin =>
    summarise(aWorkout([{}], { origin }), () => 'weightReps')
  );

  expect(totalsOf(month)).toEqual({
    workouts: 2,
    seconds: 7200,
    volumeKg: 1000
  });
});
