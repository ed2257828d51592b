import { groupBy } from '@ironcue/domain/collections';
import type { Transaction } from '@server/db/client';
import { syncCounters, tombstones } from '@server/db/schema/sync';
import {
  TABLES,
  type AnyResource,
  type RecordTable
} from '@server/features/records/tables.repository';
import {
  columnsOf,
  rowOf,
  upsert,
  type RowKey
} from '@server/features/sync/rows.repository';
import { and, eq, sql, type SQL } from 'drizzle-orm';

export interface ServerChange extends RowKey {
  resource: AnyResource;
  data: object | null;
}

function among(table: RecordTable | typeof tombstones, rows: RowKey[]): SQL {
  return sql`(${table.userId}, ${table.id}) in (select * from unnest(
    ${sql.param(rows.map(row => row.userId))}::uuid[], ${sql.param(rows.map(row => row.id))}::text[]))`;
}

/** Moves each user's counter past their changes, and returns where it stood. */
async function takeRevisions(
  tx: Transaction,
  changes: ServerChange[]
): Promise<Map<string, number>> {
  const rows = await tx
    .update(syncCounters)
    .set({ revision: sql`${syncCounters.revision} + taken.count` })
    .from(
      sql`(select owner, count(*) from unnest(${sql.param(changes.map(change => change.userId))}::uuid[]) owner
        group by owner) taken`
    )
    .where(eq(syncCounters.userId, sql`taken.owner`))
    .returning({
      userId: syncCounters.userId,
      before: sql`${syncCounters.revision} - taken.count`.mapWith(Number)
    });

  return new Map(rows.map(({ userId, before }) => [userId, before]));
}

/** A few statements, however many users and records. Their counters must be locked. */
export async function saveServerChanges(
  tx: Transaction,
  changes: ServerChange[],
  updatedAt: string
): Promise<void> {
  const revisions = await takeRevisions(tx, changes);

  for (const [resource, group] of groupBy(changes, change => change.resource)) {
    const table = TABLES[resource];
    const live: RowKey[] = [];
    const dead: RowKey[] = [];

    for (const { data, ...key } of group) {
      const revision = revisions.get(key.userId)! + 1;

      revisions.set(key.userId, revision);
      (data ? live : dead).push(
        rowOf(resource, key, { updatedAt, data }, revision)
      );
    }

    if (live.length > 0) {
      await upsert(tx, table).execute(columnsOf(table, live));
      await tx
        .delete(tombstones)
        .where(and(eq(tombstones.resource, resource), among(tombstones, live)));
    }

    if (dead.length > 0) {
      await upsert(tx, tombstones).execute(columnsOf(tombstones, dead));
      await tx.delete(table).where(among(table, dead));
    }
  }
}
