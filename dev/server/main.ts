import {
  createDevDatabaseIfMissing,
  DEV_DATABASE_URL
} from '@dev/server/database';
import { addDemoData } from '@dev/server/demo/demo-data';
import { createLocalPush } from '@dev/server/local-push';
import { startMailCatcher } from '@dev/server/mail-catcher';
import { startPanelApi } from '@dev/server/panel-api';
import { systemClock } from '@ironcue/domain/clock';
import { startJobs } from '@server/jobs';
import { createLogger } from '@server/lib/logger';
import { closeOnSignal } from '@server/lib/shutdown';
import { startServer } from '@server/server';
import { createSmtpMailer } from '@server/services/smtp-mailer';
import { readSettings } from '@server/settings';

const APP_URL = 'http://localhost:8081';

async function main(): Promise<void> {
  const mail = await startMailCatcher();
  const settings = readSettings({
    LOG_LEVEL: 'warn',
    CORS_ORIGINS: `${APP_URL},http://127.0.0.1:8081`,
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
    // The demo logins and the caught mail must stay on this machine.
    HOST: '127.0.0.1',
    SMTP_URL: mail.url
  });

  await createDevDatabaseIfMissing();

  const logger = createLogger(settings.LOG_LEVEL);
  // The demo data's own notifications would bury the address to open.
  let seeded = false;
  const server = await startServer(settings, {
    clock: systemClock,
    logger,
    mailer: createSmtpMailer(settings, logger),
    push: createLocalPush(line => seeded && console.log(line))
  });

  await addDemoData(server, mail);
  seeded = true;

  const stopJobs = await startJobs(server.context);
  const panelApi = await startPanelApi(settings, mail);

  closeOnSignal(async () => {
    panelApi.close();
    await stopJobs();
    await server.close();
    await mail.close();
  }, logger);
  console.log(`Open ${APP_URL} (the API is at ${server.url}).`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
