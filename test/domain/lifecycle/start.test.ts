import {
  plannedSlots,
  repeatOf,
  startedSession
} from '@ironcue/domain/lifecycle/start';
import { templateSchema } from '@ironcue/domain/records/template';
import { blocksOf } from '@ironcue/domain/training/workout';
import { aWorkout } from '@test/support/records';
import { randomUUID } from 'node:crypto';
import { afterEach, expect, it, vi } from 'vitest';

const NOW = new Date('2026-08-13T22:08:00.000Z');

afterEach(() => vi.unstubAllEnvs());

it('dates a start at 00:08 on 14 August at UTC+2 as 14 August', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');

  expect(startedSession('new', NOW, true)).toMatchObject({
    state: 'active',
    startedAt: NOW.toISOString(),
    localDate: '2026-08-14',
    liveEnabled: true,
    shared: false
  });
});

it('takes a template’s exercises in their order, with the targets as the plan', () => {
  const items = [
    { exerciseId: 'deadlift', order: 5, targetSets: 1, targetReps: 3 },
    {
      exerciseId: 'squat',
      order: 2,
      targetSets: 3,
      targetReps: 5,
      targetPercent: 80,
      restSeconds: 180
    }
  ];

  expect(
    plannedSlots({
      id: 'legs',
      ...templateSchema.parse({ name: 'Legs', items })
    })
  ).toMatchObject([
    {
      exerciseId: 'squat',
      restSeconds: 180,
      plan: { targetSets: 3, targetPercent: 80 }
    },
    { exerciseId: 'deadlift', restSeconds: null, plan: { targetReps: 3 } }
  ]);
});

it('repeats only what was done, unticked and under new ids', () => {
  const done = aWorkout(
    [
      { kind: 'warmup', weight: 60 },
      { kind: 'failure', rpe: 9, completedAt: '2026-03-02T17:10:00.000Z' },
      { completed: false },
      { exerciseId: 'deadlift', completed: false }
    ],
    { name: 'Legs', note: 'Slept badly', shared: true, assignmentId: 'monday' }
  );
  const repeat = repeatOf(done, startedSession('new', NOW, false), randomUUID);
  const fresh = {
    sessionId: 'new',
    completed: false,
    completedAt: null,
    rpe: null
  };

  expect(repeat.session).toMatchObject({
    name: 'Legs',
    note: '',
    shared: false,
    assignmentId: null
  });
  expect(blocksOf(repeat)).toMatchObject([
    {
      exerciseId: 'squat',
      sets: [
        { ...fresh, kind: 'warmup', weight: 60 },
        { ...fresh, kind: 'normal', weight: 100 }
      ]
    }
  ]);

  for (const { id } of [...done.sets, ...done.session.blocks]) {
    expect(JSON.stringify(repeat)).not.toContain(id);
  }
});
