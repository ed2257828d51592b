import { anEdit, applyEdit, WORKOUT_IDS } from '@test/mobile/db/edits';
import {
  anExercise,
  deleteSet,
  editSession,
  editSet,
  heaviest,
  openTestStore,
  workoutNamed
} from '@test/mobile/db/support';
import { expectTrueIndexes } from '@test/mobile/db/true-indexes';
import { array, assert, asyncProperty } from 'fast-check';
import { expect, it } from 'vitest';

it('follows an edited set, and brings the earlier best back when it is deleted', async () => {
  const { store } = await openTestStore();

  await store.workouts.create(
    workoutNamed('old', [{ weight: 90 }], {
      startedAt: '2024-05-01T10:00:00.000Z'
    })
  );
  await store.workouts.create(workoutNamed('new'));
  await editSet(store, 'new.0', { weight: 110 });
  expect(
    (await store.history.standings()).get('squat').bests.est1RM.value
  ).toBeCloseTo(128.3, 1);

  await deleteSet(store, 'new.0');
  expect(await heaviest(store)).toBe(90);
});

it('moves a workout to its new month and drops the empty one', async () => {
  const { store } = await openTestStore();

  await store.workouts.create(workoutNamed('w'));
  await editSession(store, 'w', {
    startedAt: '2025-12-31T10:00:00.000Z',
    localDate: '2025-12-31'
  });

  expect(await store.history.months()).toEqual(['2025-12']);
  expect(await store.history.month('2026-03')).toEqual([]);
  expect(await store.history.performances('squat')).toHaveLength(1);
});

it('scores sets again when their exercise arrives after them', async () => {
  const { store, heard } = await openTestStore();

  await store.workouts.create(
    workoutNamed(
      'w',
      [20, 30].map(weight => ({ exerciseId: 'dip', weight }))
    )
  );
  expect(await heaviest(store, 'dip')).toBe(30);

  await store.exercises.put('dip', anExercise({ tracking: 'assisted' }));
  expect(await heaviest(store, 'dip')).toBe(20);
  expect(heard.at(-1)).toContain('history');
});

it('equals a recount after any run of edits, and after a restart', async () => {
  await assert(
    asyncProperty(
      array(anEdit, { maxLength: 30, size: 'max' }),
      async edits => {
        const { store, storage } = await openTestStore();

        for (const edit of edits) {
          await applyEdit(store, edit);
          await expectTrueIndexes(store, WORKOUT_IDS);
        }

        await expectTrueIndexes(
          (await openTestStore(storage)).store,
          WORKOUT_IDS
        );
      }
    ),
    { seed: 2027, numRuns: 200 }
  );
});
