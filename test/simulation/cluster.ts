import { createTestDatabase } from '@test/support/database';
import { startServerProcess } from '@test/support/server-process';

export interface Addresses {
  database: string;
  servers: string[];
}

/** Two server processes on a database of their own. */
export async function startCluster() {
  const database = await createTestDatabase();
  const starts = await Promise.allSettled(
    [0, 1].map(() =>
      startServerProcess(database.url, { entry: 'test/simulation/server.ts' })
    )
  );
  const servers = starts.flatMap(start => start.value ?? []);

  async function close() {
    await Promise.all(servers.map(server => server.kill()));
    await database.drop();
  }

  if (servers.length < starts.length) {
    await close();
    throw new Error('A server did not start.');
  }

  return {
    addresses: {
      database: database.url,
      servers: servers.map(({ url }) => url)
    } satisfies Addresses,
    close
  };
}
