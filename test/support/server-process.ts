import { bundled } from '@test/support/bundled';
import { spawnServer } from '@test/support/spawn-server';

/** The production entry point, from source, in a process of its own. Several can share a database. */
export async function startServerProcess(
  databaseUrl: string,
  { entry = 'apps/server/src/main.ts', env = {} } = {}
) {
  const script = entry.endsWith('.ts') ? await bundled(entry) : entry;
  const { url, pid, stop } = await spawnServer([script], {
    env: { DATABASE_URL: databaseUrl, ...env }
  });

  return { url, pid, kill: () => stop('SIGKILL') };
}
