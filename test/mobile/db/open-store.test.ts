import { StorageFailure } from '@/services/storage/storage-failure';
import { newBlock } from '@ironcue/domain/training/workout';
import {
  acceptAll,
  anExercise,
  deleteSet,
  editSession,
  editSet,
  findSet,
  openTestStore,
  started,
  tick,
  unsentOf,
  workoutNamed
} from '@test/mobile/db/support';
import { describe, expect, it } from 'vitest';
import { z, ZodError } from 'zod';

async function midWorkout() {
  const opened = await openTestStore();

  await opened.store.workouts.create(started('w'));
  await acceptAll(opened.store);
  opened.heard.length = 0;

  return opened;
}

describe('workouts', () => {
  it('resumes the active workout after a restart, with its tick still unsent', async () => {
    const { store, storage } = await midWorkout();
    const ticked = await tick(store, 'w.0');
    const { store: reopened } = await openTestStore(storage);

    expect(await reopened.workouts.active()).toEqual(ticked);
    expect(await unsentOf(reopened)).toMatchObject([{ id: 'w.0' }]);
  });

  it('takes the later start of two active sessions', async () => {
    const { store } = await openTestStore();

    await store.workouts.create(
      started('late', { startedAt: '2026-03-03T10:00:00.000Z' })
    );
    await store.workouts.create(started('early'));

    expect((await store.workouts.active()).session.id).toBe('late');
  });

  it('keeps both of two edits made at once', async () => {
    const { store } = await midWorkout();

    await Promise.all([tick(store, 'w.0'), tick(store, 'w.1')]);

    expect((await store.workouts.get('w')).sets).toMatchObject([
      { completed: true },
      { completed: true }
    ]);
  });

  it('keeps the identity of the records that an edit left alone', async () => {
    const { store } = await midWorkout();
    const before = await store.workouts.get('w');

    await store.workouts.update('w', workout => structuredClone(workout));

    const after = await tick(store, 'w.0');

    expect(after.session).toBe(before.session);
    expect(after.sets[1]).toBe(before.sets[1]);
  });

  it('tells of an edit once, and not of one that changes nothing', async () => {
    const { store, heard } = await midWorkout();

    await tick(store, 'w.0');
    await tick(store, 'w.0');

    expect(heard).toEqual([['active', 'outbox', 'workout:w']]);
  });

  it('writes a tombstone for a set left out, but none for Finish or a deleted workout', async () => {
    const { store } = await midWorkout();

    await deleteSet(store, 'w.0');
    await editSession(store, 'w', { state: 'finished' });
    await store.workouts.remove('w');

    expect(await unsentOf(store)).toMatchObject([
      { id: 'w', data: null },
      { id: 'w.0', data: null }
    ]);
  });

  it('stamps an edit after the last one, even when the clock goes back', async () => {
    const { store, clock } = await midWorkout();

    await tick(store, 'w.0');

    const [first] = await unsentOf(store);

    clock.advance(-86_400_000);
    await editSet(store, 'w.0', { reps: 6 });

    const [second] = await unsentOf(store);

    expect(Date.parse(second.updatedAt)).toBe(Date.parse(first.updatedAt) + 1);
  });

  it('moves the privacy stamp for a choice and never for a rename', async () => {
    const { store } = await midWorkout();
    const { privacyAt } = (await store.workouts.get('w')).session;
    const renamed = await editSession(store, 'w', {
      name: 'Legs',
      privacyAt: null
    });
    const shared = await editSession(store, 'w', { shared: true });

    expect(renamed.session.privacyAt).toBe(privacyAt);
    expect(shared.session.privacyAt > privacyAt).toBe(true);
  });

  it('refuses a bad edit whole', async () => {
    const { store } = await midWorkout();
    const edit = store.workouts.update('w', ({ session, sets }) => ({
      session,
      sets: [
        { ...sets[0], reps: 6 },
        { ...sets[1], weight: 1001 }
      ]
    }));

    await expect(edit).rejects.toThrow(ZodError);
    await expect(
      editSet(store, 'w.0', { sessionId: 'other' })
    ).rejects.toMatchObject({ field: 'sets' });
    await expect(editSet(store, 'w.0', { id: 'w.1' })).rejects.toMatchObject({
      field: 'sets'
    });
    await expect(tick(store, 'missing.0')).rejects.toMatchObject({
      problem: 'not_found'
    });
    expect(await unsentOf(store)).toEqual([]);
  });

  it('holds 1,000 sets and 100 exercises, and no more', async () => {
    const { store } = await openTestStore();
    const blocks = (length: number) =>
      Array.from({ length }, (_, n) => newBlock(`b${n}`, 'squat'));

    await store.workouts.create(
      workoutNamed('w', Array(1000).fill({}), { blocks: blocks(100) })
    );

    await expect(
      store.workouts.create(workoutNamed('x', Array(1001).fill({})))
    ).rejects.toMatchObject({ problem: 'session_sets' });
    await expect(
      editSession(store, 'w', { blocks: blocks(101) })
    ).rejects.toThrow('session_exercises');
  });

  it('ticks with one write, and opens with the same reads whatever the history', async () => {
    async function costs(workouts: number) {
      const { store, storage } = await midWorkout();

      for (let n = 0; n < workouts; n++) {
        await store.workouts.create(workoutNamed(`old${n}`));
      }

      const before = { ...storage.counts };

      await tick(store, 'w.0');
      await (await openTestStore(storage)).store.workouts.active();

      return {
        reads: storage.counts.reads - before.reads,
        writes: storage.counts.writes - before.writes
      };
    }

    expect(await costs(600)).toEqual({ ...(await costs(0)), writes: 1 });
  });
});

describe('collections', () => {
  it('lists, finds and removes records across a restart', async () => {
    const { store, storage } = await openTestStore();

    await store.templates.put('__proto__', { name: ' Push ', items: [] });
    await store.templates.put('pull', { name: 'Pull', items: [] });
    await store.templates.remove('pull');

    const { templates } = (await openTestStore(storage)).store;

    expect(await templates.list()).toEqual([
      { id: '__proto__', name: 'Push', items: [] }
    ]);
    expect(await templates.get('pull')).toBeNull();
  });

  it('gives the same custom exercises until one changes', async () => {
    const { store } = await openTestStore();

    await store.exercises.put('dip', anExercise());

    const before = store.customExercises();

    await acceptAll(store);
    expect(store.customExercises()).toBe(before);

    await store.exercises.put('row', anExercise({ name: 'Ring Row' }));
    expect(store.customExercises()).toHaveLength(2);
    expect(store.customExercises()).toContain(before[0]);
  });
});

it('keeps a local value on the device and out of the outbox', async () => {
  const slot = { key: 'rest', schema: z.number().nullable(), initial: 90 };
  const { store, storage, heard } = await openTestStore();

  expect(await store.local.get(slot)).toBe(90);
  await store.local.set(slot, null);

  expect(heard).toEqual([['local:rest']]);
  expect(await (await openTestStore(storage)).store.local.get(slot)).toBeNull();
});

it('finishes the writes already asked for when it closes, and refuses later ones', async () => {
  const { store, storage } = await midWorkout();

  await Promise.all([tick(store, 'w.0'), store.close()]);

  await expect(tick(store, 'w.1')).rejects.toThrow(StorageFailure);
  expect(
    await findSet((await openTestStore(storage)).store, 'w.0')
  ).toMatchObject({ completed: true });
});
