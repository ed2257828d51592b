import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE } from '@test/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  tsconfig: 'tsconfig.json',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE,
    launchOptions: LAUNCH_OPTIONS,
    // Each device would store the whole app. See test/e2e/support/offline.ts.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure'
  }
});
