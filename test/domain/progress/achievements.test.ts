import { shiftDate } from '@ironcue/domain/dates';
import { achievementsOf } from '@ironcue/domain/progress/achievements';
import { toKg } from '@ironcue/domain/units';
import { exercises, on } from '@test/domain/progress/support';
import { expect, it } from 'vitest';

function state(summaries, wanted: string) {
  const { value, unlockedBy } = achievementsOf(summaries).find(
    ({ code }) => code === wanted
  );

  return [value, unlockedBy?.sessionId];
}

it('starts with at least 20, all locked, and every one can be earned', () => {
  const ids = exercises.all.slice(0, 60).map(({ id }) => id);
  const career = Array.from({ length: 500 }, (_, day) =>
    on(
      shiftDate('2024-01-01', day),
      ['squat', 'bench-press', 'deadlift', 'overhead-press', ids[day % 60]].map(
        exerciseId => ({ exerciseId, weight: 20 + day / 2, reps: 12 })
      )
    )
  );

  expect(achievementsOf([]).length).toBeGreaterThanOrEqual(20);
  expect(achievementsOf([]).filter(one => one.unlockedBy)).toEqual([]);
  expect(achievementsOf(career).filter(one => !one.unlockedBy)).toEqual([]);
});

it('credits the earliest session, in whatever order they come', () => {
  const history = [
    on('2026-03-09'),
    on('2026-03-02', [{ weight: 90 }]),
    on('2026-03-05')
  ];

  expect(state(history, 'squat_2_plates')).toEqual([100, '2026-03-05']);
  expect(state(history.slice(0, 2), 'squat_2_plates')).toEqual([
    100,
    '2026-03-09'
  ]);
  expect(state([history[1]], 'squat_2_plates')).toEqual([90, undefined]);
});

it('counts no external session, warm-up or failed attempt', () => {
  const history = [
    on('2026-03-02', [{}], { origin: 'external' }),
    on('2026-03-03', [{ kind: 'warmup' }]),
    on('2026-03-04', [{ weight: 200, reps: 0 }, { weight: 50 }], {
      origin: 'imported'
    })
  ];

  expect(state(history, 'workouts_1')).toEqual([1, '2026-03-04']);
  expect(state(history, 'squat_2_plates')).toEqual([50, undefined]);
});

it('takes a lift that was only failed for neither a workout nor a weight to beat', () => {
  const history = [
    on('2026-03-02', [{ weight: 200, reps: 0 }]),
    on('2026-03-03')
  ];

  expect(state(history, 'workouts_1')).toEqual([1, '2026-03-03']);
  expect(state(history, 'bests_1')).toEqual([0, undefined]);
});

it('admits a total of exactly 1,000 lb, and not 995', () => {
  const total = (deadlift: number) =>
    on(
      '2026-03-02',
      Object.entries({ squat: 335, 'bench-press': 245, deadlift }).map(
        ([exerciseId, pounds]) => ({ exerciseId, weight: toKg(pounds, 'lb') })
      )
    );

  expect(state([total(420)], 'total_1000_lb')[1]).toBe('2026-03-02');
  expect(state([total(415)], 'total_1000_lb')[1]).toBeUndefined();
});

it('takes neither a first try nor a tie for a best', () => {
  const history = [100, 100, 95, 102.5].map((weight, day) =>
    on(`2026-03-0${day + 1}`, [{ weight }])
  );

  expect(state(history, 'bests_1')).toEqual([1, '2026-03-04']);
});

it('counts weeks from Monday by local date, and keeps the longest run', () => {
  const history = [
    on('2026-03-08'),
    on('2026-03-09', [{}], {
      startedAt: '2026-03-08T22:08:00.000Z',
      localDate: '2026-03-09'
    }),
    on('2026-03-22'),
    on('2026-03-29'),
    on('2026-04-13')
  ];

  expect(state(history, 'streak_4')).toEqual([4, '2026-03-29']);
});

it('counts two workouts on one day as one day', () => {
  const history = ['02', '03', '04', '04'].map(day => on(`2026-03-${day}`));

  expect(state(history, 'days_in_week_4')).toEqual([3, undefined]);
});
