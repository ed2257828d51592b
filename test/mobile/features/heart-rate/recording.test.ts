import { PAIRED_MONITOR } from '@/features/heart-rate/heart-rate.repository';
import { createMonitorLink } from '@/features/heart-rate/monitor-link.service';
import { startRecording } from '@/features/heart-rate/recording.service';
import { finishWorkout } from '@/features/workout/workout.repository';
import { createFakeMonitor } from '@test/fakes/heart-rate-monitor';
import {
  editSession,
  openTestStore,
  started,
  tick,
  unsentOf
} from '@test/mobile/db/support';
import { syncInTurn, withServer } from '@test/mobile/sync/support';
import { setTimeout as wait } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';

const START = Date.parse('2026-03-02T10:00:00Z');
const signUp = withServer();
const after = seconds => new Date(START + seconds * 1000);
const workout = (id = 'w', second = 0) =>
  started(id, { startedAt: after(second).toISOString(), endedAt: null });

/** Gives a function that sends one reading a second. */
async function wearStrap(store, second = 0) {
  const monitor = createFakeMonitor();
  const link = createMonitorLink(
    monitor,
    { now: () => after(second) },
    async () => {}
  );

  monitor.set({ readings: 'silent' });
  await store.local.set(PAIRED_MONITOR, { id: 'chest', name: null });
  onTestFinished(startRecording(store, link));

  return async (bpm, seconds) => {
    await expect.poll(monitor.isLinked).toBe(true);

    for (const end = second + seconds; second < end; second++) {
      monitor.send([0, bpm]);
      await wait();
    }
  };
}

async function figuresOn({ store }) {
  const { hrAvg, hrMax } = (await store.workouts.get('w')).session;

  return [hrAvg, hrMax];
}

it('finishes with every reading, in chunks of five minutes', async () => {
  const { store } = await openTestStore();
  const beat = await wearStrap(store);

  await store.workouts.create(workout());
  await beat(100, 400);
  await beat(180, 3);
  await finishWorkout(store, 'w', after(403));

  expect(await figuresOn({ store })).toEqual([101, 180]);
  expect(await store.heartRate.samples('w')).toHaveLength(403);
  expect(
    (await unsentOf(store)).filter(
      ({ resource }) => resource === 'heart-rate-chunks'
    )
  ).toHaveLength(2);
});

it('loses under five seconds to a kill, and sends the rest', async () => {
  const first = await openTestStore();
  const beat = await wearStrap(first.store);

  await first.store.workouts.create(workout());
  await beat(100, 60);

  const { store } = await openTestStore(first.storage);

  expect(await store.heartRate.samples('w')).toHaveLength(56);
  await wearStrap(store, 90);
  await expect
    .poll(async () => (await unsentOf(store)).at(-1).resource)
    .toBe('heart-rate-chunks');
});

async function trainingOnPhone() {
  const { phone, tablet } = await signUp();
  const beat = await wearStrap(phone.store);

  await phone.store.workouts.create(workout());
  await phone.store.workouts.update('w', held => ({
    ...held,
    sets: held.sets.map(set => ({
      ...set,
      completedAt: after(20).toISOString()
    }))
  }));
  await tick(phone.store, 'w.0');
  await beat(120, 20);
  await syncInTurn(phone, tablet);

  const agreed = async () => {
    await syncInTurn(tablet, phone, tablet);

    return Promise.all([phone, tablet].map(figuresOn));
  };

  return { phone, tablet, agreed };
}

it.for([
  ['finished', ({ store }) => finishWorkout(store, 'w', after(60))],
  ['overtaken', ({ store }) => store.workouts.create(workout('next', 3600))]
])('gives its figures to a workout %s on another device', async ([, end]) => {
  const { tablet, agreed } = await trainingOnPhone();

  await end(tablet);
  await expect.poll(agreed, { timeout: 20_000 }).toEqual([
    [120, 120],
    [120, 120]
  ]);
});

it('keeps the readings of a workout that is discarded and then kept', async () => {
  const { phone, tablet } = await trainingOnPhone();

  await editSession(tablet.store, 'w', { state: 'discarded' });
  await syncInTurn(tablet, phone);
  await finishWorkout(phone.store, 'w');
  expect(await figuresOn(phone)).toEqual([120, 120]);
});

it('joins what two devices recorded of one workout', async () => {
  const { phone, tablet, agreed } = await trainingOnPhone();
  const beat = await wearStrap(tablet.store, 20);

  await beat(160, 20);
  await finishWorkout(tablet.store, 'w', after(60));
  await expect.poll(agreed, { timeout: 20_000 }).toEqual([
    [140, 160],
    [140, 160]
  ]);
  expect(await phone.store.heartRate.samples('w')).toHaveLength(40);
});
