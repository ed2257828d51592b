import { readSettings } from '@server/settings';
import { startTestServer } from '@test/support/server';
import { createRequire } from 'node:module';
import { expect, onTestFinished, test } from 'vitest';

const APPLE = '/.well-known/apple-app-site-association';
const ANDROID = '/.well-known/assetlinks.json';

const { ios, android } = createRequire(import.meta.url)(
  '../../../apps/mobile/app.config.js'
);

function fingerprint(pair: string, pairs = 32) {
  return Array(pairs).fill(pair).join(':');
}

async function askServer(env) {
  const server = await startTestServer({ env });

  onTestFinished(server.close);

  return Promise.all(
    [APPLE, ANDROID].map(async path => {
      const response = await fetch(server.url + path, { redirect: 'error' });

      expect(response.headers.get('content-type')).toMatch('application/json');

      return { status: response.status, body: await response.json() };
    })
  );
}

test('the server vouches for the phone app by the ids that it is built with', async () => {
  const [apple, google] = await askServer({
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_FINGERPRINTS: `${fingerprint('a1')}, ${fingerprint('B2')}`
  });

  expect(apple.body.applinks.details).toEqual([
    {
      appIDs: [`ABCDE12345.${ios.bundleIdentifier}`],
      components: [{ '/': '/app/join/*' }]
    }
  ]);
  expect(google.body).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: android.package,
        sha256_cert_fingerprints: [fingerprint('A1'), fingerprint('B2')]
      }
    }
  ]);
});

test('without the settings it vouches for no app', async () => {
  expect(await askServer({})).toMatchObject([{ status: 404 }, { status: 404 }]);
});

test.each([
  ['APPLE_TEAM_ID', 'ABCDE12345.app.ironcue'],
  ['ANDROID_CERT_FINGERPRINTS', fingerprint('A1', 20)]
])('a wrong %s stops the start', (name, value) => {
  expect(() =>
    readSettings({ DATABASE_URL: 'postgres://host/ironcue', [name]: value })
  ).toThrow(name);
});
