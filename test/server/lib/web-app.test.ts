import { serveWebApp } from '@server/lib/web-app';
import { startServer } from '@server/server';
import { startTestServer } from '@test/support/server';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { beforeAll, expect, test } from 'vitest';

const PAGE = '<title>Ironcue</title>';
let url;

beforeAll(async () => {
  const root = await mkdtemp(join(tmpdir(), 'ironcue-web-'));

  await mkdir(join(root, '_expo'));
  await writeFile(join(root, 'index.html'), PAGE);
  await writeFile(join(root, '_expo/entry.js'), '');
  await mkdir(join(root, 'assets'));
  await writeFile(join(root, 'assets/kit.wasm'), 'plain');
  await writeFile(join(root, 'assets/kit.wasm.gz'), gzipSync('gzip'));
  await writeFile(join(root, 'assets/kit.wasm.br'), brotliCompressSync('br'));

  const api = await startTestServer({
    env: { CORS_ORIGINS: 'https://app.example.com/' }
  });
  const web = await startServer(
    api.context.settings,
    api.context,
    serveWebApp(root)
  );

  url = web.url;

  return async () => {
    await web.close();
    await api.close();
    await rm(root, { recursive: true });
  };
});

test.each(['/', '/app', '/app/sessions/a.b'])(
  '%s is the page, checked anew each time',
  async path => {
    const response = await fetch(url + path);

    expect(await response.text()).toBe(PAGE);
    expect(response.headers.get('cache-control')).toContain('max-age=0');
    expect(response.headers.get('content-security-policy')).toContain(
      "default-src 'none'"
    );
  }
);

test('hashed files are cached for good, and a missing one is a 404', async () => {
  const { headers } = await fetch(`${url}/_expo/entry.js`);

  expect(headers.get('cache-control')).toContain('immutable');
  expect((await fetch(`${url}/_expo/old.js`)).status).toBe(404);
});

test.each([
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', 'plain']
])('a browser that takes %s gets the build’s %s copy', async (takes, copy) => {
  const response = await fetch(`${url}/assets/kit.wasm`, {
    headers: { 'accept-encoding': takes }
  });

  expect(await response.text()).toBe(copy);
  expect(response.headers.get('content-type')).toBe('application/wasm');
  expect(response.headers.get('cache-control')).toContain('immutable');
});

test('the API answers beside it, uncached', async () => {
  const response = await fetch(`${url}/health`);

  expect(await response.json()).toEqual({ status: 'ok' });
  expect(response.headers.get('cache-control')).toBe('no-store');
});

test.each([
  ['https://app.example.com', true],
  ['https://other.example.com', false]
])('a page at %s may read replies: %s', async (origin, allowed) => {
  const { headers } = await fetch(`${url}/health`, { headers: { origin } });

  expect(headers.has('access-control-allow-origin')).toBe(allowed);
});
