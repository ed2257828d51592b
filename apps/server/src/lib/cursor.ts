import { Refusal } from '@ironcue/domain/problems';
import type { z } from 'zod';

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
    throw new Refusal('malformed', 'cursor');
  }
}
