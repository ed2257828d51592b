import { eventsOf, it, itemsOf } from '@test/server/coaching/support';
import {
  assign,
  inDays,
  logWorkout,
  saveProgramme,
  saveTemplate
} from '@test/support/coaching';
import { expect } from 'vitest';

/** Workouts in 1, 4, 8 and 11 days. */
async function assignBlock(author, client) {
  await saveProgramme(author, await saveTemplate(author, { id: 't' }), {
    id: 'p',
    name: 'Block'
  });

  return assign(author, client, { programmeId: 'p', startDate: inDays(1) });
}

async function changesToldTo(client) {
  return (await eventsOf(client))
    .filter(({ kind }) => kind === 'rescheduled')
    .map(({ name, dueDate, movedTo, count }) => [name, dueDate, movedTo, count])
    .reverse();
}

it('tells a client once of each move, shift, cancellation and stop', async ({
  trainer,
  client
}) => {
  const [first, second, third] = await assignBlock(trainer, client);

  await trainer.patch(`/assignments/${first.id}`, { dueDate: inDays(2) });
  await trainer.patch(`/assignments/${first.id}`, { dueDate: inDays(2) });
  await trainer.patch(`/assignments/${second.id}/rest`, { days: 1 });
  await trainer.delete(`/assignments/${first.id}`);
  await trainer.delete(`/assignments/${third.id}/rest`);
  await saveProgramme(trainer, 't', { id: 'p', onDays: [1] });
  await trainer.post('/assignment-updates', { programmeId: 'p' });

  expect(await changesToldTo(client)).toEqual([
    ['Legs', inDays(1), inDays(2), 1],
    ['Block', inDays(4), inDays(5), 3],
    ['Legs', inDays(2), null, 1],
    ['Block', inDays(9), null, 2],
    ['Legs', inDays(5), null, 1]
  ]);
});

it('tells nobody of their own changes', async ({ lifter }) => {
  const [first, second] = await assignBlock(lifter, lifter);

  await lifter.patch(`/assignments/${first.id}`, { dueDate: inDays(2) });
  await lifter.delete(`/assignments/${second.id}/rest`);

  expect(await itemsOf(lifter, '/assignments')).toMatchObject([
    { dueDate: inDays(2) }
  ]);
  expect(await eventsOf(lifter)).toEqual([]);
});

it('assigned again, a programme resumes after a stop but leaves a cancelled day out', async ({
  trainer,
  client
}) => {
  const again = async () =>
    (await assignBlock(trainer, client)).map(({ dueDate }) => dueDate);
  const [first, second, third] = await assignBlock(trainer, client);

  await logWorkout(client, [{}], { assignmentId: first.id });
  await trainer.delete(`/assignments/${second.id}`);
  expect(await again()).toEqual([1, 8, 11].map(inDays));

  await trainer.delete(`/assignments/${third.id}/rest`);
  expect(await again()).toEqual([1, 8, 11].map(inDays));
});

it('starts a programme afresh if nothing of it is left', async ({
  trainer,
  client
}) => {
  const [first, second] = await assignBlock(trainer, client);

  await trainer.delete(`/assignments/${first.id}`);
  await trainer.delete(`/assignments/${second.id}/rest`);

  expect(await assignBlock(trainer, client)).toHaveLength(4);
});
