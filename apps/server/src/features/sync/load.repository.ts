import {
  RESOURCES,
  type DataOf,
  type Resource
} from '@ironcue/domain/sync/resources';
import { createLookUp } from '@server/db/look-up';
import type { Executor } from '@server/db/prepared';
import { syncCounters, tombstones } from '@server/db/schema/sync';
import {
  dataOf,
  TABLES,
  valueOf
} from '@server/features/records/tables.repository';
import type { Versions } from '@server/features/sync/sync.types';
import { sql, type SQL } from 'drizzle-orm';

function versionsOf(resource: Resource): SQL {
  const table = TABLES[resource];

  return sql`select json_build_object('revision', ${syncCounters.revision}, 'stored', array(
      select json_build_array(wanted.id, found) from unnest(asked.ids) wanted (id), lateral (
        select ${valueOf(table.updatedAt)} as "updatedAt", ${dataOf(table)} as data, null as "parentId"
        from ${table}
        where ${table.userId} = asked."userId" and ${table.id} = wanted.id
        union all
        select ${valueOf(tombstones.updatedAt)}, null, ${tombstones.parentId}
        from ${tombstones}
        where ${tombstones.userId} = asked."userId" and ${tombstones.id} = wanted.id
          and ${tombstones.resource} = ${resource}
        limit 1) found))
    from ${syncCounters} where ${syncCounters.userId} = asked."userId"`;
}

const LOOK_UPS = new Map(
  RESOURCES.map(resource => [
    resource,
    createLookUp<
      { userId: string; ids: string[] },
      { revision: number; stored: [string, unknown][] } | null
    >(`load ${resource}`, sql`"userId" uuid, ids text[]`, versionsOf(resource))
  ])
);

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
  const lookUp = LOOK_UPS.get(resource)!;
  const found = await lookUp(db, { userId, ids: [...new Set(ids)] });

  return found
    ? { ...found, stored: new Map(found.stored) as Versions<DataOf<Name>> }
    : undefined;
}
