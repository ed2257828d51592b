import { createTestDatabase } from '@test/support/database';
import { spawnServer } from '@test/support/spawn-server';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** What `npm start` runs, on a database of its own. `BUILD_ROOT` names a build made elsewhere. */
export async function startBuiltServer(env = {}) {
  const database = await createTestDatabase();
  const { url, stop } = await spawnServer(['apps/server/dist/main.js'], {
    cwd: process.env.BUILD_ROOT,
    env: { DATABASE_URL: database.url, ...env }
  }).catch(cause => {
    throw new Error(
      'The built server did not start. Run `npm run build` first.',
      { cause }
    );
  });

  return {
    url,
    databaseUrl: database.url,
    /** What `npm run nightly` runs, on the same database. */
    runNightly: () =>
      promisify(execFile)(process.execPath, ['apps/server/dist/nightly.js'], {
        cwd: process.env.BUILD_ROOT,
        env: { DATABASE_URL: database.url, ...env }
      }),
    async close() {
      await stop('SIGTERM');
      await database.drop();
    }
  };
}
