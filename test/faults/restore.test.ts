import { settleRestore } from '@server/features/restore/restore.service';
import { createLogger } from '@server/lib/logger';
import { afterRestore, backUp } from '@test/faults/backup';
import { signInOnDevice, soon } from '@test/faults/load';
import {
  deleteSet,
  editSession,
  editSet,
  started,
  tick,
  workoutNamed
} from '@test/mobile/db/support';
import { apiClient } from '@test/support/api-client';
import {
  assign,
  inDays,
  link,
  logWorkout,
  openInvite,
  saveTemplate
} from '@test/support/coaching';
import { befriend, feedOf } from '@test/support/friends';
import { FULL } from '@test/support/full-records';
import { openSocket } from '@test/support/live';
import { askForCode } from '@test/support/mail';
import { startTestServer } from '@test/support/server';
import { beforeAll, expect, test, vi } from 'vitest';

vi.setConfig({ testTimeout: 110_000 });

let server;

beforeAll(async () => {
  server = await startTestServer({
    services: { logger: createLogger('silent') }
  });

  return server.close;
});

function openDevice(account, storage?) {
  return signInOnDevice(server.url, account, { online: false, storage });
}

function logIn({ email, password }) {
  return server.anonymous.post('/auth/login', { email, password });
}

async function signInAgain(account) {
  return apiClient(server.url, (await logIn(account)).body.token);
}

async function resume(account, device) {
  await device.close();

  const again = await openDevice(account, device.storage);

  await again.syncOnce();
  expect(again.sync.state()).toMatchObject({ unsent: 0, setAside: [] });

  return again;
}

async function contentsOf({ store }) {
  const workouts = ['kept', 'deleted', 'running', 'later'].map(async id => {
    const workout = await store.workouts.get(id);

    return [
      workout?.session,
      new Set(workout?.sets),
      await store.heartRate.samples(id)
    ];
  });
  const lists = [
    store.exercises,
    store.templates,
    store.programmes,
    store.bodyStats
  ].map(({ list }) => list());

  return Promise.all([...workouts, ...lists]);
}

async function trainBefore({ store }) {
  await store.workouts.create(workoutNamed('kept', [{}, {}]));
  await store.workouts.create(workoutNamed('deleted'));
  await store.workouts.create(started('running'));
  await store.templates.put('legs', FULL.templates);
  await store.bodyStats.put('march', FULL['body-stats']);
}

async function trainAfter({ store }) {
  await editSet(store, 'kept.0', { weight: 140 });
  await deleteSet(store, 'kept.1');
  await store.workouts.remove('deleted');
  await tick(store, 'running.0');
  await editSession(store, 'running', {
    state: 'finished',
    endedAt: '2026-03-02T18:00:00.000Z'
  });
  await store.workouts.create(started('later'));
  await store.heartRate.put([
    { ...FULL['heart-rate-chunks'], id: 'pulse', sessionId: 'running' }
  ]);
  await store.templates.put('legs', { ...FULL.templates, name: 'Lower' });
  await store.bodyStats.remove('march');
  await store.exercises.put('own', FULL.exercises);
  await store.programmes.put('block', FULL.programmes);
}

test.each([
  ['only after the command', false],
  ['before the command too', true]
])('devices that sync %s bring back all that they hold', async (_, early) => {
  const account = await server.createAccount();
  const phone = await openDevice(account);
  const staleTablet = await openDevice(account);

  await trainBefore(phone);
  await phone.syncOnce();
  await staleTablet.syncOnce();
  await editSet(staleTablet.store, 'kept.0', { weight: 120 });

  const restore = await backUp(server);

  await trainAfter(phone);
  await phone.syncOnce();
  await tick(phone.store, 'later.0');

  const held = await contentsOf(phone);

  await restore();

  if (early) {
    // Enough to carry the counter past the phone's cursor.
    await logWorkout(account, Array(30).fill({}));
    await staleTablet.syncOnce();
    await phone.syncOnce();
  }

  await settleRestore(server.context, []);
  await phone.syncOnce();
  expect(phone.signOuts()).toBe(1);

  const tablet = await resume(account, staleTablet);

  for (const device of [
    await resume(account, phone),
    tablet,
    await openDevice(account)
  ]) {
    await device.syncOnce();
    expect(await contentsOf(device)).toEqual(held);
  }
});

test('a running server keeps no totals from before the restore', async () => {
  const account = await server.createAccount();
  const bests = async () =>
    JSON.stringify((await account.get('/personal-bests')).body);

  await logWorkout(account);

  const restore = await backUp(server);

  await logWorkout(account, [{ exerciseId: 'deadlift' }]);
  expect(await bests()).toContain('deadlift');
  await restore();
  await logWorkout(account, [{}, {}, {}]);

  expect(await bests()).toContain('squat');
  expect(await bests()).not.toContain('deadlift');
});

test('the command ends all access and sharing that the backup held', async () => {
  const sharing = { allowLive: true, shareHistory: true, shareBodyStats: true };
  const [client, trainer, friend, leaver] = await Promise.all(
    [{ shareByDefault: true }, { role: 'trainer' }, {}, {}].map(profile =>
      server.createAccount(profile)
    )
  );

  await link(trainer, client, sharing);
  await befriend(client, friend);
  await assign(trainer, client, {
    templateId: await saveTemplate(trainer),
    dueDate: inDays(3)
  });
  await logWorkout(client, [{}], { id: 'shared', shared: true });
  await logWorkout(client, [{}], {
    id: 'live',
    state: 'active',
    liveEnabled: true
  });
  expect(await feedOf(friend)).toHaveLength(1);

  const invite = await openInvite(trainer);
  const code = await askForCode(server, '/auth/reset', friend.email);
  const phone = await openDevice(client);

  await phone.syncOnce();
  await (
    await backUp(server)
  )();

  const { socket } = await openSocket(server.url, trainer);

  expect(await afterRestore(server, leaver.user.id)).toMatchObject({
    deleted: 1
  });
  await soon(() => socket.connected).toBe(false);
  expect((await trainer.get('/users/me')).status).toBe(401);
  expect((await logIn(leaver)).status).toBe(401);
  expect(
    await server.anonymous.post('/auth/reset/confirm', {
      email: friend.email,
      code,
      password: 'another password'
    })
  ).toMatchObject({ body: { error: { code: 'wrong_code' } } });

  const { store } = await resume(client, phone);
  const [asClient, asTrainer, asFriend] = await Promise.all(
    [client, trainer, friend].map(signInAgain)
  );

  for (const id of ['shared', 'live']) {
    const off = { shared: false, liveEnabled: false };

    expect((await store.workouts.get(id)).session).toMatchObject(off);
    expect((await asClient.get(`/sessions/${id}`)).body).toMatchObject(off);
  }

  for (const path of ['/clients', '/notifications']) {
    expect((await asTrainer.get(path)).body.items).toEqual([]);
  }

  for (const path of ['/friendships', '/feed-items']) {
    expect((await asClient.get(path)).body.items).toEqual([]);
  }

  expect((await asFriend.get(`/invite-codes/${invite}`)).status).toBe(404);
  expect((await asClient.get('/assignments')).body.items).toHaveLength(1);
  expect((await asClient.get('/users/me')).body).toMatchObject({
    role: 'lifter',
    allowLive: false,
    shareHistory: false,
    shareBodyStats: false,
    shareByDefault: false
  });
});
