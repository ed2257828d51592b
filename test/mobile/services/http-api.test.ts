import { Unreachable } from '@/services/api/api';
import { createHttpApi } from '@/services/api/http-api';
import { workoutNamed } from '@test/mobile/db/support';
import { startDevice } from '@test/support/device';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';

const PORTAL = '<h1>Join the gym Wi-Fi</h1>';

async function serve(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');

  await once(server, 'listening');
  onTestFinished(() => void server.close());

  return `http://127.0.0.1:${server.address().port}`;
}

function answering(
  status: number,
  type: string,
  body: string,
  headers = {}
): RequestListener {
  return (_, response) =>
    response.writeHead(status, { 'content-type': type, ...headers }).end(body);
}

it('sends the token and the query, and returns the checked reply', async () => {
  const url = await serve(({ url, headers }, response) =>
    response.end(JSON.stringify([url, headers.authorization]))
  );
  const reply = await createHttpApi(url).request({
    method: 'GET',
    path: '/things',
    query: { limit: 5, cursor: undefined },
    token: 'secret',
    reply: z.array(z.string())
  });

  expect(reply).toEqual(['/things?limit=5', 'Bearer secret']);
});

it('passes on our server’s refusal with its Retry-After', async () => {
  const error = { code: 'rate_limited', message: 'Too many tries.' };
  const url = await serve(
    answering(429, 'application/json', JSON.stringify({ error }), {
      'retry-after': '7'
    })
  );

  await expect(
    createHttpApi(url).request({ method: 'GET', path: '/' })
  ).rejects.toMatchObject({
    status: 429,
    body: error,
    retryAfterSeconds: 7
  });
});

it('does not take a portal’s page for success where no body is expected', async () => {
  const url = await serve(answering(200, 'text/html', PORTAL));

  await expect(
    createHttpApi(url).request({ method: 'POST', path: '/auth/code' })
  ).rejects.toThrow(Unreachable);
});

it.each([
  ['a portal’s page', answering(200, 'text/html', PORTAL)],
  ['a portal’s 401', answering(401, 'text/html', PORTAL)],
  ['someone else’s JSON', answering(200, 'application/json', '{"ok":true}')],
  ['a dropped connection', request => request.socket.destroy()]
])('keeps the queue and the sign-in through %s', async (_, listener) => {
  const device = await startDevice(await serve(listener), {
    token: 'token',
    user: { id: 'user' }
  });

  onTestFinished(device.close);
  await device.store.workouts.create(workoutNamed('w'));
  await device.sync.syncNow();

  expect(device.sync.state()).toMatchObject({
    phase: 'retrying',
    unsent: 2,
    setAside: []
  });
  expect(device.signOuts()).toBe(0);
});
