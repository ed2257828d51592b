import type { Context } from '@server/context';
import { inTurns } from '@server/db/migrate';
import { checkMissed } from '@server/features/assignments/missed.service';
import { dropOrphanedHeartRate } from '@server/features/heart-rate/heart-rate.service';
import { forgetOldInvites } from '@server/features/invites/invites.service';
import { reviewLeftovers } from '@server/features/reviews/reviews.service';
import { purgeDeletedAccounts } from '@server/features/users/purge.service';
import PgBoss from 'pg-boss';

/** Returns how many assignments it marked missed. */
export async function runNightly(context: Context): Promise<number> {
  await purgeDeletedAccounts(context);
  // Before the check, so that no finished workout is taken for a missed one.
  await reviewLeftovers(context);

  const missed = await checkMissed(context);

  // Last, so that tidying that runs out of time holds up nothing that users see.
  await forgetOldInvites(context);
  await dropOrphanedHeartRate(context);

  return missed;
}

const JOBS = [
  // Every quarter of an hour, a day ends in some time zone or other.
  { name: 'nightly', cron: '1-59/15 * * * *', run: runNightly },
  { name: 'review-leftovers', cron: '* * * * *', run: reviewLeftovers }
];

/** Any number of servers may call this: one of them takes each run. Resolves to a function that stops it. */
export async function startJobs(
  context: Context
): Promise<() => Promise<void>> {
  const { db, logger } = context;
  const boss = new PgBoss({
    db: { executeSql: (text, values) => db.$client.query(text, values) }
  });

  boss.on('error', err => logger.warn({ err }, 'job queue failed'));
  // pg-boss never awaits the statement that ends a job, so losing the database
  // during a job would end the process.
  process.on('unhandledRejection', err =>
    logger.error({ err }, 'background work failed')
  );

  await inTurns(context, async () => {
    await boss.start();

    for (const { name, cron } of JOBS) {
      // At most one waits, and a failed run leaves its work to the next.
      await boss.createQueue(name, { name, policy: 'short', retryLimit: 0 });
      await boss.schedule(name, cron);
    }
  });

  for (const { name, run } of JOBS) {
    await boss.work(name, async () => {
      await run(context).catch((err: unknown) =>
        logger.error({ err, job: name }, 'job failed')
      );
    });
  }

  return () => boss.stop({ timeout: 5000 });
}
