import { hash, verify } from '@node-rs/argon2';
import { PASSWORD } from '@test/support/api-client';
import { createConfirmedAccount, mailsTo } from '@test/support/mail';
import { it } from '@test/support/sync';
import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';

/** All that a caller could tell two requests apart by. The work stands for the time taken. */
async function observe(server, path: string, body: object) {
  const query = vi.spyOn(server.context.db.$client, 'query');

  vi.clearAllMocks();

  const { headers, ...reply } = await server.anonymous.post(path, body);

  return {
    ...reply,
    headers: [...headers].map(([name, value]) =>
      ['date', 'retry-after'].includes(name) ? name : [name, value]
    ),
    statements: query.mock.calls.map(([{ text }]) => text),
    slowHashes: hash.mock.calls.length + verify.mock.calls.length
  };
}

const password = 'not the password';

it.for([
  ['/auth/login', 401, () => ({ password })],
  ['/auth/login', 422, code => ({ code })],
  ['/auth/code', 202, () => ({})],
  ['/auth/reset', 202, () => ({})],
  ['/auth/reset/confirm', 422, code => ({ code, password })]
])(
  '%s gives %i and then 429 in the same way, whoever has the address',
  async ([path, status, bodyWith], { server }) => {
    const deleted = await server.createAccount();
    const accounts = [
      { email: `${randomUUID()}@example.com` },
      await createConfirmedAccount(server),
      await server.createAccount(),
      deleted
    ];
    const seen = [];

    await deleted.delete('/users/me', { password: PASSWORD });

    for (const { email } of accounts) {
      // A wrong code is then checked against a live one, if there is an account.
      if (status === 422) {
        await server.anonymous.post('/auth/code', { email });
        await server.anonymous.post('/auth/reset', { email });
      }

      const mailed = JSON.stringify(mailsTo(server, email));
      const code = mailed.includes('000000') ? '000001' : '000000';

      const body = { email, ...bodyWith(code) };
      const first = await observe(server, path, body);
      const next = await Promise.all(
        Array.from({ length: 9 }, () => server.anonymous.post(path, body))
      );

      expect(next.map(each => each.status)).toEqual(Array(9).fill(status));
      seen.push([first, await observe(server, path, body)]);
    }

    const [unknown] = seen;

    expect(unknown.map(each => each.status)).toEqual([status, 429]);
    expect(unknown[0].slowHashes).toBe(1);
    seen.forEach(tries => expect(tries).toEqual(unknown));
  }
);
