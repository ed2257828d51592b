import {
  archiveQuery,
  currentExercises,
  saveExercise,
  setArchived
} from '@/features/library/library.repository';
import { templateSchema } from '@ironcue/domain/records/template';
import { anExercise, openTestStore } from '@test/mobile/db/support';
import { aWorkout } from '@test/support/records';
import { expect, it } from 'vitest';

const KEG = anExercise({ name: 'Keg Hoist' });

const USES = {
  'a finished workout': store =>
    store.workouts.create(aWorkout([{ exerciseId: 'keg' }])),
  'the active workout': store =>
    store.workouts.create(
      aWorkout([{ exerciseId: 'keg', completed: false }], { state: 'active' })
    ),
  'a template': store =>
    store.templates.put(
      'plan',
      templateSchema.parse({
        name: 'Plan',
        items: [{ exerciseId: 'keg', order: 0, targetSets: 3, targetReps: 5 }]
      })
    )
};

async function storeWithDeletedKeg() {
  const { store } = await openTestStore();

  await saveExercise(store, 'keg', KEG);
  await setArchived(store, 'keg', true);

  return store;
}

it('lists an unused deleted exercise nowhere, and frees its name', async () => {
  const store = await storeWithDeletedKeg();

  await saveExercise(store, 'second', KEG);

  expect(await archiveQuery.read(store)).toEqual([]);
  expect(
    currentExercises(store).all.filter(({ ownerId }) => ownerId)
  ).toMatchObject([{ id: 'second' }]);
});

it.each(Object.entries(USES))(
  'keeps a deleted exercise in the archive once %s uses it',
  async (_, addUse) => {
    const store = await storeWithDeletedKeg();

    await addUse(store);

    expect(await archiveQuery.read(store)).toMatchObject([
      { id: 'keg', name: 'Keg Hoist' }
    ]);
    await expect(saveExercise(store, 'second', KEG)).rejects.toMatchObject({
      problem: 'exercise_name_archived',
      field: 'name'
    });
  }
);

it('leaves an archived exercise archived when it is edited', async () => {
  const store = await storeWithDeletedKeg();

  await saveExercise(store, 'keg', { ...KEG, name: 'Barrel Hoist' });

  expect(currentExercises(store).get('keg')).toMatchObject({
    name: 'Barrel Hoist',
    archived: true
  });
});

it('gives the same bests after the tracking is changed and changed back', async () => {
  const { store } = await openTestStore();

  await saveExercise(store, 'keg', KEG);
  await USES['a finished workout'](store);

  const before = await store.history.standings();

  await saveExercise(store, 'keg', { ...KEG, tracking: 'assisted' });
  expect(await store.history.standings()).not.toEqual(before);

  await saveExercise(store, 'keg', KEG);
  expect(await store.history.standings()).toEqual(before);
});
