import type { Page } from '@playwright/test';

/** A device whose first visit has left it the whole app. Other devices have no service worker. */
export async function openInstalled(openDevice, account, options = {}) {
  const page: Page = await openDevice(account, {
    serviceWorkers: 'allow',
    ...options
  });

  await page.waitForFunction(() => navigator.serviceWorker.controller, null, {
    timeout: 60_000
  });

  return page;
}

export async function openOffline(openDevice, account) {
  const page = await openInstalled(openDevice, account);

  await page.context().setOffline(true);

  return page;
}
