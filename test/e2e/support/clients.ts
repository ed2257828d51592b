import { type Page } from '@playwright/test';
import { button, tab } from '@test/e2e/support/controls';
import { test as base } from '@test/e2e/support/fixtures';
import { createAccount } from '@test/support/api-client';
import { link } from '@test/support/coaching';

export const test = base.extend({
  account: async ({ server }, provide) =>
    provide(await createAccount(server.url, { role: 'trainer' })),

  addClient: ({ server, account }, provide) =>
    provide(async (displayName, sharing = {}) => {
      const client = await createAccount(server.url, { displayName });

      await link(account, client, sharing);

      return client;
    }),

  openClients: ({ openDevice, account }, provide) =>
    provide(async options => {
      const page = await openDevice(account, options);

      await tab(page, 'Clients').click();

      return page;
    })
});

export function row(page: Page, name: string) {
  return button(page, new RegExp(`^${name}, .*adherence`));
}
