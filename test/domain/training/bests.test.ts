import { bestsOf } from '@ironcue/domain/training/bests';
import { countedPerformances } from '@ironcue/domain/training/performance';
import { estimateOneRepMax } from '@ironcue/domain/training/scores';
import { summarise } from '@ironcue/domain/training/summary';
import { aWorkout } from '@test/support/records';
import { expect, test } from 'vitest';

function bests(workouts, tracking = 'weightReps') {
  return bestsOf(
    workouts.flatMap(workout => countedPerformances(workout, () => tracking)),
    tracking
  );
}

test('the estimate holds for 1 to 12 reps only', () => {
  expect(estimateOneRepMax({ weight: 110, reps: 5 })).toBeCloseTo(128.33, 2);
  expect(estimateOneRepMax({ weight: 150, reps: 1 })).toBeCloseTo(155);
  expect(estimateOneRepMax({ weight: 100, reps: 12 })).toBeCloseTo(140);
  expect(estimateOneRepMax({ weight: 100, reps: 13 })).toBeNull();
  expect(estimateOneRepMax({ weight: 100, reps: 0 })).toBeNull();
});

test('each kind of best can come from a different set', () => {
  expect(
    bests([
      aWorkout([
        { weight: 120, reps: 1 },
        { weight: 110, reps: 5 },
        { weight: 90, reps: 20 }
      ])
    ])
  ).toMatchObject({
    maxWeight: { value: 120 },
    est1RM: { weight: 110, reps: 5 },
    maxReps: { value: 20 }
  });
});

test.each([
  ['a warm-up', { kind: 'warmup' }, {}],
  ['a failed attempt', { weight: 200, reps: 0 }, {}],
  ['an unticked set', { completed: false }, {}],
  ['an external session', {}, { origin: 'external' }],
  ['an active session', {}, { state: 'active' }],
  ['a discarded session', {}, { state: 'discarded' }]
])('%s is no record', (_name, set, session) => {
  expect(bests([aWorkout([set], session)])).toEqual({});
});

test('an imported session counts', () => {
  expect(bests([aWorkout([{}], { origin: 'imported' })]).maxWeight.value).toBe(
    100
  );
});

test('the earliest set holds a tie, and floating-point noise is no improvement', () => {
  const first = aWorkout([{}], { startedAt: '2026-01-01T10:00:00.000Z' });
  const later = aWorkout([{ weight: 100 + 1e-11 }], {
    startedAt: '2026-02-01T10:00:00.000Z'
  });

  expect(
    Object.values(bests([later, first])).map(best => best.sessionId)
  ).toEqual(Array(3).fill(first.session.id));
});

test('with assistance the least help is the record, with no estimate and no volume', () => {
  const workout = aWorkout([{ weight: 30 }, { weight: 20 }]);
  const records = bests([workout], 'assisted');

  expect(records.maxWeight.value).toBe(20);
  expect(records.est1RM).toBeUndefined();
  expect(summarise(workout, () => 'assisted').volumeKg).toBe(0);
});

test('volume leaves out warm-ups and unticked sets', () => {
  const workout = aWorkout([
    { kind: 'warmup' },
    {},
    { kind: 'drop', weight: 80 },
    { completed: false }
  ]);

  expect(summarise(workout, () => 'weightReps')).toMatchObject({
    volumeKg: 900,
    sets: 3,
    durationSeconds: 3600
  });
});

test('an auto-closed workout lasts until its last set, even one that arrived late', () => {
  const workout = aWorkout([{ completedAt: '2026-03-02T18:30:00.000Z' }], {
    autoClosed: true
  });

  expect(summarise(workout, () => 'weightReps').durationSeconds).toBe(5400);
});
