import { PROBLEMS } from '@ironcue/domain/problems';
import { apiClient, PASSWORD } from '@test/support/api-client';
import { linkAccounts } from '@test/support/links';
import {
  askForCode,
  createConfirmedAccount,
  lastCode,
  mailsTo
} from '@test/support/mail';
import { startTestServer } from '@test/support/server';
import { once } from 'node:events';
import { beforeAll, expect, test } from 'vitest';

const NEW_PASSWORD = 'a brand new password';
const UNLINKED = {
  role: 'lifter',
  trainerId: null,
  allowLive: false,
  shareHistory: false,
  shareBodyStats: false
};

let server;

beforeAll(async () => {
  server = await startTestServer();

  return server.close;
});

const signIn = (email, password) =>
  server.anonymous.post('/auth/login', { email, password });
const change = (account, fields) =>
  account.patch('/auth/credentials', { password: PASSWORD, ...fields });

async function reset({ email }, path = '/auth/reset') {
  const code = await askForCode(server, path, email);
  const { body } = await server.anonymous.post('/auth/reset/confirm', {
    email,
    code,
    password: NEW_PASSWORD
  });

  return body;
}

test('a reset replaces the password and ends every other sign-in', async () => {
  const account = await createConfirmedAccount(server);

  await signIn(account.email, PASSWORD);

  const ended = once(server.context.events, 'signInsEnded');
  const { token } = await reset(account);

  expect((await ended)[0].signInIds).toHaveLength(2);
  expect((await account.get('/users/me')).status).toBe(401);
  expect((await apiClient(server.url, token).get('/users/me')).status).toBe(
    200
  );
  expect((await signIn(account.email, PASSWORD)).status).toBe(401);
  expect((await signIn(account.email, NEW_PASSWORD)).status).toBe(200);
});

test('an unconfirmed address gets a reset code in place of a sign-in code', async () => {
  const { email } = await server.createAccount();
  const code = await askForCode(server, '/auth/code', email);

  expect(mailsTo(server, email).at(-1).text).toContain(
    '"Forgot password", then "I have a code"'
  );
  expect(
    (await server.anonymous.post('/auth/login', { email, code })).status
  ).toBe(422);
  expect((await reset({ email }, '/auth/code')).user.emailConfirmed).toBe(true);
});

test.each(['/auth/reset', '/auth/code'])(
  'the mail of %s warns an unconfirmed address of the cut, which confirming first avoids',
  async path => {
    const trainer = await server.createAccount({ role: 'trainer' });
    const client = await server.createAccount();
    const { email } = client;
    const confirming = lastCode(server, email);

    await linkAccounts(server, trainer, client);

    const code = await askForCode(server, path, email);
    const warning = expect.stringMatching(
      /unlinks your trainer.*first confirm the address on a device/
    );

    expect(mailsTo(server, email).at(-1)).toMatchObject({
      text: warning,
      html: warning
    });

    await client.post('/auth/confirm', { code: confirming });

    const { body } = await server.anonymous.post('/auth/reset/confirm', {
      email,
      code,
      password: NEW_PASSWORD
    });

    expect(body.user.trainerId).toBe(trainer.user.id);

    await askForCode(server, path, email);
    expect(mailsTo(server, email).at(-1).text).not.toEqual(warning);
  }
);

test('the reset of an unconfirmed client cuts that link alone', async () => {
  const trainer = await server.createAccount({ role: 'trainer' });
  const client = await server.createAccount();
  const other = await server.createAccount();

  await linkAccounts(server, trainer, client);
  await linkAccounts(server, trainer, other);

  expect((await reset(client)).user).toMatchObject(UNLINKED);
  expect((await other.get('/users/me')).body.trainerId).toBe(trainer.user.id);
});

test('the reset of an unconfirmed trainer frees the clients', async () => {
  const trainer = await server.createAccount({ role: 'trainer' });
  const client = await server.createAccount();

  await linkAccounts(server, trainer, client);

  expect((await reset(trainer)).user.role).toBe('trainer');
  expect((await client.get('/users/me')).body).toMatchObject(UNLINKED);
});

test('the reset of a confirmed address keeps the link', async () => {
  const trainer = await server.createAccount({ role: 'trainer' });
  const client = await createConfirmedAccount(server);

  await linkAccounts(server, trainer, client);

  expect((await reset(client)).user.trainerId).toBe(trainer.user.id);
});

test('a password change keeps this sign-in and ends the others', async () => {
  const account = await server.createAccount();
  const { token } = (await signIn(account.email, PASSWORD)).body;
  const ended = once(server.context.events, 'signInsEnded');

  await change(account, { newPassword: NEW_PASSWORD });

  expect((await ended)[0].signInIds).toHaveLength(1);
  expect((await account.get('/users/me')).status).toBe(200);
  expect((await apiClient(server.url, token).get('/users/me')).status).toBe(
    401
  );
  expect((await signIn(account.email, NEW_PASSWORD)).status).toBe(200);
});

test('a wrong password while signed in is a 422 that changes nothing', async () => {
  const account = await server.createAccount();
  const { status, body } = await change(account, {
    password: 'wrong',
    newEmail: 'thief@example.com'
  });

  expect(status).toBe(422);
  expect(body.error).toMatchObject({
    code: 'wrong_password',
    fields: { password: PROBLEMS.wrong_password }
  });
  expect((await account.get('/users/me')).body).toEqual(account.user);
});

test('a new address is unconfirmed until its own code is entered', async () => {
  const account = await createConfirmedAccount(server);
  const email = 'fixed@example.com';

  expect((await change(account, { newEmail: email })).body).toMatchObject({
    email,
    emailConfirmed: false
  });
  expect(
    (await account.post('/auth/confirm', { code: lastCode(server, email) }))
      .body.emailConfirmed
  ).toBe(true);
  expect((await signIn(account.email, PASSWORD)).status).toBe(401);
  expect((await signIn(email, PASSWORD)).status).toBe(200);
});

test('sending the same address again leaves it confirmed', async () => {
  const account = await createConfirmedAccount(server);

  expect(
    (await change(account, { newEmail: account.email })).body.emailConfirmed
  ).toBe(true);
});

test('a taken address is refused at its field, and the password stays', async () => {
  const { email: newEmail } = await server.createAccount();
  const account = await server.createAccount();
  const { status, body } = await change(account, {
    newEmail,
    newPassword: NEW_PASSWORD
  });

  expect([status, body.error.fields]).toEqual([
    409,
    { newEmail: PROBLEMS.email_taken }
  ]);
  expect((await signIn(account.email, PASSWORD)).status).toBe(200);
});
