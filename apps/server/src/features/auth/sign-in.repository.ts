import type { Database, Transaction } from '@server/db/client';
import { createLookUp } from '@server/db/look-up';
import { signIns } from '@server/db/schema/sign-ins';
import type { Caller } from '@server/lib/route';
import { and, eq, ne, sql } from 'drizzle-orm';

export const lookUpCaller = createLookUp<{ tokenHash: string }, Caller | null>(
  'caller by token',
  sql`"tokenHash" text`,
  sql`select json_build_object('userId', ${signIns.userId}, 'signInId', ${signIns.id})
    from ${signIns} where ${signIns.tokenHash} = asked."tokenHash"`
);

export async function insertSignIn(
  tx: Transaction,
  values: typeof signIns.$inferInsert
): Promise<void> {
  await tx.insert(signIns).values(values);
}

export async function deleteSignIn(db: Database, id: string): Promise<void> {
  await db.delete(signIns).where(eq(signIns.id, id));
}

/** Returns the ids of those that it ended. */
export async function deleteSignInsOf(
  tx: Transaction,
  userId: string,
  exceptId?: string
): Promise<string[]> {
  const ended = await tx
    .delete(signIns)
    .where(
      and(
        eq(signIns.userId, userId),
        exceptId ? ne(signIns.id, exceptId) : undefined
      )
    )
    .returning({ id: signIns.id });

  return ended.map(({ id }) => id);
}
