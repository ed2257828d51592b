import { PROBLEMS } from '@ironcue/domain/problems';
import { linkAccounts } from '@test/support/links';
import { startTestServer } from '@test/support/server';
import { beforeAll, expect, test } from 'vitest';

let server;

beforeAll(async () => {
  server = await startTestServer();

  return server.close;
});

test('a change touches only the fields that it names', async () => {
  const account = await server.createAccount({ allowLive: true });
  const changes = { role: 'trainer', units: 'lb', timeZone: 'Europe/Lisbon' };
  const { body } = await account.patch('/users/me', changes);

  expect(body).toEqual({ ...account.user, ...changes });
  expect((await account.get('/users/me')).body).toEqual(body);
});

test('fields outside the profile are ignored', async () => {
  const account = await server.createAccount();
  const { body } = await account.patch('/users/me', {
    email: 'other@example.com',
    emailConfirmed: true,
    trainerId: account.user.id
  });

  expect(body).toEqual(account.user);
});

test.each([
  { role: 'client' },
  { username: 'a b' },
  { displayName: '  ' },
  { displayName: 'a\0b' },
  { timeZone: 'Mars/Olympus' },
  { allowLive: 'yes' }
])('refuses %j at its field', async changes => {
  const account = await server.createAccount();
  const { status, body } = await account.patch('/users/me', changes);

  expect([status, Object.keys(body.error.fields)]).toEqual([
    422,
    Object.keys(changes)
  ]);
});

test('of two users who want one username at once, one gets it', async () => {
  const accounts = [await server.createAccount(), await server.createAccount()];
  const replies = await Promise.all(
    ['atlas', ' ATLAS '].map((username, index) =>
      accounts[index].patch('/users/me', { username })
    )
  );

  expect(replies.sort((a, b) => a.status - b.status)).toMatchObject([
    { status: 200, body: { username: 'atlas' } },
    {
      status: 409,
      body: { error: { fields: { username: PROBLEMS.username_taken } } }
    }
  ]);
});

test('neither side of a link can change role', async () => {
  const trainer = await server.createAccount({ role: 'trainer' });
  const client = await server.createAccount();

  await linkAccounts(server, trainer, client);

  for (const account of [trainer, client]) {
    const { status, body } = await account.patch('/users/me', {
      role: 'lifter'
    });

    expect([status, body.error.fields]).toEqual([
      409,
      { role: PROBLEMS.role_linked }
    ]);
  }

  expect((await trainer.patch('/users/me', { role: 'trainer' })).status).toBe(
    200
  );
  expect((await client.patch('/users/me', { units: 'lb' })).status).toBe(200);
});
