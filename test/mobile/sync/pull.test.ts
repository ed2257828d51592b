import { workoutKey } from '@/db/bundle';
import {
  findSet,
  listenTo,
  started,
  tick,
  workoutNamed
} from '@test/mobile/db/support';
import { expectTrueIndexes } from '@test/mobile/db/true-indexes';
import { syncInTurn, withServer } from '@test/mobile/sync/support';
import { pushAll } from '@test/support/api-client';
import { changeOf, changesOf } from '@test/support/records';
import { expect, it } from 'vitest';

const signUp = withServer();

it('takes sets pages before their sessions, tells once a page, and lets a tick go between pages', async () => {
  const { account, phone } = await signUp();
  const ids = Array.from({ length: 60 }, (_, n) => `old${n}`);
  const changes = ids.flatMap(id =>
    changesOf(workoutNamed(id, Array(20).fill({})))
  );

  await phone.store.workouts.create(started('w'));
  await phone.syncOnce();

  for (const wanted of ['sets', 'sessions']) {
    await pushAll(
      account,
      changes.filter(({ resource }) => resource === wanted)
    );
  }

  const heard = listenTo(phone.store);

  phone.requests.length = 0;
  phone.intercept(async (request, send) => {
    phone.intercept();
    await tick(phone.store, 'w.0');

    return send(request);
  });
  await phone.syncOnce();

  expect(phone.requests.slice(0, 3).map(({ path }) => path)).toEqual([
    '/sync/pull',
    '/sync/push',
    '/sync/pull'
  ]);
  expect(heard.filter(topics => !topics.includes('outbox'))).toHaveLength(2);
  expect(await phone.store.history.month('2026-03')).toHaveLength(60);
  await expectTrueIndexes(phone.store, ids);
});

it.each(['changed', 'connect'] as const)(
  'pulls when the socket says %s',
  async event => {
    const { account, phone } = await signUp();

    phone.network.setOnline(true);
    await phone.sync.syncNow();
    await pushAll(account, changesOf(workoutNamed('w')));
    phone.realtime.emit(event);

    await expect
      .poll(() => findSet(phone.store, 'w.0'), { timeout: 15_000 })
      .toBeDefined();
  }
);

it('skips a resource that only a newer release knows', async () => {
  const { account, phone } = await signUp();

  await pushAll(account, changesOf(workoutNamed('w')));
  phone.intercept(async (request, send) => {
    const reply = await send(request);

    return {
      ...reply,
      changes: [changeOf('constructor', { id: 'x' }), ...reply.changes]
    };
  });
  await phone.syncOnce();

  expect(await findSet(phone.store, 'w.0')).toBeDefined();
  expect(phone.sync.state().lastSyncedAt).not.toBeNull();
});

it('fetches a damaged workout again, and reports the damage', async () => {
  const { account, phone, newDevice } = await signUp();

  await phone.store.workouts.create(workoutNamed('w'));
  await phone.syncOnce();
  await phone.close();
  phone.storage.diskOf(account.user.id).set(workoutKey('w'), '\0\0');

  const again = await newDevice({ storage: phone.storage, online: true });

  await expect
    .poll(() => findSet(again.store, 'w.0'), { timeout: 15_000 })
    .toBeDefined();
  await expect
    .poll(again.sync.state, { timeout: 15_000 })
    .toMatchObject({ phase: 'idle', unreadable: 1 });
  await expectTrueIndexes(again.store, ['w']);
});

it('loses nothing to a kill between any two writes of a push and a pull', async () => {
  for (let nth = 1, killed = true; killed; nth++) {
    const { phone, tablet, newDevice } = await signUp();
    const { storage } = phone;

    await tablet.store.workouts.create(workoutNamed('theirs'));
    await tablet.syncOnce();
    await phone.store.workouts.create(workoutNamed('mine'));

    const fatalWrite = storage.counts.writes + nth;

    storage.dieAt(nth);
    await phone.syncOnce();
    await phone.close();
    killed = storage.counts.writes >= fatalWrite;
    storage.restart();

    const again = await newDevice({ storage });

    await syncInTurn(again, tablet);
    expect(again.sync.state().unsent).toBe(0);
    expect(await findSet(again.store, 'theirs.0')).toBeDefined();
    expect(await findSet(tablet.store, 'mine.0')).toBeDefined();
    await expectTrueIndexes(again.store, ['mine', 'theirs']);
  }
});
