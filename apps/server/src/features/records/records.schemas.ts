import { dateSchema, idSchema, instantSchema } from '@ironcue/domain/fields';
import {
  RESOURCE_SCHEMAS,
  type Resource
} from '@ironcue/domain/sync/resources';
import { SERVER_RESOURCE_SCHEMAS } from '@ironcue/domain/sync/server-resources';
import {
  OWNER_FIELDS,
  type FlatRecord
} from '@server/features/records/records.utils';
import type { AnyResource } from '@server/features/records/tables.repository';
import { z } from 'zod';

export const idParamsSchema = z.object({ id: idSchema });

export const stampSchema = z.object({ updatedAt: instantSchema });

const SCHEMAS = { ...RESOURCE_SCHEMAS, ...SERVER_RESOURCE_SCHEMAS };

const stampedSchema = idParamsSchema.extend(stampSchema.shape);

/** Fields that the resource's `complete` hook fills in. */
const OPTIONAL_FIELDS: Partial<Record<Resource, z.ZodRawShape>> = {
  sessions: { localDate: dateSchema.nullish() }
};

export function bodySchemaOf(
  resource: Resource
): z.ZodType<{ updatedAt: string }> {
  return z.object({
    ...RESOURCE_SCHEMAS[resource].shape,
    ...OPTIONAL_FIELDS[resource],
    ...stampSchema.shape
  });
}

export function recordSchemaOf(resource: AnyResource): z.ZodType<FlatRecord> {
  const ownerField = OWNER_FIELDS[resource];

  return z.object({
    ...stampedSchema.shape,
    ...SCHEMAS[resource].shape,
    ...(ownerField && { [ownerField]: z.uuid() })
  });
}

export function winnerSchemaOf(resource: Resource): z.ZodType<FlatRecord> {
  return recordSchemaOf(resource).or(
    stampedSchema.extend({ deleted: z.literal(true) })
  );
}
