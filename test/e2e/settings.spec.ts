import { expect } from '@playwright/test';
import {
  button,
  field,
  heading,
  sheet,
  signIn,
  text
} from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import { createAccount } from '@test/support/api-client';
import { logWorkout } from '@test/support/coaching';

test('Settings changes the profile, the password, sharing and notifications', async ({
  server,
  account,
  app
}) => {
  const other = await createAccount(server.url);
  const username = `${account.user.username}.b`;
  const password = 'a brand new password';
  const toggle = (name: string) => app.getByRole('switch', { name });

  await button(app, 'Settings').click();
  await expect(text(app, /^Ironcue \d+\.\d+\.\d+$/)).toBeVisible();
  await button(app, /^Sam /).click();
  await field(app, 'Display name').fill('Samira');
  await field(app, 'Username').fill(other.user.username);
  await button(app, 'Save').click();
  await expect(sheet(app)).toContainText('taken');
  await field(app, 'Username').fill(username.toUpperCase());
  await button(app, 'Save').click();
  await toggle('Share workouts with friends').click();
  await expect(toggle('Share workouts with friends')).toBeChecked();
  expect((await account.get('/users/me')).body).toMatchObject({
    displayName: 'Samira',
    username,
    shareByDefault: true
  });

  await button(app, /^Notifications/).click();
  await toggle('Likes').click();
  await expect(toggle('Likes')).not.toBeChecked();
  await button(app, 'Back').click();

  await button(app, 'Change password').click();
  await field(app, 'Current password').fill(account.password);
  await field(app, 'New password').fill(password);
  await button(app, 'Save').click();
  await expect(text(app, 'Your password is changed.')).toBeVisible();
  expect((await account.get('/users/me')).status).toBe(401);

  await button(app, 'Sign out').click();
  await signIn(app, { email: account.email, password });
  await app.goto('/app/settings/notifications');
  await expect(toggle('Likes')).not.toBeChecked();
  await expect(toggle('Friend requests')).toBeChecked();
});

test('deleting the account wipes this browser and signs the others out', async ({
  account,
  app,
  openDevice
}) => {
  const kept = () =>
    app.evaluate(async () =>
      JSON.stringify([await indexedDB.databases(), { ...localStorage }])
    );

  await logWorkout(account);

  const other = await openDevice(account);

  async function submit(password: string) {
    await field(app, 'Password').fill(password);
    await button(app, 'Delete my account').click();
    await button(sheet(app), 'Delete').click();
  }

  await button(app, 'Settings').click();
  await button(app, 'Delete account').click();
  await submit('not my password');
  await expect(
    text(app, /password/i).filter({ hasText: /wrong|isn’t/i })
  ).toBeVisible();
  expect(await kept()).toContain(account.user.id);

  await submit(account.password);
  await expect(text(app, 'Your account is deleted.')).toBeVisible();
  await expect(field(app, 'E-mail')).toHaveValue('');
  await expect.poll(kept).not.toContain(account.user.id);
  await expect(button(other, 'Sign in')).toBeVisible();

  await button(app, 'Create account').click();
  await button(app, 'How Ironcue uses your data').click();
  await expect(app).toHaveURL(/\/app\/privacy$/);
  await app.reload();
  await expect(heading(app, 'Health data')).toBeVisible();
});
