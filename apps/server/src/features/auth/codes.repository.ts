import type { Database, Transaction } from '@server/db/client';
import { mailedCodes } from '@server/db/schema/mailed-codes';
import { users } from '@server/db/schema/users';
import { and, eq, getTableColumns, gt, lt, sql } from 'drizzle-orm';

type MailedCode = typeof mailedCodes.$inferSelect;

export type Purpose = MailedCode['purpose'];

/** Replaces the earlier code for the same purpose. Returns whose address it is, if anyone's. */
export async function saveCode(
  db: Database,
  code: Omit<MailedCode, 'userId' | 'tries'>
): Promise<string | undefined> {
  const [saved] = await db
    .insert(mailedCodes)
    .select(
      db
        .select({
          userId: users.id,
          purpose: sql`${code.purpose}`.as('purpose'),
          email: users.email,
          codeHash: sql`${code.codeHash}`.as('code_hash'),
          tries: sql`0`.as('tries'),
          expiresAt: sql`${code.expiresAt}`.as('expires_at')
        })
        .from(users)
        .where(eq(users.email, code.email))
    )
    .onConflictDoUpdate({
      target: [mailedCodes.userId, mailedCodes.purpose],
      set: { ...code, tries: 0 }
    })
    .returning({ userId: mailedCodes.userId });

  return saved?.userId;
}

/** Counts a try and returns the live code at once, so none goes uncounted. */
export async function takeTry(
  db: Database,
  { email, purpose }: Pick<MailedCode, 'email' | 'purpose'>,
  { now, maxTries }: { now: Date; maxTries: number }
): Promise<MailedCode | undefined> {
  const [code] = await db
    .update(mailedCodes)
    .set({ tries: sql`${mailedCodes.tries} + 1` })
    .from(users)
    .where(
      and(
        eq(users.email, email),
        eq(mailedCodes.userId, users.id),
        eq(mailedCodes.purpose, purpose),
        eq(mailedCodes.email, email),
        gt(mailedCodes.expiresAt, now),
        lt(mailedCodes.tries, maxTries)
      )
    )
    .returning(getTableColumns(mailedCodes));

  return code;
}

/** False if another request has used or replaced it meanwhile. */
export async function deleteCode(
  tx: Transaction,
  { userId, codeHash }: MailedCode
): Promise<boolean> {
  const { rowCount } = await tx
    .delete(mailedCodes)
    .where(
      and(eq(mailedCodes.userId, userId), eq(mailedCodes.codeHash, codeHash))
    );

  return rowCount === 1;
}
