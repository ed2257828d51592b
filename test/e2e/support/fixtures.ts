import { startMailCatcher } from '@dev/server/mail-catcher';
import { test as base, expect } from '@playwright/test';
import { signIn } from '@test/e2e/support/controls';
import { startModelServer } from '@test/fakes/model-server';
import { createAccount } from '@test/support/api-client';
import { startBuiltServer } from '@test/support/built-server';
import { startServerProcess } from '@test/support/server-process';

// The browser's own note of a refused or offline request, which tests cause on purpose.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;

/** Runs in the page. The browser logs nothing for a violation that the code catches. */
function reportViolations() {
  addEventListener('securitypolicyviolation', event =>
    console.error(
      `The content security policy's ${event.effectiveDirective} blocked ${event.blockedURI} in ${event.sourceFile}:${event.lineNumber}:${event.columnNumber}`
    )
  );
}

export const test = base.extend({
  server: [
    async ({}, provide) => {
      const mail = await startMailCatcher();
      const model = await startModelServer();
      const server = await startBuiltServer({
        SMTP_URL: mail.url,
        AI_BASE_URL: model.url
      });

      await provide({ ...server, mail, model });
      model.close();
      await server.close();
      await mail.close();
    },
    { scope: 'worker' }
  ],

  /** A second server on the same database, with the dev entry's stand-ins and build. */
  devServer: [
    async ({ server }, provide) => {
      const { url, kill } = await startServerProcess(server.databaseUrl, {
        entry: 'test/support/dev-app-server.ts',
        env: { BUILD_ROOT: process.env.BUILD_ROOT }
      });

      await provide({ url });
      await kill();
    },
    { scope: 'worker' }
  ],

  /** A new account, and an API client signed in to it. */
  account: async ({ server }, provide) =>
    provide(await createAccount(server.url)),

  /** Opens the app in a browser of its own, signed in if given an account. A console error or a policy violation fails the test. */
  openDevice: async ({ browser, server }, provide, { title }) => {
    const contexts = [];
    const errors = [];

    await provide(async (account, options = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        // Animations take time, so only the acceptance tests wait for them.
        reducedMotion: /^acceptance/.test(title) ? 'no-preference' : 'reduce',
        ...options
      });

      contexts.push(context);
      context.on('weberror', event => errors.push(event.error().stack));
      context.on('console', message => {
        if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) {
          errors.push(message.text());
        }
      });

      await context.addInitScript(reportViolations);

      const page = await context.newPage();

      await page.goto('/');

      if (account) {
        await signIn(page, account);
      }

      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },

  /** The account's first device, on Today. */
  app: async ({ openDevice, account }, provide) =>
    provide(await openDevice(account)),

  /** The same through the dev entry, whose panel drives the stand-ins. */
  devApp: async ({ openDevice, account, devServer }, provide) =>
    provide(await openDevice(account, { baseURL: devServer.url }))
});
