import { connect, openRoom, refusal, soon } from '@test/server/live/support';
import { pushAll } from '@test/support/api-client';
import { startCoachedWorkout } from '@test/support/live';
import { changeOf } from '@test/support/records';
import { it } from '@test/support/sync';
import { expect } from 'vitest';

const TARGETS = { exerciseId: 'squat', targetSets: 3, targetReps: 8 };

async function statuses(socket, key) {
  return (await socket.ask('join', key)).events.map(({ status }) => status);
}

it('stores a message once, for a client who connects later', async ({
  server
}) => {
  const { trainer, client, key } = await startCoachedWorkout(server.url);
  const watcher = await connect(server.url, trainer);
  const send = text =>
    watcher.send(key, 'message', { text }, { id: 'm', ...key });

  await Promise.all([send('Chest up'), send('Chest up')]);
  expect(await send('Other words')).toMatchObject({
    event: { payload: { text: 'Chest up' } }
  });

  const phone = await connect(server.url, client);

  expect((await phone.ask('join', key)).events).toMatchObject([
    { id: 'm', payload: { text: 'Chest up' }, status: 'pending' }
  ]);
});

it('relays a proposal and its answer, and never writes the set itself', async ({
  server
}) => {
  const { client, phone, watcher, key, workout } = await openRoom(server.url);
  const payload = { setId: workout.sets[0].id, weight: 105 };

  await watcher.send(key, 'adjust', payload, { id: 'a' });
  await soon(() => phone.heard('adjust')).toMatchObject([{ id: 'a', payload }]);
  await phone.ask('answer', { eventId: 'a', accepted: true });
  await soon(() => watcher.heard('answer')).toEqual([
    { ...key, eventId: 'a', accepted: true }
  ]);

  expect(await phone.ask('answer', { eventId: 'a', accepted: false })).toEqual({
    ok: true,
    accepted: true
  });
  expect((await client.get(`/sets/${payload.setId}`)).body.weight).toBe(100);
});

it('expires a proposal when it is replaced, its set is done or the session ends', async ({
  server
}) => {
  const { phone, watcher, key, workout, writeSet, writeSession } =
    await openRoom(server.url);
  const adjust = id =>
    watcher.send(key, 'adjust', { setId: workout.sets[0].id, reps: 3 }, { id });

  await adjust('a');
  await adjust('b');
  await watcher.send(key, 'addExercise', TARGETS);
  expect(await statuses(watcher, key)).toEqual([
    'expired',
    'pending',
    'pending'
  ]);

  await writeSet(0);
  expect(await statuses(watcher, key)).toEqual([
    'expired',
    'expired',
    'pending'
  ]);
  expect(await adjust('c')).toMatchObject(refusal('proposal_expired'));

  await writeSession({ state: 'finished' });
  expect(await statuses(phone, key)).toEqual(['expired', 'expired', 'expired']);
  expect(await watcher.send(key, 'message', { text: 'Hi' }, key)).toMatchObject(
    refusal('workout_ended')
  );

  const answer = { eventId: 'b', accepted: true };

  expect(await phone.ask('answer', answer)).toMatchObject(
    refusal('proposal_expired')
  );

  // Accepted in time, on a phone with no signal.
  await phone.ask('answer', { ...answer, at: workout.session.startedAt });
  expect(await statuses(phone, key)).toEqual([
    'expired',
    'accepted',
    'expired'
  ]);
});

it('makes a trainer’s custom exercise one exercise of the client’s', async ({
  server
}) => {
  const { trainer, client, watcher, key } = await openRoom(server.url);
  const propose = () =>
    watcher.send(key, 'addExercise', { ...TARGETS, exerciseId: 'own' });

  expect(await propose()).toMatchObject(refusal('not_found'));
  await pushAll(trainer, [
    changeOf('exercises', {
      id: 'own',
      name: 'Zigzag hop',
      primaryMuscle: 'quads',
      equipment: 'other'
    })
  ]);
  await propose();

  const { event } = await propose();

  expect((await client.get('/exercises?q=zigzag')).body.items).toMatchObject([
    { id: event.payload.exerciseId, ownerId: client.user.id }
  ]);
});

it('keeps apart two clients whose sessions have the same id', async ({
  server
}) => {
  const session = { id: 'monday' };
  const { trainer, watcher, phone, key } = await openRoom(server.url, {
    session
  });
  const other = await openRoom(server.url, { session, trainer });
  const send = fields => watcher.send(key, 'message', { text: 'Hi' }, fields);

  await watcher.ask('join', other.key);
  expect(await send()).toMatchObject(refusal('required'));
  await send(other.key);
  expect(await statuses(other.phone, other.key)).toEqual(['pending']);
  expect(await statuses(phone, key)).toEqual([]);
});
