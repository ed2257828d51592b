import { packSamples } from '@ironcue/domain/heart-rate/chunk';
import {
  anExercise,
  deleteSet,
  editSet,
  findSet,
  heaviest,
  openTestStore,
  started,
  tick,
  unsentOf,
  workoutNamed
} from '@test/mobile/db/support';
import { expectTrueIndexes } from '@test/mobile/db/true-indexes';
import { arrivalsFor } from '@test/support/training-logs';
import { describe, expect, it } from 'vitest';

const A = workoutNamed('a', [{}, { weight: 110 }]);
const B = workoutNamed('b', [{ weight: 120 }], {
  startedAt: '2026-04-01T10:00:00.000Z'
});
const DIP = {
  resource: 'exercises',
  id: 'ring-dip',
  updatedAt: '2000-01-01T00:00:00.000Z',
  data: anExercise()
};

async function imported(arrivals = arrivalsFor(A, B)) {
  const { store } = await openTestStore();

  await store.bulk.add(arrivals, { receipt: 'first' });

  return store;
}

function undo(store, receipt = 'first', used = []) {
  return store.bulk.undo(receipt, { inUse: async () => new Set(used) });
}

describe('adding', () => {
  it('stores records under their given stamps, unsent and indexed', async () => {
    const store = await imported();

    expect((await unsentOf(store)).map(entry => entry.updatedAt)).toEqual(
      [A, A, A, B, B].map(({ session }) => session.startedAt)
    );
    expect(await heaviest(store)).toBe(120);
    await expectTrueIndexes(store, ['a', 'b']);
  });

  it('surveys without writing', async () => {
    const { store, storage } = await openTestStore();
    const { writes } = storage.counts;

    expect(await store.bulk.survey(arrivalsFor(A, B))).toEqual({
      fresh: { sessions: 2, sets: 3 },
      deletedWorkouts: 0
    });
    expect(storage.counts.writes).toBe(writes);
  });

  it('leaves edits, deleted sets and deleted workouts as they are', async () => {
    const store = await imported();
    const longer = workoutNamed('b', [{}, {}], B.session);

    await editSet(store, 'a.0', { reps: 9 });
    await deleteSet(store, 'a.1');
    await store.workouts.remove('b');

    expect(await store.bulk.survey(arrivalsFor(A, longer))).toEqual({
      fresh: {},
      deletedWorkouts: 1
    });
    expect(await store.bulk.add(arrivalsFor(A, longer))).toEqual({});
    expect((await store.workouts.get('a')).sets).toMatchObject([{ reps: 9 }]);
    expect(await store.workouts.get('b')).toBeNull();
  });

  it('gives no record a stamp that the server would refuse', async () => {
    const store = await imported(
      arrivalsFor(
        workoutNamed('c', [{}], { startedAt: '2099-01-01T10:00:00.000Z' })
      )
    );

    for (const { updatedAt } of await unsentOf(store)) {
      expect(Date.parse(updatedAt)).toBeLessThan(Date.now());
    }

    expect((await undo(store)).removed).toEqual({ sessions: 1 });
  });

  it('lets a tick through between batches', async () => {
    const { store } = await openTestStore();
    const many = Array.from({ length: 200 }, (_, n) => workoutNamed(`m${n}`));
    const shares = [];
    let ticked;

    await store.workouts.create(started('live'));
    await store.bulk.add(arrivalsFor(...many), {
      onProgress(share) {
        shares.push(share);
        ticked ??= tick(store, 'live.0').then(() => shares.length);
      }
    });

    expect(await ticked).toBe(1);
    expect(shares).toEqual([0.2, 0.4, 0.6, 0.8, 1]);
  });
});

describe('undoing', () => {
  it('removes only what that import added', async () => {
    const store = await imported(arrivalsFor(A));
    const longer = workoutNamed('a', [{}, { weight: 110 }, { weight: 115 }]);

    await store.bulk.add(arrivalsFor(longer, B), { receipt: 'second' });
    expect(await findSet(store, 'a.2')).toMatchObject({ weight: 115 });
    await undo(store, 'second');

    expect(await store.workouts.get('a')).toEqual(A);
    expect(await store.workouts.get('b')).toBeNull();
    await expectTrueIndexes(store, ['a', 'b']);
  });

  it('keeps the whole of a workout that was edited since', async () => {
    const samples = [{ t: Date.parse(A.session.startedAt), bpm: 120 }];
    const [data] = packSamples('a', samples);
    const store = await imported([
      ...arrivalsFor(A, B),
      { ...DIP, resource: 'heart-rate-chunks', id: 'beats', data }
    ]);

    await editSet(store, 'a.0', { reps: 9 });

    expect(await undo(store)).toEqual({
      removed: { sessions: 1 },
      kept: { sessions: 1 }
    });
    expect((await store.workouts.get('a')).sets).toHaveLength(2);
    expect(await store.heartRate.samples('a')).toEqual(samples);
  });

  it('archives a new exercise unless it is in use, and a later import revives it', async () => {
    const [used, unused] = [await imported([DIP]), await imported([DIP])];

    await undo(used, 'first', [DIP.id]);
    await undo(unused);
    expect(used.customExercises()).toMatchObject([{ archived: false }]);
    expect(unused.customExercises()).toMatchObject([{ archived: true }]);

    await unused.bulk.add([DIP]);
    expect(unused.customExercises()).toMatchObject([{ archived: false }]);
  });

  it('lets the next import replace the undone sets', async () => {
    const store = await imported();
    const inPounds = workoutNamed('a', [{ weight: 45 }]);

    for (const receipt of ['first', 'second']) {
      await undo(store, receipt);
      expect(await store.history.months()).toEqual([]);
      await store.bulk.add(arrivalsFor(inPounds), { receipt: 'second' });
      expect(await store.workouts.get('a')).toEqual(inPounds);
    }
  });

  it('lets a backup, with its other stamps, bring back an undone workout but not a deleted one', async () => {
    const store = await imported();

    await store.workouts.remove('b');
    await undo(store);
    await store.bulk.add(
      arrivalsFor(A, B).map(each => ({ ...each, updatedAt: DIP.updatedAt }))
    );

    expect(await store.workouts.get('a')).toEqual(A);
    expect(await store.workouts.get('b')).toBeNull();
  });
});
