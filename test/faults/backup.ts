import { createDatabase, dropDatabase } from '@dev/server/database';
import { bundled } from '@test/support/bundled';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const run = promisify(execFile);

/** Resolves to a function that puts the backup back, under the running server. */
export async function backUp({ context }) {
  const url = context.settings.DATABASE_URL;
  const name = new URL(url).pathname.slice(1);
  const { stdout } = await run('pg_dump', ['--format=custom', url], {
    encoding: 'buffer'
  });

  return async function restore() {
    await dropDatabase(name);
    await createDatabase(name);

    const restoring = run('pg_restore', [
      '--single-transaction',
      '--no-owner',
      `--dbname=${url}`
    ]);

    restoring.child.stdin.end(stdout);
    await restoring;
  };
}

/** What `npm run after-restore` runs. */
export async function afterRestore({ context }, ...deletedIds: string[]) {
  const { stdout } = await run(
    process.execPath,
    [await bundled('apps/server/src/after-restore.ts'), ...deletedIds],
    { env: { DATABASE_URL: context.settings.DATABASE_URL }, timeout: 100_000 }
  );

  return JSON.parse(stdout);
}
