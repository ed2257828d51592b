import { signedInSchema } from '@ironcue/domain/accounts/credentials';
import { PROBLEMS } from '@ironcue/domain/problems';
import { hash } from '@node-rs/argon2';
import { apiClient, PASSWORD } from '@test/support/api-client';
import { lastCode } from '@test/support/mail';
import { startTestServer } from '@test/support/server';
import { once } from 'node:events';
import { beforeAll, expect, test, vi } from 'vitest';

let server;

beforeAll(async () => {
  server = await startTestServer();

  return server.close;
});

const signUp = (email, password = PASSWORD) =>
  server.anonymous.post('/auth/signup', { email, password });
const signIn = (email, password = PASSWORD) =>
  server.anonymous.post('/auth/login', { email, password });

test('sign-up gives a working token and a private, unconfirmed lifter', async () => {
  const { body } = await signUp(' New@Example.com ');

  expect(body).toEqual(signedInSchema.parse(body));
  expect(body.user).toMatchObject({
    email: 'new@example.com',
    emailConfirmed: false,
    role: 'lifter',
    username: null,
    allowLive: false,
    shareHistory: false,
    shareBodyStats: false,
    shareByDefault: false
  });
  expect(
    (await apiClient(server.url, body.token).get('/users/me')).body
  ).toEqual(body.user);
});

test('of several sign-ups at once for one address, one wins', async () => {
  const replies = await Promise.all(
    ['race@example.com', 'RACE@example.com', ' race@example.com'].map(email =>
      signUp(email)
    )
  );

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect(replies.find(({ status }) => status === 409).body.error).toMatchObject(
    { code: 'email_taken', fields: { email: PROBLEMS.email_taken } }
  );
});

test.each([
  [
    '/auth/signup',
    { email: 'x', password: 'short' },
    { email: PROBLEMS.bad_email, password: PROBLEMS.password_length }
  ],
  [
    '/auth/login',
    { email: 'x', password: PASSWORD },
    { email: PROBLEMS.bad_email }
  ],
  ['/auth/login', { email: 'a@example.com' }, { password: PROBLEMS.required }],
  [
    '/auth/login',
    { email: 'a@example.com', code: '12' },
    { code: PROBLEMS.bad_code }
  ]
])('%s names the fields at fault in %j', async (path, input, fields) => {
  const { status, body } = await server.anonymous.post(path, input);

  expect([status, body.error.fields]).toEqual([422, fields]);
});

test('sign-in ignores the case of the address and the encoding of accents', async () => {
  const { body } = await signUp('accent@example.com', 'caf\u00e9 au lait');

  expect(
    (await signIn(' ACCENT@example.com', 'cafe\u0301 au lait')).body.user
  ).toEqual(body.user);
});

test('a wrong password and an unknown address get the same reply', async () => {
  const { email } = await server.createAccount();
  const wrong = await signIn(email, 'wrong');
  const unknown = await signIn('nobody@example.com', 'wrong');

  expect([wrong.status, unknown.status]).toEqual([401, 401]);
  expect(wrong.body).toEqual(unknown.body);
  expect(wrong.body.error.fields).toEqual({
    password: PROBLEMS.wrong_credentials
  });
});

test('a password that is replaced while it is being checked signs no one in', async () => {
  const { email, user } = await server.createAccount();
  const pool = server.context.db.$client;
  const reset = await pool.connect();

  await reset.query('begin');
  await reset.query(`update users set password_hash = 'new' where id = $1`, [
    user.id
  ]);

  const reply = signIn(email);

  await expect
    .poll(
      () =>
        pool.query(
          'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))',
          [reset.processID]
        ),
      { timeout: 30_000 }
    )
    .toMatchObject({ rowCount: 1 });
  await reset.query('commit');
  reset.release();

  expect((await reply).status).toBe(401);
});

test('passwords, tokens and codes are stored hashed', async () => {
  const argon2 = await vi.importActual('@node-rs/argon2');

  vi.mocked(hash).mockImplementationOnce(argon2.hash);

  const { email, token } = await server.createAccount();
  const {
    rows: [row]
  } = await server.context.db.$client.query(
    `select password_hash, token_hash, code_hash from users
       join sign_ins on sign_ins.user_id = users.id
       join mailed_codes on mailed_codes.user_id = users.id
     where users.email = $1`,
    [email]
  );

  expect(row.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
  expect(row.code_hash).toMatch(/^\$argon2id\$/);

  for (const secret of [PASSWORD, token, lastCode(server, email)]) {
    expect(JSON.stringify(row)).not.toContain(secret);
  }
});

test('sign-out ends that token only, and says so', async () => {
  const account = await server.createAccount();
  const other = apiClient(server.url, (await signIn(account.email)).body.token);
  const ended = once(server.context.events, 'signInsEnded');

  expect((await account.post('/auth/logout')).status).toBe(204);
  expect(await ended).toEqual([{ signInIds: [expect.any(String)] }]);
  expect((await account.get('/users/me')).status).toBe(401);
  expect((await other.get('/users/me')).status).toBe(200);
});

test.each([undefined, 'made-up'])(
  'the token %s is unauthorized',
  async token => {
    const { status, body } = await apiClient(server.url, token).get(
      '/users/me'
    );

    expect([status, body.error.code]).toEqual([401, 'unauthorized']);
  }
);

test('a token costs one prepared read', async () => {
  const account = await server.createAccount();
  const query = vi.spyOn(server.context.db.$client, 'query');

  await account.get('/users/me');

  expect(
    query.mock.calls
      .map(([statement]) => statement)
      .filter(({ text }) => text?.includes('sign_ins'))
  ).toMatchObject([
    { name: 'caller by token', text: expect.stringMatching(/^select/) }
  ]);
  query.mockRestore();
});
