import { expect, type Page } from '@playwright/test';
import {
  button,
  checkbox,
  field,
  heading,
  tab,
  text
} from '@test/e2e/support/controls';
import { test as base } from '@test/e2e/support/fixtures';
import { chooseFile } from '@test/e2e/support/importing';
import { openInstalled, openOffline } from '@test/e2e/support/offline';
import { startReleaseServer } from '@test/e2e/support/releases';
import {
  addExercise,
  finishWorkout,
  logSet,
  openInProgress
} from '@test/e2e/support/workout';
import { createAccount } from '@test/support/api-client';
import { strongLog, THREE_DAYS } from '@test/support/training-logs';

const test = base.extend({
  releases: async ({}, provide) => {
    const releases = await startReleaseServer();

    await provide(releases);
    await releases.close();
  }
});

function cachedPaths(page: Page) {
  return page.evaluate(async () => {
    const all = await Promise.all(
      (await caches.keys()).map(async name => (await caches.open(name)).keys())
    );

    return all.flat().map(({ url }) => new URL(url).pathname);
  });
}

function expectRelease(page: Page, name: string) {
  return expect(
    page.locator(`script[src$="${name}.js"]`).first()
  ).toBeAttached();
}

/** Coming back to a tab has it look for a new release. */
function fetchRelease(page: Page) {
  return page.evaluate(
    () =>
      new Promise<void>(resolve => {
        navigator.serviceWorker.oncontrollerchange = () => resolve();
        document.dispatchEvent(new Event('visibilitychange'));
      })
  );
}

test('after one visit the app opens offline, on any screen', async ({
  server,
  openDevice
}) => {
  const trainer = await createAccount(server.url, { role: 'trainer' });
  const page = await openOffline(openDevice, trainer);
  const browser = await page.context().newCDPSession(page);

  await browser.send('Network.clearBrowserCache');
  await page.reload();
  await button(page, 'Start empty workout').click();
  await addExercise(page, 'Squat');
  await logSet(page, 'Squat', 1, 100, 5);
  await page.reload();
  await expect(checkbox(page, 'Squat set 1 done')).toBeChecked();
  await finishWorkout(page);

  await page.goto('/app/progress');
  await expect(page.locator('canvas')).toBeVisible();

  await page.goto('/?from=home-screen');
  await tab(page, 'Library').click();
  await field(page, 'Search exercises').fill('zercher squat');
  await button(page, /^Zercher Squat/).click();
  await expect(page.getByRole('listitem').first()).toContainText(/^1\w+ /);

  await page.goto('/app/import');
  await chooseFile(page, 'strong.csv', strongLog(THREE_DAYS));
  await expect(button(page, 'Preview')).toBeVisible();

  await page.goto('/app/clients');
  await expect(heading(page, 'Clients')).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await trainer.get('/sets')).body.items)
    .toMatchObject([{ weight: 100, reps: 5 }]);
  expect(
    (await cachedPaths(page))
      .filter(path => !/^\/(_expo|assets)\//.test(path))
      .sort()
  ).toEqual(['/favicon.ico', '/icon.png', '/index.html', '/manifest.json']);
  expect(await browser.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    manifest: { name: 'Ironcue' }
  });
});

test('logging sets needs only the first load, and what did not arrive can be tried again', async ({
  account,
  openDevice
}) => {
  const { page }: { page: Page } = await openInProgress(openDevice, account, [
    { completed: false }
  ]);
  const html = await (await page.request.get('/')).text();
  const missing = text(page, /hasn’t been downloaded yet/);

  await page.route('**/*.js', route =>
    html.includes(new URL(route.request().url()).pathname)
      ? route.continue()
      : route.abort()
  );
  await page.reload();
  await button(page, 'Add exercise').click();
  await expect(missing).toBeVisible();
  await button(page, 'Close').click();
  await logSet(page, 'Squat', 1, 100, 5);
  await button(page, 'Finish').click();
  await expect(missing).toBeVisible();
  await expect
    .poll(async () => (await account.get('/sessions')).body.items)
    .toMatchObject([{ state: 'finished' }]);

  await page.unroute('**/*.js');
  await button(page, 'Try again').click();
  await expect(heading(page, 'Workout complete')).toBeVisible();
});

test('a new release waits for the next opening, and an open page keeps its own files', async ({
  openDevice,
  releases
}) => {
  test.slow();

  const firstScripts = await releases.deploy('first');
  const page = await openInstalled(openDevice, null, { baseURL: releases.url });

  await field(page, 'E-mail').fill('half@typed');

  for (const name of ['second', 'third']) {
    await releases.deploy(name);
    await fetchRelease(page);
  }

  await expect(field(page, 'E-mail')).toHaveValue('half@typed');

  for (const script of firstScripts) {
    expect((await page.request.get(script)).status()).toBe(404);
    expect(
      await page.evaluate(
        async url => (await fetch(url, { cache: 'no-store' })).status,
        script
      )
    ).toBe(200);
  }

  await page.reload();
  await expectRelease(page, 'third');

  await releases.deploy('fourth');
  await fetchRelease(page);
  await releases.close();
  await page.goto('/app/privacy');
  await expectRelease(page, 'fourth');
  await expect(heading(page, /^Privacy/)).toBeVisible();
  await expect
    .poll(async () => (await cachedPaths(page)).join())
    .not.toMatch(/(first|second)\.js/);
});
