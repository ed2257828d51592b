import { DELETED_USER_ID } from '@ironcue/domain/accounts/user';
import { runNightly } from '@server/jobs';
import {
  assignIn,
  it,
  itemsOf,
  refusalOf
} from '@test/server/coaching/support';
import { deleteAccount } from '@test/server/users/support';
import { apiClient } from '@test/support/api-client';
import { logWorkout } from '@test/support/coaching';
import { askForCode } from '@test/support/mail';
import { withSync } from '@test/support/sync';
import { expect } from 'vitest';

/** Signs the account in again, since a reset ends its tokens. */
async function resetUnconfirmed(server, account) {
  const { email, password } = account;
  const code = await askForCode(server, '/auth/reset', email);
  const { token } = (
    await server.anonymous.post('/auth/reset/confirm', {
      email,
      code,
      password
    })
  ).body;

  Object.assign(account, withSync(apiClient(server.url, token)));
}

const WAYS = {
  'the client leaves': ({ client }) => client.delete('/users/me/trainer'),
  'the trainer removes them': ({ trainer, client }) =>
    trainer.delete(`/clients/${client.user.id}`),
  'the client’s unconfirmed address is reset': ({ server, client }) =>
    resetUnconfirmed(server, client),
  'the trainer’s unconfirmed address is reset': ({ server, trainer }) =>
    resetUnconfirmed(server, trainer)
};

const ENDINGS = {
  ...WAYS,
  'the client’s account is deleted': ({ client }) => deleteAccount(client),
  'the trainer’s account is deleted': ({ trainer }) => deleteAccount(trainer)
};

const NOBODY = { fromId: DELETED_USER_ID, fromName: '' };
const CLIENT_LEFT = { ...NOBODY, event: { kind: 'clientLeft' } };

it.for(Object.keys(ENDINGS))(
  'tells the other side, naming no one, when %s',
  async (way, { server, trainer, client }) => {
    const [other, notice] = way.startsWith('the client')
      ? [trainer, CLIENT_LEFT]
      : [client, { ...NOBODY, event: { kind: 'trainerLeft', count: 2 } }];

    await assignIn(trainer, client, 0, 2, 3);
    await ENDINGS[way]({ server, trainer, client });
    await runNightly(server.context);

    expect(
      (await itemsOf(other, '/notifications')).filter(
        ({ event }) => event.kind !== 'assigned'
      )
    ).toMatchObject([notice]);
  }
);

it.for(Object.keys(WAYS))(
  'parts them wholly when %s',
  async (way, { server, trainer, client }) => {
    const [past, today, doneEarly] = await assignIn(
      trainer,
      client,
      -1,
      0,
      2,
      3
    );
    const [own] = await assignIn(client, client, 5);

    await client.patch('/users/me', {
      allowLive: true,
      shareHistory: true,
      shareBodyStats: true
    });
    await logWorkout(client, [{}], { assignmentId: doneEarly.id });

    const { cursor } = await trainer.pull();

    await WAYS[way]({ server, trainer, client });
    await runNightly(server.context);
    await logWorkout(client, [{}], { assignmentId: past.id });

    expect((await client.get('/users/me')).body).toMatchObject({
      role: 'lifter',
      trainerId: null,
      allowLive: false,
      shareHistory: false,
      shareBodyStats: false
    });
    expect(await client.ids('/assignments')).toEqual(
      [past, today, doneEarly, own].map(({ id }) => id)
    );
    expect(
      (await trainer.pull(cursor)).changes.filter(({ data }) => !data)
    ).toMatchObject(Array(2).fill({ resource: 'notifications' }));
    expect(await trainer.ids('/clients')).toEqual([]);
    expect(await itemsOf(trainer, '/notifications')).toMatchObject(
      way.startsWith('the client') ? [CLIENT_LEFT] : []
    );
    expect(
      (await trainer.get(`/assignments?userId=${client.user.id}`)).status
    ).toBe(404);
    expect((await trainer.delete(`/assignments/${today.id}`)).status).toBe(404);
    expect((await client.delete(`/assignments/${today.id}`)).status).toBe(204);
  }
);

it('leaves the trainer nothing of workouts that race the unlinking', async ({
  trainer,
  client
}) => {
  await Promise.all([
    logWorkout(client),
    logWorkout(client),
    client.delete('/users/me/trainer'),
    logWorkout(client)
  ]);

  expect(await client.ids('/sessions')).toHaveLength(3);
  expect(await itemsOf(trainer, '/notifications')).toMatchObject([CLIENT_LEFT]);
});

it('lets a role change only once the link is gone', async ({
  trainer,
  client
}) => {
  expect(
    refusalOf(await trainer.patch('/users/me', { role: 'lifter' }))
  ).toEqual([409, 'role_linked']);
  await client.delete('/users/me/trainer');
  expect((await trainer.patch('/users/me', { role: 'lifter' })).status).toBe(
    200
  );
  expect((await client.delete('/users/me/trainer')).status).toBe(404);
});
