import { expect } from '@playwright/test';
import { button, checkbox, heading, text } from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import {
  logSet,
  onServer,
  openInProgress,
  startWith
} from '@test/e2e/support/workout';
import { pushAll } from '@test/support/api-client';
import { changeOf } from '@test/support/records';

test('the open screen follows a Finish or a Discard on another device', async ({
  account,
  openDevice
}) => {
  const { page, workout } = await openInProgress(openDevice, account, [{}, {}]);
  const second = await openDevice(account);

  await button(second, 'Return to Workout').click();
  await expect(checkbox(second, 'Squat set 2 done')).toBeChecked();
  await pushAll(account, [
    changeOf('sessions', { ...workout.session, state: 'discarded' })
  ]);
  await expect(
    text(page, 'This workout was discarded on another device.')
  ).toBeVisible();
  await button(page, 'Keep its 2 sets').click();
  await expect(heading(page, 'Workout complete')).toBeVisible();

  await expect(
    text(second, 'This workout was finished on another device.')
  ).toBeVisible();
  await button(second, 'See summary').click();
  await expect(text(second, '1,000 kg').first()).toBeVisible();
});

test('sets logged offline outlive a Discard by a device that never saw them', async ({
  account,
  openDevice
}) => {
  const { page, workout } = await openInProgress(openDevice, account, [
    { completed: false }
  ]);

  await page.context().setOffline(true);
  await logSet(page, 'Squat', 1, 120, 5);
  await button(page, 'Minimise workout').click();
  await pushAll(account, [
    changeOf('sessions', { ...workout.session, state: 'discarded' })
  ]);
  await page.context().setOffline(false);
  await expect(button(page, 'Keep its set')).toBeVisible();
  await page.reload();
  await button(page, 'Keep its set').click();
  await expect(button(page, 'Keep its set')).toBeHidden();
  await expect
    .poll(async () => (await account.get('/sets')).body.items)
    .toMatchObject([{ weight: 120, completed: true }]);
  await onServer(account, 'sessions').toMatchObject([{ state: 'finished' }]);
});

test('of two offline starts the later stays active, and the other keeps its sets', async ({
  app,
  account,
  openDevice
}) => {
  const second = await openDevice(account);

  await app.context().setOffline(true);
  await second.context().setOffline(true);
  await startWith(app, 'Squat', 100, 5);
  await startWith(second, 'Deadlift', 140, 3);
  await second.context().setOffline(false);
  await app.context().setOffline(false);

  await expect(text(app, '“Workout” was closed for you')).toBeVisible();
  await expect(checkbox(app, 'Deadlift set 1 done')).toBeChecked();
  await button(app, 'Open').click();
  await expect(text(app, '500 kg').first()).toBeVisible();

  await button(second, 'Minimise workout').click();
  await button(second, 'Mark as finished').click();
  await expect(text(second, /was closed for you/)).toBeHidden();
  await onServer(
    account,
    'sessions',
    ({ state }) => state === 'finished'
  ).toMatchObject([{ autoClosed: false }]);
});
