// Exports the production app for all three platforms and the watch app, builds the
// server, and fails if any bundle took in a file from dev/, test/ or bench/, or
// if the browser's first load is over its budget.
import {
  FIRST_LOAD_BUDGET,
  firstLoadScripts,
  gzippedBytes
} from '@dev/first-load';
import { execSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, posix } from 'node:path';

const APPS = { mobile: ['ios', 'android', 'web'], watch: ['android'] };
const STAND_INS = /^(dev|test|bench)\//;

function run(command: string): void {
  execSync(command, { stdio: ['ignore', 'ignore', 'inherit'] });
}

function readJson<Shape>(path: string): Shape {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** Source maps name files from the repository's root. */
function appInputs(folder: string): string[] {
  return readdirSync(folder)
    .filter(name => name.endsWith('.map'))
    .flatMap(
      name => readJson<{ sources: string[] }>(join(folder, name)).sources
    )
    .map(source => source.replace(/^\//, ''));
}

function serverInputs(): string[] {
  const { inputs } = readJson<{ inputs: object }>('apps/server/dist/meta.json');

  return Object.keys(inputs).map(input => posix.join('apps/server', input));
}

function check(bundle: string, inputs: string[]): void {
  const strays = inputs.filter(input => STAND_INS.test(input));

  if (!inputs.some(input => input.startsWith('packages/domain/'))) {
    throw new Error(
      `The ${bundle} bundle's inputs are not named as this check expects.`
    );
  }

  if (strays.length > 0) {
    throw new Error(`The ${bundle} bundle holds ${strays.join(', ')}.`);
  }

  console.log(
    `${bundle}: ${inputs.length} files, none from dev/, test/ or bench/`
  );
}

function checkFirstLoad(webExport: string): void {
  const bytes = gzippedBytes(firstLoadScripts(webExport));
  const figure = `${bytes} bytes of JavaScript with gzip, of ${FIRST_LOAD_BUDGET} allowed`;

  if (bytes > FIRST_LOAD_BUDGET) {
    throw new Error(
      `The first load is ${figure}. Move what can wait to apps/mobile/src/later/parts.ts.`
    );
  }

  console.log(`first load: ${figure}`);
}

const output = mkdtempSync(join(tmpdir(), 'ironcue-export-'));

try {
  run('npm run -s build -w apps/server');
  check('server', serverInputs());

  for (const [app, platforms] of Object.entries(APPS)) {
    const folder = join(output, app);

    // Hermes's compiler has no build for Linux on Arm.
    run(
      `npm run -s expo -w apps/${app} -- export --platform all --source-maps --no-bytecode --output-dir "${folder}"`
    );

    for (const platform of platforms) {
      check(
        `${app} ${platform}`,
        appInputs(join(folder, '_expo/static/js', platform))
      );
    }
  }

  checkFirstLoad(join(output, 'mobile'));
} finally {
  rmSync(output, { recursive: true, force: true });
}
