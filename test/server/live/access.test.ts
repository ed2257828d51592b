import { LIMITS } from '@ironcue/domain/limits';
import { connect, openRoom, refusal, soon } from '@test/server/live/support';
import { link } from '@test/support/coaching';
import { startCoachedWorkout } from '@test/support/live';
import { it } from '@test/support/sync';
import { expect } from 'vitest';

const UNTOLD = [
  ['update users set allow_live = false where id = $1', 'client'],
  [
    'update users set trainer_id = null, linked_at = null where id = $1',
    'client'
  ],
  ['delete from sign_ins where user_id = $1', 'trainer'],
  ['delete from users where id = $1', 'trainer']
];

it.for(UNTOLD)(
  'keeps a reading off the list on a server that was not told of: %s (%s)',
  async ([statement, who], { server }) => {
    const room = await startCoachedWorkout(server.url);
    const phone = await connect(server.url, room.client);
    const list = await connect(server.url, room.trainer);

    expect((await list.ask('training')).items).toMatchObject([room.key]);
    await room.writeSet(0);
    await soon(() => list.heard('training')).toHaveLength(1);

    await server.context.db.$client.query(statement, [room[who].user.id]);
    await phone.send(room.key, 'hr', { bpm: 120 });
    await soon(() => list.heard('training').at(-1)).toEqual({ items: [] });
    expect(list.heard('pulse')).toEqual([]);
  }
);

it.for(UNTOLD)(
  'lets nothing through on a server that was not told of: %s (%s)',
  async ([statement, who], { server }) => {
    const room = await openRoom(server.url);
    const { phone, watcher, key, writeSet } = room;

    await server.context.db.$client.query(statement, [room[who].user.id]);
    await phone.send(key, 'hr', { bpm: 120 });
    await writeSet(0);
    await soon(() => watcher.heard('closed')).toHaveLength(1);
    expect(watcher.heard('live')).toEqual([]);
  }
);

it('ends the view of a deleted account without any signal', async ({
  server
}) => {
  const { watcher, key } = await openRoom(server.url);

  await watcher.send(key, 'message', { text: 'Hi' });
  await server.context.db.$client.query('delete from users where id = $1', [
    key.userId
  ]);
  await soon(() => watcher.heard('closed')).toEqual([{ ...key, ended: false }]);
});

it('admits no other trainer, fellow client or lifter', async ({ server }) => {
  const { trainer, watcher, key, writeSet } = await openRoom(server.url);
  const accounts = await Promise.all(
    [{}, {}, { role: 'trainer' }].map(server.createAccount)
  );
  const others = await Promise.all(
    accounts.map(account => connect(server.url, account))
  );

  await link(trainer, accounts[0], { allowLive: true });
  await watcher.send(key, 'message', { text: 'Hi' }, { id: 'm' });

  for (const other of others) {
    const replies = await Promise.all([
      other.ask('join', key),
      other.ask('join', { ...key, userId: 'nobody' }),
      other.send(key, 'message', { text: 'Hi' }, key),
      other.send(key, 'hr', { bpm: 100 }, key),
      other.ask('answer', { ...key, eventId: 'm', accepted: true }),
      other.ask('rest', { ...key, msLeft: 1000 })
    ]);

    expect(replies).toMatchObject(replies.map(() => refusal('not_found')));
  }

  await writeSet(0);
  await soon(() => watcher.heard('set')).toHaveLength(1);
  expect(others.flatMap(other => other.heard('live'))).toEqual([]);
});

it('keeps each side to its own events', async ({ server }) => {
  const { phone, watcher, key, workout } = await openRoom(server.url);
  const [set] = workout.sets;
  const replies = await Promise.all([
    phone.send(key, 'message', { text: 'Hi' }),
    phone.send(key, 'adjust', { setId: set.id, reps: 1 }),
    phone.send(key, 'addExercise', {
      exerciseId: 'squat',
      targetSets: 1,
      targetReps: 1
    }),
    phone.ask('training'),
    watcher.send(key, 'hr', { bpm: 100 })
  ]);

  expect(replies).toMatchObject(replies.map(() => refusal('forbidden')));
  expect(await phone.send(key, 'set', set)).toMatchObject(refusal('invalid'));

  await watcher.send(key, 'adjust', { setId: set.id, reps: 1 }, { id: 'a' });
  expect(
    await watcher.ask('answer', { eventId: 'a', accepted: true })
  ).toMatchObject(refusal('not_found'));
});

it('refuses malformed and oversized messages, and carries on', async ({
  server
}) => {
  const { phone, watcher, key, workout } = await openRoom(server.url);
  const setId = workout.sets[0].id;
  const replies = await Promise.all([
    ...['join', 'leave', 'live', 'answer', 'rest'].flatMap(name =>
      [undefined, 'text', [], {}].map(body => watcher.ask(name, body))
    ),
    ...[29, 241, 80.5, '90'].map(bpm => phone.send(key, 'hr', { bpm })),
    ...[' ', 'x'.repeat(2001), '\0'].map(text =>
      watcher.send(key, 'message', { text })
    ),
    ...[{}, { weight: 1001 }, { reps: -1 }].map(change =>
      watcher.send(key, 'adjust', { setId, ...change })
    )
  ]);

  expect(replies).toMatchObject(replies.map(() => refusal('invalid')));
  watcher.socket.emit('live');
  expect(await watcher.ask('constructor')).toMatchObject(refusal('malformed'));
  expect(
    await watcher.send(key, 'message', { text: 'x'.repeat(17_000) })
  ).toMatchObject(refusal('message_too_large'));

  await watcher.send(key, 'message', { text: 'Still here' });
  await soon(() => phone.heard('live')).toMatchObject([
    { payload: { text: 'Still here' } }
  ]);
  expect(watcher.heard('hr')).toEqual([]);
});

it('refuses a flood, and serves everyone else meanwhile', async ({
  server
}) => {
  const { phone, watcher, key, writeSet } = await openRoom(server.url);
  const flood = Promise.all(
    Array.from({ length: 600 }, () => phone.send(key, 'hr', { bpm: 100 }))
  );

  await writeSet(0);
  expect(await watcher.send(key, 'message', { text: 'Hi' })).toMatchObject({
    ok: true
  });
  await soon(() => watcher.heard('set')).toHaveLength(1);
  expect((await flood).at(-1)).toMatchObject(refusal('rate_limited'));
});

it('turns away a user’s sockets past the limit, until one closes', async ({
  server
}) => {
  const [greedy, other] = await Promise.all([{}, {}].map(server.createAccount));
  const open = account =>
    connect(server.url, account).catch(({ data }) => data);
  const tries = await Promise.all(
    Array.from({ length: LIMITS.userSockets + 2 }, () => open(greedy))
  );

  expect(tries.filter(({ error }) => error)).toMatchObject([
    refusal('rate_limited'),
    refusal('rate_limited')
  ]);
  expect(await open(other)).toHaveProperty('socket');

  tries.find(({ socket }) => socket).socket.close();
  await soon(() => open(greedy)).toHaveProperty('socket');
});
