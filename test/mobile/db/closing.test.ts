import { openStore } from '@/db/open-store';
import { StorageFailure } from '@/services/storage/storage-failure';
import { createFakeClock } from '@test/fakes/clock';
import { createFakeStorage } from '@test/fakes/storage';
import { expect, it } from 'vitest';
import { z } from 'zod';

const NOTE = { key: 'note', schema: z.string(), initial: '' };

it('writes nothing once closed, even when a late read meets a damaged value', async () => {
  const device = createFakeStorage();
  const store = await openStore({
    // Like MMKV, which still takes writes after closing.
    storage: { ...(await device.openAccount('me')), close: async () => {} },
    userId: 'me',
    clock: createFakeClock()
  });

  device.diskOf('me').set('local/note', '{damaged');
  await store.close();

  const { writes } = device.counts;

  await expect(store.local.get(NOTE)).rejects.toThrow(StorageFailure);
  expect(device.counts.writes).toBe(writes);
});
