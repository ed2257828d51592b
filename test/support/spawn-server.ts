import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Runs Node with these arguments, and resolves once the server names its address. */
export async function spawnServer(
  args: string[],
  { cwd, env }: { cwd?: string; env: NodeJS.ProcessEnv }
) {
  const child = spawn(process.execPath, args, {
    cwd,
    env: { PORT: '0', TRUST_PROXY: '1', ...env },
    stdio: ['ignore', 'pipe', 'inherit']
  });
  const exited = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    // It reads on to the end: an unread log would fill the pipe and stall the server.
    createInterface(child.stdout).on('line', line => {
      const address = /Ironcue is at ([^"]+)/.exec(line)?.[1];

      if (address) {
        resolve(address);
      }
    });
    exited.then(() => reject(new Error('The server did not start.')), reject);
  });

  async function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    await exited;
  }

  return { url, pid: child.pid, stop };
}
