import type { Database, Transaction } from '@server/db/client';
import { signIns } from '@server/db/schema/sign-ins';
import type { Caller } from '@server/lib/route';
import { and, eq, ne, sql } from 'drizzle-orm';

/** Prepared once, since every request runs it. */
export function prepareCallerLookUp(
  db: Database
): (tokenHash: string) => Promise<Caller | undefined> {
  const statement = db
    .select({ userId: signIns.userId, signInId: signIns.id })
    .from(signIns)
    .where(eq(signIns.tokenHash, sql.placeholder('tokenHash')))
    .prepare('caller_by_token');

  return async tokenHash => (await statement.execute({ tokenHash }))[0];
}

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
