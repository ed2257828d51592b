import type { Database } from '@server/db/client';
import type { Executor } from '@server/db/prepared';
import { rateLimits } from '@server/db/schema/rate-limits';
import { getTableName, sql } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

// One for each database, since each keeps a timer that sweeps old rows.
const counters = new WeakMap<Database, RateLimiterPostgres>();

function counterOf(db: Database): RateLimiterPostgres {
  const counter =
    counters.get(db) ??
    new RateLimiterPostgres({
      storeClient: db.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      keyPrefix: '',
      duration: 3600,
      // It only counts: each quota brings its own ceiling.
      points: 0
    });

  counters.set(db, counter);

  return counter;
}

/** Adds one to a key's count, which lasts an hour from its first use. */
export async function countUp(
  db: Database,
  key: string
): Promise<{ count: number; msLeft: number }> {
  const { consumedPoints, msBeforeNext } = await counterOf(db).penalty(key);

  return { count: consumedPoints, msLeft: msBeforeNext };
}

export async function countDown(db: Database, key: string): Promise<void> {
  await counterOf(db).reward(key);
}

export async function deleteKeysWith(
  db: Executor,
  part: string
): Promise<void> {
  await db
    .delete(rateLimits)
    .where(sql`strpos(${rateLimits.key}, ${part}) > 0`);
}
