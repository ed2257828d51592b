import type { Database } from '@server/db/client';
import { sql } from 'drizzle-orm';

export function databaseAnswers(db: Database): Promise<boolean> {
  return db.execute(sql`select 1`).then(
    () => true,
    () => false
  );
}
