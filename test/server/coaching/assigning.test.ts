import { assignmentsReplySchema } from '@ironcue/domain/coaching/assignment';
import { fromKg } from '@ironcue/domain/units';
import {
  assignIn,
  eventsOf,
  it,
  itemsOf,
  refusalOf,
  remove
} from '@test/server/coaching/support';
import {
  assign,
  link,
  saveProgramme,
  saveTemplate
} from '@test/support/coaching';
import { changeOf } from '@test/support/records';
import { createLifter } from '@test/support/sync';
import { expect } from 'vitest';

const startDate = '2030-03-25';
const dueDate = startDate;

it('makes one assignment for each programme day, once, and tells the client once', async ({
  trainer,
  client
}) => {
  const programmeId = await saveProgramme(
    trainer,
    await saveTemplate(trainer),
    { deloadWeeks: [2] }
  );
  const [items, again] = await Promise.all(
    [1, 2].map(() =>
      assign(trainer, [client, client], { programmeId, startDate })
    )
  );

  expect(
    assignmentsReplySchema.parse({ items }).items.map(each => each.dueDate)
  ).toEqual(['2030-03-25', '2030-03-28', '2030-04-01', '2030-04-04']);
  expect(items[3]).toMatchObject({
    trainerId: trainer.user.id,
    clientId: client.user.id,
    programmeId,
    startDate,
    status: 'pending',
    programme: {
      name: 'Strength block',
      week: 2,
      weeks: 2,
      day: 4,
      deload: true
    }
  });
  expect(again).toEqual(items);
  expect(await itemsOf(client, '/assignments')).toEqual(items);
  expect(await eventsOf(client)).toEqual([
    {
      kind: 'assigned',
      source: 'programme',
      name: 'Strength block',
      assignmentId: items[0].id,
      dueDate,
      count: 4
    }
  ]);
});

it('makes one assignment of the same template and date, which outlives the template', async ({
  trainer,
  client
}) => {
  const templateId = await saveTemplate(trainer);

  await assign(trainer, client, { templateId, dueDate });
  await assign(trainer, client, { templateId, dueDate });
  await remove(trainer, 'templates', templateId);

  expect(await itemsOf(client, '/assignments')).toMatchObject([
    { workout: { name: 'Legs', items: [{ targetWeight: 100 }] } }
  ]);
});

it('keeps an assignment when its trainer’s account is gone', async ({
  server,
  trainer,
  client
}) => {
  const made = await assignIn(trainer, client, -1);

  await server.context.db.$client.query('delete from users where id = $1', [
    trainer.user.id
  ]);

  expect(await itemsOf(client, '/assignments')).toEqual(made);
});

it('applies a day’s load to weights, in each client’s units, and to percentages', async ({
  server,
  trainer,
  client
}) => {
  const american = await createLifter(server, { units: 'lb' });
  const templateId = await saveTemplate(trainer, {
    items: [{}, { targetWeight: null, targetPercent: 80 }]
  });
  const programmeId = await saveProgramme(trainer, templateId, {
    days: [{ week: 1, day: 1, templateId, loadPercent: 104 }]
  });
  const targetsOf = async account =>
    (await itemsOf(account, '/assignments'))[0].workout.items;

  await link(trainer, american);
  await assign(trainer, [client, american], { programmeId, startDate });

  expect(await targetsOf(client)).toMatchObject([
    { targetWeight: 105 },
    { targetPercent: 83.2 }
  ]);
  expect(fromKg((await targetsOf(american))[0].targetWeight, 'lb')).toBe(230);
});

it('creates nothing if anyone named is not your client', async ({
  server,
  trainer,
  client,
  lifter
}) => {
  const templateId = await saveTemplate(trainer);
  const send = (author, ...clientIds) =>
    author.post('/assignments', { clientIds, templateId, dueDate });

  await link(await createLifter(server, { role: 'trainer' }), lifter);

  for (const stranger of [lifter.user.id, 'nobody']) {
    expect(refusalOf(await send(trainer, client.user.id, stranger))).toEqual([
      404,
      'not_your_client'
    ]);
  }

  expect(refusalOf(await send(lifter, client.user.id))).toEqual([
    403,
    'forbidden'
  ]);
  expect(refusalOf(await send(client, client.user.id))).toEqual([
    404,
    'not_found'
  ]);
  expect([
    ...(await client.pull()).changes,
    ...(await lifter.pull()).changes
  ]).toEqual([]);
});

it('says why a programme cannot be assigned', async ({ trainer, client }) => {
  const huge = await saveTemplate(trainer, {
    items: Array(40).fill({ note: '€'.repeat(2000) })
  });
  const send = async (templateId, fields, date = startDate) =>
    refusalOf(
      await trainer.post('/assignments', {
        clientIds: [client.user.id],
        programmeId: await saveProgramme(trainer, templateId, fields),
        startDate: date
      })
    );

  expect(await send('gone', {})).toEqual([422, 'programme_template']);
  expect(await send(huge, { days: [] })).toEqual([422, 'programme_empty']);
  expect(await send(huge, { weeks: 52, onDays: [1, 2, 3] })).toEqual([
    422,
    'too_many_assignments'
  ]);
  expect(await send(huge, {}, '2999-12-31')).toEqual([422, 'invalid']);
  expect((await client.pull()).changes).toEqual([]);
});

it('lets anyone start their own programme, with no trainer and no notice', async ({
  lifter
}) => {
  const programmeId = await saveProgramme(lifter, await saveTemplate(lifter));
  const items = await assign(lifter, lifter, { programmeId, startDate });

  expect(items.map(({ trainerId }) => trainerId)).toEqual([
    null,
    null,
    null,
    null
  ]);
  expect(await eventsOf(lifter)).toEqual([]);
});

it('makes a trainer’s custom exercise the client’s own once, apart from theirs with the same id', async ({
  trainer,
  client
}) => {
  const sled = {
    id: 'mine',
    name: 'Sled',
    primaryMuscle: 'quads',
    equipment: 'other'
  };

  await trainer.push(changeOf('exercises', sled));
  await client.push(changeOf('exercises', { ...sled, name: 'Own' }));

  const templateId = await saveTemplate(trainer, {
    items: [{ exerciseId: 'mine' }]
  });
  const idGivenOn = async date =>
    (await assign(trainer, client, { templateId, dueDate: date }))[0].workout
      .items[0].exerciseId;
  const id = await idGivenOn('2030-01-01');

  expect((await client.get(`/exercises/${id}`)).body).toMatchObject({
    name: 'Sled',
    ownerId: client.user.id
  });
  await client.push(changeOf('exercises', { ...sled, id, name: 'Renamed' }));
  expect(await idGivenOn('2030-01-02')).toBe(id);
  expect(
    (await client.pull()).changes
      .filter(({ resource }) => resource === 'exercises')
      .map(({ data }) => data.name)
  ).toEqual(['Own', 'Renamed']);
  expect(
    (await trainer.get(`/clients/${client.user.id}`)).body.exercises
  ).toMatchObject([{ id, name: 'Sled' }]);
  expect(await remove(client, 'exercises', id)).toMatchObject([
    { record: { archived: true } }
  ]);
});

it('lets no device write the server’s records', async ({ trainer, client }) => {
  const [assignment] = await assignIn(trainer, client, 0);

  expect(
    await client.push(
      changeOf('assignments', { ...assignment, status: 'done' })
    )
  ).toMatchObject([{ status: 'rejected' }]);
});
