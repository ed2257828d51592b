import { packSamples } from '@ironcue/domain/heart-rate/chunk';
import { dropOrphanedHeartRate } from '@server/features/heart-rate/heart-rate.service';
import { editSession, started, workoutNamed } from '@test/mobile/db/support';
import { pushesOf, syncInTurn, withServer } from '@test/mobile/sync/support';
import { pushAll } from '@test/support/api-client';
import { startCoachedWorkout } from '@test/support/live';
import { aWorkout, changeOf, changesOf } from '@test/support/records';
import { expect, it } from 'vitest';

const DAY_MS = 86_400_000;
const signUp = withServer();

function chunkOf(sessionId, index = 0) {
  const [chunk] = packSamples(sessionId, [
    { t: Date.UTC(2026, 2, 2, 10, 0, index), bpm: 120 }
  ]);

  return { id: `${sessionId}-${index}`, ...chunk };
}

async function listed(account, query = '') {
  const { body } = await account.get(`/heart-rate-chunks${query}`);

  return body.items.map(({ sessionId }) => sessionId);
}

it('sends sets first, in a request of their own', async () => {
  const { phone } = await signUp();

  await phone.store.heartRate.put([chunkOf('w')]);
  await phone.store.workouts.create(workoutNamed('w'));
  await phone.syncOnce();

  expect(
    pushesOf(phone).map(changes => changes.map(({ resource }) => resource))
  ).toEqual([['sessions', 'sets'], ['heart-rate-chunks']]);
});

it('gives a new device its workouts before any chunk, and resumes after a kill', async () => {
  const { phone, tablet, newDevice } = await signUp();
  let pages = 0;

  await phone.store.heartRate.put(
    Array.from({ length: 1200 }, (_, index) => chunkOf('w', index))
  );
  await phone.syncOnce();
  await phone.store.workouts.create(workoutNamed('w'));
  await phone.syncOnce();

  tablet.intercept(async (request, send) => {
    if (request.query.heartRate === 'only' && ++pages === 2) {
      tablet.network.setOnline(false);
    }

    return send(request);
  });
  await tablet.syncOnce();
  expect(await tablet.store.workouts.get('w')).not.toBeNull();
  expect(await tablet.store.heartRate.chunks('w')).toHaveLength(1000);
  await tablet.close();

  const reopened = await newDevice({ storage: tablet.storage });

  await reopened.syncOnce();
  await reopened.syncOnce();
  expect(await reopened.store.heartRate.samples('w')).toHaveLength(1200);
  expect(reopened.requests.every(({ query }) => query.cursor)).toBe(true);
  expect(reopened.requests.at(-1).query.heartRate).toBeUndefined();
});

it('drops a chunk that was deleted between its push and the first pull', async () => {
  const { phone, account } = await signUp();

  await phone.store.heartRate.put([chunkOf('w')]);
  phone.intercept(async (request, send) => {
    if (request.path === '/sync/pull') {
      const later = new Date(Date.now() + 30_000).toISOString();

      await account.delete(`/heart-rate-chunks/w-0?updatedAt=${later}`);
    }

    return send(request);
  });
  await phone.syncOnce();

  expect(await phone.store.heartRate.chunks('w')).toEqual([]);
});

it('hides chunks with their session, and deletes them after thirty days', async () => {
  const { server, account, phone, tablet } = await signUp();
  const ids = ['deleted', 'discarded', 'kept', 'undone'];
  const heldAfter = async days => {
    const now = () => new Date(Date.now() + days * DAY_MS);

    await dropOrphanedHeartRate({ ...server.context, clock: { now } });
    await tablet.syncOnce();

    return (await Promise.all(ids.map(tablet.store.heartRate.chunks)))
      .flat()
      .map(({ sessionId }) => sessionId);
  };

  await phone.store.heartRate.put(ids.map(id => chunkOf(id)));

  for (const id of ['deleted', 'undone']) {
    await phone.store.workouts.create(workoutNamed(id));
    await phone.store.workouts.remove(id);
  }

  for (const id of ['discarded', 'kept']) {
    await phone.store.workouts.create(started(id, { state: 'discarded' }));
  }

  await syncInTurn(phone, tablet);
  expect(await listed(account)).toEqual([]);
  expect(await heldAfter(29)).toEqual(ids);

  await phone.store.workouts.create(workoutNamed('undone'));
  await editSession(phone.store, 'kept', { state: 'finished' });
  await phone.syncOnce();
  expect(await heldAfter(31)).toEqual(['kept', 'undone']);
  expect(await listed(account)).toEqual(['kept', 'undone']);
});

it('shows a trainer the chunks of only the sessions that they may read', async () => {
  const { server, account: stranger } = await signUp();
  const { client, trainer } = await startCoachedWorkout(server.url, {});
  const startedAt = new Date().toISOString();
  const query = `?userId=${client.user.id}`;
  const sessions = {
    seen: {},
    external: { origin: 'external' },
    unconfirmed: { autoClosed: true }
  };

  await pushAll(
    client,
    Object.entries(sessions).flatMap(([id, fields]) => [
      ...changesOf(
        aWorkout([], { id, startedAt, endedAt: startedAt, ...fields })
      ),
      changeOf('heart-rate-chunks', chunkOf(id))
    ])
  );

  expect(await listed(client)).toHaveLength(3);
  expect(await listed(trainer, query)).toEqual(['seen']);
  expect(
    (await trainer.get(`/heart-rate-chunks/external-0${query}`)).status
  ).toBe(404);
  expect((await stranger.get(`/heart-rate-chunks${query}`)).status).toBe(404);
});
