import { clientSchema } from '@ironcue/domain/coaching/client';
import { runNightly } from '@server/jobs';
import {
  assignIn,
  it,
  itemsOf,
  refusalOf,
  setClock
} from '@test/server/coaching/support';
import {
  assign,
  inDays,
  link,
  logWorkout,
  saveProgramme,
  saveTemplate
} from '@test/support/coaching';
import { createLifter } from '@test/support/sync';
import { expect, vi } from 'vitest';

async function clientsOf(trainer) {
  return clientSchema.array().parse(await itemsOf(trainer, '/clients'));
}

it('gives adherence over 30 days, and puts those who need attention first', async ({
  server,
  trainer,
  client
}) => {
  const [, done] = await assignIn(trainer, client, -40, -5, -3, -2, 2);

  await link(trainer, await createLifter(server, { displayName: 'Abe' }));
  await logWorkout(client, [{}], { assignmentId: done.id });
  await runNightly(server.context);

  expect(await clientsOf(trainer)).toMatchObject([
    {
      displayName: 'Chris',
      adherencePct: 33,
      done: 1,
      missed: 2,
      next: { name: 'Legs', dueDate: inDays(2) },
      attention: [{ reason: 'missed', count: 2 }]
    },
    {
      displayName: 'Abe',
      adherencePct: null,
      lastSessionAt: null,
      lastSyncAt: null,
      liveSessionId: null,
      attention: []
    }
  ]);
});

it('flags what is missed after a far later workout was done early', async ({
  server,
  trainer,
  client
}) => {
  const early = (await assignIn(trainer, client, -1, 1, 2, 60)).at(-1);

  await logWorkout(client, [{}], {
    assignmentId: early.id,
    localDate: inDays(0)
  });
  setClock(server, `${inDays(4)}T12:00:00Z`);
  await runNightly(server.context);

  expect((await clientsOf(trainer))[0].attention).toContainEqual({
    reason: 'missed',
    count: 2
  });
});

it('flags a programme that is ending until something follows it', async ({
  trainer,
  client
}) => {
  const programmeId = await saveProgramme(
    trainer,
    await saveTemplate(trainer),
    { weeks: 1 }
  );

  await assign(trainer, client, { programmeId, startDate: inDays(1) });
  expect((await clientsOf(trainer))[0].attention).toEqual([
    { reason: 'programmeEnding', name: 'Strength block', lastDate: inDays(4) }
  ]);

  await assign(trainer, client, { programmeId, startDate: inDays(8) });
  expect((await clientsOf(trainer))[0].attention).toEqual([]);
});

it('tells a client who has not synced from one who did not train', async ({
  server,
  trainer,
  client
}) => {
  const reasons = async () =>
    (await clientsOf(trainer))[0].attention.map(({ reason }) => reason);

  await assignIn(trainer, client, 1);
  await client.pull();
  setClock(server, `${inDays(3)}T12:00:00Z`);
  await runNightly(server.context);
  expect(await reasons()).toEqual(['notSynced', 'missed']);

  await client.pull();
  expect(await reasons()).toEqual(['missed']);
});

it('notes a pull at most every five minutes', async ({
  server,
  trainer,
  client
}) => {
  async function syncAt(time) {
    setClock(server, `2031-01-01T${time}:00Z`);
    await client.pull();

    return (await clientsOf(trainer))[0].lastSyncAt.slice(11, 16);
  }

  expect([
    await syncAt('10:00'),
    await syncAt('10:04'),
    await syncAt('10:06')
  ]).toEqual(['10:00', '10:00', '10:06']);
});

it('takes as many queries for four clients as for one', async ({
  server,
  trainer,
  client
}) => {
  const borrowed = vi.fn();

  async function queries() {
    borrowed.mockClear();
    await clientsOf(trainer);

    return borrowed.mock.calls.length;
  }

  server.context.db.$client.on('acquire', borrowed);
  await assignIn(trainer, client, 1);

  const forOne = await queries();

  await Promise.all(
    [1, 2, 3].map(async () => link(trainer, await createLifter(server)))
  );
  expect(await queries()).toBe(forOne);
});

it('is for trainers, and knows no stranger', async ({ trainer, lifter }) => {
  expect(refusalOf(await lifter.get('/clients'))).toEqual([403, 'forbidden']);

  for (const id of [lifter.user.id, trainer.user.id, 'nobody']) {
    expect((await trainer.get(`/clients/${id}`)).status).toBe(404);
    expect((await trainer.delete(`/clients/${id}`)).status).toBe(404);
  }
});
