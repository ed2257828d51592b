import { expect, type Page } from '@playwright/test';
import { button, checkbox, tab, text } from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import { banner, group } from '@test/e2e/support/live';
import { bringStrap } from '@test/e2e/support/web-bluetooth';
import { addExercise, finishWorkout, logSet } from '@test/e2e/support/workout';
import { startCoachedWorkout } from '@test/support/live';

async function pairStrap(page: Page) {
  const strap = await bringStrap(page);

  await button(page, 'Settings').click();
  await button(page, /^Devices/).click();
  await button(page, 'Scan for monitors').click();
  await expect(group(page, 'Heart-rate monitor')).toContainText(
    'Chest strap 4F21Connected132 bpm'
  );
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  return strap;
}

test('acceptance 10: a lost monitor is retried three times, and logging goes on', async ({
  app,
  account
}) => {
  const strap = await pairStrap(app);
  const lost = banner(app, 'Monitor disconnected');

  await button(app, 'Start empty workout').click();
  await expect(button(app, 'Heart rate: 132 bpm')).toBeVisible();
  await addExercise(app, 'Squat');
  await logSet(app, 'Squat', 1, 100, 5);

  await strap({ on: false, connects: 0 });
  await expect(button(app, /^Heart rate: Trying again/)).toBeVisible();
  await expect(lost).toBeVisible({ timeout: 20_000 });
  await logSet(app, 'Squat', 2, 100, 5);
  expect(await strap({ on: true, bpm: 171 })).toMatchObject({ connects: 3 });

  await button(lost, 'Reconnect').click();
  await expect(button(app, 'Heart rate: 171 bpm')).toBeVisible();
  await finishWorkout(app);
  await expect(group(app, 'Heart rate')).toContainText('Maximum171bpm');
  await expect
    .poll(async () => (await account.get('/sessions')).body.items)
    .toMatchObject([{ state: 'finished', hrMax: 171 }]);
  expect((await account.get('/sets')).body.items).toHaveLength(2);
  expect(await strap()).toMatchObject({ notifying: false });
});

test('a trainer sees the heart rate in the list, live and afterwards', async ({
  server,
  openDevice
}) => {
  const { client, trainer } = await startCoachedWorkout(server.url);
  const [phone, coach] = await Promise.all([
    openDevice(client),
    openDevice(trainer)
  ]);

  await pairStrap(phone);
  await button(phone, /^Return to /).click();
  await phone.reload();
  await expect(text(phone, /pick your monitor again/)).toBeVisible();
  await button(phone, 'Reconnect').click();

  await tab(coach, 'Clients').click();
  await button(coach, /^Watch Maya live · .* · 132 bpm$/).click();
  await expect(group(coach, 'Heart rate')).toContainText('132bpm');
  // The set itself: it has a peak only if the trainer saw readings before its tick.
  await phone.waitForTimeout(3000);
  await checkbox(phone, 'Squat set 1 done').click();
  await expect(text(coach, 'Set 1 · peak 132 bpm')).toBeVisible();

  await finishWorkout(phone);
  await button(coach, /^Review/).click();
  await expect(
    coach.getByRole('group', { name: /^Set 1 · .* · peak 132 bpm$/ })
  ).toBeVisible();
});
