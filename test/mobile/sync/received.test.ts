import { shiftDate } from '@ironcue/domain/dates';
import { listenTo } from '@test/mobile/db/support';
import { pushesOf, syncInTurn, withServer } from '@test/mobile/sync/support';
import {
  assign,
  inDays,
  link,
  logWorkout,
  saveTemplate
} from '@test/support/coaching';
import { aWorkout } from '@test/support/records';
import { expect, it } from 'vitest';

const signUp = withServer();

/** A client with one workout due today, which the phone has pulled. */
async function coached() {
  const lifter = await signUp();
  const trainer = await lifter.server.createAccount({ role: 'trainer' });

  await link(trainer, lifter.account);

  const [{ id }] = await assign(trainer, lifter.account, {
    templateId: await saveTemplate(trainer),
    dueDate: inDays(0)
  });

  await lifter.phone.syncOnce();

  return { ...lifter, trainer, id };
}

it('follows an assignment to another month, and drops it when cancelled', async () => {
  const { phone, trainer, id } = await coached();
  const { assignments } = phone.store;
  const heard = listenTo(phone.store);

  expect(await assignments.between(inDays(0), inDays(0))).toMatchObject([
    { id, workout: { name: 'Legs' } }
  ]);

  await trainer.patch(`/assignments/${id}`, { dueDate: inDays(70) });
  await phone.syncOnce();
  expect(await assignments.between(inDays(0), inDays(0))).toEqual([]);
  expect(await assignments.between(inDays(0))).toMatchObject([
    { dueDate: inDays(70) }
  ]);

  await trainer.delete(`/assignments/${id}`);
  await phone.syncOnce();
  expect(await assignments.get(id)).toBeNull();
  expect(heard).toEqual(Array(2).fill(['assignments', 'notifications']));
});

it('shows an assignment done, and open again, before the server hears of either', async () => {
  const { phone, account, id } = await coached();
  const { assignments, workouts } = phone.store;
  const heard = listenTo(phone.store);

  await workouts.create(aWorkout([{}], { id: 'w', assignmentId: id }));
  expect(await assignments.get(id)).toMatchObject({
    status: 'done',
    sessionId: 'w'
  });
  expect(heard.flat()).toContain('assignments');

  await phone.syncOnce();
  expect((await account.get(`/assignments/${id}`)).body.status).toBe('done');

  await workouts.remove('w');
  expect(await assignments.get(id)).toMatchObject({
    status: 'pending',
    sessionId: null
  });
});

it('holds comments and an inbox with its unread count', async () => {
  const { phone, account, trainer } = await coached();
  const { comments, notifications } = phone.store;

  await logWorkout(account, [{}], { id: 'w' });
  await trainer.post(`/sessions/w/comments?userId=${account.user.id}`, {
    text: 'Good'
  });
  await phone.syncOnce();

  const latest = await notifications.latest(1);

  expect(await comments.of('w')).toMatchObject([{ text: 'Good' }]);
  expect(latest).toMatchObject([{ event: { kind: 'comment' } }]);
  expect(await notifications.unread()).toBe(2);

  await account.post('/notifications/read', { ids: [latest[0].id] });
  await phone.syncOnce();
  expect(await notifications.unread()).toBe(1);
});

it('replaces them on a new epoch, and never pushes them', async () => {
  const { server, phone, account, id } = await coached();
  const run = text =>
    server.context.db.$client.query(`${text} where user_id = $1`, [
      account.user.id
    ]);

  await run('delete from assignments');
  await run('update sync_counters set epoch = default');
  await phone.syncOnce();

  expect(await phone.store.assignments.get(id)).toBeNull();
  expect(await phone.store.notifications.unread()).toBe(1);
  expect(pushesOf(phone)).toEqual([]);
});

it.each([1, 2, 3, 4, 5])(
  'keeps one copy of a moving assignment after a kill at write %d',
  async nth => {
    const { phone, newDevice, trainer, id } = await coached();

    await trainer.patch(`/assignments/${id}`, { dueDate: inDays(70) });
    phone.storage.dieAt(nth);
    await phone.syncOnce();
    phone.storage.restart();
    await trainer.patch(`/assignments/${id}`, { dueDate: inDays(140) });

    const again = await newDevice({ storage: phone.storage });

    await again.syncOnce();
    expect(
      await again.store.assignments.between(inDays(0), inDays(100))
    ).toEqual([]);
    expect(await again.store.assignments.between(inDays(100))).toMatchObject([
      { id }
    ]);
  }
);

it('reads as little at start with ten years of them as with none', async () => {
  const { phone, account, newDevice } = await coached();
  const { storage } = phone;
  const { changes } = (await account.get('/sync/pull')).body;
  const old = Array.from({ length: 1800 }, (_, n) =>
    shiftDate(inDays(-60), -2 * n)
  ).flatMap(date =>
    changes.map(change => ({
      ...change,
      id: date,
      data: { ...change.data, dueDate: date, createdAt: `${date}T12:00:00Z` }
    }))
  );

  async function start() {
    storage.restart();
    storage.counts.reads = 0;

    const { store } = await newDevice({ storage });
    const [unread] = await Promise.all([
      store.notifications.unread(),
      store.notifications.latest(1),
      store.assignments.between(inDays(-14))
    ]);

    return { store, unread, reads: storage.counts.reads };
  }

  const young = await start();

  await young.store.replica.receive(old, false);

  const { unread, reads } = await start();

  expect([unread, reads]).toEqual([1801, young.reads]);
});

it('syncs a programme between devices', async () => {
  const { phone, tablet } = await signUp();

  await phone.store.programmes.put('p', {
    name: 'Block',
    weeks: 4,
    deloadWeeks: [4],
    days: [{ week: 1, day: 1, templateId: 't' }]
  });
  await syncInTurn(phone, tablet);

  expect(await tablet.store.programmes.list()).toMatchObject([
    { deloadWeeks: [4], days: [{ loadPercent: 100 }], source: 'manual' }
  ]);
});
