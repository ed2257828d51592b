import { LIMITS } from '@ironcue/domain/limits';
import { z } from 'zod';

export const apiErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** A sentence for each field at fault, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional()
});

export const errorReplySchema = z.object({ error: apiErrorSchema });

export const pageQuerySchema = z.object({
  cursor: z.string().max(300).optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(100)
});

export function pageOf<Item extends z.ZodType>(
  item: Item
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export type ApiErrorBody = z.output<typeof apiErrorSchema>;
