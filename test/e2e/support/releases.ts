import { serveWebApp } from '@server/lib/web-app';
import express, { type Router } from 'express';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import {
  cp,
  mkdtemp,
  readdir,
  readFile,
  rm,
  writeFile
} from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

const BUILD = resolve(process.env.BUILD_ROOT ?? '', 'apps/mobile/dist');
const SCRIPTS = '/_expo/static/js/web/';

/** The built app with every script renamed as a change would. */
async function makeRelease(folder: string, release: string) {
  const renamed = (text: string) =>
    text.replaceAll(/(?<=-[\da-f]{32})\.js/g, `${release}.js`);

  await cp(BUILD, folder, {
    recursive: true,
    filter: file => !/\.(br|gz|wasm)$/.test(file)
  });

  const scripts = (await readdir(folder + SCRIPTS)).map(name => SCRIPTS + name);

  for (const file of ['/index.html', ...scripts]) {
    const text = await readFile(folder + file, 'utf8');

    await rm(folder + file);
    await writeFile(folder + renamed(file), renamed(text));
  }

  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'web/finish-export.mts', folder],
    { cwd: 'apps/mobile' }
  );

  return scripts.map(renamed);
}

/** Serves one release of the web app at a time, and no API. */
export async function startReleaseServer() {
  const folder = await mkdtemp(join(tmpdir(), 'ironcue-releases-'));
  let pages: Router;
  const server = express()
    .use((...request) => pages(...request))
    .listen(0, '127.0.0.1');

  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** Resolves to the release's scripts. */
    async deploy(release: string) {
      const scripts = await makeRelease(join(folder, release), release);

      pages = serveWebApp(join(folder, release));

      return scripts;
    },
    async close() {
      server.close().closeAllConnections();
      await rm(folder, { recursive: true, force: true });
    }
  };
}
