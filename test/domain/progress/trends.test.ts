import { openingRange } from '@ironcue/domain/progress/ranges';
import { trendsOf } from '@ironcue/domain/progress/trends';
import { countedPerformances } from '@ironcue/domain/training/performance';
import { aWorkout } from '@test/support/records';
import { expect, it } from 'vitest';

it.each([
  [
    'weightReps',
    [{ weight: 90, reps: 10 }],
    'est1RM 120, maxWeight 90, volume 900, maxReps 10'
  ],
  [
    'weightReps',
    [{ weight: 20, reps: 15 }],
    'maxWeight 20, volume 300, maxReps 15'
  ],
  ['weightReps', [{ kind: 'warmup' }, { reps: 0 }], ''],
  [
    'bodyweight',
    [{ weight: 0, reps: 8 }, { weight: 0 }],
    'maxReps 8, totalReps 13'
  ],
  [
    'assisted',
    [{ weight: 30 }, { weight: 0 }],
    'maxWeight 0, maxReps 5, totalReps 10'
  ],
  ['timed', [{ reps: 0, seconds: 90 }], 'seconds 90'],
  [
    'distance',
    [{ reps: 0, metres: 2000, seconds: 480 }],
    'metres 2000, seconds 480'
  ],
  ['timed', [{}], 'maxWeight 100, maxReps 5']
])('offers only views with data: %s, %j', (tracking, sets, expected) => {
  const trends = trendsOf(
    countedPerformances(aWorkout(sets), () => tracking),
    tracking
  );

  expect(
    trends.map(({ view, points }) => `${view} ${points[0].value}`).join(', ')
  ).toBe(expected);
});

it.each([
  [['2026-06-01'], 'quarter'],
  [['2020-01-01', '2026-05-01', '2026-06-01'], 'quarter'],
  [['2026-01-10', '2026-06-01'], 'halfYear'],
  [['2020-01-01'], 'all']
])('opens %j on a range that shows a line', (dates, range) => {
  expect(
    openingRange(
      dates.map(date => ({ date })),
      '2026-06-10'
    )
  ).toBe(range);
});
