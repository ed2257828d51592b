import { createTestDatabase } from '@test/support/database';
import { startServerProcess } from '@test/support/server-process';

/** Production servers on one new database, each a process with a 256 MB heap. */
export async function startSmallServers(length: number) {
  const database = await createTestDatabase();
  const env = {
    NODE_OPTIONS: '--max-old-space-size=256',
    DATABASE_CONNECTIONS: '5'
  };
  const starting = Array.from({ length }, () =>
    startServerProcess(database.url, { env })
  );

  async function close() {
    await Promise.allSettled(
      starting.map(async server => (await server).kill())
    );
    await database.drop();
  }

  const servers = await Promise.all(starting).catch(error =>
    close().then(() => Promise.reject(error))
  );

  return { urls: servers.map(({ url }) => url), close };
}
