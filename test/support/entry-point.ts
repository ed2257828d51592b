import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, vi } from 'vitest';

/** Runs Node with these arguments, in a process that ends with the test unless told otherwise. */
export function runEntryPoint(
  args: string[],
  env: Record<string, string>,
  atEnd = onTestFinished
) {
  const child = spawn(process.execPath, args, {
    env: { ...process.env, ...env }
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';

  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (output += chunk));
  }

  atEnd(() => void child.kill('SIGKILL'));

  return {
    exitCode,
    output: () => output,
    terminate: () => child.kill('SIGTERM'),
    async prints(pattern: RegExp) {
      await vi.waitFor(() => expect(output).toMatch(pattern), 50_000);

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
