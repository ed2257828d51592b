import { StorageFailure } from '@/services/storage/storage-failure';
import { openTestStore, unsentOf, workoutNamed } from '@test/mobile/db/support';
import { expectTrueIndexes } from '@test/mobile/db/true-indexes';
import { arrivalsFor } from '@test/support/training-logs';
import { describe, expect, it } from 'vitest';

// The first fills a batch by itself.
const WORKOUTS = [
  workoutNamed('a', Array(600).fill({})),
  workoutNamed('b', [{}, { exerciseId: 'deadlift' }]),
  workoutNamed('c', [{}], { startedAt: '2025-01-05T10:00:00.000Z' })
];
const IDS = ['a', 'b', 'c'];

const add = store => store.bulk.add(arrivalsFor(...WORKOUTS), { receipt: 'r' });
const undo = store => store.bulk.undo('r', { inUse: async () => new Set() });
const held = store => Promise.all(IDS.map(store.workouts.get));

describe.each([
  ['a kill', 'dieAt'],
  ['a full device', 'failAt']
])('%s at each write', (_, strike) => {
  async function atEveryWrite(prepare, work, check) {
    for (let nth = 1, struck = true; struck; nth++) {
      const { store, storage } = await openTestStore();

      await prepare(store);

      const before = storage.counts.writes;

      storage[strike](nth);
      await work(store).catch(error =>
        expect(error).toBeInstanceOf(StorageFailure)
      );
      struck = storage.counts.writes - before >= nth;

      const reopened = (await openTestStore(storage)).store;

      await expectTrueIndexes(reopened, IDS);
      await check(reopened);
    }
  }

  const nothing = () => {};

  async function expectUndoToClear(store) {
    await undo(store);
    expect(await held(store)).toEqual([null, null, null]);
  }

  it('leaves whole workouts, and importing again completes it', () =>
    atEveryWrite(nothing, add, async store => {
      expect(WORKOUTS).toEqual(
        expect.arrayContaining((await held(store)).filter(Boolean))
      );
      await add(store);
      expect(await held(store)).toEqual(WORKOUTS);
      expect(await unsentOf(store)).toHaveLength(606);
      await expectUndoToClear(store);
    }));

  it('leaves nothing that the undo misses', () =>
    atEveryWrite(nothing, add, expectUndoToClear));

  it('leaves an undo that can be finished', () =>
    atEveryWrite(add, undo, expectUndoToClear));
});
