import { Refusal } from '@ironcue/domain/problems';
import type { Context } from '@server/context';
import type { Executor } from '@server/db/prepared';
import {
  countDown,
  countUp,
  deleteKeysWith
} from '@server/features/rate-limits/rate-limits.repository';
import { digest } from '@server/lib/digest';
import { RateLimited } from '@server/lib/errors';

export interface Quota {
  name: string;
  /** Who is counted: an account, a network address, or the pair. */
  of: string[];
  perHour: number;
}

function keyOf({ name, of }: Quota): string {
  return [name, ...of.map(digest)].join(':');
}

/** Drops every count kept under an account's id or address. */
export function forgetCounts(db: Executor, who: string): Promise<void> {
  return deleteKeysWith(db, digest(who));
}

async function refund({ db }: Context, quotas: Quota[]): Promise<void> {
  await Promise.all(quotas.map(quota => countDown(db, keyOf(quota))));
}

/**
 * Takes one from each quota, or from none if one is used up. List the narrowest
 * first, so that a blocked stranger takes nothing from the account's ceiling.
 */
export async function spend(context: Context, quotas: Quota[]): Promise<void> {
  for (const [index, quota] of quotas.entries()) {
    const { count, msLeft } = await countUp(context.db, keyOf(quota));

    if (count > quota.perHour) {
      await refund(context, quotas.slice(0, index + 1));

      throw new RateLimited(Math.max(1, Math.ceil(msLeft / 1000)));
    }
  }
}

/**
 * Counts only the attempts that are refused. Each pays first and is refunded,
 * or parallel guesses would all start before the first one was counted.
 */
export async function limitFailures<Result>(
  context: Context,
  quotas: Quota[],
  attempt: () => Promise<Result>
): Promise<Result> {
  let refused = false;

  await spend(context, quotas);

  try {
    return await attempt();
  } catch (error) {
    refused = error instanceof Refusal;

    throw error;
  } finally {
    if (!refused) {
      await refund(context, quotas);
    }
  }
}
