import { openDatabase } from '@server/db/client';
import { socketAttachments } from '@server/db/schema/socket-attachments';
import { createAdapter } from '@socket.io/postgres-adapter';
import { getTableName } from 'drizzle-orm';
import { once } from 'node:events';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';

interface SocketAdapter {
  adapter: ReturnType<typeof createAdapter>;
  close(): Promise<void>;
}

/**
 * The adapter never gives back a listening connection that was cut. Each one
 * would hold a place in the pool for good, and keep it from closing.
 */
function reclaimLostConnections(pool: Pool): void {
  const held = new Set<PoolClient>();

  pool.on('acquire', client => held.add(client));
  pool.on('release', (_error, client) => held.delete(client));
  pool.on('connect', client => {
    client.once('end', () => held.has(client) && client.release(true));
  });
}

/** Carries Socket.IO's events between servers, on a pool that requests don't share. */
export async function openSocketAdapter(
  address: string,
  logger: Logger
): Promise<SocketAdapter> {
  const pool = openDatabase(address, logger).$client;

  reclaimLostConnections(pool);

  const adapter = createAdapter(pool, {
    tableName: getTableName(socketAttachments),
    errorHandler: err => logger.warn({ err }, 'socket event not passed on')
  });

  // Closed before it has its connection, the adapter would keep that one too.
  await once(pool, 'acquire');

  return { adapter, close: () => pool.end() };
}
