import { startJobs } from '@server/jobs';
import { createLogger } from '@server/lib/logger';
import { closeOnSignal } from '@server/lib/shutdown';
import { serveWebApp } from '@server/lib/web-app';
import { startServer } from '@server/server';
import { systemClock } from '@ironcue/domain/clock';
import { createChatModel } from '@server/services/chat-model';
import { inboxGateway } from '@server/services/inbox-gateway';
import { createSmtpMailer } from '@server/services/smtp-mailer';
import { readSettings } from '@server/settings';
import { fileURLToPath } from 'node:url';

const WEB_ROOT = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  const mailer = createSmtpMailer(settings, logger);
  const model = createChatModel(settings);
  const server = await startServer(
    settings,
    { clock: systemClock, logger, mailer, model, push: inboxGateway },
    serveWebApp(WEB_ROOT)
  );
  const stopJobs = await startJobs(server.context);

  closeOnSignal(() => stopJobs().finally(server.close), logger);
  logger.info(`Ironcue is at ${server.url}`);
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(`Ironcue could not start: ${error.message || error.code}`);
  process.exit(1);
});
