import { pageOf, pageQuerySchema } from '@ironcue/domain/api';
import { dateSchema, idSchema } from '@ironcue/domain/fields';
import { RESOURCES, type Resource } from '@ironcue/domain/sync/resources';
import type { Context } from '@server/context';
import {
  ownerQuerySchema,
  readableOwner,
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
import type { z } from 'zod';

const listQuerySchema = pageQuerySchema.extend(ownerQuerySchema.shape);

const datedQuerySchema = listQuerySchema.extend({
  from: dateSchema.optional(),
  to: dateSchema.optional()
});

const LIST_QUERIES: Record<
  PlainResource,
  z.ZodType<Filters & OwnerQuery & PageQuery>
> = {
  templates: listQuerySchema,
  sessions: datedQuerySchema,
  sets: listQuerySchema.extend({ sessionId: idSchema.optional() }),
  'body-stats': datedQuerySchema
};

function readRoutes(context: Context, resource: PlainResource): Route[] {
  return [
    route(
      {
        method: 'get',
        path: `/${resource}`,
        summary: `List ${resource}`,
        query: LIST_QUERIES[resource],
        reply: pageOf(recordSchemaOf(resource))
      },
      ({ caller, query }) =>
        listRecords(context, readableOwner(caller, query), resource, query)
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
      ({ caller, params, query }) =>
        getRecord(context, readableOwner(caller, query), resource, params.id)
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
  return RESOURCES.flatMap(resource => [
    ...(resource === 'exercises' ? [] : readRoutes(context, resource)),
    ...writeRoutes(context, resource)
  ]);
}
