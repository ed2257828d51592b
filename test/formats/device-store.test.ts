import { FORMAT } from '@/db/values';
import { readWhole } from '@dev/fixtures/device-store';
import { builtInExercises } from '@ironcue/domain/catalogue/catalogue';
import { RESOURCES } from '@ironcue/domain/sync/resources';
import { SERVER_RESOURCES } from '@ironcue/domain/sync/server-resources';
import { createFakeStorage } from '@test/fakes/storage';
import { fixturesOf } from '@test/formats/support';
import {
  openTestStore,
  unsentOf,
  USER,
  workoutNamed
} from '@test/mobile/db/support';
import { expectTrueIndexes } from '@test/mobile/db/true-indexes';
import { expect, onTestFinished, test } from 'vitest';

const fixtures = fixturesOf('device-store');

test('the fixture of today’s format has every kind of key', () => {
  const keys = Object.keys(fixtures.get(`device-store-${FORMAT}.json`).disk);
  const kinds = [
    ...RESOURCES.filter(name => name !== 'sets').map(name => `records/${name}`),
    ...SERVER_RESOURCES.map(name => `received/${name}`),
    ...['receipts', 'unsent', 'index', 'notes', 'sync', 'local', 'unreadable']
  ];

  expect(
    kinds.filter(kind => !keys.some(key => key.startsWith(`${kind}/`)))
  ).toEqual([]);
});

test.each([...fixtures])('%s opens whole', async (_, { disk, contents }) => {
  const storage = createFakeStorage();

  Object.entries(disk).forEach(([key, text]) =>
    storage.diskOf(USER).set(key, text)
  );

  const { store } = await openTestStore(storage);

  expect(await readWhole(store)).toMatchObject(contents);
  expect(contents).toMatchObject({
    activeId: 'running',
    sync: { setAside: [{ id: 'squat' }] }
  });
  expect((await unsentOf(store)).map(({ id }) => id)).toEqual([
    'running.0',
    'imported',
    'imported.0'
  ]);
  await expectTrueIndexes(store, await store.workouts.ids());
  expect(
    await store.bulk.undo('import', { inUse: async () => new Set() })
  ).toMatchObject({ removed: { sessions: 1 } });
});

test('a release that changes how a built-in exercise scores rebuilds its indexes, wherever the disk fills up', async () => {
  const squat = builtInExercises.find(({ id }) => id === 'squat');
  const { tracking } = squat;

  onTestFinished(() => void (squat.tracking = tracking));

  for (let nth = 1; nth <= 8; nth++) {
    squat.tracking = tracking;

    const { store, storage } = await openTestStore();

    await store.workouts.create(workoutNamed('w', [{}, { weight: 60 }]));

    const before = await store.history.standings();

    squat.tracking = 'assisted';
    storage.restart();
    storage.failAt(nth);

    const whileFull = await openTestStore({ ...storage, restart() {} });

    expect(await whileFull.store.history.standings()).not.toEqual(before);
    await expectTrueIndexes(whileFull.store, ['w']);
    await expectTrueIndexes((await openTestStore(storage)).store, ['w']);
  }
});
