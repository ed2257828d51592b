import type {
  ServerRecord,
  ServerResource
} from '@ironcue/domain/sync/server-resources';
import type { Executor } from '@server/db/prepared';
import {
  dataOf,
  TABLES,
  valueOf
} from '@server/features/records/tables.repository';
import { and, inArray, type SQL } from 'drizzle-orm';

export interface Held<Name extends ServerResource> {
  userId: string;
  updatedAt: string;
  record: ServerRecord<Name>;
}

/** For the server's own writes: it asks nothing about who may read them. */
export async function findHeld<Name extends ServerResource>(
  db: Executor,
  resource: Name,
  userIds: string[],
  where: SQL | undefined
): Promise<Held<Name>[]> {
  const table: (typeof TABLES)[ServerResource] = TABLES[resource];
  const rows = await db
    .select({
      userId: table.userId,
      id: table.id,
      updatedAt: valueOf(table.updatedAt),
      data: dataOf<object>(table)
    })
    .from(table)
    .where(and(inArray(table.userId, userIds), where));

  return rows.map(({ id, data, ...row }) => ({
    ...row,
    record: { id, ...data } as ServerRecord<Name>
  }));
}

export async function findOwned<Name extends ServerResource>(
  db: Executor,
  resource: Name,
  userId: string,
  where: SQL | undefined
): Promise<ServerRecord<Name>[]> {
  return (await findHeld(db, resource, [userId], where)).map(
    ({ record }) => record
  );
}
