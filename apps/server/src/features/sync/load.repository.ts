import type { DataOf, Resource } from '@ironcue/domain/sync/resources';
import { eachId, prepared, type Executor } from '@server/db/prepared';
import { syncCounters, tombstones } from '@server/db/schema/sync';
import {
  dataOf,
  TABLES,
  valueOf
} from '@server/features/records/tables.repository';
import type { Versions } from '@server/features/sync/sync.types';
import { eq, sql } from 'drizzle-orm';

const owner = sql.placeholder('userId');

/**
 * The records and tombstones under some ids, with the counter as it stood at
 * that moment. Undefined for a user who has no counter yet.
 */
export async function loadVersions<Name extends Resource>(
  db: Executor,
  userId: string,
  resource: Name,
  ids: string[]
): Promise<{ revision: number; stored: Versions<DataOf<Name>> } | undefined> {
  const table = TABLES[resource];
  const rows = await prepared(db, `load ${resource}`, () =>
    db
      .select({
        revision: syncCounters.revision,
        id: sql<string | null>`wanted.id`,
        updatedAt: sql<string>`found.stamp`,
        data: sql<DataOf<Name> | null>`found.data`,
        parentId: sql<string | null>`found.parent_id`
      })
      .from(syncCounters)
      .leftJoin(
        sql`(${eachId('ids')} wanted (id) cross join lateral (
          select ${valueOf(table.updatedAt)}, ${dataOf(table)}, null
          from ${table}
          where ${table.userId} = ${owner} and ${table.id} = wanted.id
          union all
          select ${valueOf(tombstones.updatedAt)}, null, ${tombstones.parentId}
          from ${tombstones}
          where ${tombstones.userId} = ${owner} and ${tombstones.id} = wanted.id
            and ${tombstones.resource} = ${resource}
          limit 1
        ) found (stamp, data, parent_id))`,
        sql`true`
      )
      .where(eq(syncCounters.userId, owner))
  ).execute({ userId, ids: [...new Set(ids)] });

  return (
    rows[0] && {
      revision: rows[0].revision,
      stored: new Map(
        rows.flatMap(({ id, updatedAt, data, parentId }) =>
          id === null ? [] : [[id, { updatedAt, data, parentId }]]
        )
      )
    }
  );
}
