import { dateSchema, idSchema, instantSchema } from '@ironcue/domain/fields';
import {
  RESOURCE_SCHEMAS,
  type Resource
} from '@ironcue/domain/sync/resources';
import {
  OWNER_FIELDS,
  type FlatRecord
} from '@server/features/records/records.utils';
import { z } from 'zod';

export const idParamsSchema = z.object({ id: idSchema });

export const stampSchema = z.object({ updatedAt: instantSchema });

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

export function recordSchemaOf(resource: Resource): z.ZodType<FlatRecord> {
  const ownerField = OWNER_FIELDS[resource];

  return z.object({
    ...stampedSchema.shape,
    ...RESOURCE_SCHEMAS[resource].shape,
    ...(ownerField && { [ownerField]: z.uuid() })
  });
}

export function winnerSchemaOf(resource: Resource): z.ZodType<FlatRecord> {
  return recordSchemaOf(resource).or(
    stampedSchema.extend({ deleted: z.literal(true) })
  );
}
