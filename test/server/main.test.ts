import { PASSWORD } from '@test/support/api-client';
import { bundled } from '@test/support/bundled';
import { createTestDatabase } from '@test/support/database';
import { runEntryPoint } from '@test/support/entry-point';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';

const MAIN = 'apps/server/src/main.ts';

test('bad settings stop the start, each by name', async () => {
  const server = runEntryPoint([await bundled(MAIN)], {
    DATABASE_URL: '',
    PORT: 'eighty'
  });

  expect(await server.exitCode).toBe(1);
  expect(server.output()).toMatch(/DATABASE_URL.*PORT/s);
});

test('SIGTERM lets a request under way finish', async () => {
  const database = await createTestDatabase();

  onTestFinished(database.drop);

  const server = runEntryPoint([await bundled(MAIN)], {
    DATABASE_URL: database.url,
    PORT: '0',
    SMTP_URL: '',
    LOG_LEVEL: 'info'
  });
  const [url] = await server.prints(/http:[^"]+/);
  const signUp = request(`${url}/auth/signup`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' }
  });

  await once(signUp, 'continue');
  server.terminate();
  await server.prints(/shutting down/);
  signUp.end(JSON.stringify({ email: 'late@example.com', password: PASSWORD }));

  const [response] = await once(signUp, 'response');

  expect(await json(response)).toMatchObject({
    user: { email: 'late@example.com' }
  });
  expect(await server.exitCode).toBe(0);
});
