import { startWithStandIns } from '@dev/server/with-stand-ins';
import { serveWebApp } from '@server/lib/web-app';
import { resolve } from 'node:path';

// An entry point: serves the dev entry's web build, without the demo data.
void startWithStandIns({
  env: process.env,
  onPush() {},
  pages: serveWebApp(resolve(process.env.BUILD_ROOT ?? '', 'dev/mobile/dist'))
}).then(({ url }) => console.log(`Ironcue is at ${url}`));
