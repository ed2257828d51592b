import type { Context } from '@server/context';
import { openDatabase } from '@server/db/client';
import { socketAttachments } from '@server/db/schema/socket-attachments';
import { createAdapter } from '@socket.io/postgres-adapter';
import { getTableName } from 'drizzle-orm';
import { once } from 'node:events';
import type { Pool, PoolClient } from 'pg';

/** One listens. More senders would only queue, since PostgreSQL commits one `NOTIFY` at a time. */
const DATABASE_CONNECTIONS = 3;

interface SocketAdapter {
  adapter: ReturnType<typeof createAdapter>;
  close(): Promise<void>;
}

/**
 * The adapter reconnects when `LISTEN` fails and again when that connection
 * ends. It would hear every event twice, and in the end fill its pool.
 */
function reconnectOnlyOnce(pool: Pool): void {
  const unanswered = new WeakSet<PoolClient>();

  pool.on('acquire', client => unanswered.add(client));
  pool.on('connect', client => {
    client.on('drain', () => unanswered.delete(client));
    client.on('error', () => {
      if (unanswered.has(client)) {
        client.removeAllListeners('end');
      }
    });
  });
}

/**
 * Carries Socket.IO's events between servers, on a pool that requests don't
 * share. `onRejoined` runs when it hears again after a failure.
 */
export async function openSocketAdapter(
  { settings, logger }: Context,
  onRejoined: () => void
): Promise<SocketAdapter> {
  const pool = openDatabase(
    { ...settings, DATABASE_CONNECTIONS },
    logger
  ).$client;
  const timeoutMs = settings.DATABASE_TIMEOUT * 1000;
  let cutOff = false;
  let rejoinedAt = -Infinity;

  reconnectOnlyOnce(pool);
  pool.on('connect', client => {
    client.on('error', () => (cutOff = true));
    client.on('notification', () => {
      // Spaced out, since catching up adds to the load of a failing database.
      if (cutOff && performance.now() - rejoinedAt > timeoutMs) {
        cutOff = false;
        rejoinedAt = performance.now();
        onRejoined();
      }
    });
  });

  const adapter = createAdapter(pool, {
    tableName: getTableName(socketAttachments),
    // A server hears its own, so a listening connection is silent only when dead.
    heartbeatInterval: Math.min(timeoutMs / 3, 5000),
    errorHandler(err) {
      cutOff = true;
      logger.warn({ err }, 'socket event not passed on');
    }
  });

  // Closed before it has its connection, the adapter would keep that one too.
  await once(pool, 'acquire');

  return { adapter, close: () => pool.end() };
}
