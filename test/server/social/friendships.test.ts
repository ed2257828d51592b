import { LIMITS } from '@ironcue/domain/limits';
import {
  eventsOf,
  inboxOf,
  itemsOf,
  refusalOf,
  setClock
} from '@test/server/coaching/support';
import { block, it, post } from '@test/server/social/support';
import { link } from '@test/support/coaching';
import { ask, befriend } from '@test/support/friends';
import { createLifter } from '@test/support/sync';
import { expect } from 'vitest';

it('finds a username as people type it, and only the one asked can accept', async ({
  ana,
  ben,
  lifter
}) => {
  const { body: request } = await ana.post('/friendships', {
    username: ` @${ben.user.username.toUpperCase()} `
  });
  const path = `/friendships/${request.id}`;
  const accepted = { status: 'accepted' };

  expect(request).toMatchObject({
    fromId: ana.user.id,
    toId: ben.user.id,
    status: 'pending',
    user: { displayName: null }
  });
  expect(await inboxOf(ben)).toMatchObject([
    { fromName: 'Ana', readAt: null, event: { kind: 'friendRequest' } }
  ]);
  expect(
    [
      await ana.patch(path, accepted),
      await lifter.patch(path, accepted),
      await lifter.delete(path),
      await ben.delete('/friendships/nonsense')
    ].map(({ status }) => status)
  ).toEqual([403, 404, 404, 404]);

  await ben.patch(path, accepted);
  expect((await ben.patch(path, accepted)).body).toMatchObject(accepted);
  expect(await itemsOf(ana, '/friendships')).toMatchObject([
    { ...accepted, user: { displayName: 'Ben' } }
  ]);
  expect([await eventsOf(ana), await eventsOf(ben)]).toEqual([
    [{ kind: 'friendAccepted' }],
    []
  ]);
});

it('gives each bad request its own refusal, at the field', async ({
  server,
  ana,
  ben,
  lifter
}) => {
  const pest = await createLifter(server);
  const replies = [];

  await ask(ana, ben);
  await befriend(ana, lifter);
  await block(ana, pest);

  for (const username of [
    'a b',
    'nobody',
    ...[ana, ben, lifter, pest].map(({ user }) => user.username)
  ]) {
    replies.push(await ana.post('/friendships', { username }));
  }

  expect(replies.map(refusalOf)).toEqual([
    [422, 'invalid'],
    [404, 'username_unknown'],
    [422, 'own_username'],
    [409, 'request_repeated'],
    [409, 'already_friends'],
    [409, 'user_blocked']
  ]);
  expect(
    new Set(replies.map(({ body }) => body.error.fields.username)).size
  ).toBe(6);
});

it('makes friends once of two who ask each other at the same instant', async ({
  ana,
  ben
}) => {
  const replies = await Promise.all([ask(ana, ben), ask(ben, ana)]);

  expect(replies.map(({ body }) => body.status).sort()).toEqual([
    'accepted',
    'pending'
  ]);
  expect(await itemsOf(ben, '/friendships')).toMatchObject([
    { status: 'accepted' }
  ]);
});

it('alerts once a week at most, however often a request is cancelled and sent', async ({
  server,
  ana,
  ben
}) => {
  for (let round = 0; round < 3; round += 1) {
    await ana.delete(`/friendships/${(await ask(ana, ben)).body.id}`);
  }

  expect(await inboxOf(ben)).toEqual([]);

  const { body } = await ask(ana, ben);

  expect(await inboxOf(ben)).toMatchObject([{ readAt: expect.any(String) }]);
  await ben.delete(`/friendships/${body.id}`);
  expect(await itemsOf(ana, '/friendships')).toEqual([]);
  setClock(server, new Date(Date.now() + 8 * 86_400_000).toISOString());
  await ask(ana, ben);
  expect(await inboxOf(ben)).toMatchObject([{ readAt: null }]);
});

it('answers a blocked person as it does anyone, and shows the blocker nothing', async ({
  ana,
  ben,
  lifter
}) => {
  const seenBy = async asker => {
    const { status, body } = await ask(asker, ana);

    return [
      status,
      body.status,
      body.user,
      refusalOf(await ask(asker, ana)),
      (await asker.ids('/friendships')).length
    ];
  };

  await ana.post('/blocked-users', {
    friendshipId: (await ask(ben, ana)).body.id
  });
  expect(await seenBy(ben)).toEqual(await seenBy(lifter));
  expect(await itemsOf(ana, '/friendships')).toMatchObject([
    { fromId: lifter.user.id }
  ]);
  expect(await inboxOf(ana)).toMatchObject([{ fromId: lifter.user.id }]);
  expect(await itemsOf(ana, '/blocked-users')).toEqual([
    { id: ben.user.id, username: ben.user.username }
  ]);

  await ana.delete(`/blocked-users/${ben.user.id}`);
  await ana.delete(`/blocked-users/${lifter.user.id}`);
  expect(await itemsOf(ana, '/friendships')).toMatchObject([
    { fromId: lifter.user.id }
  ]);
  await ask(ben, ana);
  expect(await itemsOf(ana, '/friendships')).toHaveLength(2);
});

it('limits look-ups, through blocks as well as requests', async ({
  ana,
  ben
}) => {
  for (let guess = 0; guess < 50; guess += 1) {
    await Promise.all(
      ['/friendships', '/blocked-users'].map(path =>
        ana.post(path, { username: `guess${guess}` })
      )
    );
  }

  expect(refusalOf(await ask(ana, ben))).toEqual([429, 'rate_limited']);
});

it.for([
  ['pending', LIMITS.openFriendRequests, 'too_many_friend_requests'],
  ['accepted', LIMITS.friends, 'too_many_friends']
])(
  'limits %s friendships',
  async ([status, count, code], { server, ana, ben }) => {
    await server.context.db.$client.query(
      `with crowd as (insert into users (email, password_hash, created_at)
       select gen_random_uuid(), '', now() from generate_series(1, $2) returning id)
     insert into friendships (from_id, to_id, status, created_at) select $1, id, $3, now() from crowd`,
      [ana.user.id, count, status]
    );

    expect(refusalOf(await ask(ana, ben))).toEqual([422, code]);
  }
);

it('keeps apart the notices of a trainer and client who are friends too', async ({
  server,
  ana
}) => {
  const trainer = await createLifter(server, { role: 'trainer' });

  await link(trainer, ana);

  const path = await befriend(ana, trainer);

  await post(ana);
  await ana.delete(path);
  expect(await eventsOf(trainer)).toMatchObject([{ kind: 'workoutFinished' }]);

  await befriend(ana, trainer);
  await ana.put((await post(trainer)).like);
  await ana.delete('/users/me/trainer');
  expect(await eventsOf(trainer)).toMatchObject([
    { kind: 'clientLeft' },
    { kind: 'liked' }
  ]);
});
