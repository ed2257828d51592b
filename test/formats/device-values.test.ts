import { LOCAL_KEYS } from '@/db/local-values';
import { FORMAT } from '@/db/values';
import {
  listLogOwners,
  loadSignIn
} from '@/features/auth/saved-sign-in.repository';
import { createFakeStorage } from '@test/fakes/storage';
import { createFakeTokens } from '@test/fakes/tokens';
import { LOCAL_SLOTS } from '@test/formats/local-slots';
import { fixturesOf } from '@test/formats/support';
import { openTestStore, USER } from '@test/mobile/db/support';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

const SOURCE = 'apps/mobile/src';

const fixtures = fixturesOf('device-values');

/** The key of each `{ key, schema }` in the app, with `${…}` as a wildcard. */
function declaredKeys() {
  return readdirSync(SOURCE, { recursive: true })
    .filter(name => /\.tsx?$/.test(name))
    .map(name => readFileSync(`${SOURCE}/${name}`, 'utf8'))
    .flatMap(code => [...code.matchAll(/key: ['`](.+?)['`],\s+schema\b/g)])
    .map(([, key]) => new RegExp(`^${key.replace(/\$\{.+?\}/g, '.*')}$`));
}

test('every local value that the app declares is listed, and has a fixture', () => {
  const { disk } = fixtures.get(`device-values-${FORMAT}.json`);
  const declared = declaredKeys();
  const listed = LOCAL_SLOTS.map(({ key }) => key);

  expect({
    unlisted: declared.filter(form => !listed.some(key => form.test(key))),
    undeclared: listed.filter(key => !declared.some(form => form.test(key))),
    noFixture: listed.filter(key => !disk[LOCAL_KEYS + key])
  }).toEqual({ unlisted: [], undeclared: [], noFixture: [] });
});

describe.each([...fixtures])('%s', (_, { token, device, disk }) => {
  function restore() {
    const storage = createFakeStorage();

    for (const [name, texts] of Object.entries({ device, [USER]: disk })) {
      Object.entries(texts).forEach(([key, text]) =>
        storage.diskOf(name).set(key, text)
      );
    }

    return storage;
  }

  test('is still signed in, with no network', async () => {
    const phone = { storage: restore(), tokens: createFakeTokens(token) };

    expect(await loadSignIn(phone)).toMatchObject({
      token: 'saved-token',
      user: JSON.parse(device[`profile:${USER}`])
    });
    expect(await listLogOwners(phone)).toMatchObject([{ id: USER }]);
  });

  // A value that its schema refuses reads as the initial one, with no error.
  test.each(Object.entries(disk))('reads %s whole', async (name, text) => {
    const { store } = await openTestStore(restore());
    const { value } = JSON.parse(text);
    const slot = LOCAL_SLOTS.find(({ key }) => LOCAL_KEYS + key === name);
    const read =
      name === 'local/health/queue'
        ? await store.healthQueue.pending()
        : await store.local.get(slot);

    expect(value).not.toEqual(slot?.initial);
    expect([read]).toMatchObject([value]);
  });
});
