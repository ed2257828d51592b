import type {
  CredentialsChange,
  Reset,
  SignedIn
} from '@ironcue/domain/accounts/credentials';
import type { User } from '@ironcue/domain/accounts/user';
import type { Context } from '@server/context';
import { emailChangeQuotas } from '@server/features/auth/auth.quotas';
import { CODE_MAILS } from '@server/features/auth/code-mails';
import { mailCode, redeemCode } from '@server/features/auth/codes.service';
import { withPassword } from '@server/features/auth/passwords.service';
import { hashSecret } from '@server/features/auth/secrets.utils';
import { deleteSignInsOf } from '@server/features/auth/sign-in.repository';
import { startSignIn } from '@server/features/auth/sign-in.service';
import { unshareAll } from '@server/features/feed/unsharing.service';
import { deleteInvites } from '@server/features/invites/invites.repository';
import { cutTies } from '@server/features/links/ties.service';
import { spend } from '@server/features/rate-limits/rate-limits.service';
import {
  readAccount,
  updateAccount
} from '@server/features/users/users.repository';
import { userOf } from '@server/features/users/users.service';
import type { Caller } from '@server/lib/route';

function announceEnded({ events }: Context, signInIds: string[]): void {
  if (signInIds.length > 0) {
    events.emit('signInsEnded', { signInIds });
  }
}

export async function resetPassword(
  context: Context,
  { email, code, password }: Reset,
  address: string
): Promise<SignedIn> {
  const { cut, ended, signedIn } = await redeemCode(
    context,
    { email, code, purpose: 'reset' },
    address,
    async (tx, { id, emailConfirmed }) => {
      // Whoever registered someone else's address keeps no way to watch them.
      const cut = emailConfirmed ? null : await cutTies(context, tx, id);

      if (cut) {
        await deleteInvites(tx, id);
        await unshareAll(tx, id, context.clock.now());
      }

      const account = await updateAccount(tx, id, {
        passwordHash: await hashSecret(password),
        emailConfirmed: true
      });

      return {
        cut,
        ended: await deleteSignInsOf(tx, id),
        signedIn: await startSignIn(context, tx, account)
      };
    }
  );

  announceEnded(context, ended);
  cut?.announce();

  return signedIn;
}

export async function changeCredentials(
  context: Context,
  { userId, signInId }: Caller,
  { password, newEmail, newPassword }: CredentialsChange,
  address: string
): Promise<User> {
  const { email } = await readAccount(context.db, userId);
  const moves = (newEmail ?? email) !== email;

  if (moves) {
    await spend(context, emailChangeQuotas(userId, address));
  }

  const { account, ended } = await withPassword(
    context,
    { email, password, ifWrong: 'wrong_password' },
    address,
    async (tx, { id, passwordHash }) => ({
      account: await updateAccount(tx, id, {
        passwordHash: newPassword
          ? await hashSecret(newPassword)
          : passwordHash,
        ...(moves && { email: newEmail, emailConfirmed: false })
      }),
      ended: newPassword ? await deleteSignInsOf(tx, id, signInId) : []
    })
  );

  announceEnded(context, ended);

  if (moves) {
    await mailCode(context, account.email, CODE_MAILS.confirm);
  }

  return userOf(account);
}
