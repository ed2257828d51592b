import { defineConfig } from '@playwright/test';
import { findChromium, LAUNCH_OPTIONS, PHONE } from '@test/support/chromium';
import { availableParallelism } from 'node:os';

// A test's page is gone before optimised code has repaid its compiling.
const SHORT_LIVED = [
  '--max-lazy',
  '--no-maglev',
  '--no-opt',
  '--no-flush-bytecode',
  '--no-wasm-dynamic-tiering',
  '--no-wasm-tier-up',
  '--wasm-lazy-validation',
  '--single-threaded-gc',
  '--min-semi-space-size=32'
].join(' ');

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  tsconfig: 'tsconfig.json',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  // A test spends part of its time waiting, hence one more than there are cores.
  workers: Math.min(availableParallelism() + 1, 4),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE,
    launchOptions: {
      // The headless shell is faster: it builds no window round each page.
      executablePath: findChromium('chromium-headless-shell'),
      args: [...LAUNCH_OPTIONS.args, `--js-flags=${SHORT_LIVED}`]
    },
    // Each device would store the whole app. See test/e2e/support/offline.ts.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure'
  }
});
