import { expect, type Page } from '@playwright/test';
import { button, radio, tab, text } from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import { pushAll } from '@test/support/api-client';
import { aWorkout, changesOf } from '@test/support/records';
import { readFile } from 'node:fs/promises';

async function download(page: Page, name: string | RegExp) {
  const started = page.waitForEvent('download');

  await button(page, name).click();

  const file = await started;

  return {
    name: file.suggestedFilename(),
    bytes: await readFile(await file.path())
  };
}

test('Settings exports JSON, and CSV while offline', async ({
  account,
  openDevice
}) => {
  const workout = aWorkout([{}], { name: '=Jambes à fond' });

  await pushAll(account, changesOf(workout));

  const page = await openDevice(account);

  await button(page, 'Settings').click();

  const json = await download(page, /^Export everything/);

  expect(json.name).toMatch(/^ironcue-[\d-]{10}\.json$/);
  expect(JSON.parse(String(json.bytes))).toMatchObject({
    version: 1,
    sets: workout.sets,
    friendships: []
  });
  await expect(text(page, 'The file has 1 workout.')).toBeVisible();

  await page.context().setOffline(true);

  const csv = await download(page, /^Export sets/);

  expect(String(csv.bytes)).toMatch(/^\ufeff"Date".*\r\n.*"'=Jambes à fond"/);
  await expect(text(page, /^It may lack the latest/)).toBeVisible();
});

test('a workout is shared as a picture and as text, in pounds', async ({
  account,
  openDevice
}) => {
  const startedAt = new Date().toISOString();

  await account.patch('/users/me', { units: 'lb' });
  await pushAll(account, [
    ...changesOf(aWorkout([{ weight: 90 }])),
    ...changesOf(aWorkout([{}], { name: 'Legs 🔥', startedAt }))
  ]);

  const page = await openDevice(account, {
    timezoneId: 'UTC',
    permissions: ['clipboard-read', 'clipboard-write']
  });

  await tab(page, 'History').click();
  await button(page, /Legs/).click();
  await button(page, 'Share to other apps').click();

  const { bytes: png } = await download(page, 'Download picture');

  expect([png.toString('ascii', 1, 4), png.readUInt32BE(16)]).toEqual([
    'PNG',
    1080
  ]);

  await radio(page, 'Text').click();
  await button(page, 'Copy text').click();
  await expect(text(page, 'Copied')).toBeVisible();

  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    'Volume 1,102 lb · Duration 1 h · Sets 1\n2 new bests\n\nSquat 🏆\n220.46 lb × 5'
  );
});
