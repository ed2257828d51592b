import { startWithStandIns } from '@dev/server/with-stand-ins';
import { createAccount } from '@test/support/api-client';
import { createTestDatabase } from '@test/support/database';
import { expect, onTestFinished, test, vi } from 'vitest';

// Shorter than the real one, and still well past the stand-in's answer.
vi.mock('@ironcue/domain/ai-build/request', async original => ({
  ...(await original()),
  BUILD_DEADLINE_MS: 4000
}));

test('the stand-in model times out only while the dev panel says so', async () => {
  const database = await createTestDatabase();
  const server = await startWithStandIns({
    env: { DATABASE_URL: database.url, PORT: '0', LOG_LEVEL: 'silent' },
    onPush() {}
  });

  onTestFinished(() => server.close().then(database.drop));

  const account = await createAccount(server.url);

  async function build(timesOut: boolean) {
    await account.put('/dev/model', { timesOut });

    return account.post('/programmes/ai', {
      goal: 'Get fit',
      days: 2,
      weeks: 5,
      equipment: ['kettlebell']
    });
  }

  expect((await build(true)).status).toBe(504);
  expect((await build(false)).body).toMatchObject({
    weeks: 5,
    days: { length: 10 },
    templates: { length: 2 }
  });
});
