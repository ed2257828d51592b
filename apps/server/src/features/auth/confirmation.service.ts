import type { User } from '@ironcue/domain/accounts/user';
import type { Context } from '@server/context';
import { redeemCode, requestCode } from '@server/features/auth/codes.service';
import {
  readAccount,
  updateAccount
} from '@server/features/users/users.repository';
import { userOf } from '@server/features/users/users.service';
import type { Caller } from '@server/lib/route';

export async function confirmEmail(
  context: Context,
  { userId }: Caller,
  code: string,
  address: string
): Promise<User> {
  const { email } = await readAccount(context.db, userId);
  const account = await redeemCode(
    context,
    { email, code, purpose: 'confirm' },
    address,
    (tx, { id }) => updateAccount(tx, id, { emailConfirmed: true })
  );

  return userOf(account);
}

export async function resendConfirmation(
  context: Context,
  { userId }: Caller,
  address: string
): Promise<void> {
  const { email, emailConfirmed } = await readAccount(context.db, userId);

  if (!emailConfirmed) {
    await requestCode(context, { email, purpose: 'confirm' }, address);
  }
}
