import type { Resource } from '@ironcue/domain/sync/resources';
import { eachId, prepared, type Executor } from '@server/db/prepared';
import { syncCounters, tombstones } from '@server/db/schema/sync';
import {
  TABLES,
  type RecordTable
} from '@server/features/records/tables.repository';
import type { Versions } from '@server/features/sync/sync.types';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, type PgTable } from 'drizzle-orm/pg-core';

const { placeholder } = sql;
const counterMoved = sql`exists (select from counter)`;

/** Rows come as one JSON value, so that one statement fits any number of them. */
function upsert(db: Executor, table: PgTable, rows: string) {
  const columns = Object.entries(getTableColumns(table));
  const shape = columns.map(
    ([key, column]) =>
      sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`
  );

  return db
    .insert(table)
    .select(
      sql`select * from json_to_recordset(${placeholder(rows)})
        as incoming (${sql.join(shape, sql`, `)}) where ${counterMoved}`
    )
    .onConflictDoUpdate({
      target: getTableConfig(table).primaryKeys.flatMap(key => key.columns),
      set: Object.fromEntries(
        columns.map(([key]) => [
          key,
          sql`excluded.${sql.identifier(toSnakeCase(key))}`
        ])
      )
    });
}

function remove(
  db: Executor,
  table: RecordTable | typeof tombstones,
  ids: string,
  only?: SQL
) {
  const listed = sql`${eachId(ids)} listed`;

  return db.delete(table).where(
    and(
      eq(table.userId, placeholder('userId')),
      sql`${table.id} = any(${placeholder(ids)})`,
      // Without bounds, a plan made for a small table reads all the user's rows.
      sql`${table.id} between (select min(listed) from ${listed})
          and (select max(listed) from ${listed})`,
      only,
      counterMoved
    )
  );
}

function saveStatement(db: Executor, resource: Resource) {
  const table = TABLES[resource];
  const counter = db.$with('counter').as(
    db
      .update(syncCounters)
      .set({ revision: sql`${placeholder('next')}` })
      .where(
        and(
          eq(syncCounters.userId, placeholder('userId')),
          eq(syncCounters.revision, placeholder('seen'))
        )
      )
      .returning({ revision: syncCounters.revision })
  );

  return db
    .with(
      counter,
      db.$with('written').as(upsert(db, table, 'live')),
      db
        .$with('restored')
        .as(
          remove(db, tombstones, 'liveIds', eq(tombstones.resource, resource))
        ),
      db.$with('buried').as(upsert(db, tombstones, 'dead')),
      db.$with('deleted').as(remove(db, table, 'deadIds'))
    )
    .select()
    .from(counter);
}

/**
 * Moves the user's counter on from `seen` and saves each record under a
 * revision of its own, all in one statement. If another writer moved the
 * counter first, it saves nothing and returns false.
 */
export async function saveVersions(
  db: Executor,
  userId: string,
  resource: Resource,
  seen: number,
  changed: Versions<object>
): Promise<boolean> {
  const live: { id: string }[] = [];
  const dead: { id: string }[] = [];
  let revision = seen;

  for (const [id, { updatedAt, data, parentId }] of changed) {
    revision += 1;

    const bytes = Buffer.byteLength(JSON.stringify({ id, updatedAt, data }));
    const row = {
      userId,
      id,
      updatedAt,
      revision,
      bytes,
      ...(data ?? { resource, parentId })
    };

    (data ? live : dead).push(row);
  }

  const moved = await prepared(db, `save ${resource}`, () =>
    saveStatement(db, resource)
  ).execute({
    userId,
    seen,
    next: revision,
    live: JSON.stringify(live),
    liveIds: live.map(({ id }) => id),
    dead: JSON.stringify(dead),
    deadIds: dead.map(({ id }) => id)
  });

  return moved.length > 0;
}
