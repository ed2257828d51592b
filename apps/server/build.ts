import { build } from 'esbuild';
import { readFile, writeFile } from 'node:fs/promises';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

const { metafile } = await build({
  entryPoints: ['src/main.ts', 'src/nightly.ts', 'src/after-restore.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The domain package is TypeScript source, so it goes into the bundle.
  external: Object.keys(dependencies).filter(
    name => name !== '@ironcue/domain'
  ),
  sourcemap: true,
  metafile: true,
  logLevel: 'info'
});

await writeFile('dist/meta.json', JSON.stringify(metafile));
