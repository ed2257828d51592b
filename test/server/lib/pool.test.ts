import { reclaimLostConnections } from '@server/lib/pool';
import { createTestDatabase } from '@test/support/database';
import { drizzle } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import { beforeAll, expect, test } from 'vitest';

let database;

beforeAll(async () => {
  database = await createTestDatabase();

  return database.drop;
});

test.each([
  ['a transaction', db => db.transaction(tx => tx.execute('select 1'))],
  ['a query', db => db.execute('select 1')]
])('a connection lost as %s starts frees its place', async (_name, use) => {
  const pool = new Pool({ connectionString: database.url, max: 1 });
  const db = drizzle({ client: pool });

  reclaimLostConnections(pool);
  pool.once('acquire', client => client.connection.stream.destroy());

  await expect(use(db)).rejects.toThrow('Failed query');
  expect(pool.totalCount).toBe(0);
  expect((await use(db)).rowCount).toBe(1);
  await pool.end();
});
