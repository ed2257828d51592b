import { each, type Executor } from '@server/db/prepared';
import type { StoredVersion } from '@server/features/sync/sync.types';
import { getTableColumns, getTableName, is, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import {
  getTableConfig,
  PgArray,
  type PgInsertBase,
  type PgInsertWithout,
  type PgTable
} from 'drizzle-orm/pg-core';

export interface RowKey {
  userId: string;
  id: string;
}

function listName(table: PgTable, key: string): string {
  return `${getTableName(table)}.${key}`;
}

/** A version as a row of its resource's table, or of the tombstones. */
export function rowOf(
  resource: string,
  { userId, id }: RowKey,
  { updatedAt, data, parentId }: StoredVersion<object>,
  revision: number
): RowKey {
  const bytes = Buffer.byteLength(JSON.stringify({ id, updatedAt, data }));

  return Object.assign(
    { userId, id, updatedAt, revision, bytes },
    data ?? { resource, parentId }
  );
}

/** The values for `upsert`'s placeholders: a list for each column. */
export function columnsOf(
  table: PgTable,
  rows: object[]
): Record<string, unknown[]> {
  const lists: Record<string, unknown[]> = {};

  for (const [key, column] of Object.entries(getTableColumns(table))) {
    lists[listName(table, key)] = rows.map(row => {
      const value: unknown = row[key as keyof object];

      return value && typeof value === 'object'
        ? column.mapToDriverValue(value)
        : value;
    });
  }

  return lists;
}

/** One statement for any number of rows. Run it with `columnsOf` them. */
export function upsert(
  db: Executor,
  table: PgTable,
  onlyIf: SQL = sql`true`
): PgInsertWithout<
  PgInsertBase<PgTable, NodePgQueryResultHKT>,
  false,
  'onConflictDoNothing' | 'onConflictDoUpdate'
> {
  const columns = Object.entries(getTableColumns(table));
  const values = columns.map(([key, column]) => {
    const type = column.getSQLType();

    // A list of lists would be flattened, so those travel as text.
    return sql`${each(listName(table, key), is(column, PgArray) ? 'text' : type)}::${sql.raw(type)}`;
  });

  return db
    .insert(table)
    .select(sql`select ${sql.join(values, sql`, `)} where ${onlyIf}`)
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
