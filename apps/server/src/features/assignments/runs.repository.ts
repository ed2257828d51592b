import type { Executor } from '@server/db/prepared';
import { programmeRuns } from '@server/db/schema/assignments';
import { columnsOf, upsert } from '@server/features/sync/rows.repository';
import { and, inArray } from 'drizzle-orm';

export type Run = typeof programmeRuns.$inferSelect;

export function findRuns(
  db: Executor,
  userIds: string[],
  ids: string[]
): Promise<Run[]> {
  return db
    .select()
    .from(programmeRuns)
    .where(
      and(
        inArray(programmeRuns.userId, userIds),
        inArray(programmeRuns.id, ids)
      )
    );
}

export async function saveRuns(db: Executor, runs: Run[]): Promise<void> {
  await upsert(db, programmeRuns).execute(columnsOf(programmeRuns, runs));
}
