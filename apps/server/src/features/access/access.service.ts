import { Refusal } from '@ironcue/domain/problems';
import type { Caller } from '@server/lib/route';
import { z } from 'zod';

/** Names whose data a route reads; the caller's own if left out. */
export const ownerQuerySchema = z.object({ userId: z.string().optional() });

export type OwnerQuery = z.output<typeof ownerQuerySchema>;

/**
 * The user whose data the caller asked for and may read. Anyone else is
 * `not_found`, so that a reply never shows which accounts exist.
 */
export function readableOwner(
  caller: Caller,
  { userId = caller.userId }: OwnerQuery
): string {
  if (userId !== caller.userId) {
    throw new Refusal('not_found');
  }

  return userId;
}
