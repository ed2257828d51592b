import type { Context } from '@server/context';
import { cutTies } from '@server/features/links/ties.service';
import { forgetCounts } from '@server/features/rate-limits/rate-limits.service';
import {
  deleteOwnedRows,
  deleteUser,
  findDeletedIds,
  findOwnerColumns
} from '@server/features/users/purge.repository';
import { removeTraces } from '@server/features/users/traces.service';

const BATCH_ROWS = 2000;

/** Each step commits by itself and the user goes last, so a later run finishes one that was cut short. */
async function purge(context: Context, userId: string): Promise<void> {
  const { db } = context;
  // Again, for what a request in flight at the deletion may have left.
  const cut = await db.transaction(tx => cutTies(context, tx, userId));

  cut.announce();
  await removeTraces(context, userId);

  for (const column of await findOwnerColumns(db)) {
    let deleted: number;

    do {
      deleted = await deleteOwnedRows(db, column, userId, BATCH_ROWS);
    } while (deleted === BATCH_ROWS);
  }

  await forgetCounts(db, userId);
  await deleteUser(db, userId);
}

/** One account that fails holds up no other. */
export async function purgeDeletedAccounts(context: Context): Promise<void> {
  for (const userId of await findDeletedIds(context.db)) {
    await purge(context, userId).catch((err: unknown) =>
      context.logger.error({ err, userId }, 'account was not purged')
    );
  }
}
