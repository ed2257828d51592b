import { LIMITS } from '@ironcue/domain/limits';
import type {
  HeartRatePull,
  PulledChange
} from '@ironcue/domain/sync/protocol';
import { prepared, type Executor } from '@server/db/prepared';
import { syncCounters, tombstones } from '@server/db/schema/sync';
import {
  dataOf,
  TABLES,
  valueOf,
  type RecordTable
} from '@server/features/records/tables.repository';
import { currentEpoch } from '@server/features/sync/counter.repository';
import { eq, sql, type SQL } from 'drizzle-orm';

export interface ChangePage {
  epoch: string;
  /** The user's counter. */
  latest: number;
  /** The revision up to which the page holds every change. */
  reached: number;
  syncedAt: Date | null;
  leftOut: boolean;
  changes: PulledChange[];
}

const owner = sql.placeholder('userId');
const limit = sql.placeholder('limit');

const { 'heart-rate-chunks': chunks, ...withoutChunks } = TABLES;

type Tables = Record<string, RecordTable>;

const PULLED: Record<HeartRatePull, Tables> = {
  with: TABLES,
  without: withoutChunks,
  only: { 'heart-rate-chunks': chunks }
};

/** A deleted one counts: the device may have pushed it before its first pull. */
const anyChunk = sql<boolean>`
  exists (select from ${chunks} where ${chunks.userId} = ${owner})
  or exists (
    select from ${tombstones}
    where ${tombstones.userId} = ${owner} and ${tombstones.resource} = 'heart-rate-chunks'
  )`;

function unseen(table: RecordTable | typeof tombstones): SQL {
  return sql`${table} where ${table.userId} = ${owner} and ${table.revision} > ${sql.placeholder('after')}`;
}

function unseenTombstones(tables: Tables): SQL {
  return sql`${unseen(tombstones)} and ${tombstones.resource} in ${Object.keys(tables)}`;
}

/** Finds where the page ends from sizes alone. The first row always fits. */
function pageEnd(tables: Tables): SQL {
  const sizes = [
    ...Object.values(tables).map(unseen),
    unseenTombstones(tables)
  ].map(
    rows => sql`(select revision, bytes from ${rows} order by 1 limit ${limit})`
  );

  return sql`(
    select max(revision) as reached from (
      select revision, sum(bytes) over (order by revision) - bytes as before
      from (${sql.join(sizes, sql` union all `)} order by 1 limit ${limit}) sizes
    ) totals where before < ${LIMITS.requestBytes}
  ) page`;
}

function changesOnPage(tables: Tables): SQL {
  const live = Object.entries(tables).map(
    ([resource, table]) => sql`
      select ${table.revision}, ${resource}::text, ${table.id},
        ${valueOf(table.updatedAt)}, ${dataOf(table)}, null
      from ${unseen(table)} and ${table.revision} <= page.reached`
  );

  return sql`lateral (
    ${sql.join(live, sql` union all `)}
    union all
    select ${tombstones.revision}, ${tombstones.resource}, ${tombstones.id},
      ${valueOf(tombstones.updatedAt)}, null, ${tombstones.parentId}
    from ${unseenTombstones(tables)} and ${tombstones.revision} <= page.reached
  ) change (revision, resource, id, stamp, data, parent_id)`;
}

/** One statement, so one snapshot. Undefined for a user with no counter yet. */
export async function readChanges(
  db: Executor,
  {
    heartRate,
    ...page
  }: { userId: string; after: number; limit: number; heartRate: HeartRatePull }
): Promise<ChangePage | undefined> {
  const tables = PULLED[heartRate];
  const [row] = await prepared(db, `pull ${heartRate} heart rate`, () =>
    db
      .select({
        epoch: currentEpoch,
        syncedAt: syncCounters.syncedAt,
        latest: syncCounters.revision,
        leftOut: heartRate === 'without' ? anyChunk : sql<boolean>`false`,
        reached: sql`coalesce(page.reached, ${syncCounters.revision})`.mapWith(
          Number
        ),
        changes: sql<
          | (Omit<PulledChange, 'parentId'> & { parentId: string | null })[]
          | null
        >`(
          select json_agg(ordered) from (
            select resource, id, stamp as "updatedAt", data, parent_id as "parentId"
            from ${changesOnPage(tables)} order by change.revision
          ) ordered
        )`
      })
      .from(syncCounters)
      .crossJoin(pageEnd(tables))
      .where(eq(syncCounters.userId, owner))
  ).execute(page);

  return (
    row && {
      ...row,
      changes: (row.changes ?? []).map(({ parentId, ...change }) =>
        parentId === null ? change : { ...change, parentId }
      )
    }
  );
}
