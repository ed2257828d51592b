import type { Database, Transaction } from '@server/db/client';
import { feedItems } from '@server/db/schema/feed';
import { friendships } from '@server/db/schema/friendships';
import { inviteCodes } from '@server/db/schema/invite-codes';
import { mailedCodes } from '@server/db/schema/mailed-codes';
import { notifications } from '@server/db/schema/notifications';
import { restores } from '@server/db/schema/restores';
import { sessions } from '@server/db/schema/sessions';
import { signIns } from '@server/db/schema/sign-ins';
import { syncCounters } from '@server/db/schema/sync';
import { users } from '@server/db/schema/users';
import { eq, or, sql } from 'drizzle-orm';

/** Other writers wait until the transaction ends. */
export async function renewAllEpochs(tx: Transaction): Promise<void> {
  await tx.execute(
    sql`lock table ${users}, ${syncCounters} in share row exclusive mode`
  );
  await tx.update(syncCounters).set({
    epoch: sql`default`,
    // A write that has read without the lock then starts again.
    revision: sql`${syncCounters.revision} + 1`
  });
}

export async function insertRestore(
  tx: Transaction,
  restoredAt: Date,
  deleted: string[]
): Promise<void> {
  await tx.insert(restores).values({
    lostAfter: sql`(select coalesce(max(${users.createdAt}), 'epoch') from ${users})`,
    restoredAt,
    deleted
  });
}

export function listRestores(
  db: Database
): Promise<(typeof restores.$inferSelect)[]> {
  return db.select().from(restores);
}

export async function deleteAllSecrets(tx: Transaction): Promise<void> {
  for (const table of [signIns, mailedCodes, inviteCodes]) {
    await tx.delete(table);
  }
}

/** Leaves no tombstones and takes no revisions: in a new epoch, devices pull from the top. */
export async function endAllSharing(tx: Transaction, now: Date): Promise<void> {
  const { shared, liveEnabled, privacyAt, updatedAt } = sessions;

  await tx
    .update(users)
    .set({ role: 'lifter' })
    .where(eq(users.role, 'client'));
  await tx.update(users).set({
    trainerId: null,
    linkedAt: null,
    allowLive: false,
    shareHistory: false,
    shareBodyStats: false,
    shareByDefault: false
  });
  await tx
    .update(sessions)
    .set({
      shared: false,
      liveEnabled: false,
      // Later than the choice in any copy that a device will send back.
      privacyAt: sql`greatest(${now.toISOString()}::timestamptz, coalesce(${privacyAt}, ${updatedAt}) + interval '1 ms')`
    })
    .where(or(eq(shared, true), eq(liveEnabled, true)));

  for (const table of [friendships, feedItems, notifications]) {
    await tx.delete(table);
  }
}
