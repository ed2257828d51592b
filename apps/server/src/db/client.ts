import { reclaimLostConnections } from '@server/lib/pool';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: Pool };

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export function openDatabase(address: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: address,
    connectionTimeoutMillis: 10_000
  });

  // A dropped connection with no listener would end the process.
  pool.on('connect', client => {
    client.on('error', err => logger.warn({ err }, 'database connection lost'));
  });
  pool.on('error', () => undefined);
  reclaimLostConnections(pool);

  return drizzle({ client: pool, casing: 'snake_case' });
}
