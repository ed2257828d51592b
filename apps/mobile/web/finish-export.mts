// Adds to Expo's web export what makes it install, open offline and download fast.
import colors from '@/theme/colors.json';
import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { copyFile, readdir, readFile, writeFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { PrecacheEntry } from 'workbox-precaching';

const ROOT = process.argv[2] ?? 'dist';
const HASHED = /^\/(_expo|assets)\//;
const NOT_FOR_PAGES = /^\/(sw\.js|metadata\.json)$|\.(br|gz|map)$/;
const COMPRESSIBLE = /\.(css|html|ico|js|json|ttf|wasm)$/;
// 11 takes many times as long, for a tenth fewer bytes.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

const WEB_MANIFEST = {
  id: '/',
  name: 'Ironcue',
  start_url: '/',
  display: 'standalone',
  background_color: colors.light.page,
  theme_color: colors.light.page,
  icons: ['any', 'maskable'].map(purpose => ({
    src: '/icon.png',
    sizes: '1024x1024',
    type: 'image/png',
    purpose
  }))
};

async function exportedUrls(): Promise<string[]> {
  return (await readdir(ROOT, { recursive: true, withFileTypes: true }))
    .filter(entry => entry.isFile())
    .map(({ parentPath, name }) => relative(ROOT, join(parentPath, name)))
    .map(path => `/${path.replaceAll(sep, '/')}`)
    .sort();
}

async function precacheEntry(url: string): Promise<PrecacheEntry> {
  if (HASHED.test(url)) {
    return { url, revision: null };
  }

  const revision = createHash('sha256')
    .update(await readFile(join(ROOT, url)))
    .digest('base64');

  // In a rolling deploy another server may answer with another release's page.
  return { url, revision, integrity: `sha256-${revision}` };
}

async function buildServiceWorker(): Promise<void> {
  const urls = (await exportedUrls()).filter(url => !NOT_FOR_PAGES.test(url));
  const files = await Promise.all(urls.map(precacheEntry));

  await build({
    entryPoints: ['web/service-worker.ts'],
    outfile: join(ROOT, 'sw.js'),
    bundle: true,
    minify: true,
    define: { RELEASE_FILES: JSON.stringify(files) }
  });
}

async function precompress(url: string): Promise<void> {
  const path = join(ROOT, url);
  const bytes = await readFile(path);

  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, BROTLI));
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

await writeFile(join(ROOT, 'manifest.json'), JSON.stringify(WEB_MANIFEST));
await copyFile('assets/icon.png', join(ROOT, 'icon.png'));
await buildServiceWorker();
await Promise.all(
  (await exportedUrls()).filter(url => COMPRESSIBLE.test(url)).map(precompress)
);
