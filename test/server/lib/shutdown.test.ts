import { closeHttp } from '@server/lib/shutdown';
import { once } from 'node:events';
import { Agent, createServer, get } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';

test('a busy kept-alive connection does not keep a closing server open', async () => {
  let closed;
  const http = createServer((_request, response) => {
    closed ??= closeHttp(http);
    response.end('done');
  }).listen(0, '127.0.0.1');

  await once(http, 'listening');

  const url = `http://127.0.0.1:${http.address().port}`;
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  const replies = await Promise.all(
    [1, 2, 3].map(() =>
      once(get(url, { agent }), 'response').then(
        ([response]) => text(response),
        () => 'refused'
      )
    )
  );

  expect([replies[0], replies[2]]).toEqual(['done', 'refused']);
  await closed;
});
