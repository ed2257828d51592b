import type { Context } from '@server/context';
import { withPassword } from '@server/features/auth/passwords.service';
import { deleteSignInsOf } from '@server/features/auth/sign-in.repository';
import { deleteInvites } from '@server/features/invites/invites.repository';
import { cutTies } from '@server/features/links/ties.service';
import { forgetCounts } from '@server/features/rate-limits/rate-limits.service';
import {
  markDeleted,
  readAccount
} from '@server/features/users/users.repository';

/** Ends all that anyone could see or use of the account. Its rows wait for the purge. */
export async function deleteAccount(
  context: Context,
  userId: string,
  password: string,
  address: string
): Promise<void> {
  const { db, clock, events, logger } = context;
  const { email } = await readAccount(db, userId);
  const { cut, signInIds } = await withPassword(
    context,
    { email, password, ifWrong: 'wrong_password' },
    address,
    async tx => {
      const cut = await cutTies(context, tx, userId);

      await deleteInvites(tx, userId);
      await forgetCounts(tx, email);
      await markDeleted(tx, [userId], clock.now());

      return { cut, signInIds: await deleteSignInsOf(tx, userId) };
    }
  );

  // The only trace that outlives a restore from an earlier backup.
  logger.info({ userId }, 'account deleted');
  events.emit('signInsEnded', { signInIds });
  events.emit('signedOut', { userId });
  cut.announce();
}
