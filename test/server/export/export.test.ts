import { befriend } from '@test/support/friends';
import { packSamples } from '@ironcue/domain/heart-rate/chunk';
import { apiClient, pushAll } from '@test/support/api-client';
import { arrivalsOf, restored } from '@test/support/backups';
import { FULL } from '@test/support/full-records';
import { linkAccounts } from '@test/support/links';
import { aWorkout, changeOf, changesOf } from '@test/support/records';
import { at, createLifter, deletionOf, it } from '@test/support/sync';
import { inSnapshot } from '@server/features/export/export.repository';
import { Readable } from 'node:stream';
import { expect } from 'vitest';

const PATH = '/users/me/export';

async function fill(account) {
  const workout = aWorkout(
    [
      { id: 'set-1', rpe: 8.5 },
      { id: 'set-2', exerciseId: 'exercises', kind: 'drop', weight: 20 }
    ],
    { id: 'session', name: 'Legs', note: FULL.sessions.note, shared: true }
  );
  const start = Date.parse(at(0));
  const [chunk] = packSamples('session', [
    { t: start, bpm: 98 },
    { t: start + 2000, bpm: 171 }
  ]);

  await pushAll(account, [
    ...['exercises', 'templates', 'programmes', 'body-stats'].map(resource =>
      changeOf(resource, { ...FULL[resource], id: resource })
    ),
    ...changesOf(workout),
    changeOf('heart-rate-chunks', { id: 'chunk', ...chunk })
  ]);

  return workout;
}

it('restores into another account, and tells no friend or trainer', async ({
  server,
  lifter
}) => {
  const heir = await createLifter(server);
  const trainer = await createLifter(server, { role: 'trainer' });

  await linkAccounts(server, trainer, heir);
  await befriend(heir, trainer);
  await fill(lifter);

  const { body: first, headers } = await lifter.get(PATH);

  await pushAll(heir, arrivalsOf(await restored(JSON.stringify(first))));

  const { body: second } = await heir.get(PATH);

  expect(headers.get('content-type')).toBe('application/json; charset=utf-8');
  expect(first.user).toEqual(lifter.user);

  for (const list of [
    'exercises',
    'templates',
    'programmes',
    'bodyStats',
    'sets',
    'heartRateChunks'
  ]) {
    expect(first[list]).not.toEqual([]);
    expect(second[list]).toEqual(first[list]);
  }

  expect(second.sessions).toEqual([
    { ...first.sessions[0], origin: 'imported', shared: false }
  ]);
  expect(await trainer.ids('/feed-items')).toEqual([]);
  expect(JSON.stringify(await trainer.pull())).not.toContain('workoutFinished');
});

it('overwrites nothing when restored into the same account', async ({
  lifter
}) => {
  const { session, sets } = await fill(lifter);
  const active = aWorkout([{}], { state: 'active', startedAt: at(120) });

  await pushAll(lifter, changesOf(active));

  const old = JSON.stringify((await lifter.get(PATH)).body);

  await pushAll(lifter, [
    changeOf('sessions', { ...session, name: 'Renamed' }),
    changeOf('sets', { ...sets[0], reps: 6 }),
    deletionOf('sets', sets[1].id, at(90))
  ]);

  const { changes } = await lifter.pull();

  await pushAll(
    lifter,
    arrivalsOf(await restored(old, { userId: lifter.user.id }))
  );

  expect((await lifter.pull()).changes).toEqual(changes);
});

it('gives a trainer their own words and ties, and nothing private of others', async ({
  server,
  lifter
}) => {
  const trainer = await createLifter(server, { role: 'trainer' });
  const pest = await createLifter(server);

  await linkAccounts(server, trainer, lifter);
  await befriend(trainer, lifter);
  await pest.post('/friendships', { username: trainer.user.username });
  await trainer.post('/blocked-users', { username: pest.user.username });
  // Hidden from whoever blocked them, in an export too.
  await pest.post('/friendships', { username: trainer.user.username });
  await fill(lifter);
  await trainer.post(`/sessions/session/comments?userId=${lifter.user.id}`, {
    text: 'Good depth'
  });
  await trainer.put(
    `/feed-items/${(await trainer.ids('/feed-items'))[0]}/like`
  );

  const { body } = await trainer.get(PATH);
  const { username } = lifter.user;

  expect(body).toMatchObject({
    sessions: [],
    commentsToClients: [{ text: 'Good depth' }],
    friendships: [{ username, status: 'accepted', askedByYou: true }],
    blockedUsers: [{ username: pest.user.username }],
    likes: [{ username }]
  });

  for (const secret of [lifter.email, trainer.token, 'argon2', 'Legs']) {
    expect(JSON.stringify(body)).not.toContain(secret);
  }

  expect((await pest.get(PATH)).body.blockedUsers).toEqual([]);

  const { body: account } = await lifter.get(`${PATH}?only=account`);

  expect(account.comments).toMatchObject([{ text: 'Good depth' }]);
  expect(account.sets).toBeUndefined();
});

it('pages through a long history, less what was deleted', async ({
  lifter
}) => {
  const workouts = Array.from({ length: 101 }, () =>
    aWorkout(Array(11).fill({}))
  );

  await pushAll(lifter, [
    ...workouts.flatMap(workout => changesOf(workout)),
    deletionOf('sessions', workouts[0].session.id, at(90))
  ]);

  const { sessions, sets } = (await lifter.get(PATH)).body;

  expect(sessions).toHaveLength(100);
  expect(sets).toEqual(workouts.slice(1).flatMap(({ sets }) => sets));
});

it('reads every list as of one moment', async ({ server, lifter }) => {
  const { sets } = await fill(lifter);

  await inSnapshot(server.context.db, lifter.user.id, async ({ training }) => {
    await Readable.from(training.sessions).toArray();
    await lifter.push(deletionOf('sets', sets[0].id, at(90)));

    expect(await Readable.from(training.sets).toArray()).toEqual([sets]);
  });
});

it('needs a token, and allows ten an hour', async ({ server, lifter }) => {
  const replies = await Promise.all(
    Array.from({ length: 11 }, () => lifter.get(PATH))
  );

  expect(replies.map(({ status }) => status).sort()).toEqual([
    ...Array(10).fill(200),
    429
  ]);
  expect((await apiClient(server.url).get(PATH)).status).toBe(401);
});
