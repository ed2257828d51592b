import { runCommand } from '@server/command';
import { settleRestore } from '@server/features/restore/restore.service';
import { z } from 'zod';

runCommand('clean-up after the restore', async context => {
  const deletedIds = process.argv.slice(2);
  const wrong = deletedIds.find(id => !z.uuid().safeParse(id).success);

  if (wrong !== undefined) {
    throw new Error(`"${wrong}" is not the id of an account to delete.`);
  }

  return { deleted: await settleRestore(context, deletedIds) };
});
