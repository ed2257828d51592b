import { expect } from '@playwright/test';
import {
  button,
  checkbox,
  field,
  heading,
  sheet,
  tab,
  text
} from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import {
  addExercise,
  finishWorkout,
  logSet,
  openInProgress
} from '@test/e2e/support/workout';
import { createAccount, pushAll } from '@test/support/api-client';
import { befriend, feedOf } from '@test/support/friends';
import { aWorkout, changesOf } from '@test/support/records';

function shareSwitch(page) {
  return page.getByRole('switch', { name: 'Share with friends' });
}

test('acceptance 12: a shared workout appears in a friend’s feed with its volume and set count', async ({
  server,
  account,
  openDevice
}) => {
  const reader = await createAccount(server.url, {
    displayName: 'Ben',
    units: 'lb'
  });
  const ben = await openDevice(reader);
  const { page: sam } = await openInProgress(openDevice, account, [{}, {}]);
  const card = ben.getByRole('article', { name: /^Sam, / });

  await tab(ben, 'Social').click();
  await expect(text(ben, 'Add friends to see their workouts.')).toBeVisible();
  await button(ben, 'Add friends').click();

  for (const [typed, message] of [
    ['nobody.here', 'No one has that username. Check the spelling.'],
    [reader.user.username, 'That’s your own username.'],
    [account.user.username, `Request sent to @${account.user.username}`],
    [account.user.username, 'You’ve already sent them a request.']
  ]) {
    await field(ben, 'Friend’s username').fill(typed);
    await button(ben, 'Send request').click();
    await expect(text(ben, message)).toBeVisible();
  }

  await button(ben, 'Back').click();
  await finishWorkout(sam);
  await expect(shareSwitch(sam)).not.toBeChecked();
  await shareSwitch(sam).click();
  await button(sam, 'Done').click();
  await button(sam, 'Inbox, 1 unread').click();
  await button(sam, /^Ben wants to be friends/).click();
  await button(sam, 'Accept Ben').click();
  await expect(card).toContainText(/Sets\s*2\s*Volume\s*2,205\slb/);

  await checkbox(card, 'Like').click();
  await expect(card).toContainText('Liked by you');
  await button(sam, 'Back').click();
  await button(sam, /^Ben liked your workout/).click();
  await shareSwitch(sam).click();
  await expect(card).toBeHidden();
  await shareSwitch(sam).click();
  await expect(card).toBeVisible();
});

test('shares by default, and unshares while offline', async ({
  account,
  openDevice
}) => {
  await account.patch('/users/me', { shareByDefault: true });

  const app = await openDevice(account);

  await button(app, 'Start empty workout').click();
  await addExercise(app, 'Squat');
  await logSet(app, 'Squat', 1, 100, 5);
  await finishWorkout(app);
  await expect
    .poll(() => feedOf(account))
    .toMatchObject([{ summary: { volumeKg: 500 } }]);

  await app.context().setOffline(true);
  await shareSwitch(app).click();
  await expect(shareSwitch(app)).not.toBeChecked();
  await expect(shareSwitch(app)).toContainText('You’re offline');
  await app.context().setOffline(false);
  await expect.poll(() => feedOf(account)).toEqual([]);
});

test('pages the feed, keeps it offline and drops a blocked friend from it', async ({
  server,
  account,
  app
}) => {
  const friend = await createAccount(server.url, { displayName: 'Ana' });
  const cards = app.getByRole('article');
  const workouts = Array.from({ length: 25 }, (_, day) =>
    aWorkout([{ weight: day + 1, reps: 1 }], {
      shared: true,
      startedAt: new Date(Date.UTC(2026, 2, day + 1)).toISOString()
    })
  );

  await befriend(friend, account);
  await pushAll(
    friend,
    workouts.flatMap(workout => changesOf(workout))
  );
  await tab(app, 'Social').click();
  await cards.first().hover();
  await expect(async () => {
    await app.mouse.wheel(0, 3000);
    await expect(cards.filter({ hasText: /Volume\s*1\skg/ })).toBeVisible({
      timeout: 300
    });
  }).toPass();

  await app.context().setOffline(true);
  await button(app, 'Refresh').click();
  await expect(text(app, 'Offline')).toBeVisible();
  await expect(cards.filter({ hasText: /25\skg/ })).toBeInViewport();
  await app.context().setOffline(false);
  await expect(text(app, 'Offline')).toBeHidden();

  await button(app, 'Friends').click();
  await button(app, 'Actions for Ana').click();
  await button(sheet(app), 'Block').click();
  await button(
    app.getByRole('dialog', { name: 'Block Ana?' }),
    'Block'
  ).click();
  await expect(heading(app, 'Blocked')).toBeVisible();
  await button(app, 'Back').click();
  await expect(text(app, 'Add friends to see their workouts.')).toBeVisible();
  await expect(cards).toHaveCount(0);
});
