import { sendRaw } from '@test/server/bad-input/raw-http';
import { startSmallServers } from '@test/server/bad-input/small-servers';
import { createAccount, pushAll } from '@test/support/api-client';
import { FULL } from '@test/support/full-records';
import { openSocket, startCoachedWorkout } from '@test/support/live';
import { aSet, changeOf } from '@test/support/records';
import { connect } from 'node:net';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import {
  brotliCompressSync,
  constants,
  deflateSync,
  gzipSync
} from 'node:zlib';
import { afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';

// The figures are written out, so that a change to a limit shows up here.
const MB = 1024 * 1024;
const TOO_LARGE = {
  status: 413,
  body: {
    error: { code: 'too_large', message: expect.stringContaining('1 MB') }
  }
};
const PUSH = { method: 'POST', path: '/sync/push' };
const updatedAt = new Date().toISOString();
let url, lifter;

beforeAll(async () => {
  const servers = await startSmallServers(1);

  [url] = servers.urls;
  lifter = await createAccount(url);

  return servers.close;
});

afterEach(() => pushAll(lifter, [changeOf('sets', aSet())]));

const letters = (count: number) => 'x'.repeat(count);
const many = (length: number, make) =>
  Array.from({ length }, (_, at) => make(at));

function put(resource: string, fields: object) {
  return lifter.put(`/${resource}/one`, {
    ...FULL[resource],
    ...fields,
    updatedAt
  });
}

async function* forever(first: string | Buffer, piece: string | Buffer) {
  yield first;

  while (true) {
    // Or writes that never wait would keep the reply from being read.
    await setImmediate();
    yield piece;
  }
}

test.for([
  [
    'a session’s exercises',
    100,
    size =>
      put('sessions', {
        blocks: many(size, at => ({ id: `b${at}`, exerciseId: 'squat' }))
      })
  ],
  ['a session’s name', 120, size => put('sessions', { name: letters(size) })],
  ['a session’s note', 2000, size => put('sessions', { note: letters(size) })],
  [
    'an exercise’s name',
    120,
    size => put('exercises', { name: letters(size) })
  ],
  ['a template’s name', 60, size => put('templates', { name: letters(size) })],
  [
    'a template’s exercises',
    40,
    size =>
      put('templates', { items: many(size, () => FULL.templates.items[0]) })
  ],
  [
    'a programme’s name',
    60,
    size => put('programmes', { name: letters(size) })
  ],
  ['a weight', 1000, weight => put('sets', { weight })],
  ['reps', 999, reps => put('sets', { reps })],
  [
    'a comment',
    2000,
    size =>
      put('sessions', {}).then(() =>
        lifter.post('/sessions/one/comments', { text: letters(size) })
      )
  ],
  [
    'a password',
    200,
    size =>
      lifter.post('/auth/signup', {
        email: 'long@example.com',
        password: letters(size)
      })
  ],
  [
    'a push',
    500,
    size => lifter.post('/sync/push', { changes: many(size, () => ({})) })
  ],
  ['a page', 1000, size => lifter.get(`/sets?limit=${size}`)]
])(
  '%s: %i passes, and one more is refused by name',
  async ([, limit, send]) => {
    expect((await send(limit)).status).toBe(200);
    expect(await send(limit + 1)).toMatchObject({
      status: 422,
      body: { error: { message: expect.stringContaining(String(limit)) } }
    });
  }
);

test('a password needs 8 characters', async () => {
  const signUp = size =>
    lifter.post('/auth/signup', {
      email: 'short@example.com',
      password: letters(size)
    });

  expect((await signUp(7)).body.error.message).toContain('8 to 200');
  expect((await signUp(8)).status).toBe(200);
});

test('a session holds 1,000 sets', async () => {
  const sets = count =>
    many(count, () => changeOf('sets', aSet({ sessionId: 'full' })));

  await pushAll(lifter, sets(1000));
  await expect(pushAll(lifter, sets(1))).rejects.toThrow('1000 sets');
});

test('a socket message holds 16 KB, and its text 2,000 characters', async () => {
  const { trainer, key } = await startCoachedWorkout(url);
  const { socket, send } = await openSocket(url, trainer);
  const say = size => send(key, 'message', { text: letters(size) }, key);

  onTestFinished(() => void socket.close());
  expect((await say(16 * 1024)).error.message).toContain('16 KB');
  expect((await say(2001)).error.message).toContain('2000');
  expect((await say(2000)).ok).toBe(true);
  await expect(say(8 * MB)).rejects.toThrow('disconnected');
});

test('a request holds 1 MB', async () => {
  const send = size =>
    sendRaw(url, lifter.token, {
      ...PUSH,
      payload: '{"changes":[]}'.padEnd(size)
    });

  expect((await send(MB)).status).toBe(200);
  expect(await send(MB + 1)).toEqual(TOO_LARGE);
  expect(await send(8 * MB)).toEqual(TOO_LARGE);
});

const spaces = Buffer.alloc(16 * MB, ' ');

test.for([
  // Members in a row are one gzip stream, here of 512 MB.
  ['gzip', () => Buffer.concat(Array(32).fill(gzipSync(spaces)))],
  ['deflate', () => deflateSync(spaces)],
  [
    'br',
    () =>
      brotliCompressSync(spaces, {
        params: { [constants.BROTLI_PARAM_QUALITY]: 1 }
      })
  ]
])('the limit counts a %s body unpacked', async ([encoding, pack]) => {
  const headers = { 'content-encoding': encoding };

  expect(
    await sendRaw(url, lifter.token, { ...PUSH, headers, payload: pack() })
  ).toEqual(TOO_LARGE);
});

test.for([
  ['in chunks', {}, letters(65_536)],
  ['of a declared terabyte', { 'content-length': MB * MB }, letters(65_536)],
  [
    'that unpacks to nothing',
    { 'content-encoding': 'gzip' },
    Buffer.concat(Array(3000).fill(gzipSync('')))
  ]
])(
  'an endless body %s is refused before its end',
  async ([, headers, piece]) => {
    const payload = Readable.from(forever(piece, piece));

    expect(
      await sendRaw(url, undefined, { ...PUSH, headers, payload })
    ).toEqual(TOO_LARGE);
  }
);

test('a sender that ignores the refusal is cut off', async () => {
  const { hostname, port } = new URL(url);
  const head =
    'POST /sync/push HTTP/1.1\r\nHost: localhost\r\nTransfer-Encoding: chunked\r\n\r\n';

  await expect(
    pipeline(
      forever(head, `10000\r\n${letters(65_536)}\r\n`),
      connect(Number(port), hostname),
      {
        signal: AbortSignal.timeout(20_000)
      }
    )
  ).rejects.toMatchObject({ code: expect.stringMatching(/EPIPE|ECONNRESET/) });
});

const faults = (count: number) => many(count, () => ({}));

test.for([
  ['one list', () => put('programmes', { days: faults(340_000) }), 422],
  [
    'a list of choices',
    () => lifter.post('/programmes/ai', { equipment: many(500_000, () => 0) }),
    422
  ],
  [
    'a push',
    () =>
      lifter.post('/sync/push', {
        changes: many(500, at =>
          changeOf('programmes', { id: `p${at}`, days: faults(364) })
        )
      }),
    200
  ]
])(
  'as many faults as fit in %s, from two senders at once, fit in the heap',
  async ([, send, status]) => {
    const replies = await Promise.all(many(2, send));

    expect(replies.map(reply => reply.status)).toEqual([status, status]);
  }
);

test('every list in a request has a limit, which is checked before its items', async () => {
  const unbounded = [];

  for (const [path, methods] of Object.entries(
    (await lifter.get('/openapi.json')).body.paths
  )) {
    JSON.stringify(
      Object.values(methods).map(({ requestBody }) => requestBody),
      (name, schema) => {
        if (schema?.type === 'array' && !schema.maxItems) {
          unbounded.push(`${path} ${name}`);
        }

        return schema;
      }
    );
  }

  expect(unbounded).toEqual([]);
});
