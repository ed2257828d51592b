import { pageOf, pageQuerySchema } from '@ironcue/domain/api';
import { ASSIGNMENT_STATUSES } from '@ironcue/domain/coaching/assignment';
import { dateSchema, idSchema } from '@ironcue/domain/fields';
import { RESOURCES, type Resource } from '@ironcue/domain/sync/resources';
import type { Context } from '@server/context';
import {
  ownerQuerySchema,
  readableScope,
  type OwnerQuery
} from '@server/features/access/access.service';
import {
  bodySchemaOf,
  idParamsSchema,
  recordSchemaOf,
  stampSchema,
  winnerSchemaOf
} from '@server/features/records/records.schemas';
import {
  getRecord,
  listRecords,
  type Filters,
  type PlainResource
} from '@server/features/records/records.service';
import { pushOne } from '@server/features/sync/push.service';
import type { PageQuery } from '@server/lib/cursor';
import { route, type Route } from '@server/lib/route';
import { z } from 'zod';

const listQuerySchema = pageQuerySchema.extend(ownerQuerySchema.shape);

const datedQuerySchema = listQuerySchema.extend({
  from: dateSchema.optional(),
  to: dateSchema.optional()
});

const sessionQuerySchema = listQuerySchema.extend({
  sessionId: idSchema.optional()
});

/** Comments are read under their session. */
type Listed = Exclude<PlainResource, 'comments'>;

const LIST_QUERIES: Record<
  Listed,
  z.ZodType<Filters & OwnerQuery & PageQuery>
> = {
  templates: listQuerySchema,
  programmes: listQuerySchema,
  sessions: datedQuerySchema,
  sets: sessionQuerySchema,
  'body-stats': datedQuerySchema,
  'heart-rate-chunks': sessionQuerySchema,
  assignments: datedQuerySchema.extend({
    status: z.enum(ASSIGNMENT_STATUSES).optional()
  }),
  notifications: listQuerySchema
};

function readRoutes(context: Context, resource: Listed): Route[] {
  return [
    route(
      {
        method: 'get',
        path: `/${resource}`,
        summary: `List ${resource}`,
        query: LIST_QUERIES[resource],
        reply: pageOf(recordSchemaOf(resource))
      },
      async ({ caller, query }) =>
        listRecords(
          context,
          await readableScope(context, caller, query, resource),
          resource,
          query
        )
    ),
    route(
      {
        method: 'get',
        path: `/${resource}/:id`,
        summary: 'Read one record',
        params: idParamsSchema,
        query: ownerQuerySchema,
        reply: recordSchemaOf(resource)
      },
      async ({ caller, params, query }) =>
        getRecord(
          context,
          await readableScope(context, caller, query, resource),
          resource,
          params.id
        )
    )
  ];
}

function writeRoutes(context: Context, resource: Resource): Route[] {
  const record = {
    path: `/${resource}/:id`,
    params: idParamsSchema,
    reply: winnerSchemaOf(resource)
  };

  return [
    route(
      {
        ...record,
        method: 'put',
        summary: 'Write one record, unless a newer one is stored',
        body: bodySchemaOf(resource)
      },
      ({ caller, params: { id }, body: { updatedAt, ...data } }) =>
        pushOne(context, caller, { resource, id, updatedAt, data })
    ),
    route(
      {
        ...record,
        method: 'delete',
        summary: 'Delete one record, unless a newer one is stored',
        query: stampSchema
      },
      ({ caller, params: { id }, query: { updatedAt } }) =>
        pushOne(context, caller, { resource, id, updatedAt, data: null })
    )
  ];
}

export function recordRoutes(context: Context): Route[] {
  return [
    ...(Object.keys(LIST_QUERIES) as Listed[]).flatMap(resource =>
      readRoutes(context, resource)
    ),
    ...RESOURCES.flatMap(resource => writeRoutes(context, resource))
  ];
}
