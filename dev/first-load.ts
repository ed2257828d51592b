import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

export const FIRST_LOAD_BUDGET = 850_000;

/** The page's own scripts. Signing in, Today and ticking sets need no other. */
export function firstLoadScripts(webExport: string): string[] {
  const page = readFileSync(join(webExport, 'index.html'), 'utf8');
  const scripts = page.match(/(?<=<script src=")[^"]+/g);

  if (!scripts) {
    throw new Error("The page's scripts are not named as this check expects.");
  }

  return scripts.map(script => join(webExport, script));
}

export function gzippedBytes(files: string[]): number {
  return files
    .map(file => gzipSync(readFileSync(file), { level: 9 }).length)
    .reduce((sum, bytes) => sum + bytes, 0);
}
