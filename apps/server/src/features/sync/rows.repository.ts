import type { Executor } from '@server/db/prepared';
import type { StoredVersion } from '@server/features/sync/sync.types';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import {
  getTableConfig,
  type PgInsertBase,
  type PgInsertWithout,
  type PgTable
} from 'drizzle-orm/pg-core';

export interface RowKey {
  userId: string;
  id: string;
}

/** A version as a row of its resource's table, or of the tombstones. */
export function rowOf(
  resource: string,
  { userId, id }: RowKey,
  { updatedAt, data, parentId }: StoredVersion<object>,
  revision: number
): RowKey {
  const bytes = Buffer.byteLength(JSON.stringify({ id, updatedAt, data }));
  const row = {
    userId,
    id,
    updatedAt,
    revision,
    bytes,
    ...(data ?? { resource, parentId })
  };

  return row;
}

/** Rows come as one JSON value, so that one statement fits any number of them. */
export function upsert(
  db: Executor,
  table: PgTable,
  rows: unknown,
  onlyIf: SQL = sql`true`
): PgInsertWithout<
  PgInsertBase<PgTable, NodePgQueryResultHKT>,
  false,
  'onConflictDoNothing' | 'onConflictDoUpdate'
> {
  const columns = Object.entries(getTableColumns(table));
  const shape = columns.map(
    ([key, column]) =>
      sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`
  );

  return db
    .insert(table)
    .select(
      sql`select * from json_to_recordset(${rows})
        as incoming (${sql.join(shape, sql`, `)}) where ${onlyIf}`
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
