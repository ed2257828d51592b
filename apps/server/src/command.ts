import { systemClock } from '@ironcue/domain/clock';
import type { Context } from '@server/context';
import { createLogger } from '@server/lib/logger';
import { openServer } from '@server/server';
import { inboxGateway } from '@server/services/inbox-gateway';
import { createSmtpMailer } from '@server/services/smtp-mailer';
import { forLongWork, readSettings } from '@server/settings';

type Work = (context: Context) => Promise<object>;

async function run(name: string, work: Work): Promise<void> {
  const settings = forLongWork(readSettings(process.env));
  const logger = createLogger(settings.LOG_LEVEL);
  const mailer = createSmtpMailer(settings, createLogger('silent'));
  const { context, close } = await openServer(settings, {
    clock: systemClock,
    logger,
    mailer,
    push: inboxGateway
  });
  const result = await work(context);

  await close();
  logger.info(result, `${name} done`);
}

/** Does one job beside any running servers, logs what it returns, and exits. */
export function runCommand(name: string, work: Work): void {
  run(name, work).catch((error: NodeJS.ErrnoException) => {
    // Drizzle's own message is the statement, not the reason.
    const { message, code } = (error.cause ?? error) as typeof error;

    console.error(`The ${name} failed: ${message || code}`);
    process.exit(1);
  });
}
