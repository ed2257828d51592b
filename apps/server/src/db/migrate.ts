import type { Database } from '@server/db/client';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

/** Holds a lock while tables are set up, so that servers starting together take turns. */
export async function inTurns(
  db: Database,
  setUp: () => Promise<void>
): Promise<void> {
  await db.transaction(async tx => {
    await tx.execute(
      sql`select pg_advisory_xact_lock(hashtext('ironcue migrations'))`
    );
    await setUp();
  });
}

export function migrateDatabase(
  db: Database,
  migrationsFolder: string
): Promise<void> {
  return inTurns(db, () => migrate(db, { migrationsFolder }));
}
