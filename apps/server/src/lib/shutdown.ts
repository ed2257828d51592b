import { once } from 'node:events';
import type { Server } from 'node:http';
import type { Logger } from 'pino';

const GRACE_MS = 10_000;

export function closeOnSignal(
  close: () => Promise<void>,
  logger: Logger
): void {
  let closing: Promise<void> | undefined;

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      logger.info({ signal }, 'shutting down');
      setTimeout(() => process.exit(1), GRACE_MS).unref();
      closing ??= close();
    });
  }
}

/**
 * Stops listening and lets requests under way finish. `close` alone goes on
 * serving a kept-alive connection for as long as it stays busy.
 */
export async function closeHttp(http: Server): Promise<void> {
  http.keepAliveTimeout = 1;
  http.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  await once(http.close(), 'close');
}
