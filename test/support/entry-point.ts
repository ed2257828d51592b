import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished } from 'vitest';

/** Runs a TypeScript entry point in a process that ends with the test. */
export function runEntryPoint(file: string, env: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', file], {
    env: { ...process.env, ...env }
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';

  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (output += chunk));
  }

  onTestFinished(() => void child.kill('SIGKILL'));

  return {
    exitCode,
    output: () => output,
    terminate: () => child.kill('SIGTERM'),
    async prints(pattern: RegExp) {
      await expect.poll(() => output, { timeout: 50_000 }).toMatch(pattern);

      return pattern.exec(output)!;
    }
  };
}

/** A loopback port that nothing listens on. */
export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');

  await once(server, 'listening');

  const { port } = server.address();

  await once(server.close(), 'close');

  return port;
}
