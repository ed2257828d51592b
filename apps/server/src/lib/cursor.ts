import { pageQuerySchema } from '@ironcue/domain/api';
import { LIMITS } from '@ironcue/domain/limits';
import { Refusal } from '@ironcue/domain/problems';
import { z } from 'zod';

export type PageQuery = z.output<typeof pageQuerySchema>;

/** For lists that are usually wanted whole. */
export const fullPageQuerySchema = pageQuerySchema.extend({
  limit: pageQuerySchema.shape.limit.unwrap().default(LIMITS.pageSize)
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function writeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** Undefined for a missing or empty cursor, which means the top. */
export function readCursor<Position>(
  cursor: string | undefined,
  schema: z.ZodType<Position>
): Position | undefined {
  if (!cursor) {
    return undefined;
  }

  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString())
    );
  } catch {
    throw new Refusal('bad_cursor', 'cursor');
  }
}

/** Pages a list that is worked out whole on each request. */
export function slicePage<Item>(
  all: readonly Item[],
  { cursor, limit }: PageQuery
): Page<Item> {
  const start = readCursor(cursor, z.int().min(0)) ?? 0;
  const end = start + limit;

  return {
    items: all.slice(start, end),
    nextCursor: end < all.length ? writeCursor(end) : null
  };
}
