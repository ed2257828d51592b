import { startSmallServers } from '@test/server/bad-input/small-servers';
import { apiClient, createAccount, PASSWORD } from '@test/support/api-client';
import { openInvite } from '@test/support/coaching';
import { beforeAll, expect, test } from 'vitest';

let urls, taken;
let networks = 0;

beforeAll(async () => {
  const servers = await startSmallServers(2);
  const trainer = await createAccount(servers.urls[0], { role: 'trainer' });

  urls = servers.urls;
  taken = { email: trainer.email, code: await openInvite(trainer) };

  return servers.close;
});

/** Sends from one new network address: all at once, and to each server by turns. */
function newSender() {
  const from = { 'x-forwarded-for': `127.9.0.${++networks}` };

  return (length: number, request: string, body?: object, token?: string) =>
    Promise.all(
      Array.from({ length }, (_, at) =>
        apiClient(urls[at % 2], token).request(
          ...request.split(' '),
          body,
          from
        )
      )
    );
}

function expectLimited(replies, status: number, limit: number) {
  const refused = replies.filter(reply => reply.status !== status);

  expect(replies.length - refused.length).toBe(limit);

  for (const reply of refused) {
    expect(reply.status).toBe(429);
    expect(Number(reply.headers.get('retry-after'))).toBeGreaterThan(0);
  }
}

const password = 'not the password';
const code = '000000';

test.for([
  ['wrong passwords', 'POST /auth/login', 401, email => ({ email, password })],
  ['wrong sign-in codes', 'POST /auth/login', 422, email => ({ email, code })],
  [
    'wrong reset codes',
    'POST /auth/reset/confirm',
    422,
    email => ({ email, code, password })
  ],
  [
    'wrong passwords while signed in',
    'DELETE /users/me',
    422,
    () => ({ password })
  ],
  ['sign-in mails', 'POST /auth/code', 202, email => ({ email })],
  ['reset mails', 'POST /auth/reset', 202, email => ({ email })],
  [
    'moves to a taken address',
    'PATCH /auth/credentials',
    409,
    () => ({ password: PASSWORD, newEmail: taken.email })
  ],
  ['wrong invite codes', 'GET /invite-codes/ZZZZZZ', 404, () => undefined],
  [
    'acceptances of a wrong code',
    'POST /invite-codes/ZZZZZZ/accept',
    404,
    () => ({})
  ],
  [
    'taken invite codes',
    'POST /invite-codes',
    409,
    () => ({ code: taken.code })
  ]
])(
  'two servers allow ten %s between them',
  async ([, request, status, bodyFor]) => {
    const { email, token } = await createAccount(urls[0], { role: 'trainer' });

    expectLimited(
      await newSender()(16, request, bodyFor(email), token),
      status,
      10
    );
  }
);

test('sign-ups and new addresses, which show that one is taken, share 100 an hour for a network address', async () => {
  const send = newSender();
  const { token } = await createAccount(urls[0]);
  const move = { password: PASSWORD, newEmail: taken.email };

  expectLimited(
    await send(97, 'POST /auth/signup', { email: taken.email, password }),
    409,
    97
  );
  expectLimited(await send(6, 'PATCH /auth/credentials', move, token), 409, 3);
  expectLimited(
    await send(2, 'POST /auth/signup', { email: taken.email, password }),
    409,
    0
  );
});
