import { requestFriendship } from '@server/features/friends/friends.service';
import { acceptInvite } from '@server/features/invites/accept.service';
import { updateProfile } from '@server/features/users/users.service';
import { runNightly } from '@server/jobs';
import { itemsOf, refusalOf } from '@test/server/coaching/support';
import { soon } from '@test/server/live/support';
import {
  deleteAccount,
  tablesNaming,
  tryEverything
} from '@test/server/users/support';
import { apiClient } from '@test/support/api-client';
import { logWorkout, openInvite } from '@test/support/coaching';
import { askForCode } from '@test/support/mail';
import { it, setChange } from '@test/support/sync';
import { expect } from 'vitest';

it('takes the password, and counts wrong ones with those at sign-in', async ({
  server,
  lifter
}) => {
  const { email, password } = lifter;

  await logWorkout(lifter);
  expect(refusalOf(await lifter.delete('/users/me', {}))).toEqual([
    422,
    'invalid'
  ]);

  for (let guess = 0; guess < 10; guess += 1) {
    expect(refusalOf(await deleteAccount(lifter, 'wrong'))).toEqual([
      422,
      'wrong_password'
    ]);
  }

  expect((await deleteAccount(lifter)).status).toBe(429);
  expect(
    (await server.anonymous.post('/auth/login', { email, password })).status
  ).toBe(429);
  expect(await itemsOf(lifter, '/sets')).toHaveLength(1);
});

it('ends a client’s tokens, socket, live view, link, friendships and feed items at once', async ({
  server
}) => {
  const { client, trainer, friend, asked, phone, watcher, key } =
    await tryEverything(server, 'client');
  const seenByOthers = () =>
    Promise.all(
      [
        [trainer, '/clients'],
        [trainer, '/notifications'],
        [friend, '/friendships'],
        [friend, '/feed-items'],
        [friend, '/notifications'],
        [asked, '/friendships'],
        [asked, '/notifications']
      ].map(async ([reader, path]) =>
        JSON.stringify(await itemsOf(reader, path)).includes(client.user.id)
      )
    );

  expect(await seenByOthers()).not.toContain(false);
  expect((await deleteAccount(client)).status).toBe(204);
  expect(await seenByOthers()).not.toContain(true);
  expect((await client.get('/users/me')).status).toBe(401);
  await soon(() => phone.socket.connected).toBe(false);
  await soon(() => watcher.heard('closed')).toMatchObject([key]);
}, 120_000);

it('frees a trainer’s clients and ends their invite codes at once', async ({
  server,
  lifter
}) => {
  const { client, trainer, invite } = await tryEverything(server, 'trainer');

  await deleteAccount(trainer);
  expect((await client.get('/users/me')).body).toMatchObject({
    role: 'lifter',
    trainerId: null,
    allowLive: false
  });
  expect(
    refusalOf(await lifter.post(`/invite-codes/${invite}/accept`))
  ).toEqual([404, 'invite_wrong']);
}, 120_000);

it('frees the address and username, and nothing old reaches the account that takes them', async ({
  server,
  lifter
}) => {
  const { email, password, user } = lifter;
  const { post } = server.anonymous;
  const code = await askForCode(server, '/auth/reset', email);

  await logWorkout(lifter);
  await deleteAccount(lifter);
  expect((await post('/auth/login', { email, password })).status).toBe(401);

  const again = apiClient(
    server.url,
    (await post('/auth/signup', { email, password })).body.token
  );

  expect(
    (await again.patch('/users/me', { username: user.username })).status
  ).toBe(200);
  expect(
    refusalOf(await post('/auth/reset/confirm', { email, code, password }))
  ).toEqual([422, 'wrong_code']);
  expect(
    (await lifter.post('/sync/push', { changes: [setChange({}, 1)] })).status
  ).toBe(401);
  expect((await again.get('/sync/pull')).body.changes).toEqual([]);

  await logWorkout(again);
  await runNightly(server.context);
  expect(await itemsOf(again, '/sets')).toHaveLength(1);
});

it('refuses a request that passed its token check just before the deletion', async ({
  server,
  lifter
}) => {
  const { context } = server;
  const { id, username } = lifter.user;
  const trainer = await server.createAccount({ role: 'trainer' });
  const code = await openInvite(trainer);

  await deleteAccount(lifter);

  for (const late of [
    () => updateProfile(context, id, { username }),
    () => acceptInvite(context, id, code),
    () => requestFriendship(context, id, trainer.user.username)
  ]) {
    await expect(late()).rejects.toMatchObject({ problem: 'unauthorized' });
  }
});

it('keeps nothing of the pushes that race with it', async ({
  server,
  lifter
}) => {
  async function pushUntilRefused() {
    for (;;) {
      await logWorkout(lifter, [{}], { shared: true });
    }
  }

  const [deletion] = await Promise.all([
    deleteAccount(lifter),
    ...[1, 2, 3].map(() =>
      expect(pushUntilRefused()).rejects.toThrow('unauthorized')
    )
  ]);

  expect(deletion.status).toBe(204);
  await runNightly(server.context);
  expect(await tablesNaming(server, lifter)).toEqual([]);
});
