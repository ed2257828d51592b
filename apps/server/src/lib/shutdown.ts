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
