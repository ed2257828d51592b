import { streakQuery } from '@/features/progress/progress.repository';
import { groupBy } from '@ironcue/domain/collections';
import { monthOf, shiftDate } from '@ironcue/domain/dates';
import { on } from '@test/domain/progress/support';
import { expect, it, vi } from 'vitest';

const THIS_WEEK = '2026-06-15';

/** Three years of weekly workouts up to last week, with one week missed. */
function historyMissing(weeksAgo: number) {
  const months = groupBy(
    Array.from({ length: 156 }, (_, week) => week + 1)
      .filter(week => week !== weeksAgo)
      .map(week => on(shiftDate(THIS_WEEK, -7 * week))),
    ({ localDate }) => monthOf(localDate)
  );

  return {
    months: async () => [...months.keys()].sort(),
    month: vi.fn(async month => months.get(month))
  };
}

it.each([1, 7, 8, 9, 29, 120, 157])(
  'reads back to a gap %i weeks ago',
  async gap => {
    const history = historyMissing(gap);

    expect(await streakQuery(THIS_WEEK).read({ history })).toBe(gap - 1);
  }
);

it('leaves old months unread when the streak is short', async () => {
  const history = historyMissing(3);

  await streakQuery(THIS_WEEK).read({ history });
  expect(history.month.mock.calls.flat()).toEqual([
    '2026-04',
    '2026-05',
    '2026-06'
  ]);
});
