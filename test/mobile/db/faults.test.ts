import { workoutKey } from '@/db/bundle';
import { standingsTableOf } from '@/db/history/standings';
import { StorageFailure } from '@/services/storage/storage-failure';
import {
  anExercise,
  editSession,
  editSet,
  heaviest,
  openTestStore,
  started,
  tick,
  unsentOf,
  USER,
  workoutNamed
} from '@test/mobile/db/support';
import { expectTrueIndexes } from '@test/mobile/db/true-indexes';
import { describe, expect, it } from 'vitest';

const IDS = ['old', 'w'];
const STEPS = [
  store =>
    store.workouts.create(workoutNamed('old', [{}, { exerciseId: 'dip' }])),
  store => store.workouts.create(started('w')),
  store => tick(store, 'w.0'),
  store => editSession(store, 'w', { state: 'finished' }),
  store => editSet(store, 'w.0', { weight: 140 }),
  store => store.exercises.put('dip', anExercise({ tracking: 'assisted' })),
  store =>
    editSession(store, 'old', {
      startedAt: '2025-01-05T10:00:00.000Z',
      localDate: '2025-01-05'
    }),
  store => store.workouts.remove('w')
];

const stoppedClock = { now: () => new Date('2026-03-02T18:00:00.000Z') };

async function contentsOf(store) {
  return {
    workouts: await Promise.all(IDS.map(store.workouts.get)),
    active: await store.workouts.active(),
    exercises: store.customExercises(),
    unsent: new Set(await unsentOf(store))
  };
}

/** Strikes each write of the steps in turn. `check` gets what the resolved steps should leave. */
async function atEveryWrite(strike, check) {
  const healthy = await openTestStore(undefined, stoppedClock);
  const expected = [await contentsOf(healthy.store)];

  for (const step of STEPS) {
    await step(healthy.store);
    expected.push(await contentsOf(healthy.store));
  }

  expect(healthy.storage.counts.writes).toBeGreaterThan(STEPS.length);

  for (let nth = 1; nth <= healthy.storage.counts.writes; nth++) {
    const opened = await openTestStore(undefined, stoppedClock);
    let resolved = 0;

    strike(opened.storage, nth);

    try {
      for (const step of STEPS) {
        await step(opened.store);
        resolved += 1;
      }
    } catch (error) {
      expect(error).toBeInstanceOf(StorageFailure);
    }

    await check(opened, expected[resolved]);
  }
}

async function expectWhole({ store }, contents) {
  expect(await contentsOf(store)).toEqual(contents);
  await expectTrueIndexes(store, IDS);
}

describe('a kill between any two writes', () => {
  it('loses no resolved write or unsent mark, and the indexes repair themselves', async () => {
    await atEveryWrite(
      (storage, nth) => storage.dieAt(nth),
      async ({ storage }, contents) =>
        expectWhole(await openTestStore(storage), contents)
    );
  });

  it.each([1, 2, 3, 4])(
    'is survived again at write %i of the repair',
    async again => {
      await atEveryWrite(
        (storage, nth) => storage.dieAt(nth),
        async ({ storage }, contents) => {
          storage.restart();
          storage.dieAt(again);
          await openTestStore({ ...storage, restart() {} }).catch(() => {});
          await expectWhole(await openTestStore(storage), contents);
        }
      );
    }
  );
});

it.each([
  ['a full disk', Infinity],
  ['one failed write', 1]
])('after %s, shows exactly the writes that resolved', async (_, times) => {
  await atEveryWrite(
    (storage, nth) => storage.failAt(nth, times),
    async (opened, contents) => {
      await expectWhole(opened, contents);
      await expectWhole(await openTestStore(opened.storage), contents);
    }
  );
});

describe('a value that cannot be read', () => {
  async function reopenWith(key: string, text: string) {
    const { store, storage } = await openTestStore();
    const disk = storage.diskOf(USER);

    await store.workouts.create(workoutNamed('old'));
    await store.workouts.create(started('w'));
    expect(disk.has(key)).toBe(true);
    disk.set(key, text);

    return { ...(await openTestStore(storage)), disk };
  }

  it('is refused and left alone if a newer release wrote it', async () => {
    const text = '{"format":2,"value":{}}';
    const { store, disk } = await reopenWith(workoutKey('old'), text);

    await expect(store.workouts.get('old')).rejects.toThrow(StorageFailure);
    await expect(store.workouts.remove('old')).rejects.toThrow('newer');
    expect(disk.get(workoutKey('old'))).toBe(text);
    expect(await unsentOf(store)).toHaveLength(3);
  });

  it('is kept under another key before its own is used again', async () => {
    const { store, disk } = await reopenWith(
      workoutKey('old'),
      '{"format":1,"val'
    );

    await store.workouts.create(workoutNamed('old', [{ weight: 60 }]));

    expect([...disk.values()].map(text => JSON.parse(text).value)).toContain(
      '{"format":1,"val'
    );
    await expect.poll(() => store.replica.countUnreadable()).toBe(1);
  });

  it.each([`index/${standingsTableOf('squat')}`, 'notes/active'])(
    'is rebuilt from the records if it is %s',
    async key => {
      const { store } = await reopenWith(key, 'garbage');

      await expect.poll(() => heaviest(store)).toBe(100);
      await expect
        .poll(() => store.workouts.active())
        .toMatchObject({ session: { id: 'w' } });
      expect(await store.replica.countUnreadable()).toBe(0);
    }
  );
});
