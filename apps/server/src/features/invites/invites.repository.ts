import type { Executor } from '@server/db/prepared';
import { inviteCodes } from '@server/db/schema/invite-codes';
import { and, desc, eq, gt, lt } from 'drizzle-orm';

export type InviteRow = typeof inviteCodes.$inferSelect;

const unused = eq(inviteCodes.used, false);

/** Undefined if the code is taken. */
export async function insertInvite(
  db: Executor,
  values: typeof inviteCodes.$inferInsert
): Promise<InviteRow | undefined> {
  const [invite] = await db
    .insert(inviteCodes)
    .values(values)
    .onConflictDoNothing()
    .returning();

  return invite;
}

export async function findInvite(
  db: Executor,
  code: string
): Promise<InviteRow | undefined> {
  const [invite] = await db
    .select()
    .from(inviteCodes)
    .where(eq(inviteCodes.code, code));

  return invite;
}

export function findOpenInvites(
  db: Executor,
  trainerId: string,
  now: Date
): Promise<InviteRow[]> {
  return db
    .select()
    .from(inviteCodes)
    .where(
      and(
        eq(inviteCodes.trainerId, trainerId),
        unused,
        gt(inviteCodes.expiresAt, now)
      )
    )
    .orderBy(desc(inviteCodes.expiresAt), inviteCodes.code);
}

/** False if someone else got there first. */
export async function spendInvite(
  db: Executor,
  code: string
): Promise<boolean> {
  const { rowCount } = await db
    .update(inviteCodes)
    .set({ used: true })
    .where(and(eq(inviteCodes.code, code), unused));

  return rowCount === 1;
}

/** A trainer's unused invites, or only the one with `code`. False if there was none. */
export async function deleteInvites(
  db: Executor,
  trainerId: string,
  code?: string
): Promise<boolean> {
  const { rowCount } = await db
    .delete(inviteCodes)
    .where(
      and(
        eq(inviteCodes.trainerId, trainerId),
        unused,
        code === undefined ? undefined : eq(inviteCodes.code, code)
      )
    );

  return Boolean(rowCount);
}

export async function deleteExpiredBefore(
  db: Executor,
  instant: Date
): Promise<void> {
  await db.delete(inviteCodes).where(lt(inviteCodes.expiresAt, instant));
}
