import { expect } from '@playwright/test';
import {
  button,
  field,
  heading,
  radio,
  sheet,
  signIn,
  text
} from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import { addExercise, logSet } from '@test/e2e/support/workout';
import { apiClient, createAccount, PASSWORD } from '@test/support/api-client';

async function mailedCode(server, address) {
  return /\d{6}/.exec((await server.mail.take(address)).text)[0];
}

test('sign-up and first run name each fault at its field, then the address is corrected and confirmed', async ({
  openDevice,
  account,
  server
}) => {
  const page = await openDevice();
  const email = `new.${account.email}`;

  await button(page, 'Create account').click();
  await field(page, 'E-mail').fill(account.email.toUpperCase());
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(
    text(page, 'A password needs 8 to 200 characters.')
  ).toBeVisible();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await expect(
    text(page, 'An account with this e-mail address already exists.')
  ).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'E-mail').fill(`typo.${account.email}`);
  await button(page, 'Create account').click();

  await field(page, 'Display name').fill('Ana');
  await field(page, 'Username').fill(account.user.username);
  await radio(page, 'lb').click();
  await field(page, 'Body weight (optional)').fill('15');
  await button(page, 'Get started').click();
  await expect(text(page, 'Body weight must be 45 to 1102 lb.')).toBeVisible();
  await field(page, 'Body weight (optional)').fill('150');
  await button(page, 'Get started').click();
  await expect(text(page, 'That username is taken.')).toBeVisible();
  await field(page, 'Username').fill(`${account.user.username}2`);
  await button(page, 'Get started').click();

  await button(page, /^Confirm your e-mail address/).click();
  await button(sheet(page), 'Wrong address?').click();
  await field(page, 'New e-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(sheet(page), 'Save').click();
  await field(page, 'Code').fill(await mailedCode(server, email));
  await button(sheet(page), 'Confirm').click();
  await expect(heading(page, 'Today')).toBeVisible();
  await expect(button(page, /^Confirm your e-mail address/)).toBeHidden();

  const { body } = await apiClient(server.url).post('/auth/login', {
    email,
    password: PASSWORD
  });
  const stats = await apiClient(server.url, body.token).get('/body-stats');

  expect(body.user).toMatchObject({
    displayName: 'Ana',
    units: 'lb',
    emailConfirmed: true
  });
  expect(stats.body.items).toMatchObject([{ weightKg: 150 / 2.20462 }]);
});

test('someone who forgot their password gets in by a code, and by a reset', async ({
  openDevice,
  account,
  server
}) => {
  await account.post('/auth/confirm', {
    code: await mailedCode(server, account.email)
  });

  const page = await openDevice();

  await field(page, 'E-mail').fill(account.email);
  await field(page, 'Password').fill('not my password');
  await button(page, 'Sign in').click();
  await expect(field(page, 'Password')).toHaveAttribute('aria-invalid', 'true');

  await button(page, 'Send me a code').click();
  await expect(heading(page, 'Sign in with a code')).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue(account.email);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill(await mailedCode(server, account.email));
  await button(page, 'Sign in').click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();

  await button(page, 'Forgot password').click();
  await field(page, 'E-mail').fill(account.email);
  await button(page, 'Send code').click();
  await field(page, 'Code').fill(await mailedCode(server, account.email));
  await field(page, 'New password').fill('a brand new password');
  await button(page, 'Save and sign in').click();
  await expect(heading(page, 'Today')).toBeVisible();
  expect((await account.get('/users/me')).status).toBe(401);
});

test('signing out warns of unsent sets, and they wait for their own account', async ({
  app,
  account,
  server
}) => {
  const other = await createAccount(server.url);

  await app.context().setOffline(true);
  await button(app, 'Start empty workout').click();
  await addExercise(app, 'Squat');
  await logSet(app, 'Squat', 1, 100, 5);
  await button(app, 'Minimise workout').click();
  await button(app, /changes not synced yet/).click();
  await button(app, 'Sign out').click();
  await expect(sheet(app)).toContainText('only on this device');
  await button(sheet(app), 'Sign out').click();
  await expect(button(app, 'Sign in')).toBeVisible();
  await app.context().setOffline(false);

  await signIn(app, other);
  await button(app, 'Settings').click();
  await expect(text(app, 'Everything is synced')).toBeVisible();
  expect((await other.get('/sync/pull')).body.changes).toEqual([]);
  await button(app, 'Sign out').click();

  await signIn(app, account);
  await expect
    .poll(async () => (await account.get('/sets')).body.items)
    .toContainEqual(
      expect.objectContaining({ weight: 100, reps: 5, completed: true })
    );
});

test('units and theme last through a reload, and a second tab can take over', async ({
  app
}) => {
  await button(app, 'Settings').click();
  await radio(app, 'Dark').click();
  await radio(app, 'lb').click();
  await expect(radio(app, 'lb')).toBeChecked();
  await app.reload();
  await expect(radio(app, 'Dark')).toBeChecked();
  await expect(radio(app, 'lb')).toBeChecked();

  const second = await app.context().newPage();

  await second.goto('/');
  await button(second, 'Use it here').click();
  await expect(heading(second, 'Today')).toBeVisible();
  await expect(text(app, 'Ironcue is open in another tab.')).toBeVisible();
});

test('the profile takes the time zone of the device', async ({
  openDevice,
  account
}) => {
  await openDevice(account, { timezoneId: 'Asia/Tokyo' });
  await expect
    .poll(async () => (await account.get('/users/me')).body.timeZone)
    .toBe('Asia/Tokyo');
});
