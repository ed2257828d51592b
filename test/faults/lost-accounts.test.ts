import { OPEN_CHUNK } from '@/db/heart-rate';
import { saveFirstBodyWeight } from '@/features/auth/first-run.repository';
import {
  bringBackLostLogs,
  findLostLogs
} from '@/features/auth/lost-logs.repository';
import {
  forgetSignIn,
  saveSignIn
} from '@/features/auth/saved-sign-in.repository';
import { createHttpApi } from '@/services/api/http-api';
import { settleRestore } from '@server/features/restore/restore.service';
import { purgeDeletedAccounts } from '@server/features/users/purge.service';
import { createLogger } from '@server/lib/logger';
import { createFakeStorage } from '@test/fakes/storage';
import { createFakeTokens } from '@test/fakes/tokens';
import { backUp } from '@test/faults/backup';
import { started, tick, workoutNamed } from '@test/mobile/db/support';
import { apiClient, PASSWORD } from '@test/support/api-client';
import { startDevice } from '@test/support/device';
import { FULL } from '@test/support/full-records';
import { lastCode } from '@test/support/mail';
import { startTestServer } from '@test/support/server';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

const password = PASSWORD;
const phones = {};
let server, held;

async function signUp(name: string, { confirmed = true } = {}) {
  const email = `${name}@example.com`;
  const { body } = await server.anonymous.post('/auth/signup', {
    email,
    password
  });
  const account = { ...apiClient(server.url, body.token), ...body };

  if (confirmed) {
    const code = lastCode(server, email);

    account.user = (await account.post('/auth/confirm', { code })).body;
  }

  return account;
}

async function signInOn(storage, { token, user }) {
  const services = { storage, tokens: createFakeTokens() };
  const http = createHttpApi(server.url);
  const api = { request: request => http.request({ ...request, token }) };
  const device = await startDevice(
    server.url,
    { token, user },
    { online: false, storage }
  );

  await saveSignIn(services, { token, user });

  return {
    ...device,
    offers: () => findLostLogs(services, api, user),
    bringBack: () => bringBackLostLogs(services, { ...device, api }, user),
    signOut: () => device.close().then(() => forgetSignIn(services, token))
  };
}

async function during(signingIn) {
  const device = await signingIn;

  onTestFinished(device.close);

  return device;
}

/** Resolves to the storage of a phone that has logged, synced and been signed out. */
async function phoneOf(account, thenOffline = async _store => {}) {
  const phone = await signInOn(createFakeStorage(), account);

  await phone.syncOnce();

  if (!(await phone.store.workouts.active())) {
    await phone.store.workouts.create(workoutNamed('kept', [{}, {}]));
    await phone.store.workouts.create(workoutNamed('deleted'));
    await phone.store.workouts.create(started('running'));
    await phone.syncOnce();
  }

  await thenOffline(phone.store);
  await phone.signOut();

  return phone.storage;
}

async function deleteAndPurge(account) {
  expect((await account.delete('/users/me', { password })).status).toBe(204);
  await purgeDeletedAccounts(server.context);
}

function contentsOf(store) {
  return Promise.all([
    ...['kept', 'deleted', 'running'].map(async id => {
      const workout = await store.workouts.get(id);

      return [workout?.session, new Set(workout?.sets)];
    }),
    store.heartRate.samples('running'),
    store.templates.list(),
    store.history.standings()
  ]);
}

beforeAll(async () => {
  server = await startTestServer({
    services: { logger: createLogger('silent') }
  });

  const early = await signUp('early');

  phones.early = await phoneOf(early);
  await deleteAndPurge(early);
  phones.newest = await phoneOf(await signUp('newest'));

  const restore = await backUp(server);
  const [maya, leaver] = [await signUp('maya'), await signUp('leaver')];

  phones.staleTablet = await phoneOf(maya);
  phones.maya = await phoneOf(maya, async store => {
    await tick(store, 'running.0');
    await store.workouts.remove('deleted');
    await store.templates.put('legs', FULL.templates);
    await saveFirstBodyWeight(store, '2026-03-01', 80);
    await store.local.set(OPEN_CHUNK, {
      ...FULL['heart-rate-chunks'],
      id: 'pulse',
      sessionId: 'running'
    });
    held = await contentsOf(store);
  });
  phones.shared = await phoneOf(await signUp('shared'));
  phones.full = await phoneOf(await signUp('full'));
  phones.leaver = await phoneOf(leaver);
  await deleteAndPurge(leaver);
  await restore();
  await settleRestore(server.context, [leaver.user.id]);

  return server.close;
}, 110_000);

test('a new account with the lost one’s address gets all that its devices hold', async () => {
  const maya = await signUp('maya');
  const [tablet, phone, fresh] = await Promise.all(
    [phones.staleTablet, phones.maya, createFakeStorage()].map(storage =>
      during(signInOn(storage, maya))
    )
  );
  const [lostId] = await phone.offers();

  await saveFirstBodyWeight(tablet.store, '2026-03-09', 81);

  for (const device of [tablet, phone]) {
    await device.syncOnce();
    await device.bringBack();
    await device.syncOnce();
    expect(await device.offers()).toEqual([]);
    expect(device.storage.diskOf(lostId).size).toBe(0);
  }

  for (const { store, sync, syncOnce } of [tablet, phone, fresh]) {
    await syncOnce();
    expect(sync.state()).toMatchObject({ unsent: 0, setAside: [] });
    expect(await contentsOf(store)).toEqual(held);
    expect(
      (await store.bodyStats.list()).map(({ weightKg }) => weightKg).sort()
    ).toEqual([80, 81]);
  }
});

test('a shared device gives the log to no other address, nor to an unconfirmed one', async () => {
  const flatmate = await during(
    signInOn(phones.shared, await signUp('flatmate'))
  );
  const impostor = await during(
    signInOn(phones.shared, await signUp('shared', { confirmed: false }))
  );

  expect(await flatmate.offers()).toEqual([]);
  await flatmate.bringBack();
  await expect(impostor.bringBack()).rejects.toMatchObject({
    problem: 'forbidden'
  });
  expect(await flatmate.store.workouts.ids()).toEqual([]);
  expect(await impostor.store.workouts.ids()).toEqual([]);
});

test('a device that fills up midway keeps the log for another try', async () => {
  const phone = await during(signInOn(phones.full, await signUp('full')));

  phone.storage.failAt(3);
  await expect(phone.bringBack()).rejects.toThrow('Could not save');
  phone.storage.mend();
  await phone.bringBack();

  expect(await phone.store.workouts.ids()).toHaveLength(3);
});

test.for([
  ['before the backup', 'early', () => {}],
  ['between the backup and the restore', 'leaver', () => {}],
  [
    'after the restore',
    'newest',
    async () => {
      const { body } = await server.anonymous.post('/auth/login', {
        email: 'newest@example.com',
        password
      });

      await deleteAndPurge(apiClient(server.url, body.token));
    }
  ],
  [
    'and made after the restore',
    'late',
    async () => {
      const late = await signUp('late');

      phones.late = await phoneOf(late);
      await deleteAndPurge(late);
    }
  ]
])('an account deleted %s is not offered', async ([, name, prepare]) => {
  await prepare();

  const phone = await during(signInOn(phones[name], await signUp(name)));

  expect(await phone.offers()).toEqual([]);
});
