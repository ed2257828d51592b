import { connect, openRoom, soon } from '@test/server/live/support';
import { pushAll } from '@test/support/api-client';
import { startCoachedWorkout } from '@test/support/live';
import { changeOf } from '@test/support/records';
import { deletionOf, it } from '@test/support/sync';
import { expect } from 'vitest';

it('gives a late joiner the session so far, then each edit and deletion', async ({
  server
}) => {
  const { trainer, client, key, workout, writeSet, stamp } =
    await startCoachedWorkout(server.url);
  const [first, second] = workout.sets;

  await writeSet(0);

  const watcher = await connect(server.url, trainer);
  const snapshot = await watcher.ask('join', key);

  expect(snapshot).toMatchObject({
    clientName: 'Maya',
    session: workout.session
  });
  expect(snapshot.sets).toHaveLength(3);
  expect(snapshot.sets.filter(set => set.completed)).toMatchObject([
    { id: first.id }
  ]);

  await writeSet(0, { completed: true, weight: 102.5 });
  await pushAll(client, [deletionOf('sets', second.id, stamp())]);
  await soon(() => watcher.heard('set')).toMatchObject([
    { ...key, payload: { id: first.id, weight: 102.5 } },
    { ...key, payload: { id: second.id, deleted: true } }
  ]);
});

it('leaves no gap when the trainer joins amid a run of ticks', async ({
  server
}) => {
  const sets = Array.from({ length: 40 }, () => ({}));
  const { trainer, key, writeSet } = await startCoachedWorkout(server.url, {
    sets
  });
  const watcher = await connect(server.url, trainer);
  let joining;

  for (const index of sets.keys()) {
    joining ??= index === 20 ? watcher.ask('join', key) : undefined;
    await writeSet(index);
  }

  const before = (await joining).sets.filter(set => set.completed);

  await soon(() => before.length + watcher.heard('set').length).toBe(40);
});

it('shows a new block with its custom exercise, and no other exercise', async ({
  server
}) => {
  const { client, watcher, writeSession } = await openRoom(server.url);
  const custom = { primaryMuscle: 'quads', equipment: 'other' };
  const blocks = [{ id: 'b', exerciseId: 'sled' }];

  await pushAll(client, [
    changeOf('exercises', { ...custom, id: 'sled', name: 'Hill sled' }),
    changeOf('exercises', { ...custom, id: 'other', name: 'Private' })
  ]);
  await writeSession({ blocks });
  await soon(() => watcher.heard('session')).toMatchObject([
    { session: { blocks }, exercises: [{ name: 'Hill sled' }] }
  ]);
});

it('ends with the finished session', async ({ server }) => {
  const { watcher, key, writeSet, writeSession, stamp } = await openRoom(
    server.url
  );

  await writeSet(0);
  await writeSession({ state: 'finished', endedAt: stamp() });
  await soon(() => watcher.heard('closed')).toEqual([{ ...key, ended: true }]);
  expect(watcher.heard('set')).toHaveLength(1);
  expect(watcher.heard('session')).toMatchObject([
    { session: { state: 'finished' } }
  ]);
});

it('passes on heart rate and rest, and tells the client who is watching', async ({
  server
}) => {
  const { phone, watcher, key } = await openRoom(server.url);
  const watched = () => phone.heard('presence').at(-1)?.watched;

  await soon(watched).toBe(true);
  await phone.send(key, 'hr', { bpm: 132 });
  await soon(() => watcher.heard('hr')).toMatchObject([
    { payload: { bpm: 132 } }
  ]);

  await watcher.ask('leave', key);
  await soon(watched).toBe(false);

  await phone.ask('rest', { ...key, msLeft: 90_000 });
  expect((await watcher.ask('join', key)).restMsLeft).toBeGreaterThan(60_000);
  await phone.ask('rest', { ...key, msLeft: 0 });
  await soon(() => watcher.heard('presence').at(-1)).toMatchObject({
    restMsLeft: 0
  });
});

it('passes on every reading to the room, and one in a few seconds to the list', async ({
  server
}) => {
  const { phone, watcher, key } = await openRoom(server.url);

  await watcher.ask('training');
  await Promise.all([130, 131, 132].map(bpm => phone.send(key, 'hr', { bpm })));
  await soon(() => watcher.heard('hr')).toHaveLength(3);
  await soon(() => watcher.heard('pulse')).toEqual([{ ...key, bpm: 130 }]);
});

it('keeps the list of who is training current, without a `changed` for each tick', async ({
  server
}) => {
  const trainer = await server.createAccount({ role: 'trainer' });
  const list = await connect(server.url, trainer);
  const items = () => list.heard('training').at(-1)?.items;

  expect(await list.ask('training')).toEqual({ ok: true, items: [] });

  const { key, writeSet, writeSession } = await startCoachedWorkout(
    server.url,
    { trainer }
  );

  await soon(items).toMatchObject([
    { ...key, place: { exercise: 'Squat', number: 1, of: 3 } }
  ]);

  const pulls = list.heard('changed').length;

  await writeSet(0);
  await soon(items).toMatchObject([{ place: { number: 2 } }]);
  await writeSession({ liveEnabled: false });
  await soon(items).toEqual([]);
  expect(list.heard('changed')).toHaveLength(pulls);
});
