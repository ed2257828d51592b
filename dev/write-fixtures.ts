import { FORMAT } from '@/db/values';
import { captureDatabase } from '@dev/fixtures/database';
import { readWhole } from '@dev/fixtures/device-store';
import { PASSWORD, playStory } from '@dev/fixtures/story';
import {
  createDatabase,
  databaseUrl,
  dropDatabase
} from '@dev/server/database';
import { createLogger } from '@server/lib/logger';
import { startServer, type RunningServer } from '@server/server';
import { inboxGateway } from '@server/services/inbox-gateway';
import { readSettings } from '@server/settings';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { format } from 'prettier';

const NOW = '2026-03-02T17:00:00.000Z';
const DATABASE = `ironcue_fixtures_${process.pid}`;

/** One that exists stays, since it may be what a release wrote. */
async function keep(name: string, fixture: object): Promise<void> {
  const filepath = `test/formats/${name}.json`;

  if (existsSync(filepath)) {
    console.log(`Kept ${filepath}`);
  } else {
    await writeFile(
      filepath,
      await format(JSON.stringify(fixture), { filepath })
    );
    console.log(`Wrote ${filepath}`);
  }
}

async function writeFixtures(server: RunningServer): Promise<void> {
  const { client, phone } = await playStory(server);
  const database = await captureDatabase(server.context, client);

  await keep(`database-${database.migrations.length}`, {
    now: NOW,
    reader: {
      email: client.user.email,
      password: PASSWORD,
      token: client.token
    },
    ...database
  });
  await keep(`device-store-${FORMAT}`, {
    disk: Object.fromEntries([...phone.disk].sort()),
    contents: await readWhole(phone.store)
  });
}

async function main(): Promise<void> {
  await createDatabase(DATABASE);

  try {
    const server = await startServer(
      readSettings({ DATABASE_URL: databaseUrl(DATABASE), PORT: '0' }),
      {
        clock: { now: () => new Date(NOW) },
        logger: createLogger('error'),
        mailer: { send: () => Promise.resolve() },
        push: inboxGateway
      }
    );

    await writeFixtures(server).finally(server.close);
  } finally {
    await dropDatabase(DATABASE);
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
