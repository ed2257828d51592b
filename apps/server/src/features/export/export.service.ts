import { writeBackup } from '@ironcue/domain/export/write-backup';
import type { Context } from '@server/context';
import { inSnapshot } from '@server/features/export/export.repository';
import { spool } from '@server/features/export/spool.utils';
import { spend } from '@server/features/rate-limits/rate-limits.service';
import { readUser } from '@server/features/users/users.service';
import { Semaphore } from 'async-mutex';
import type { Readable } from 'node:stream';

// Each holds a database connection for seconds, and sync needs the others.
const readers = new Semaphore(2);

/** Spooled, so that a slow download holds no connection and a failure is no cut-off file. */
export async function exportAccount(
  context: Context,
  userId: string,
  only?: 'account'
): Promise<Readable> {
  await spend(context, [
    only
      ? { name: 'export-account', of: [userId], perHour: 60 }
      : { name: 'export', of: [userId], perHour: 10 }
  ]);

  const user = await readUser(context, userId);

  return readers.runExclusive(() =>
    inSnapshot(context.db, userId, ({ training, account }) =>
      spool(
        writeBackup(
          { exportedAt: context.clock.now().toISOString(), user },
          only ? { account } : { training, account }
        )
      )
    )
  );
}
