import { reclaimLostConnections } from '@server/lib/pool';
import type { Settings } from '@server/settings';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Socket } from 'node:net';
import { Pool } from 'pg';
import type { Logger } from 'pino';

export const CASING = 'snake_case';

export type Database = NodePgDatabase & { $client: Pool };

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/**
 * Not pg's `query_timeout`, which can return a connection to the pool in the
 * middle of a transaction. Later writes on it would never be committed.
 */
function closingWhenSilent(ms: number): Socket {
  const socket = new Socket();

  return socket.setTimeout(ms, () =>
    socket.destroy(new Error('The database did not answer in time.'))
  );
}

export function openDatabase(settings: Settings, logger: Logger): Database {
  const ms = settings.DATABASE_TIMEOUT * 1000;
  const pool = new Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_CONNECTIONS,
    connectionTimeoutMillis: Math.min(ms, 10_000),
    // An unused connection is silent too, so it has to go first.
    idleTimeoutMillis: Math.min((ms * 2) / 3, 10_000),
    stream: () => closingWhenSilent(ms),
    // PostgreSQL gives up as well, or a server that is cut off would keep its locks.
    // Its JIT would spend longer compiling a query on large tables than running it.
    onConnect: client =>
      client.query(
        `set statement_timeout = ${ms}; set idle_in_transaction_session_timeout = ${ms}; set jit = off`
      )
  });

  // A dropped connection with no listener would end the process.
  pool.on('connect', client => {
    client.on('error', err => logger.warn({ err }, 'database connection lost'));
  });
  pool.on('error', () => undefined);
  reclaimLostConnections(pool);

  return drizzle({ client: pool, casing: CASING });
}
