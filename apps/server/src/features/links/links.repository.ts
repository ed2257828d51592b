import type { Transaction } from '@server/db/client';
import { users } from '@server/db/schema/users';
import { and, eq, inArray, isNotNull, or } from 'drizzle-orm';

/** The links that a user is part of, or only the one with `clientId`. Each client's account is locked. */
export async function lockLinks(
  tx: Transaction,
  userId: string,
  clientId?: string
): Promise<{ clientId: string; trainerId: string }[]> {
  const rows = await tx
    .select({ clientId: users.id, trainerId: users.trainerId })
    .from(users)
    .where(
      and(
        isNotNull(users.trainerId),
        or(eq(users.trainerId, userId), eq(users.id, userId)),
        clientId ? eq(users.id, clientId) : undefined
      )
    )
    .orderBy(users.id)
    .for('no key update');

  return rows.map(row => ({ ...row, trainerId: row.trainerId! }));
}

export async function clearLinks(
  tx: Transaction,
  clientIds: string[]
): Promise<void> {
  await tx
    .update(users)
    .set({
      trainerId: null,
      linkedAt: null,
      role: 'lifter',
      allowLive: false,
      shareHistory: false,
      shareBodyStats: false
    })
    .where(inArray(users.id, clientIds));
}
