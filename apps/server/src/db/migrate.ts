import type { Context } from '@server/context';
import { openDatabase, type Database } from '@server/db/client';
import { forLongWork } from '@server/settings';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

type Target = Pick<Context, 'settings' | 'logger'>;

/** Holds a lock while tables are set up, so that servers starting together take turns. */
export async function inTurns(
  { settings, logger }: Target,
  setUp: (db: Database) => Promise<void>
): Promise<void> {
  const db = openDatabase(forLongWork(settings), logger);

  await db
    .transaction(async tx => {
      await tx.execute(
        sql`select pg_advisory_xact_lock(hashtext('ironcue migrations'))`
      );
      await setUp(db);
    })
    .finally(() => db.$client.end());
}

export function migrateDatabase(
  target: Target,
  migrationsFolder: string
): Promise<void> {
  return inTurns(target, db => migrate(db, { migrationsFolder }));
}
