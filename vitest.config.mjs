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
    testTimeout: 60_000,
    hookTimeout: 60_000
  }
});
