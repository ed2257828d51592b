import { expect } from '@playwright/test';
import {
  button,
  field,
  heading,
  sheet,
  tab,
  text
} from '@test/e2e/support/controls';
import { test as base } from '@test/e2e/support/fixtures';
import { apiClient, createAccount, PASSWORD } from '@test/support/api-client';
import { link, openInvite } from '@test/support/coaching';
import pg from 'pg';

const SWITCHES = [
  'Share earlier workouts',
  'Share body stats',
  'Allow live monitoring'
];

const test = base.extend({
  trainer: async ({ server }, provide) =>
    provide(
      await createAccount(server.url, { role: 'trainer', displayName: 'Dana' })
    ),

  /** Each code that must be refused, with the start of its message. */
  badCodes: async ({ server, trainer }, provide) => {
    const used = await openInvite(trainer);
    const expired = await openInvite(trainer);
    const other = await createAccount(server.url);
    const database = new pg.Pool({ connectionString: server.databaseUrl });

    await other.post(`/invite-codes/${used}/accept`, {});
    await database.query(
      `update invite_codes set expires_at = now() - interval '1 minute' where code = $1`,
      [expired]
    );
    await database.end();
    await provide([
      ['AB1', /^An invite code is six/],
      ['222222', /^That invite code isn’t right/],
      [used, /^That invite code has been used/],
      [expired, /^That invite code has expired/]
    ]);
  }
});

function toggle(page, name) {
  return page.getByRole('switch', { name });
}

function profileOf(account) {
  return expect.poll(async () => (await account.get('/users/me')).body);
}

async function expectRefusals(page, submit, badCodes) {
  const input = field(page, /^Invite code/);

  for (const [code, message] of badCodes) {
    await input.fill(code);
    await button(page, submit).click();
    await expect(text(page, message)).toBeVisible();
    await expect(input).toHaveAttribute('aria-invalid', 'true');
  }
}

test('a new lifter links at first run, past bad codes and a taken username', async ({
  server,
  trainer,
  badCodes,
  openDevice
}) => {
  const credentials = { email: `new.${trainer.email}`, password: PASSWORD };
  const { body } = await apiClient(server.url).post(
    '/auth/signup',
    credentials
  );
  const page = await openDevice(credentials);

  await field(page, 'Display name').fill('Maya');
  await field(page, 'Username').fill(trainer.user.username);
  await expectRefusals(page, 'Get started', badCodes);
  await field(page, /^Invite code/).fill(await openInvite(trainer));
  await button(page, 'Get started').click();
  await button(sheet(page), 'Close').click();
  await profileOf(apiClient(server.url, body.token)).toMatchObject({
    trainerId: null
  });

  await button(page, 'Get started').click();
  await expect(text(page, 'Dana')).toBeVisible();
  await expect(text(page, /from now on, heart rate included/)).toBeVisible();
  await toggle(page, 'Allow live monitoring').click();
  await button(sheet(page), 'Link').click();
  await expect(text(page, 'That username is taken.')).toBeVisible();
  await field(page, 'Username').fill(`${trainer.user.username}2`);
  await button(page, 'Get started').click();

  await expect(heading(page, 'Today')).toBeVisible();
  await profileOf(apiClient(server.url, body.token)).toMatchObject({
    displayName: 'Maya',
    role: 'client',
    trainerId: trainer.user.id,
    allowLive: true,
    shareHistory: false,
    shareBodyStats: false
  });
  expect((await trainer.get('/notifications')).body.items[0]).toMatchObject({
    fromName: 'Maya',
    event: { kind: 'clientJoined' }
  });
});

test('a lifter links in Settings, sharing only what they switch on', async ({
  account,
  app,
  trainer,
  badCodes
}) => {
  const code = (await openInvite(trainer)).toLowerCase();

  await button(app, 'Settings').click();
  await button(app, /^Join a trainer/).click();
  await expectRefusals(app, 'Continue', badCodes);
  await field(app, 'Invite code').fill(` ${code.slice(0, 3)}-${code.slice(3)}`);
  await button(app, 'Continue').click();
  await expect(text(app, `@${trainer.user.username}`)).toBeVisible();

  for (const name of SWITCHES) {
    await expect(toggle(app, name)).not.toBeChecked();
  }

  await toggle(app, 'Share body stats').click();
  await button(sheet(app), 'Link').click();
  await expect(button(app, 'Unlink')).toBeVisible();
  await expect(text(app, 'Dana')).toBeVisible();
  await expect(button(app, /^Become a trainer/)).toBeHidden();
  await profileOf(account).toMatchObject({
    trainerId: trainer.user.id,
    allowLive: false,
    shareHistory: false,
    shareBodyStats: true
  });

  await trainer.delete(`/clients/${account.user.id}`);
  await expect(button(app, /^Join a trainer/)).toBeVisible();
});

test('a client’s switches apply at once and only online, and unlinking turns them off', async ({
  account,
  trainer,
  openDevice
}) => {
  const client = `/clients/${account.user.id}`;

  await link(trainer, account);

  const page = await openDevice(account);

  await button(page, 'Settings').click();

  for (const name of SWITCHES) {
    await toggle(page, name).click();
    await expect(toggle(page, name)).toBeChecked();
  }

  expect((await trainer.get(client)).body).toMatchObject({
    allowLive: true,
    shareHistory: true,
    shareBodyStats: true
  });

  await page.context().setOffline(true);
  await toggle(page, 'Share body stats').click();
  await expect(text(page, /^Can’t reach the server\. Check/)).toBeVisible();
  await expect(toggle(page, 'Share body stats')).toBeChecked();
  await page.context().setOffline(false);

  await button(page, 'Unlink').click();
  await expect(sheet(page)).toContainText('for after today are cancelled');
  await button(sheet(page), 'Unlink').click();
  await expect(button(page, /^Join a trainer/)).toBeVisible();
  await profileOf(account).toMatchObject({
    role: 'lifter',
    trainerId: null,
    shareBodyStats: false
  });
  expect((await trainer.get(client)).status).toBe(404);
});

test('the role changes in Settings, but not while a client is linked', async ({
  server,
  account,
  app
}) => {
  const client = await createAccount(server.url);

  async function become(role) {
    await button(app, new RegExp(`^Become a ${role}`)).click();
    await button(sheet(app), 'Change role').click();
  }

  await button(app, 'Settings').click();
  await become('trainer');
  await expect(button(app, /^Become a lifter/)).toBeVisible();
  await button(app, 'Back').click();
  await expect(tab(app, 'Clients')).toBeVisible();

  await link(account, client);
  await button(app, 'Settings').click();
  await become('lifter');
  await expect(text(app, /^Unlink from your trainer or clients/)).toBeVisible();

  await client.delete('/users/me/trainer');
  await become('lifter');
  await expect(button(app, /^Join a trainer/)).toBeVisible();
  await button(app, 'Back').click();
  await expect(tab(app, 'Today')).toBeVisible();
  await expect(tab(app, 'Clients')).toBeHidden();
});
