import {
  discardedElsewhereQuery,
  undoDiscard
} from '@/features/workout/discarded.repository';
import { beginWorkout } from '@/features/workout/workout.repository';
import { discarded, finished } from '@ironcue/domain/lifecycle/finish';
import { templateSchema } from '@ironcue/domain/records/template';
import { workoutNamed } from '@test/mobile/db/support';
import { syncInTurn, withServer } from '@test/mobile/sync/support';
import { aSession } from '@test/support/records';
import { expect, it } from 'vitest';

const LAST_SET = '2026-03-02T17:40:00.000Z';
const IN_HISTORY = [{ sessionId: 'old', sets: 1, autoClosed: false }];

const signUp = withServer();
const template = templateSchema.parse({
  name: 'Legs',
  items: [{ exerciseId: 'squat', order: 0, targetSets: 1, targetReps: 5 }]
});

async function leaveOpen() {
  const { phone, tablet } = await signUp();

  await phone.store.workouts.create(
    workoutNamed(
      'old',
      [{ weight: 120, completedAt: LAST_SET }, { completed: false }],
      { state: 'active' }
    )
  );
  await syncInTurn(phone, tablet);

  return { phone, tablet };
}

function startNext({ store }, by) {
  return beginWorkout(store, {
    session: aSession({
      id: 'new',
      state: 'active',
      startedAt: '2026-03-04T17:00:00.000Z'
    }),
    source: { template: { id: 'legs', ...template } },
    units: 'kg',
    replaced: { id: 'old', by }
  });
}

async function activeId({ store }) {
  return (await store.workouts.active())?.session.id;
}

it('finishes a forgotten workout at its last set, and fills the next from it', async () => {
  const { phone, tablet } = await leaveOpen();

  await startNext(phone, 'finish');
  await syncInTurn(phone, tablet);

  expect(await tablet.store.history.month('2026-03')).toMatchObject([
    { ...IN_HISTORY[0], durationSeconds: 40 * 60 }
  ]);
  expect(await tablet.store.workouts.active()).toMatchObject({
    session: { id: 'new' },
    sets: [{ weight: 120, completed: false }]
  });
});

it.each([
  ['Discard', ({ store }) => store.workouts.update('old', discarded)],
  ['Discard and start', phone => startNext(phone, 'discard')]
])('undoes a %s that has synced, on every device', async (_, discard) => {
  const { phone, tablet } = await leaveOpen();
  const { sets } = await phone.store.workouts.get('old');

  await discard(phone);
  await syncInTurn(phone, tablet);
  expect(await undoDiscard(phone.store, 'old')).toBe('resumed');
  await syncInTurn(phone, tablet);

  for (const { store } of [phone, tablet]) {
    expect(await store.workouts.active()).toMatchObject({
      session: { id: 'old' },
      sets
    });
    expect(await store.history.months()).toEqual([]);
    expect(await discardedElsewhereQuery.read(store)).toEqual([]);
  }
});

it('keeps both workouts if the new one has a ticked set by the Undo', async () => {
  const { phone, tablet } = await leaveOpen();

  await startNext(phone, 'discard');
  await phone.store.workouts.update('new', workout => ({
    ...workout,
    sets: workout.sets.map(set => ({ ...set, completed: true }))
  }));
  expect(await undoDiscard(phone.store, 'old')).toBe('finished');
  await syncInTurn(phone, tablet);

  expect(await activeId(tablet)).toBe('new');
  expect(await tablet.store.history.month('2026-03')).toMatchObject(IN_HISTORY);
});

it('lets a Finish from another device stand, and the new workout go on', async () => {
  const { phone, tablet } = await leaveOpen();

  await startNext(phone, 'discard');
  await tablet.store.workouts.update('old', workout => finished(workout));
  await syncInTurn(tablet, phone);

  expect(await undoDiscard(phone.store, 'old')).toBe('finished');
  expect(await activeId(phone)).toBe('new');
  expect(await phone.store.history.month('2026-03')).toMatchObject(IN_HISTORY);
});
