import { cutTies } from '@server/features/links/ties.service';
import {
  editSession,
  eventsOf,
  inboxOf,
  refusalOf,
  remove
} from '@test/server/coaching/support';
import { block, it, post } from '@test/server/social/support';
import { ask, befriend, feedOf } from '@test/support/friends';
import { apiClient } from '@test/support/api-client';
import { askForCode } from '@test/support/mail';
import { changeOf } from '@test/support/records';
import { withSync } from '@test/support/sync';
import { expect } from 'vitest';

const OUTSIDERS = {
  'a stranger': () => {},
  'a friend’s friend': ({ ben, lifter }) => befriend(ben, lifter),
  'someone who has asked': ({ ana, ben }) => ask(ben, ana),
  'someone who was asked': ({ ana, ben }) => ask(ana, ben),
  'a former friend': async ({ ana, ben }) =>
    ana.delete(await befriend(ana, ben)),
  'a blocked friend': async ({ ana, ben }) => {
    await befriend(ana, ben);
    await block(ana, ben);
    await ask(ben, ana);
  }
};

it.for(Object.keys(OUTSIDERS))(
  'lets %s neither see nor like an item',
  async (who, { ana, ben, lifter }) => {
    const { like } = await post(ana);

    await befriend(ana, lifter);
    await OUTSIDERS[who]({ ana, ben, lifter });

    expect(await feedOf(ben)).toEqual([]);
    expect(refusalOf(await ben.put(like))).toEqual([404, 'not_found']);
    expect(refusalOf(await ben.delete(like))).toEqual([404, 'not_found']);
    expect(await feedOf(lifter)).toMatchObject([{ likes: [] }]);
  }
);

it('shows a friend the summary and nothing else', async ({ ana, ben }) => {
  const { id, username } = ana.user;
  const { session } = await post(ana, [{}, {}], {
    name: 'Rehab',
    note: 'Sore'
  });

  await befriend(ana, ben);

  expect(await feedOf(ben)).toEqual([
    {
      id: expect.any(String),
      userId: id,
      sessionId: session.id,
      summary: { volumeKg: 1000, sets: 2, durationMin: 60, pbCount: 0 },
      likes: [],
      createdAt: expect.any(String),
      localDate: session.localDate,
      user: { id, username, displayName: 'Ana' }
    }
  ]);

  for (const path of [
    'sessions',
    `sessions/${session.id}`,
    `sessions/${session.id}/comments`,
    'sets',
    'heart-rate-chunks',
    'personal-bests',
    'body-stats'
  ]) {
    expect((await ben.get(`/${path}?userId=${id}`)).status, path).toBe(404);
  }
});

it('counts a like once, and alerts once however often it is undone', async ({
  ana,
  ben
}) => {
  const { like, session } = await post(ana);

  await befriend(ben, ana);
  await Promise.all([ben.put(like), ben.put(like)]);
  await ana.put(like);
  expect((await feedOf(ana))[0].likes.sort()).toEqual(
    [ana.user.id, ben.user.id].sort()
  );
  expect(await inboxOf(ana)).toMatchObject([
    {
      fromName: 'Ben',
      readAt: null,
      event: { kind: 'liked', sessionId: session.id }
    }
  ]);

  await ben.delete(like);
  expect([(await feedOf(ana))[0].likes, await inboxOf(ana)]).toEqual([
    [ana.user.id],
    []
  ]);
  await ben.put(like);
  expect(await inboxOf(ana)).toMatchObject([{ readAt: expect.any(String) }]);
});

it('removes an item, its likes and their notices on unsharing and on deleting', async ({
  ana,
  ben
}) => {
  const [unshared, deleted] = [await post(ana), await post(ana)];

  await befriend(ben, ana);
  await ben.put(unshared.like);
  await ben.put(deleted.like);
  await editSession(ana, unshared, { shared: false });
  await remove(ana, 'sessions', deleted.session.id);
  // A device that missed the unsharing renames it.
  await editSession(ana, unshared, {
    name: 'Legs',
    privacyAt: unshared.session.startedAt
  });
  expect([await feedOf(ben), await eventsOf(ana)]).toEqual([[], []]);

  await editSession(ana, unshared, { shared: true });
  expect(await feedOf(ben)).toMatchObject([{ likes: [] }]);
});

it('hides an unshared workout whose review has yet to run', async ({
  server,
  ana,
  ben
}) => {
  const { like } = await post(ana);

  await befriend(ana, ben);
  await server.context.db.$client.query(
    'update sessions set shared = false where user_id = $1',
    [ana.user.id]
  );

  expect([await feedOf(ben), (await ben.put(like)).status]).toEqual([[], 404]);
});

it('takes back the likes and notices of both sides on unfriending, even one in flight', async ({
  ana,
  ben
}) => {
  const path = await befriend(ana, ben);
  const [anas, bens] = [await post(ana), await post(ben)];

  await ana.put(bens.like);
  await Promise.all([ben.put(anas.like), ana.delete(path)]);

  for (const account of [ana, ben]) {
    expect([await feedOf(account), await inboxOf(account)]).toMatchObject([
      [{ likes: [] }],
      []
    ]);
  }
});

it('leaves others no trace of someone whose ties are cut, but keeps their blocks', async ({
  server,
  ana,
  ben,
  lifter
}) => {
  const { context } = server;
  const blocker = await server.createAccount();

  await befriend(ben, ana);
  await ask(ana, lifter);
  await block(blocker, ana);
  await post(ana);
  await ana.put((await post(ben)).like);
  await context.db.transaction(tx => cutTies(context, tx, ana.user.id));

  expect(await feedOf(ben)).toMatchObject([{ userId: ben.user.id, likes: [] }]);
  expect(
    [
      await feedOf(ana),
      await inboxOf(ben),
      await inboxOf(lifter),
      await lifter.ids('/friendships')
    ].flat()
  ).toEqual([]);
  expect((await blocker.get('/blocked-users')).body.items).toHaveLength(1);
});

it('unshares for good when an unconfirmed address is reset, and keeps a waiting edit', async ({
  server,
  ana
}) => {
  const { email } = ana;
  const ahead = new Date(Date.now() + 30_000).toISOString();
  const workouts = [
    await post(ana),
    await post(ana, [{}], { privacyAt: ahead })
  ];
  const { cursor } = await ana.pull();
  const waiting = workouts.map(({ session }) =>
    changeOf('sessions', { ...session, name: 'Legs' })
  );
  const { body } = await server.anonymous.post('/auth/reset/confirm', {
    email,
    code: await askForCode(server, '/auth/reset', email),
    password: 'a brand new password'
  });
  const owner = withSync(apiClient(server.url, body.token));

  expect((await owner.pull(cursor)).changes).toMatchObject(
    Array(2).fill({ resource: 'sessions', data: { shared: false } })
  );

  await owner.push(...waiting);

  expect(await feedOf(owner)).toEqual([]);
  expect((await owner.get('/sessions')).body.items).toMatchObject(
    Array(2).fill({ name: 'Legs', shared: false })
  );
});
