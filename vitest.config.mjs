import { readdirSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import base from './tsconfig.base.json' with { type: 'json' };

const alias = Object.entries(base.compilerOptions.paths).map(
  ([name, [folder]]) => ({
    find: name.slice(0, -2),
    replacement: fileURLToPath(new URL(folder.slice(0, -2), import.meta.url))
  })
);

const files = readdirSync('test', { recursive: true })
  .map(file => `test/${file.replaceAll(sep, '/')}`)
  .filter(file => /^test\/(?!screens\/).*\.test\.ts$/.test(file));

// Loading the server takes longer than most files' tests, so files share a
// process. One that mocks a module gets its own: the mock would outlive it.
function project(name, isolate) {
  const include = files.filter(
    file => /vi\.(mock|doMock)\(/.test(readFileSync(file, 'utf8')) === isolate
  );

  return { extends: true, test: { name, isolate, include } };
}

export default defineConfig({
  resolve: { alias },
  test: {
    projects: [project('shared', false), project('isolated', true)],
    setupFiles: 'test/support/shared-mocks.ts',
    // Tests also wait, hence one more than there are cores. More than four
    // would use up the 100 connections that PostgreSQL allows by default.
    maxWorkers: Math.min(availableParallelism() + 1, 4),
    expect: { poll: { timeout: 20_000 } },
    testTimeout: 60_000,
    hookTimeout: 60_000
  }
});
