import {
  dateSchema,
  idSchema,
  instantSchema,
  orderSchema
} from '@ironcue/domain/fields';
import { LIMITS } from '@ironcue/domain/limits';
import type { Resource } from '@ironcue/domain/sync/resources';
import type { Database } from '@server/db/client';
import { bodyStats } from '@server/db/schema/body-stats';
import { sessions } from '@server/db/schema/sessions';
import { sets } from '@server/db/schema/sets';
import { templates } from '@server/db/schema/templates';
import {
  dataOf,
  TABLES,
  valueOf
} from '@server/features/records/tables.repository';
import {
  and,
  between,
  desc,
  eq,
  gte,
  sql,
  type Column,
  type SQL
} from 'drizzle-orm';
import { z } from 'zod';

/** Exercises are read with the catalogue, not from their table alone. */
export type PlainResource = Exclude<Resource, 'exercises'>;

export interface Filters {
  from?: string;
  to?: string;
  sessionId?: string;
}

interface Row {
  id: string;
  updatedAt: string;
  data: object;
}

interface Listing {
  order: Column[];
  /** The values of `order` that a cursor holds. */
  position: z.ZodType<unknown[]>;
  newestFirst?: boolean;
  /** Rows that fail it are kept for sync, and read as missing. */
  visible?: SQL;
  where?(filters: Filters): SQL | undefined;
}

// Here and for sets, an open bound is still stated, to select the `ownerIndex`.
function within(date: Column, { from, to }: Filters): SQL {
  return between(date, from ?? '-infinity', to ?? 'infinity');
}

const setOfSession = and(
  eq(sets.userId, sessions.userId),
  eq(sets.sessionId, sessions.id)
);

// Paging needs the domain's `isInHistory` and `visibleSets` said in SQL.
export const LISTINGS: Record<PlainResource, Listing> = {
  templates: { order: [templates.id], position: z.tuple([idSchema]) },
  sessions: {
    order: [sessions.localDate, sessions.startedAt, sessions.id],
    position: z.tuple([dateSchema, instantSchema, idSchema]),
    newestFirst: true,
    where: filters =>
      and(
        within(sessions.localDate, filters),
        sql`(not ${sessions.autoClosed} or exists (
          select from ${sets} where ${setOfSession} and ${sets.completed}))`
      )
  },
  sets: {
    order: [sets.sessionId, sets.order, sets.id],
    position: z.tuple([idSchema, orderSchema, idSchema]),
    visible: sql`exists (select from ${sessions}
      where ${setOfSession} and (${sets.completed} or ${sessions.state} = 'active'))`,
    where: ({ sessionId }) =>
      sessionId ? eq(sets.sessionId, sessionId) : gte(sets.sessionId, '')
  },
  'body-stats': {
    order: [bodyStats.date, bodyStats.id],
    position: z.tuple([dateSchema, idSchema]),
    newestFirst: true,
    where: filters => within(bodyStats.date, filters)
  }
};

export async function findRow(
  db: Database,
  userId: string,
  resource: PlainResource,
  id: string
): Promise<Row | undefined> {
  const table = TABLES[resource];
  const [row] = await db
    .select({
      id: table.id,
      updatedAt: valueOf(table.updatedAt),
      data: dataOf<object>(table)
    })
    .from(table)
    .where(
      and(
        eq(table.userId, userId),
        eq(table.id, id),
        LISTINGS[resource].visible
      )
    );

  return row;
}

/** A page bounded in rows and in bytes, with the position to go on from if more follow. */
export async function findRows(
  db: Database,
  userId: string,
  resource: PlainResource,
  { after, limit, ...filters }: Filters & { after?: unknown[]; limit: number }
): Promise<{ rows: Row[]; next?: unknown[] }> {
  const table = TABLES[resource];
  const { order, newestFirst, visible, where } = LISTINGS[resource];
  const orderBy = sql.join(newestFirst ? order.map(desc) : order, sql`, `);
  const found = await db
    .select({
      id: table.id,
      updatedAt: valueOf(table.updatedAt),
      position: sql<unknown[]>`json_build_array${order.map(valueOf)}`,
      data: sql<object | null>`case
        when sum(${table.bytes}) over (order by ${orderBy}) - ${table.bytes} < ${LIMITS.requestBytes}
        then ${dataOf(table)} end`
    })
    .from(table)
    .where(
      and(
        eq(table.userId, userId),
        visible,
        where?.(filters),
        after &&
          (newestFirst ? sql`${order} < ${after}` : sql`${order} > ${after}`)
      )
    )
    .orderBy(orderBy)
    .limit(limit + 1);
  const rows = found
    .slice(0, limit)
    .flatMap(({ data, ...row }) => (data ? { ...row, data } : []));

  return {
    rows,
    next: rows.length < found.length ? rows.at(-1)?.position : undefined
  };
}
