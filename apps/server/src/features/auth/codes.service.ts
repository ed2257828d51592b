import type { CodeSignIn } from '@ironcue/domain/accounts/credentials';
import { Refusal } from '@ironcue/domain/problems';
import type { Context } from '@server/context';
import type { Transaction } from '@server/db/client';
import { guessQuotas, mailQuotas } from '@server/features/auth/auth.quotas';
import {
  CODE_MAILS,
  CODE_MINUTES,
  writeCodeMail,
  type CodeMail
} from '@server/features/auth/code-mails';
import {
  deleteCode,
  saveCode,
  takeTry,
  type Purpose
} from '@server/features/auth/codes.repository';
import { hashSecret, matchesHash } from '@server/features/auth/secrets.utils';
import {
  limitFailures,
  spend
} from '@server/features/rate-limits/rate-limits.service';
import {
  findAccountByEmail,
  lockAccount,
  type Account
} from '@server/features/users/users.repository';
import { addMinutes } from 'date-fns/addMinutes';
import { randomInt } from 'node:crypto';

const MAX_TRIES = 5;

/** With no account it still does the slow part, so timing gives none away. */
export async function mailCode(
  { db, clock, mailer, logger }: Context,
  account: Account | undefined,
  mail: CodeMail
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = await hashSecret(code);

  if (!account) {
    return;
  }

  const { id: userId, email } = account;
  const { purpose } = mail;
  const expiresAt = addMinutes(clock.now(), CODE_MINUTES);

  await saveCode(db, { userId, email, purpose, codeHash, expiresAt });

  // Not awaited: a slow or absent mail server must not hold up the reply.
  mailer.send(writeCodeMail(email, mail, code)).catch((err: unknown) => {
    logger.error({ err, userId, purpose }, 'mail was not sent');
  });
}

export async function requestCode(
  context: Context,
  { email, purpose }: { email: string; purpose: Purpose },
  address: string
): Promise<void> {
  await spend(context, mailQuotas(email, address));

  const account = await findAccountByEmail(context.db, email);
  // Someone else may have registered the address, and would keep the password.
  const mustReset = purpose === 'signIn' && !account?.emailConfirmed;

  await mailCode(
    context,
    account,
    CODE_MAILS[mustReset ? 'resetToSignIn' : purpose]
  );
}

/** Uses a code up and runs `act` on its account, both or neither. */
export function redeemCode<Result>(
  context: Context,
  { code, ...sought }: CodeSignIn & { purpose: Purpose },
  address: string,
  act: (tx: Transaction, account: Account) => Promise<Result>
): Promise<Result> {
  const { db, clock } = context;
  const quotas = guessQuotas(sought.email, address);

  return limitFailures(context, quotas, async () => {
    const stored = await takeTry(db, sought, {
      now: clock.now(),
      maxTries: MAX_TRIES
    });

    if (!(await matchesHash(code, stored?.codeHash)) || !stored) {
      throw new Refusal('wrong_code', 'code');
    }

    return db.transaction(async tx => {
      const account = await lockAccount(tx, stored.userId);

      if (account.email !== stored.email || !(await deleteCode(tx, stored))) {
        throw new Refusal('wrong_code', 'code');
      }

      return act(tx, account);
    });
  });
}
