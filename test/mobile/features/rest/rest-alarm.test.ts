import { setMuted } from '@/features/inbox/muted.repository';
import { followRest } from '@/features/rest/rest-alarm.service';
import {
  beginRest,
  changeRest,
  DEFAULT_REST,
  REST_SOUND
} from '@/features/rest/rest.repository';
import { discarded, finished } from '@ironcue/domain/lifecycle/finish';
import { shiftRest } from '@ironcue/domain/lifecycle/rest';
import { createFakeAlarms } from '@test/fakes/alarms';
import { openTestStore, workoutNamed } from '@test/mobile/db/support';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

const START = Date.parse('2026-03-02T17:10:00.000Z');
const pass = (seconds = 0) => vi.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => void vi.useFakeTimers({ now: START }));
afterEach(() => vi.useRealTimers());

async function resting(alarms = createFakeAlarms()) {
  const { store, clock } = await openTestStore();
  const follow = () =>
    followRest({
      store,
      alarms,
      clock,
      wordsFor: () => ({ title: 'Over', body: 'Squat' })
    });

  await store.workouts.create(
    workoutNamed('legs', [{}, {}], { state: 'active' })
  );

  const stop = follow();

  await beginRest(store, 'legs.0', null, clock.now());
  await pass();

  return {
    store,
    clock,
    alarms,
    follow,
    stop,
    extend: () => changeRest(store, rest => shiftRest(rest, 30, clock.now()))
  };
}

it('schedules the end of the rest, and rings once when it comes', async () => {
  const { alarms, store } = await resting();

  expect(alarms.pending).toEqual({
    atMs: START + 90_000,
    title: 'Over',
    body: 'Squat',
    sound: true
  });
  await pass(89);
  expect(alarms.rings).toEqual([]);
  await pass(1);
  await store.local.set(REST_SOUND, false);
  await pass(600);
  expect(alarms.rings).toEqual([true]);
});

it('neither notifies nor rings while the rest alert is off', async () => {
  const { alarms, store } = await resting();

  await setMuted(store, 'rest', true);
  await pass();
  expect(alarms.pending).toBeNull();

  await setMuted(store, 'rest', false);
  await pass();
  expect(alarms.pending).toMatchObject({ atMs: START + 90_000 });

  await setMuted(store, 'rest', true);
  await pass(600);
  expect(alarms.rings).toEqual([]);
});

it('moves the alarm for each of two quick taps on +30 s', async () => {
  const { alarms, extend } = await resting();

  await Promise.all([extend(), extend()]);
  await pass(149);
  expect(alarms).toMatchObject({
    pending: { atMs: START + 150_000 },
    rings: []
  });
});

it('starts afresh on the next tick, by the user’s settings', async () => {
  const { alarms, store, clock } = await resting();

  await store.local.set(DEFAULT_REST, 200);
  await store.local.set(REST_SOUND, false);
  await pass(10);
  await beginRest(store, 'legs.1', null, clock.now());
  await pass();
  expect(alarms.pending).toMatchObject({ atMs: START + 210_000, sound: false });
  await pass(200);
  expect(alarms.rings).toEqual([false]);
});

const editing = edit => store => store.workouts.update('legs', edit);

it.each([
  ['Skip', store => changeRest(store, () => null)],
  [
    'a tick with no rest after it',
    store => beginRest(store, 'legs.1', 0, new Date())
  ],
  ['Finish', editing(finished)],
  ['Discard', editing(discarded)],
  [
    'unticking the set',
    editing(workout => ({
      ...workout,
      sets: workout.sets.map(set => ({ ...set, completed: false }))
    }))
  ]
])('cancels on %s', async (_, act) => {
  const { alarms, store } = await resting();

  await act(store);
  await pass();
  expect(alarms.pending).toBeNull();
  await pass(600);
  expect(alarms.rings).toEqual([]);
});

it('leaves no alarm when Skip comes while the system is still scheduling', async () => {
  const { alarms, store, extend } = await resting();
  const { schedule } = alarms;

  alarms.schedule = alarm =>
    new Promise(resolve => setTimeout(() => resolve(schedule(alarm)), 3000));
  await extend();
  await pass(1);
  await changeRest(store, () => null);
  await pass(5);
  expect(alarms.pending).toBeNull();
});

it('keeps the notification while the app is closed, and rings after a restart', async () => {
  const { alarms, stop, follow } = await resting();

  stop();
  await pass(60);
  expect(alarms.pending).not.toBeNull();
  follow();
  await pass(30);
  expect(alarms.rings).toEqual([true]);
});

it('stays quiet about a rest that ran out while the phone slept', async () => {
  const { alarms, clock } = await resting();

  clock.advance(600_000);
  await pass(90);
  expect(alarms).toMatchObject({ pending: null, rings: [] });
});

it.each([
  ['refused', false],
  ['left unanswered', new Promise(() => undefined)]
])(
  'asks for notifications once, and still rings if that is %s',
  async (_, answer) => {
    const { alarms, store, clock } = await resting(
      createFakeAlarms({ answer })
    );

    await beginRest(store, 'legs.1', 30, clock.now());
    await pass(30);
    expect(alarms).toMatchObject({ questions: 1, rings: [true] });
  }
);
