import {
  createDevDatabaseIfMissing,
  DEV_DATABASE_URL
} from '@dev/server/database';
import { addDemoData } from '@dev/server/demo/demo-data';
import { startWithStandIns } from '@dev/server/with-stand-ins';
import { startJobs } from '@server/jobs';
import { closeOnSignal } from '@server/lib/shutdown';

const APP_URL = 'http://localhost:8081';

async function main(): Promise<void> {
  await createDevDatabaseIfMissing();

  // The demo data's own notifications would bury the address to open.
  let seeded = false;
  const server = await startWithStandIns({
    env: {
      LOG_LEVEL: 'warn',
      CORS_ORIGINS: `${APP_URL},http://127.0.0.1:8081`,
      ...process.env,
      DATABASE_URL: DEV_DATABASE_URL
    },
    onPush: line => seeded && console.log(line)
  });

  await addDemoData(server, server.mail);
  seeded = true;

  const stopJobs = await startJobs(server.context);

  closeOnSignal(() => stopJobs().finally(server.close), server.context.logger);
  console.log(`Open ${APP_URL} (the API is at ${server.url}).`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
