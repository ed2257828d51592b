import { systemClock } from '@ironcue/domain/clock';
import { runNightly } from '@server/jobs';
import { createLogger } from '@server/lib/logger';
import { openServer } from '@server/server';
import { inboxGateway } from '@server/services/inbox-gateway';
import { createSmtpMailer } from '@server/services/smtp-mailer';
import { readSettings } from '@server/settings';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const mailer = createSmtpMailer(settings, createLogger('silent'));
  const { context, close } = await openServer(settings, {
    clock: systemClock,
    logger,
    mailer,
    push: inboxGateway
  });
  const missed = await runNightly(context);

  await close();
  logger.info({ missed }, 'nightly check done');
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(`The nightly check failed: ${error.message || error.code}`);
  process.exit(1);
});
