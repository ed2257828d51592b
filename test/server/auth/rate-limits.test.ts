import { guessQuotas, signUpQuotas } from '@server/features/auth/auth.quotas';
import { spend } from '@server/features/rate-limits/rate-limits.service';
import { startServer } from '@server/server';
import { apiClient, PASSWORD } from '@test/support/api-client';
import { mailsTo } from '@test/support/mail';
import { startTestServer } from '@test/support/server';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

let server;

beforeAll(async () => {
  server = await startTestServer({ env: { TRUST_PROXY: '1' } });

  return server.close;
});

function postFrom(address, path, body, api = server.anonymous) {
  return api.request('POST', path, body, { 'x-forwarded-for': address });
}

const signIn = (address, email, password, api?) =>
  postFrom(address, '/auth/login', { email, password }, api);
const atOnce = (length, act) =>
  Promise.all(Array.from({ length }, (_, index) => act(index)));

/** How many of the requests got each status. */
async function tally(length, request) {
  const counts = {};

  for (const { status } of await atOnce(length, request)) {
    counts[status] = (counts[status] ?? 0) + 1;
  }

  return counts;
}

async function startSecondServer(changes = {}) {
  const { settings, clock, logger, mailer } = server.context;
  const second = await startServer(
    { ...settings, ...changes },
    { clock, logger, mailer }
  );

  onTestFinished(second.close);

  return apiClient(second.url);
}

test('ten wrong passwords at once block that address for an hour, and not the owner', async () => {
  const { email } = await server.createAccount();

  expect(await tally(25, () => signIn('192.0.2.1', email, 'wrong'))).toEqual({
    401: 10,
    429: 15
  });

  const { body, headers } = await signIn('192.0.2.1', email, PASSWORD);

  expect(body.error.code).toBe('rate_limited');
  expect(Number(headers.get('retry-after'))).toBeCloseTo(3600, -3);
  expect((await signIn('192.0.2.2', email, PASSWORD)).status).toBe(200);

  await server.context.db.$client.query(
    'update rate_limits set expire = expire - 3600000'
  );

  expect((await signIn('192.0.2.1', email, PASSWORD)).status).toBe(200);
});

test('sign-ins that succeed are not counted', async () => {
  const { email } = await server.createAccount();

  for (let round = 0; round < 3; round += 1) {
    expect(await tally(4, () => signIn('192.0.2.3', email, PASSWORD))).toEqual({
      200: 4
    });
  }
});

test('an account takes 100 failures in all, and blocked tries add none', async () => {
  const { email } = await server.createAccount();
  const fail = address =>
    spend(server.context, guessQuotas(email, address)).catch(() => undefined);

  await atOnce(120, index => fail(`198.51.100.${index % 9}`));

  expect(await tally(10, () => signIn('192.0.2.4', email, 'wrong'))).toEqual({
    401: 10
  });
  expect((await signIn('192.0.2.5', email, 'wrong')).status).toBe(429);
});

test('two servers share one count, for an unknown address too', async () => {
  const apis = [server.anonymous, await startSecondServer()];

  expect(
    await tally(12, index =>
      signIn('192.0.2.6', 'nobody@example.com', 'wrong', apis[index % 2])
    )
  ).toEqual({ 401: 10, 429: 2 });
});

test('a forwarded address counts for nothing unless a proxy is trusted', async () => {
  const api = await startSecondServer({ TRUST_PROXY: 0 });

  expect(
    await tally(11, index =>
      signIn(`192.0.2.${index}`, 'forged@example.com', 'wrong', api)
    )
  ).toEqual({ 401: 10, 429: 1 });
});

test('an IPv6 /64 is one address', async () => {
  const guess = address => signIn(address, 'six@example.com', 'wrong');

  expect(await tally(11, index => guess(`2001:db8::${index}`))).toEqual({
    401: 10,
    429: 1
  });
  expect((await guess('2001:db8:0:1::1')).status).toBe(401);
  expect(await tally(11, index => guess(`::ffff:192.0.2.${index}`))).toEqual({
    401: 11
  });
});

test('ten codes an hour are mailed for one account and address', async () => {
  const { email } = await server.createAccount();

  expect(
    await tally(12, index =>
      postFrom('192.0.2.7', index % 2 ? '/auth/code' : '/auth/reset', { email })
    )
  ).toEqual({ 202: 10, 429: 2 });
  expect(mailsTo(server, email)).toHaveLength(1 + 10);
});

test('wrong codes and wrong passwords while signed in count as failures', async () => {
  const account = await server.createAccount();

  await atOnce(5, () =>
    account.post('/auth/login', { email: account.email, code: '000000' })
  );

  expect(
    await tally(6, () =>
      account.patch('/auth/credentials', {
        password: 'wrong',
        newPassword: PASSWORD
      })
    )
  ).toEqual({ 422: 5, 429: 1 });
});

test('a user can try ten new addresses an hour', async () => {
  const { email: newEmail } = await server.createAccount();
  const account = await server.createAccount();

  expect(
    await tally(11, () =>
      account.patch('/auth/credentials', { password: PASSWORD, newEmail })
    )
  ).toEqual({ 409: 10, 429: 1 });
});

test('a gym behind one address has room for 100 sign-ups an hour', async () => {
  await atOnce(99, () => spend(server.context, signUpQuotas('192.0.2.8')));

  expect(
    await tally(2, index =>
      postFrom('192.0.2.8', '/auth/signup', {
        email: `gym${index}@example.com`,
        password: PASSWORD
      })
    )
  ).toEqual({ 200: 1, 429: 1 });
});
