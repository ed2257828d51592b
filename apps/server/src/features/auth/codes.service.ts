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

const IF_UNCONFIRMED: Record<Purpose, CodeMail> = {
  confirm: CODE_MAILS.confirm,
  reset: CODE_MAILS.resetUnconfirmed,
  // Someone else may have registered the address, and would keep the password.
  signIn: CODE_MAILS.resetToSignIn
};

/** An address without an account gets no mail, but the same hash and statement. */
export async function mailCode(
  { db, clock, mailer, logger }: Context,
  email: string,
  mail: CodeMail
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = await hashSecret(code);
  const { purpose } = mail;
  const expiresAt = addMinutes(clock.now(), CODE_MINUTES);
  const userId = await saveCode(db, { email, purpose, codeHash, expiresAt });

  if (!userId) {
    return;
  }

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
  const mails = account?.emailConfirmed ? CODE_MAILS : IF_UNCONFIRMED;

  await mailCode(context, email, mails[purpose]);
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
