import { LAST_IMPORT, readSwitch } from '@/features/health/health.repository';
import {
  importFromHealth,
  saveToHealth,
  switchOn
} from '@/features/health/health.service';
import { achievementsQuery } from '@/features/progress/progress.repository';
import { QuotaExceeded } from '@/services/health/health-store';
import { editSession, workoutNamed } from '@test/mobile/db/support';
import {
  at,
  DAY,
  finish,
  phoneWith,
  reopen,
  run,
  sessionsOf,
  span,
  storeOf,
  train,
  WHOLE
} from '@test/mobile/features/health/support';
import { syncInTurn, withServer } from '@test/mobile/sync/support';
import { link } from '@test/support/coaching';
import { befriend, feedOf } from '@test/support/friends';
import { expect, it } from 'vitest';

const signUp = withServer();

it('imports every page, with heart rate, as unshared external workouts', async () => {
  const runs = Array.from({ length: 45 }, (_, day) => run(day + 1));
  const phone = await phoneWith(storeOf(runs, { pageSize: 10 }));

  expect(await importFromHealth(phone)).toBe(45);
  expect(await sessionsOf(phone)).toMatchObject(
    runs.reverse().map(({ startedAt, endedAt }) => ({
      startedAt,
      endedAt,
      name: 'Running',
      origin: 'external',
      shared: false,
      hrAvg: 142,
      hrMax: 170
    }))
  );
});

it('then asks only for what is new, however long ago that took place', async () => {
  const phone = await phoneWith(storeOf([run(3), run(4)]));

  await importFromHealth(phone);
  phone.health.record(run(400));
  phone.health.state.setState({ calls: 0 });
  expect(await importFromHealth(await reopen(phone))).toBe(1);
  expect(phone.health.state.getState().calls).toBe(2);
});

it('leaves out its own writes and a watch’s recording of a logged workout', async () => {
  const phone = await phoneWith(
    storeOf([span(3, 52), span(45, 80), run(9, { own: true })])
  );

  await train(phone);
  await finish(phone);
  await saveToHealth(phone);
  await importFromHealth(phone);
  expect(await sessionsOf(phone)).toMatchObject([{ id: 'legs' }, span(45, 80)]);
});

it('leaves out a recording that a watch ended before Finish was tapped', async () => {
  const phone = await phoneWith(storeOf([span(3, 48), run(1)]));

  await train(phone);
  phone.clock.set(at(49));
  expect(await importFromHealth(phone, WHOLE)).toBe(1);
});

it('leaves out a recording of what another device has just logged', async () => {
  const { tablet, ...lifter } = await signUp();
  const phone = {
    ...lifter.phone,
    sync: { syncNow: lifter.phone.syncOnce },
    health: storeOf([run(9)])
  };

  await switchOn(phone, 'read');
  await importFromHealth(phone);
  await train(tablet);
  await finish(tablet);
  await tablet.syncOnce();
  phone.health.record(span(3, 52));
  expect(await importFromHealth(phone)).toBe(0);
});

it('counts an import for nothing and shows it to nobody, even with sets and shared', async () => {
  const { server, account, ...lifter } = await signUp();
  const phone = { ...lifter.phone, health: storeOf([run(1)]) };
  const { store } = phone;
  const trainer = await server.createAccount({ role: 'trainer' });
  const friend = await server.createAccount();
  const query = `?userId=${account.user.id}`;

  async function seen() {
    const listed = async (by, path) => (await by.get(path + query)).body.items;

    await phone.syncOnce();

    return [
      [...(await store.history.standings())],
      (await achievementsQuery.read(store)).filter(one => one.unlockedBy),
      await listed(account, '/personal-bests'),
      await listed(account, '/achievements'),
      await listed(trainer, '/sessions'),
      await listed(trainer, '/sets'),
      await feedOf(friend)
    ].map(({ length }) => length > 0);
  }

  await link(trainer, account, { shareHistory: true });
  await befriend(account, friend);
  await switchOn(phone, 'read');
  await importFromHealth(phone);

  const [{ id }] = await sessionsOf(phone);

  await store.workouts.update(id, ({ session }) => ({
    session: { ...session, shared: true },
    sets: workoutNamed(id).sets
  }));
  expect(await seen()).toEqual(Array(7).fill(false));
  await editSession(store, id, { origin: 'logged' });
  expect(await seen()).toEqual(Array(7).fill(true));
});

it('makes one of two apps’ recordings, and neither returns once it is deleted', async () => {
  const phone = await phoneWith(storeOf([span(-89, -51), span(-90, -50)]));

  expect(await importFromHealth(phone)).toBe(1);
  await phone.store.workouts.remove((await sessionsOf(phone))[0].id);
  phone.health.record(span(-91, -50));
  expect(await importFromHealth(phone, WHOLE)).toBe(0);
});

it('makes one on two devices, and keeps what was edited or deleted meanwhile', async () => {
  const lifter = await signUp();
  const [phone, tablet] = [lifter.phone, lifter.tablet].map(device => ({
    ...device,
    health: storeOf([run(3), run(2), run(1)])
  }));

  await switchOn(phone, 'read');
  await importFromHealth(phone);

  const [deleted, edited] = await sessionsOf(phone);

  await phone.store.workouts.remove(deleted.id);
  await editSession(phone.store, edited.id, {
    name: 'Parkrun',
    ...span(-2.2 * DAY, -2.1 * DAY)
  });
  await phone.syncOnce();
  await switchOn(tablet, 'read');
  expect(await importFromHealth(tablet)).toBe(3);
  await syncInTurn(tablet, phone);

  for (const device of [phone, tablet]) {
    expect(await importFromHealth(device, WHOLE)).toBe(0);
    expect(await sessionsOf(device)).toMatchObject([
      { name: 'Parkrun' },
      { name: 'Running' }
    ]);
    expect(device.sync.state()).toMatchObject({ unsent: 0, setAside: [] });
  }
});

it('waits longer after each spent quota, and goes on where it was', async () => {
  const error = new QuotaExceeded();
  const health = storeOf([run(3), run(4), run(5)], {
    fault: { error, after: 3 }
  });
  const first = await phoneWith(health);

  expect(await importFromHealth(first)).toBeNull();
  expect(await sessionsOf(first)).toHaveLength(2);

  const phone = await reopen(first);

  async function callsAfter(minutes: number) {
    health.state.setState({ calls: 0 });
    phone.clock.advance(minutes * 60_000);
    await importFromHealth(phone, WHOLE);

    return health.state.getState().calls;
  }

  expect([await callsAfter(14), await callsAfter(2)]).toEqual([0, 1]);
  health.state.setState({ fault: null });
  expect([await callsAfter(29), await callsAfter(2)]).toEqual([0, 2]);
  expect(await sessionsOf(phone)).toHaveLength(3);
  expect((await readSwitch(phone.store, 'read')).trouble).toBeNull();
});

it('reads nothing while denied, and no heart rate unless allowed', async () => {
  const health = storeOf([run(1)]);

  health.allow('read', 'nothing');

  const phone = await phoneWith(health);

  expect(await importFromHealth(phone)).toBeNull();
  expect(health.state.getState().calls).toBe(0);
  health.allow('read', 'workouts');
  await switchOn(phone, 'read');
  await importFromHealth(phone);
  expect(await sessionsOf(phone)).toMatchObject([{ hrAvg: null, hrMax: null }]);
});

it('finds what Apple Health hid, once reading is allowed', async () => {
  const health = storeOf([run(1)], { kind: 'appleHealth' });

  health.allow('read', 'nothing');

  const phone = await phoneWith(health);

  expect(await importFromHealth(phone)).toBe(0);
  expect((await phone.store.local.get(LAST_IMPORT)).found).toBe(false);
  health.allow('read', 'all');
  expect(await importFromHealth(phone)).toBe(1);
});
