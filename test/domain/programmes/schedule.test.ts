import { atLoad } from '@ironcue/domain/programmes/load';
import { scheduleOf } from '@ironcue/domain/programmes/schedule';
import { programmeSchema } from '@ironcue/domain/records/programme';
import { expect, it } from 'vitest';

const on = (week, day) => ({ week, day, templateId: 't' });

it('schedules days in order, across a leap day', () => {
  const schedule = scheduleOf(
    { days: [on(2, 3), on(1, 1), on(1, 7)] },
    '2028-02-23'
  );

  expect(schedule.map(({ dueDate }) => dueDate)).toEqual([
    '2028-02-23',
    '2028-02-29',
    '2028-03-03'
  ]);
});

it.each([
  [{ weeks: 53 }, 'weeks_range'],
  [{ days: [on(3, 1)] }, 'week_outside'],
  [{ deloadWeeks: [3] }, 'week_outside'],
  [{ days: [on(1, 8)] }, 'day_range'],
  [{ days: [on(1, 1), on(1, 1)] }, 'day_taken'],
  [{ days: [{ ...on(1, 1), loadPercent: 0 }] }, 'load_range']
])('refuses a programme with %o', (fields, problem) => {
  const { error } = programmeSchema.safeParse({
    name: 'Block',
    weeks: 2,
    days: [],
    ...fields
  });

  expect(error.issues).toMatchObject([{ message: problem }]);
});

it.each([
  [{ targetWeight: 61.25 }, 100, { targetWeight: 61.25 }],
  [{ targetWeight: 62.5 }, 102.5, { targetWeight: 65 }],
  [{ targetWeight: 26 }, 100.5, { targetWeight: 26 }],
  [{ targetWeight: 8 }, 75, { targetWeight: 6 }],
  [{ targetWeight: 900 }, 200, { targetWeight: 1000 }],
  [{ targetWeight: 30, exerciseId: 'assisted' }, 120, { targetWeight: 25 }],
  [{ targetPercent: 80 }, 60, { targetPercent: 48 }],
  [{ targetPercent: 100 }, 200, { targetPercent: 150 }]
])('scales %o by %d per cent', (item, percent, scaled) => {
  const { items } = atLoad(
    { name: 'A', items: [item] },
    percent,
    'kg',
    id => id ?? 'weightReps'
  );

  expect(items).toMatchObject([scaled]);
});
