import { invitePreviewSchema } from '@ironcue/domain/coaching/invite';
import {
  it,
  itemsOf,
  refusalOf,
  setClock
} from '@test/server/coaching/support';
import { openInvite } from '@test/support/coaching';
import { createLifter } from '@test/support/sync';
import { expect } from 'vitest';

const accept = (account, code, sharing?) =>
  account.post(`/invite-codes/${code}/accept`, sharing);

it('shows the trainer first, then links with what the lifter chose, in any case and spacing', async ({
  trainer,
  lifter
}) => {
  await trainer.post('/invite-codes', { code: 'abc234' });

  const preview = invitePreviewSchema.parse(
    (await lifter.get('/invite-codes/Abc%20234')).body
  );

  expect(preview).toMatchObject({ code: 'ABC234', trainerName: 'Dana' });
  expect((await lifter.get('/users/me/trainer')).status).toBe(404);
  expect(
    (await accept(lifter, 'abc-234', { shareHistory: true })).body
  ).toMatchObject({
    role: 'client',
    trainerId: trainer.user.id,
    shareHistory: true,
    shareBodyStats: false,
    allowLive: false
  });
  expect((await lifter.get('/users/me/trainer')).body).toEqual({
    id: trainer.user.id,
    displayName: 'Dana',
    username: trainer.user.username,
    linkedAt: expect.any(String)
  });
  expect(await itemsOf(trainer, '/invite-codes')).toEqual([]);
});

it('accepts a request that has no body', async ({ trainer, lifter }) => {
  const path = `/invite-codes/${await openInvite(trainer)}/accept`;

  expect(
    (
      await lifter.request('POST', path, undefined, {
        'content-type': 'text/plain'
      })
    ).body.role
  ).toBe('client');
});

it('lets one of several racing lifters use a code', async ({
  server,
  trainer
}) => {
  const code = await openInvite(trainer);
  const lifters = await Promise.all([1, 2, 3].map(() => createLifter(server)));
  const replies = await Promise.all(
    lifters.map(lifter => accept(lifter, code))
  );

  expect(replies.map(refusalOf).sort()).toEqual([
    [200, undefined],
    [409, 'invite_used'],
    [409, 'invite_used']
  ]);
});

it('says that a code is wrong, revoked by its own trainer alone, or seven days old', async ({
  server,
  trainer,
  lifter
}) => {
  const [revoked, old] = [await openInvite(trainer), await openInvite(trainer)];
  const inHours = hours =>
    new Date(Date.now() + hours * 3_600_000).toISOString();

  expect((await lifter.delete(`/invite-codes/${old}`)).status).toBe(404);
  expect((await trainer.delete(`/invite-codes/${revoked}`)).status).toBe(204);

  for (const code of ['ZZZZZZ', '%00', revoked]) {
    expect(refusalOf(await accept(lifter, code))).toEqual([
      404,
      'invite_wrong'
    ]);
  }

  setClock(server, inHours(7 * 24 - 1));
  expect(await itemsOf(trainer, '/invite-codes')).toMatchObject([
    { code: old }
  ]);
  setClock(server, inHours(7 * 24));
  expect(refusalOf(await accept(lifter, old))).toEqual([409, 'invite_expired']);
  expect(await itemsOf(trainer, '/invite-codes')).toEqual([]);
});

it('leaves a code unused when a client or a trainer tries it', async ({
  trainer,
  client,
  lifter
}) => {
  const code = await openInvite(trainer);

  expect(refusalOf(await accept(client, code))).toEqual([
    409,
    'already_linked'
  ]);
  expect(refusalOf(await accept(trainer, code))).toEqual([
    403,
    'trainer_as_client'
  ]);
  expect((await accept(lifter, code)).status).toBe(200);
});

it('takes codes from trainers only, and voids them when the role changes', async ({
  trainer,
  lifter
}) => {
  const code = await openInvite(trainer);

  expect(
    refusalOf(await lifter.post('/invite-codes', { code: 'QQQQQQ' }))
  ).toEqual([403, 'forbidden']);
  expect((await trainer.post('/invite-codes', { code: 'HELLO1' })).status).toBe(
    422
  );
  await trainer.patch('/users/me', { role: 'lifter' });
  expect(refusalOf(await accept(lifter, code))).toEqual([404, 'invite_wrong']);
});

it('allows ten wrong or taken codes an hour', async ({ trainer }) => {
  const code = await openInvite(trainer);

  for (let round = 0; round < 5; round += 1) {
    expect((await trainer.get('/invite-codes/ZZZZZZ')).status).toBe(404);
    expect(refusalOf(await trainer.post('/invite-codes', { code }))).toEqual([
      409,
      'invite_taken'
    ]);
  }

  expect(refusalOf(await trainer.get(`/invite-codes/${code}`))).toEqual([
    429,
    'rate_limited'
  ]);
});

it('tells the trainer who has joined', async ({ trainer, client }) => {
  expect(await itemsOf(trainer, '/notifications')).toMatchObject([
    {
      fromId: client.user.id,
      fromName: 'Chris',
      event: { kind: 'clientJoined' },
      readAt: null
    }
  ]);
  expect(await itemsOf(client, '/notifications')).toEqual([]);
});
