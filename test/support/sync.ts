import type { apiClient } from '@test/support/api-client';
import { aSession, aSet, changeOf } from '@test/support/records';
import { startTestServer } from '@test/support/server';
import { test } from 'vitest';

type Api = ReturnType<typeof apiClient>;

/** A stamp `minutes` after the builders' default session starts. */
export function at(minutes: number) {
  return new Date(
    Date.parse('2026-03-02T17:00:00.000Z') + minutes * 60_000
  ).toISOString();
}

export function setChange(fields: object, minutes: number) {
  return changeOf('sets', aSet({ id: 'set', ...fields }), at(minutes));
}

export function deletionOf(resource: string, id: string, updatedAt: string) {
  return { resource, id, updatedAt, data: null };
}

/** Sessions of about 210 KB each. */
export function bulkySessions(count: number) {
  const blocks = Array.from({ length: 100 }, (_, index) => ({
    id: `block-${index}`,
    exerciseId: 'squat',
    note: 'x'.repeat(2000)
  }));

  return Array.from({ length: count }, () =>
    changeOf('sessions', aSession({ blocks }))
  );
}

export function withSync<Account extends Api>(account: Account) {
  async function pull(cursor = '', limit = 1000) {
    return (await account.get(`/sync/pull?cursor=${cursor}&limit=${limit}`))
      .body;
  }

  return {
    ...account,
    pull,
    async push(...changes: unknown[]) {
      return (await account.post('/sync/push', { changes })).body.results;
    },
    async ids(path: string) {
      return (await account.get(path)).body.items.map(item => item.id);
    }
  };
}

type Server = Awaited<ReturnType<typeof startTestServer>>;

export async function createLifter(server: Server, profile = {}) {
  return withSync(await server.createAccount(profile));
}

/** `it`, with one server for the file and a new lifter for each test. */
export const it = test.extend<{
  server: Server;
  lifter: Awaited<ReturnType<typeof createLifter>>;
}>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from it
    async ({}, provide) => {
      const server = await startTestServer();

      await provide(server);
      await server.close();
    },
    { scope: 'file' }
  ],
  lifter: async ({ server }, provide) => provide(await createLifter(server))
});
