import type {
  CodeSignIn,
  PasswordSignIn,
  SignedIn,
  SignUp
} from '@ironcue/domain/accounts/credentials';
import { Refusal } from '@ironcue/domain/problems';
import type { Context } from '@server/context';
import type { Transaction } from '@server/db/client';
import { signUpQuotas } from '@server/features/auth/auth.quotas';
import { CODE_MAILS } from '@server/features/auth/code-mails';
import { mailCode, redeemCode } from '@server/features/auth/codes.service';
import { withPassword } from '@server/features/auth/passwords.service';
import { hashSecret } from '@server/features/auth/secrets.utils';
import {
  deleteSignIn,
  insertSignIn,
  lookUpCaller
} from '@server/features/auth/sign-in.repository';
import { spend } from '@server/features/rate-limits/rate-limits.service';
import {
  insertAccount,
  type Account
} from '@server/features/users/users.repository';
import { userOf } from '@server/features/users/users.service';
import { digest } from '@server/lib/digest';
import type { Authenticate, Caller } from '@server/lib/route';
import { randomBytes } from 'node:crypto';

export function createAuthenticator({ db }: Context): Authenticate {
  return async token => {
    const caller =
      token && (await lookUpCaller(db, { tokenHash: digest(token) }));

    if (!caller) {
      throw new Refusal('unauthorized');
    }

    return caller;
  };
}

export async function startSignIn(
  { clock }: Context,
  tx: Transaction,
  account: Account
): Promise<SignedIn> {
  // Too long to guess, so a fast hash protects it as well as a slow one would.
  const token = randomBytes(32).toString('base64url');

  await insertSignIn(tx, {
    userId: account.id,
    tokenHash: digest(token),
    createdAt: clock.now()
  });

  return { token, user: userOf(account) };
}

export async function signUp(
  context: Context,
  { email, password }: SignUp,
  address: string
): Promise<SignedIn> {
  await spend(context, signUpQuotas(address));

  const passwordHash = await hashSecret(password);
  const createdAt = context.clock.now();
  const { account, signedIn } = await context.db.transaction(async tx => {
    const account = await insertAccount(tx, { email, passwordHash, createdAt });

    return { account, signedIn: await startSignIn(context, tx, account) };
  });

  await mailCode(context, account.email, CODE_MAILS.confirm);

  return signedIn;
}

export function signIn(
  context: Context,
  proof: PasswordSignIn | CodeSignIn,
  address: string
): Promise<SignedIn> {
  const start = (tx: Transaction, account: Account): Promise<SignedIn> =>
    startSignIn(context, tx, account);

  if ('code' in proof) {
    return redeemCode(context, { ...proof, purpose: 'signIn' }, address, start);
  }

  return withPassword(
    context,
    { ...proof, ifWrong: 'wrong_credentials' },
    address,
    start
  );
}

export async function signOut(
  { db, events }: Context,
  { userId, signInId }: Caller
): Promise<void> {
  await deleteSignIn(db, signInId);
  events.emit('signInsEnded', { signInIds: [signInId] });
  events.emit('signedOut', { userId });
}
