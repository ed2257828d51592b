import { recordsSetQuery } from '@/features/summary/summary.repository';
import { openTestStore, workoutNamed } from '@test/mobile/db/support';
import { expect, it } from 'vitest';

/** The records that each of these sets made, two to a year, once all are stored. */
async function changesBy(sets: object[]) {
  const { store } = await openTestStore();

  for (const [day, set] of sets.entries()) {
    await store.workouts.create(
      workoutNamed(`day${day}`, [set], {
        startedAt: `202${day >> 1}-03-1${day}T17:00:00.000Z`
      })
    );
  }

  const records = await Promise.all(
    sets.map((_, day) => recordsSetQuery(`day${day}`).read(store))
  );

  return records.map(list =>
    Object.fromEntries(list.map(({ kind, change }) => [kind, change]))
  );
}

it('measures each session against what stood before it, not what came later', async () => {
  expect(
    await changesBy([
      {},
      { weight: 106 },
      { weight: 106 },
      { weight: 60, reps: 8 },
      { weight: 112 },
      {}
    ])
  ).toEqual([
    { maxWeight: null, est1RM: null, maxReps: null },
    { maxWeight: 6, est1RM: expect.closeTo(7) },
    {},
    { maxReps: 3 },
    { maxWeight: 6, est1RM: expect.closeTo(7) },
    {}
  ]);
});

it('takes no record from a warm-up or a failed attempt', async () => {
  const [, ...later] = await changesBy([
    {},
    { weight: 200, kind: 'warmup' },
    { weight: 200, reps: 0 }
  ]);

  expect(later).toEqual([{}, {}]);
});
