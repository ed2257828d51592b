import type { Pool, PoolClient } from 'pg';

/**
 * Drizzle never releases a client whose `begin` failed, so each outage would
 * take places from the pool for good.
 */
export function reclaimLostConnections(pool: Pool): void {
  const lent = new WeakSet<PoolClient>();

  pool.on('acquire', client => lent.add(client));
  pool.on('release', (_error, client) => lent.delete(client));
  pool.on('connect', client => {
    client.on('error', error => {
      if (lent.has(client)) {
        client.release(error);
        // Its borrower may release it as well, and a second release throws.
        client.release = () => undefined;
      }
    });
  });
}
