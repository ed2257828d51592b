import type { AssignmentData } from '@ironcue/domain/coaching/assignment';
import {
  dateSchema,
  idSchema,
  instantSchema,
  orderSchema
} from '@ironcue/domain/fields';
import { LIMITS } from '@ironcue/domain/limits';
import type { SessionData } from '@ironcue/domain/records/session';
import type { Executor } from '@server/db/prepared';
import { assignments } from '@server/db/schema/assignments';
import { bodyStats } from '@server/db/schema/body-stats';
import { comments } from '@server/db/schema/comments';
import { heartRateChunks } from '@server/db/schema/heart-rate-chunks';
import { notifications } from '@server/db/schema/notifications';
import { programmes } from '@server/db/schema/programmes';
import { sessions } from '@server/db/schema/sessions';
import { sets } from '@server/db/schema/sets';
import { templates } from '@server/db/schema/templates';
import type { Scope } from '@server/features/access/access.types';
import { inScope } from '@server/features/access/visibility.repository';
import {
  dataOf,
  TABLES,
  valueOf,
  type AnyResource
} from '@server/features/records/tables.repository';
import {
  and,
  between,
  desc,
  eq,
  gte,
  isNotNull,
  sql,
  type Column,
  type SQL
} from 'drizzle-orm';
import { z } from 'zod';

/** Exercises are read with the catalogue, not from their table alone. */
export type PlainResource = Exclude<AnyResource, 'exercises'>;

export interface Filters {
  from?: string;
  to?: string;
  sessionId?: string;
  state?: SessionData['state'];
  status?: AssignmentData['status'];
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
  where?(filters: Filters): SQL | undefined;
}

// In these two, an open bound is still stated, to select the `ownerIndex`.
function within(date: Column, { from, to }: Filters): SQL {
  return between(date, from ?? '-infinity', to ?? 'infinity');
}

function ofSession(column: Column, { sessionId }: Filters): SQL {
  return sessionId ? eq(column, sessionId) : gte(column, '');
}

const setOfSession = and(
  eq(sets.userId, sessions.userId),
  eq(sets.sessionId, sessions.id)
);

// Paging needs the domain's `isInHistory` said in SQL.
export const LISTINGS: Record<PlainResource, Listing> = {
  templates: { order: [templates.id], position: z.tuple([idSchema]) },
  programmes: { order: [programmes.id], position: z.tuple([idSchema]) },
  sessions: {
    order: [sessions.localDate, sessions.startedAt, sessions.id],
    position: z.tuple([dateSchema, instantSchema, idSchema]),
    newestFirst: true,
    where: filters =>
      and(
        within(sessions.localDate, filters),
        filters.state && eq(sessions.state, filters.state),
        sql`(not ${sessions.autoClosed} or exists (
          select from ${sets} where ${setOfSession} and ${sets.completed}))`
      )
  },
  sets: {
    order: [sets.sessionId, sets.order, sets.id],
    position: z.tuple([idSchema, orderSchema, idSchema]),
    where: filters => ofSession(sets.sessionId, filters)
  },
  'body-stats': {
    order: [bodyStats.date, bodyStats.id],
    position: z.tuple([dateSchema, idSchema]),
    newestFirst: true,
    where: filters => within(bodyStats.date, filters)
  },
  'heart-rate-chunks': {
    order: [heartRateChunks.sessionId, heartRateChunks.id],
    position: z.tuple([idSchema, idSchema]),
    where: filters => ofSession(heartRateChunks.sessionId, filters)
  },
  assignments: {
    order: [assignments.dueDate, assignments.id],
    position: z.tuple([dateSchema, idSchema]),
    where: filters =>
      and(
        within(assignments.dueDate, filters),
        filters.status && eq(assignments.status, filters.status)
      )
  },
  comments: {
    order: [comments.createdAt, comments.id],
    position: z.tuple([instantSchema, idSchema]),
    where: ({ sessionId = '' }) => eq(comments.sessionId, sessionId)
  },
  notifications: {
    order: [notifications.createdAt, notifications.id],
    position: z.tuple([instantSchema, idSchema]),
    newestFirst: true,
    where: () => isNotNull(notifications.createdAt)
  }
};

export async function findRow(
  db: Executor,
  scope: Scope,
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
    .where(and(inScope(resource, scope), eq(table.id, id)));

  return row;
}

/** A page bounded in rows and in bytes, with the position to go on from if more follow. */
export async function findRows(
  db: Executor,
  scope: Scope,
  resource: PlainResource,
  { after, limit, ...filters }: Filters & { after?: unknown[]; limit: number }
): Promise<{ rows: Row[]; next?: unknown[] }> {
  const table = TABLES[resource];
  const { order, newestFirst, where } = LISTINGS[resource];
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
        inScope(resource, scope),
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
