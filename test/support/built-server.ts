import { createTestDatabase } from '@test/support/database';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

/** What `npm start` runs, on a database of its own. `BUILD_ROOT` names a build made elsewhere. */
export async function startBuiltServer(env = {}) {
  const database = await createTestDatabase();
  const child = spawn(process.execPath, ['apps/server/dist/main.js'], {
    cwd: process.env.BUILD_ROOT,
    env: { DATABASE_URL: database.url, PORT: '0', TRUST_PROXY: '1', ...env },
    stdio: ['ignore', 'pipe', 'inherit']
  });
  const exited = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const address = /Ironcue is at ([^"]+)/.exec(line)?.[1];

      if (address) {
        resolve(address);
      }
    });
    void exited.then(() =>
      reject(
        new Error('The built server did not start. Run `npm run build` first.')
      )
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
      child.kill();
      await exited;
      await database.drop();
    }
  };
}
