import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** The production entry point, from source, in a process of its own. Several can share a database. */
export async function startServerProcess(
  databaseUrl: string,
  { entry = 'apps/server/src/main.ts', env = {} } = {}
) {
  const child = spawn(process.execPath, ['--import', 'tsx', entry], {
    env: { DATABASE_URL: databaseUrl, PORT: '0', TRUST_PROXY: '1', ...env },
    stdio: ['ignore', 'pipe', 'inherit']
  });
  const exited = once(child, 'exit');

  async function kill() {
    child.kill('SIGKILL');
    await exited;
  }

  for await (const line of createInterface(child.stdout)) {
    const url = /Ironcue is at ([^"]+)/.exec(line)?.[1];

    if (url) {
      // A log that nobody reads would fill the pipe and stall the server.
      setImmediate(() => child.stdout.resume());

      return { url, kill, pid: child.pid };
    }
  }

  throw new Error('The server did not start.');
}
