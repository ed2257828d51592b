import { databaseUrl } from '@dev/server/database';
import { LIMITS } from '@ironcue/domain/limits';
import { PROBLEMS } from '@ironcue/domain/problems';
import { createCapturingLogger } from '@test/fakes/logger';
import { PASSWORD } from '@test/support/api-client';
import { lastCode } from '@test/support/mail';
import { startTestServer } from '@test/support/server';
import { Client, DatabaseError } from 'pg';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';

const { logger, lines } = createCapturingLogger();
let server;

beforeAll(async () => {
  server = await startTestServer({ services: { logger } });

  return server.close;
});

test.each([
  ['broken JSON', 400, 'malformed', 'application/json', '{"email":'],
  ['a form', 400, 'malformed', 'application/x-www-form-urlencoded', 'email=a'],
  [
    'more than 1 MB',
    413,
    'too_large',
    'application/json',
    `["${'x'.repeat(LIMITS.requestBytes)}"]`
  ]
])('%s is a %i', async (_name, status, code, type, body) => {
  const response = await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': type },
    body
  });

  expect(response.status).toBe(status);
  expect(await response.json()).toEqual({
    error: { code, message: PROBLEMS[code] }
  });
});

test('an unknown route is a 404', async () => {
  const { status, body } = await server.anonymous.get('/nothing');

  expect([status, body.error.code]).toEqual([404, 'not_found']);
});

test('a failed query is a bare 500, and logs hold no secret or address', async () => {
  const { email, token, ...account } = await server.createAccount();
  const code = lastCode(server, email);

  await account.post('/auth/confirm', { code });
  await account.get(`/users/${email}?token=${token}`);
  await server.context.db.$client.query(
    `alter table users add constraint broken check (email <> 'x${email}')`
  );

  const { status, body } = await account.post('/auth/signup', {
    email: `x${email}`,
    password: PASSWORD
  });

  expect([status, body]).toEqual([
    500,
    { error: { code: 'internal', message: PROBLEMS.internal } }
  ]);
  await expect
    .poll(() => lines.at(-1))
    .toMatchObject({
      req: { method: 'POST' },
      res: { route: '/auth/signup', statusCode: 500 },
      err: { message: expect.stringContaining('"broken"') }
    });
  expect(JSON.stringify(lines)).not.toMatch(
    new RegExp([email, token, PASSWORD, `\\b${code}\\b`, 'argon2id'].join('|'))
  );
});

test('a database that is away gives 503, and the server recovers with it', async () => {
  const account = await server.createAccount();
  const name = new URL(server.context.settings.DATABASE_URL).pathname.slice(1);
  const admin = new Client(databaseUrl('postgres'));
  const statuses = async () =>
    (
      await Promise.all([
        account.get('/health'),
        account.get('/users/me'),
        account.post('/auth/login', {
          email: account.email,
          password: PASSWORD
        })
      ])
    ).map(({ status }) => status);

  await admin.connect();
  onTestFinished(() => admin.end());
  await admin.query(`alter database ${name} allow_connections false`);
  await admin.query(
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
    [name]
  );

  expect(await statuses()).toEqual([503, 503, 503]);

  await admin.query(`alter database ${name} allow_connections true`);

  expect(await statuses()).toEqual([200, 200, 200]);
});

test('a database with no connection to spare gives 503', async () => {
  const full = new DatabaseError('sorry, too many clients already', 0, 'error');

  vi.spyOn(server.context.db.$client, 'query').mockRejectedValueOnce(
    Object.assign(full, { code: '53300' })
  );

  expect(
    await server.anonymous.post('/auth/code', { email: 'a@example.com' })
  ).toMatchObject({ status: 503 });
});
