import { mostDoneExercise } from '@ironcue/domain/progress/highlights';
import { recentMuscleSets } from '@ironcue/domain/progress/muscle-sets';
import { weeklyStreak, weeklyTotals } from '@ironcue/domain/progress/weeks';
import { exercises, on } from '@test/domain/progress/support';
import { expect, it } from 'vitest';

const history = [
  on('2026-02-16'),
  on('2026-03-02'),
  on('2026-03-08'),
  on('2026-03-09'),
  on('2026-03-10', [{}], { origin: 'external' })
];

it('totals each week from the given first day, empty weeks too', () => {
  expect(weeklyTotals(history, '2026-03-09', 3)).toEqual([
    { start: '2026-02-23', workouts: 0, volumeKg: 0 },
    { start: '2026-03-02', workouts: 2, volumeKg: 1000 },
    { start: '2026-03-09', workouts: 1, volumeKg: 500 }
  ]);
  expect(weeklyTotals(history, '2026-03-08', 1)[0].workouts).toBe(2);
});

it('breaks a streak only when a whole week has passed without a workout', () => {
  expect(weeklyStreak(history, '2026-03-09')).toBe(2);
  expect(weeklyStreak(history, '2026-03-16')).toBe(2);
  expect(weeklyStreak(history, '2026-03-23')).toBe(0);
});

it('counts seven days of working sets, and half for a helping muscle', () => {
  const bench = { exerciseId: 'bench-press' };
  const week = [
    on('2026-03-03', [bench]),
    on('2026-03-04', [{ ...bench, kind: 'warmup' }, bench, bench]),
    on('2026-03-10', [bench, { exerciseId: 'not-synced-yet' }])
  ];
  const sets = recentMuscleSets(week, '2026-03-10', exercises.get);

  expect(sets[0]).toEqual({ muscle: 'chest', sets: 3 });
  expect(sets).toContainEqual({ muscle: 'triceps', sets: 1.5 });
  expect(sets).toContainEqual({ muscle: 'abs', sets: 0 });
});

it('counts a hold for its muscle, but not a failed attempt', () => {
  const plank = { exerciseId: 'plank', weight: 0, reps: 0, seconds: 60 };
  const day = on('2026-03-10', [{}, { weight: 200, reps: 0 }, plank]);
  const sets = recentMuscleSets([day], '2026-03-10', exercises.get);

  expect(sets).toContainEqual({ muscle: 'quads', sets: 1 });
  expect(sets).toContainEqual({ muscle: 'abs', sets: 1 });
});

it('finds the exercise done most often, or else the heaviest', () => {
  const curl = { exerciseId: 'barbell-curl', weight: 30 };
  const both = on('2026-03-02', [curl, {}]);

  expect(mostDoneExercise([both])).toBe('squat');
  expect(mostDoneExercise([both, on('2026-03-03', [curl])])).toBe(
    'barbell-curl'
  );
});
