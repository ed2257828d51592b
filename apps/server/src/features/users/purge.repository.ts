import type { Database } from '@server/db/client';
import { users } from '@server/db/schema/users';
import { eq, getTableName, isNotNull, sql } from 'drizzle-orm';

type OwnerColumn = Record<'schema' | 'table' | 'column', string>;

export async function findDeletedIds(db: Database): Promise<string[]> {
  const rows = await db
    .select({ id: users.id })
    .from(users)
    .where(isNotNull(users.deletedAt))
    .orderBy(users.deletedAt);

  return rows.map(({ id }) => id);
}

/** Every column whose row goes with a user. The database is asked, so a new table needs no entry here. */
export async function findOwnerColumns(db: Database): Promise<OwnerColumn[]> {
  const { rows } = await db.execute<OwnerColumn>(sql`
    select nspname as schema, relname as table, attname as column
    from pg_constraint
    join pg_class on pg_class.oid = conrelid
    join pg_namespace on pg_namespace.oid = relnamespace
    join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = ${getTableName(users)}::regclass and confdeltype = 'c'`);

  return rows;
}

/** Returns how many it deleted. */
export async function deleteOwnedRows(
  db: Database,
  { schema, table, column }: OwnerColumn,
  userId: string,
  most: number
): Promise<number> {
  const owned = sql`${sql.identifier(schema)}.${sql.identifier(table)}`;
  const { rowCount } = await db.execute(sql`
    delete from ${owned} where ctid = any(array(
      select ctid from ${owned} where ${sql.identifier(column)} = ${userId} limit ${most}))`);

  return rowCount ?? 0;
}

export async function deleteUser(db: Database, id: string): Promise<void> {
  await db.delete(users).where(eq(users.id, id));
}
