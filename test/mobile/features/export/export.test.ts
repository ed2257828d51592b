import { prepareExport } from '@/features/export/export.repository';
import { Unreachable } from '@/services/api/api';
import { createHttpApi } from '@/services/api/http-api';
import { packSamples } from '@ironcue/domain/heart-rate/chunk';
import { joined } from '@test/fakes/files';
import { pushAll } from '@test/support/api-client';
import { arrivalsOf, restored } from '@test/support/backups';
import { startDevice } from '@test/support/device';
import { FULL } from '@test/support/full-records';
import { aWorkout, changeOf, changesOf } from '@test/support/records';
import { at, createLifter, it } from '@test/support/sync';
import { expect, onTestFinished } from 'vitest';

async function deviceOf(server, account) {
  const device = await startDevice(server.url, account, { online: false });
  const http = createHttpApi(server.url);
  const api = {
    request: request =>
      device.network.isOnline()
        ? http.request({ ...request, token: account.token })
        : Promise.reject(new Unreachable('Offline.'))
  };

  onTestFinished(device.close);

  return {
    ...device,
    async export(format) {
      const progress = [];
      const { file, ...outcome } = await prepareExport(format, {
        store: device.store,
        api,
        user: account.user,
        now: new Date(),
        onProgress: share => progress.push(share)
      });

      return { ...outcome, progress, text: await joined(file.content) };
    }
  };
}

async function train(account) {
  const [chunk] = packSamples('legs', [{ t: Date.parse(at(1)), bpm: 120 }]);

  await pushAll(account, [
    changeOf('templates', { ...FULL.templates, id: 'template' }),
    ...changesOf(aWorkout([{ id: 'set' }], { id: 'legs' })),
    ...changesOf(
      aWorkout([{ weight: 300 }], { origin: 'external', startedAt: at(90) })
    ),
    changeOf('heart-rate-chunks', { id: 'chunk', ...chunk })
  ]);
}

it('gives the same JSON on a synced device as on the server', async ({
  server,
  lifter
}) => {
  const device = await deviceOf(server, lifter);

  await train(lifter);
  device.network.setOnline(true);
  await device.sync.syncNow();

  const { text, progress, ...outcome } = await device.export('json');

  expect(JSON.parse(text)).toEqual({
    ...(await lifter.get('/users/me/export')).body,
    exportedAt: expect.any(String)
  });
  expect(outcome).toEqual({ workouts: 2, trainingOnly: false });
  expect(progress).toEqual(progress.toSorted());
  expect(progress.at(-1)).toBe(1);
});

it('exports offline, with what is unsent or was set aside', async ({
  server,
  lifter
}) => {
  const device = await deviceOf(server, lifter);

  await device.store.exercises.put('deadlift', FULL.exercises);
  await device.syncOnce();
  await device.store.workouts.create(aWorkout([{ id: 'unsent' }]));

  const json = await device.export('json');

  expect(device.sync.state().setAside).toHaveLength(1);
  expect(json.trainingOnly).toBe(true);
  expect(JSON.parse(json.text)).toMatchObject({
    exercises: [{ id: 'deadlift' }],
    sets: [{ id: 'unsent' }]
  });
  expect((await device.export('csv')).text).toContain('"unsent"');
});

it('restores on another account’s device once, and keeps an edit', async ({
  server,
  lifter
}) => {
  const device = await deviceOf(server, await createLifter(server));
  const { bulk, workouts, history, heartRate } = device.store;

  await train(lifter);

  const { body } = await lifter.get('/users/me/export');
  const arrivals = arrivalsOf(await restored(JSON.stringify(body)));

  await bulk.add(arrivals);
  await workouts.update('legs', ({ session, sets }) => ({
    session,
    sets: [{ ...sets[0], weight: 110 }]
  }));
  await device.syncOnce();

  expect(await bulk.add(arrivals)).toEqual({});
  expect(device.sync.state()).toMatchObject({ unsent: 0, setAside: [] });
  expect(await heartRate.samples('legs')).toMatchObject([{ bpm: 120 }]);
  expect((await history.standings()).get('squat').bests.maxWeight.value).toBe(
    110
  );
});
