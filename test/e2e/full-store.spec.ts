import { expect } from '@playwright/test';
import {
  button,
  checkbox,
  field,
  heading,
  sheet,
  signIn,
  text
} from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import { finishWorkout, openInProgress } from '@test/e2e/support/workout';

const NOT_SAVED = /That wasn’t saved\. Free some space/;

const QUOTA = 2_000_000;

/** Through Chromium's own quota, so that the failure is the real one. */
async function limitStorage(page) {
  const devTools = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  const allow = quotaSize =>
    devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });

  // Away from the app, whose reads the clearing would abort.
  await page.goto('/health');
  await allow(QUOTA);
  await devTools.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'indexeddb'
  });
  await page.goto('/');

  return {
    async fill() {
      await allow(1);
      // IndexedDB asks for the quota again only when a write exceeds the last answer.
      await page.evaluate(
        size =>
          new Promise(resolve => {
            const request = indexedDB.open('filler');

            request.onupgradeneeded = () =>
              request.result
                .createObjectStore('filler')
                .put(new Blob([new Uint8Array(size)]), 0);
            request.onerror = request.onsuccess = () => resolve(null);
          }),
        2 * QUOTA
      );
    },
    makeRoom: () => allow(100 * QUOTA)
  };
}

test('a full device shows nothing as saved, and carries on once there is room', async ({
  openDevice,
  account
}) => {
  const page = await openDevice();
  const storage = await limitStorage(page);
  const { workout } = await openInProgress(
    () => signIn(page, account).then(() => page),
    account,
    [{}, { completed: false }]
  );
  const done = checkbox(page, 'Squat set 2 done');
  const warning = page.getByRole('alert').filter({ hasText: NOT_SAVED });

  await storage.fill();
  await done.click();
  await expect(warning).toBeVisible();
  await expect(done).not.toBeChecked();

  await page.reload();
  await expect(checkbox(page, 'Squat set 1 done')).toBeChecked();
  await expect(done).not.toBeChecked();

  await button(page, 'Finish').click();
  await button(sheet(page), 'Finish').click();
  await expect(warning).toBeVisible();
  await expect(heading(page, 'Workout complete')).toBeHidden();

  await field(page, 'Squat set 2 weight').fill('105');
  await expect(
    text(page.getByRole('group', { name: 'Squat' }), NOT_SAVED)
  ).toBeVisible();

  await storage.makeRoom();
  await done.click();
  await expect(done).toBeChecked();
  await finishWorkout(page);
  await expect
    .poll(
      async () =>
        (await account.get(`/sets?sessionId=${workout.session.id}`)).body.items
    )
    .toMatchObject([
      { weight: 100, completed: true },
      { weight: 105, completed: true }
    ]);
});
