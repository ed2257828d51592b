import { runNightly } from '@server/jobs';
import {
  assignIn,
  eventsOf,
  it,
  itemsOf,
  refusalOf
} from '@test/server/coaching/support';
import {
  assign,
  inDays,
  link,
  logWorkout,
  saveProgramme,
  saveTemplate
} from '@test/support/coaching';
import { expect } from 'vitest';

const NOTHING = { changed: 0, added: 0, removed: 0, clients: 0 };

/** Workouts in 1, 4, 8 and 11 days. */
async function startProgramme(author, client, inHowMany = 1) {
  await saveProgramme(author, await saveTemplate(author, { id: 't' }), {
    id: 'p'
  });

  return assign(author, client, {
    programmeId: 'p',
    startDate: inDays(inHowMany)
  });
}

async function datesOf(client) {
  return (await itemsOf(client, '/assignments')).map(({ dueDate }) => dueDate);
}

it('reopens a missed workout that is moved ahead, and sends a cancellation to devices', async ({
  server,
  trainer,
  client
}) => {
  const [{ id }] = await assignIn(trainer, client, -2);
  const moveTo = async day =>
    (await trainer.patch(`/assignments/${id}`, { dueDate: inDays(day) })).body;

  await runNightly(server.context);
  expect(await moveTo(-1)).toMatchObject({ status: 'missed' });
  expect(await moveTo(1)).toMatchObject({
    status: 'pending',
    dueDate: inDays(1)
  });

  const { cursor } = await client.pull();

  await trainer.delete(`/assignments/${id}`);
  expect((await client.pull(cursor)).changes).toContainEqual(
    expect.objectContaining({ resource: 'assignments', id, data: null })
  );
});

it('lets only whoever assigned a workout change it, until it is done', async ({
  trainer,
  client,
  lifter
}) => {
  const [given] = await assignIn(trainer, client, 1);
  const [own] = await startProgramme(client, client);
  const cancel = async (account, { id }, rest = '') =>
    refusalOf(await account.delete(`/assignments/${id}${rest}`));

  expect(await cancel(client, given)).toEqual([403, 'trainers_assignment']);
  expect(await cancel(lifter, given)).toEqual([404, 'not_found']);
  expect(await cancel(trainer, own)).toEqual([404, 'not_found']);
  expect(await cancel(trainer, given, '/rest')).toEqual([
    422,
    'not_in_programme'
  ]);
  expect(
    (await client.patch(`/assignments/${own.id}`, { dueDate: inDays(2) }))
      .status
  ).toBe(200);
  await cancel(client, own, '/rest');
  await logWorkout(client, [{}], { assignmentId: given.id });
  expect(await cancel(trainer, given)).toEqual([409, 'assignment_done']);
  expect(await client.ids('/assignments')).toEqual([given.id]);
});

it('shifts or cancels the rest of one run, leaving what is done', async ({
  trainer,
  client
}) => {
  const [, second, third] = await startProgramme(trainer, client);
  const later = [101, 104, 108, 111];

  await startProgramme(trainer, client, 101);
  await logWorkout(client, [{}], { assignmentId: third.id });
  await trainer.patch(`/assignments/${second.id}/rest`, { days: 2 });
  expect(await datesOf(client)).toEqual([1, 6, 8, 13, ...later].map(inDays));

  await trainer.delete(`/assignments/${second.id}/rest`);
  expect(await datesOf(client)).toEqual([1, 8, ...later].map(inDays));
});

it('counts, then applies, a template’s edit to assignments not yet started', async ({
  trainer,
  client
}) => {
  const [done, started] = await startProgramme(trainer, client);
  const count = async () =>
    (await trainer.get('/assignment-updates?templateId=t')).body;
  const names = async () =>
    (await itemsOf(client, '/assignments')).map(({ workout }) => workout.name);

  await assign(client, client, {
    templateId: await saveTemplate(client, { id: 't', name: 'Own' }),
    dueDate: inDays(50)
  });
  await logWorkout(client, [{}], { assignmentId: done.id });
  await logWorkout(client, [{}], { assignmentId: started.id, state: 'active' });
  expect(await count()).toEqual(NOTHING);

  await saveTemplate(trainer, { id: 't', name: 'New' });
  expect(await count()).toEqual({ ...NOTHING, changed: 2, clients: 1 });
  expect(await names()).not.toContain('New');

  await trainer.post('/assignment-updates', { templateId: 't' });
  expect(await names()).toEqual(['Legs', 'Legs', 'New', 'New', 'Own']);
  expect(await count()).toEqual(NOTHING);
});

it('follows a programme’s added and removed days, keeping shifts and cancellations', async ({
  trainer,
  client
}) => {
  const [first, , third] = await startProgramme(trainer, client);

  async function editTo(fields) {
    await saveProgramme(trainer, 't', { id: 'p', ...fields });

    return (await trainer.post('/assignment-updates', { programmeId: 'p' }))
      .body;
  }

  await trainer.delete(`/assignments/${first.id}`);
  await trainer.patch(`/assignments/${third.id}/rest`, { days: 7 });
  expect(await editTo({})).toEqual(NOTHING);
  expect(await editTo({ weeks: 3, onDays: [1] })).toEqual({
    changed: 1,
    added: 1,
    removed: 2,
    clients: 1
  });
  expect(await datesOf(client)).toEqual([15, 22].map(inDays));

  await trainer.delete(
    `/assignments/${(await client.ids('/assignments'))[1]}/rest`
  );
  await editTo({ weeks: 4 });
  expect(await datesOf(client)).toEqual([4, 15, 18].map(inDays));
});

it('updates a missed workout that Today still offers, and cancels none that was missed', async ({
  server,
  trainer,
  client
}) => {
  const schedule = async () =>
    (await itemsOf(client, '/assignments')).map(
      ({ workout, status }) => `${workout.name} ${status}`
    );

  // Due 34, 31, 27 and 24 days ago.
  await startProgramme(trainer, client, -34);
  await runNightly(server.context);
  await saveTemplate(trainer, { id: 't', name: 'New' });
  await trainer.post('/assignment-updates', { templateId: 't' });
  await saveProgramme(trainer, 't', { id: 'p', onDays: [1] });
  await trainer.post('/assignment-updates', { programmeId: 'p' });

  expect(await schedule()).toEqual([
    'Legs missed',
    'Legs missed',
    'New missed',
    'New missed'
  ]);
});

it('extends a programme until its last day is over, and tells the client of the new workouts', async ({
  server,
  trainer,
  client,
  lifter
}) => {
  const last = (await startProgramme(trainer, client, -10)).at(-1);

  await link(trainer, lifter);
  await assign(trainer, lifter, { programmeId: 'p', startDate: inDays(-12) });
  await logWorkout(client, [{}], { assignmentId: last.id });
  await runNightly(server.context);
  await saveProgramme(trainer, 't', { id: 'p', weeks: 3 });
  await trainer.post('/assignment-updates', { programmeId: 'p' });
  await trainer.post('/assignment-updates', { programmeId: 'p' });

  expect(await datesOf(client)).toEqual([-10, -7, -3, 0, 4, 7].map(inDays));
  expect(await datesOf(lifter)).toEqual([-12, -9, -5, -2].map(inDays));
  expect(await eventsOf(client)).toMatchObject([
    { kind: 'assigned', dueDate: inDays(4), count: 2 },
    { kind: 'assigned', count: 4 }
  ]);
});
