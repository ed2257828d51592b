import { PROBLEMS } from '@ironcue/domain/problems';
import { hash, verify } from '@node-rs/argon2';
import {
  askForCode,
  createConfirmedAccount,
  lastCode,
  mailsTo,
  otherThan
} from '@test/support/mail';
import { startTestServer } from '@test/support/server';
import { beforeAll, expect, test, vi } from 'vitest';

let server;

beforeAll(async () => {
  server = await startTestServer();

  return server.close;
});

const signIn = (email, code) =>
  server.anonymous.post('/auth/login', { email, code });

async function aSignInCode() {
  const { email } = await createConfirmedAccount(server);

  return { email, code: await askForCode(server, '/auth/code', email) };
}

test('the code mailed at sign-up confirms the address', async () => {
  const account = await server.createAccount();
  const code = lastCode(server, account.email);
  const wrong = await account.post('/auth/confirm', { code: otherThan(code) });
  const right = await account.post('/auth/confirm', { code });

  expect([wrong.status, wrong.body.error.fields]).toEqual([
    422,
    { code: PROBLEMS.wrong_code }
  ]);
  expect(right.body.emailConfirmed).toBe(true);
});

test('a confirmation code is resent only while it is needed', async () => {
  const account = await server.createAccount();

  expect((await account.post('/auth/confirm/resend')).status).toBe(202);
  expect(
    (
      await account.post('/auth/confirm', {
        code: lastCode(server, account.email)
      })
    ).status
  ).toBe(200);
  expect((await account.post('/auth/confirm/resend')).status).toBe(202);
  expect(mailsTo(server, account.email)).toHaveLength(2);
});

test('a code works once, even when tried several times at once', async () => {
  const { email, code } = await aSignInCode();
  const replies = await Promise.all(
    [1, 2, 3, 4].map(() => signIn(email, code))
  );

  expect(replies.map(({ status }) => status).sort()).toEqual([
    200, 422, 422, 422
  ]);
  expect((await signIn(email, code)).status).toBe(422);
});

test.each([
  [14, 200],
  [15, 422]
])('after %i minutes a code gives %i', async (minutes, status) => {
  const { email, code } = await aSignInCode();

  server.clock.advance(minutes * 60_000);

  expect((await signIn(email, code)).status).toBe(status);
});

test.each([
  [4, 200],
  [5, 422]
])('after %i wrong tries at once a code gives %i', async (length, status) => {
  const { email, code } = await aSignInCode();

  await Promise.all(
    Array.from({ length }, () => signIn(email, otherThan(code)))
  );

  expect((await signIn(email, code)).status).toBe(status);
});

test('a new code replaces the old one and has five tries of its own', async () => {
  const { email, code } = await aSignInCode();

  await Promise.all([1, 2, 3, 4].map(() => signIn(email, otherThan(code))));

  const newer = await askForCode(server, '/auth/code', email);

  expect((await signIn(email, code)).status).toBe(422);
  expect((await signIn(email, newer)).status).toBe(200);
});

test('a code serves only its own purpose and account', async () => {
  const { email, code } = await aSignInCode();
  const other = await server.createAccount();
  const replies = [
    await server.anonymous.post('/auth/reset/confirm', {
      email,
      code,
      password: 'a new password'
    }),
    await signIn(other.email, code),
    await signIn(other.email, lastCode(server, other.email)),
    await signIn(email, code)
  ];

  expect(replies.map(({ status }) => status)).toEqual([422, 422, 422, 200]);
});

test('a code is void once the account has moved to another address', async () => {
  const account = await createConfirmedAccount(server);
  const code = await askForCode(server, '/auth/code', account.email);
  const newEmail = 'moved@example.com';

  await account.patch('/auth/credentials', {
    password: account.password,
    newEmail
  });

  expect((await signIn(account.email, code)).status).toBe(422);
  expect((await signIn(newEmail, code)).status).toBe(422);
});

test.each([
  ['/auth/code', {}, 202],
  ['/auth/reset', {}, 202],
  ['/auth/login', { password: 'wrong' }, 401],
  ['/auth/login', { code: '000000' }, 422],
  ['/auth/reset/confirm', { code: '000000', password: 'a new password' }, 422]
])(
  '%s with %j replies and hashes alike for a known and an unknown address',
  async (path, fields, status) => {
    const known = await aSignInCode();

    async function observe(email) {
      vi.clearAllMocks();

      const reply = await server.anonymous.post(path, { email, ...fields });

      return {
        status: reply.status,
        body: reply.body,
        hashes: hash.mock.calls.length + verify.mock.calls.length
      };
    }

    const seen = await observe(known.email);

    expect(seen).toMatchObject({ status, hashes: 1 });
    expect(await observe('nobody@example.com')).toEqual(seen);
    expect(mailsTo(server, 'nobody@example.com')).toEqual([]);
  }
);
