import { openDatabase } from '@server/db/client';
import { socketAttachments } from '@server/db/schema/socket-attachments';
import { createAdapter } from '@socket.io/postgres-adapter';
import { getTableName } from 'drizzle-orm';
import { once } from 'node:events';
import type { Logger } from 'pino';

interface SocketAdapter {
  adapter: ReturnType<typeof createAdapter>;
  close(): Promise<void>;
}

/** Carries Socket.IO's events between servers, on a pool that requests don't share. */
export async function openSocketAdapter(
  address: string,
  logger: Logger
): Promise<SocketAdapter> {
  const pool = openDatabase(address, logger).$client;
  const adapter = createAdapter(pool, {
    tableName: getTableName(socketAttachments),
    errorHandler: err => logger.warn({ err }, 'socket event not passed on')
  });

  // Closed before it has its connection, the adapter would keep that one too.
  await once(pool, 'acquire');

  return { adapter, close: () => pool.end() };
}
