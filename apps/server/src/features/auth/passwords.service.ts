import type { PasswordSignIn } from '@ironcue/domain/accounts/credentials';
import { Refusal, type Problem } from '@ironcue/domain/problems';
import type { Context } from '@server/context';
import type { Transaction } from '@server/db/client';
import { guessQuotas } from '@server/features/auth/auth.quotas';
import { matchesHash } from '@server/features/auth/secrets.utils';
import { limitFailures } from '@server/features/rate-limits/rate-limits.service';
import {
  findAccountByEmail,
  lockAccount,
  type Account
} from '@server/features/users/users.repository';

/** Runs `act` on the account if the password is right, and while it stays so. */
export async function withPassword<Result>(
  context: Context,
  { email, password, ifWrong }: PasswordSignIn & { ifWrong: Problem },
  address: string,
  act: (tx: Transaction, account: Account) => Promise<Result>
): Promise<Result> {
  const quotas = guessQuotas(email, address);
  const checked = await limitFailures(context, quotas, async () => {
    const account = await findAccountByEmail(context.db, email);

    if (!(await matchesHash(password, account?.passwordHash)) || !account) {
      throw new Refusal(ifWrong, 'password');
    }

    return account;
  });

  return context.db.transaction(async tx => {
    const account = await lockAccount(tx, checked.id);

    // A reset may have landed during the slow check.
    if (account.passwordHash !== checked.passwordHash) {
      throw new Refusal(ifWrong, 'password');
    }

    return act(tx, account);
  });
}
