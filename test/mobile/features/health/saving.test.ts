import { locate } from '@/db/replica';
import { readSwitch } from '@/features/health/health.repository';
import { saveToHealth, switchOn } from '@/features/health/health.service';
import { followHealthStore } from '@/features/health/upkeep.service';
import { removeWorkout } from '@/features/history/history.repository';
import { createFakeHealthStore } from '@test/fakes/health-store';
import { editSession, tick, workoutNamed } from '@test/mobile/db/support';
import {
  at,
  chunksOf,
  finish,
  phoneWith,
  reopen,
  SAVED_BPM,
  span,
  train
} from '@test/mobile/features/health/support';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

function held({ health }) {
  const { workouts, samples } = health.state.getState();

  return { workouts, bpm: samples.map(({ bpm }) => bpm) };
}

function pull({ store }, resource, { id, ...data }, minute = 60) {
  return store.replica.merge(
    [locate({ resource, id, updatedAt: at(minute), data })],
    ({ entry }) => entry
  );
}

const NOTHING = { workouts: [], bpm: [] };
const ONCE = { workouts: [span(1, 50)], bpm: SAVED_BPM };

describe.each(['healthConnect', 'appleHealth'] as const)('%s', kind => {
  const newPhone = (switches?: string[]) =>
    phoneWith(createFakeHealthStore({ kind }), switches);

  it('gets a workout once, wherever the app is killed after Finish', async () => {
    let kills = 0;

    for (let nth = 1; kills === nth - 1; nth++) {
      const phone = await newPhone();

      await train(phone);
      phone.storage.dieAt(nth);
      await finish(phone)
        .then(() => saveToHealth(phone))
        .catch(() => kills++);

      const restarted = await reopen(phone);

      await saveToHealth(restarted);
      await finish(restarted);
      await saveToHealth(restarted);
      expect(held(phone)).toMatchObject(ONCE);
      expect(await restarted.store.healthQueue.pending()).toEqual([]);
    }

    expect(kills).toBeGreaterThan(4);
  });

  it.each([0, 1, 2, 4])('gets the rest after %i calls worked', async after => {
    const phone = await newPhone();

    await train(phone);
    await finish(phone);
    phone.health.state.setState({ fault: { error: new Error(), after } });
    await saveToHealth(phone);
    phone.health.state.setState({ fault: null });
    await saveToHealth(await reopen(phone));
    expect(held(phone)).toMatchObject(ONCE);
  });

  it('gets no imported, external, restored or discarded workout', async () => {
    const phone = await newPhone();
    const { store } = phone;
    const { session } = workoutNamed('restored', [], span(-90, -30));

    for (const origin of ['imported', 'external']) {
      await store.workouts.create(
        workoutNamed(origin, [{}], { origin, ...span(1, 50) })
      );
      await editSession(store, origin, { name: 'Renamed' });
    }

    await store.bulk.add([
      {
        resource: 'sessions',
        id: session.id,
        updatedAt: at(-90),
        data: session
      }
    ]);
    await editSession(store, 'restored', { name: 'Renamed' });
    await train(phone);
    await editSession(store, 'legs', { state: 'discarded' });
    await saveToHealth(phone);
    expect(held(phone)).toEqual(NOTHING);
  });

  it('gets nothing that was finished while the switch was off', async () => {
    const phone = await newPhone([]);

    await train(phone);
    await finish(phone);
    phone.clock.set(at(60));
    await switchOn(phone, 'write');
    await (
      await removeWorkout(phone.store, 'legs')
    )();
    await saveToHealth(phone);
    expect(held(phone)).toEqual(NOTHING);
  });

  it('gets a past workout that is logged now', async () => {
    const phone = await newPhone();

    await phone.store.workouts.create(workoutNamed('p', [{}], span(-90, -30)));
    await saveToHealth(phone);
    expect(held(phone).workouts).toMatchObject([span(-90, -30)]);
  });

  it('gets the workout alone where heart rate is denied', async () => {
    const phone = await newPhone();

    phone.health.allow('write', 'workouts');
    await train(phone);
    await finish(phone);
    await saveToHealth(phone);
    expect(held(phone)).toMatchObject({ ...ONCE, bpm: [] });
    expect(await phone.store.healthQueue.pending()).toEqual([]);
  });

  it('switches off when permission is withdrawn, and catches up later', async () => {
    const phone = await newPhone();

    await train(phone);
    phone.health.allow('write', 'nothing');
    await finish(phone);
    await saveToHealth(phone);
    expect(await readSwitch(phone.store, 'write')).toEqual({
      on: false,
      trouble: { kind: 'denied' }
    });
    expect(await switchOn(phone, 'write')).toBe(false);
    phone.health.allow('write', 'all');
    await switchOn(phone, 'write');
    await saveToHealth(phone);
    expect(held(phone)).toMatchObject(ONCE);
  });
});

it('has Health Connect follow an edit, a deletion and its undo', async () => {
  const phone = await phoneWith(createFakeHealthStore());

  await train(phone);
  await finish(phone);
  await saveToHealth(phone);
  // A clock that is set back must not make the edit look older.
  phone.clock.advance(-3_600_000);
  await editSession(phone.store, 'legs', { name: 'Heavy', ...span(10, 40) });
  await saveToHealth(phone);

  const edited = { workouts: [{ title: 'Heavy', ...span(10, 40) }], bpm: [] };

  expect(held(phone)).toMatchObject(edited);

  const undo = await removeWorkout(phone.store, 'legs');

  await saveToHealth(phone);
  expect(held(phone)).toEqual(NOTHING);
  await undo();
  await saveToHealth(phone);
  expect(held(phone)).toMatchObject(edited);
});

it('keeps an edit that is made while the workout is being saved', async () => {
  const health = createFakeHealthStore();
  const phone = await phoneWith(health);
  const { put } = health;

  vi.spyOn(health, 'put').mockImplementationOnce(async (...write) => {
    await editSession(phone.store, 'legs', { name: 'Heavy' });
    await put(...write);
  });
  onTestFinished(followHealthStore(phone).stop);
  await train(phone);
  await finish(phone);
  await expect
    .poll(() => held(phone).workouts)
    .toMatchObject([{ title: 'Heavy' }]);
});

it('leaves Apple Health as it is after an edit, a deletion and its undo', async () => {
  const phone = await phoneWith(createFakeHealthStore({ kind: 'appleHealth' }));

  await train(phone);
  await finish(phone);
  await saveToHealth(phone);
  await editSession(phone.store, 'legs', span(10, 40));

  const undo = await removeWorkout(phone.store, 'legs');

  await saveToHealth(phone);
  await undo();
  await saveToHealth(phone);
  expect(held(phone)).toMatchObject(ONCE);
});

it.each([
  ['healthConnect', ONCE],
  ['appleHealth', NOTHING]
] as const)('%s: a workout finished elsewhere', async (kind, expected) => {
  const phone = await phoneWith(createFakeHealthStore({ kind }));

  await pull(phone, 'sessions', workoutNamed('old', [], span(-90, -9)).session);
  expect(await phone.store.healthQueue.pending()).toEqual([]);
  await pull(phone, 'sessions', workoutNamed('new', [], span(1, 50)).session);
  await saveToHealth(phone);
  await pull(phone, 'heart-rate-chunks', chunksOf('new')[0]);
  await saveToHealth(phone);
  expect(held(phone)).toMatchObject(expected);
});

it('saves the others past one that fails, and tries that again by itself', async () => {
  const phone = await phoneWith(createFakeHealthStore(), ['write']);
  const { check, stop } = followHealthStore(phone);
  const { put } = phone.health;
  const refusing = vi
    .spyOn(phone.health, 'put')
    .mockImplementation((workout, version) =>
      workout.sessionId === 'a'
        ? Promise.reject(new Error())
        : put(workout, version)
    );

  vi.useFakeTimers();
  onTestFinished(() => void (stop(), vi.useRealTimers()));
  check();
  await phone.store.workouts.create(workoutNamed('a', [{}], span(-90, -60)));
  await phone.store.workouts.create(workoutNamed('b', [{}], span(-50, -30)));
  await vi.advanceTimersByTimeAsync(1000);
  expect(held(phone).workouts).toMatchObject([{ sessionId: 'b' }]);
  refusing.mockRestore();
  await vi.advanceTimersByTimeAsync(10 * 60_000);
  expect(held(phone).workouts).toHaveLength(2);
  expect((await readSwitch(phone.store, 'write')).trouble).toBeNull();
});

it('adds no write to a tick', async () => {
  const phone = await phoneWith(createFakeHealthStore());

  await train(phone);

  const { writes } = phone.storage.counts;

  await tick(phone.store, 'legs.1');
  expect(phone.storage.counts.writes).toBe(writes + 1);
});
