import { sql, type Column, type SQL, type Table } from 'drizzle-orm';

/**
 * For `from`: a user's rows whose `column` is among `keys`, under the table's
 * own name. `offset 0` keeps it one look-up for each key. With `= any`, the
 * planner would read all the rows of a user whom its statistics have not met.
 */
export function rowsByKey(
  table: Table & { userId: Column },
  userId: string,
  column: Column,
  keys: string[] | SQL
): SQL {
  const list = Array.isArray(keys) ? sql.param([...new Set(keys)]) : keys;

  return sql`unnest(${list}::text[]) wanted (key), lateral (
    select * from ${table} where ${table.userId} = ${userId} and ${column} = wanted.key offset 0) ${table}`;
}
