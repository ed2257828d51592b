import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import base from './tsconfig.base.json' with { type: 'json' };

const alias = Object.entries(base.compilerOptions.paths).map(
  ([name, [folder]]) => ({
    find: name.slice(0, -2),
    replacement: fileURLToPath(new URL(folder.slice(0, -2), import.meta.url))
  })
);

export default defineConfig({
  resolve: { alias },
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/screens/**', '**/node_modules/**'],
    // More would use up the 100 connections that PostgreSQL allows by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    expect: { poll: { timeout: 20_000 } },
    testTimeout: 60_000,
    hookTimeout: 60_000
  }
});
