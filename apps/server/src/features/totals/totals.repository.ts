import type { Executor } from '@server/db/prepared';
import { rowsByKey } from '@server/db/rows-by-key';
import { exercises } from '@server/db/schema/exercises';
import { sessions } from '@server/db/schema/sessions';
import { sets } from '@server/db/schema/sets';
import { syncCounters, tombstones } from '@server/db/schema/sync';
import type { RecordTable } from '@server/features/records/tables.repository';
import { currentEpoch } from '@server/features/sync/counter.repository';
import type { Position } from '@server/features/totals/totals.types';
import { eq, sql, type SQL } from 'drizzle-orm';

/** Undefined for a user who has never written. */
export async function findPosition(
  db: Executor,
  userId: string
): Promise<Position | undefined> {
  const [position] = await db
    .select({
      // Going back to a disk snapshot changes no epoch, but it restarts PostgreSQL.
      epoch: sql<string>`concat(${currentEpoch}, pg_postmaster_start_time())`,
      revision: syncCounters.revision
    })
    .from(syncCounters)
    .where(eq(syncCounters.userId, userId));

  return position;
}

/**
 * The sessions written or deleted after `revision`, or whose sets or exercises
 * were. An exercise that has sets is archived, so it never leaves a tombstone.
 */
export async function findChangedSessionIds(
  db: Executor,
  userId: string,
  revision: number
): Promise<string[]> {
  const changed = (table: RecordTable | typeof tombstones): SQL =>
    sql`${table} where ${table.userId} = ${userId} and ${table.revision} > ${revision}`;
  const exerciseIds = sql`array(select id from ${changed(exercises)})`;
  const { rows } = await db.execute<{ id: string }>(sql`
    with deleted as (select resource, id, parent_id from ${changed(tombstones)})
    select id from ${changed(sessions)}
    union select id from deleted where resource = 'sessions'
    union select ${sets.sessionId} from ${changed(sets)}
    union select parent_id from deleted where resource = 'sets' and parent_id is not null
    union select ${sets.sessionId} from ${rowsByKey(sets, userId, sets.exerciseId, exerciseIds)}`);

  return rows.map(({ id }) => id);
}
