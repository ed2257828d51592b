import { expect } from '@playwright/test';
import {
  button,
  field,
  heading,
  sheet,
  text
} from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import { aCoach } from '@test/e2e/support/scheduling';
import { PASSWORD } from '@test/support/api-client';
import { openInvite } from '@test/support/coaching';

test('an invite link offers its trainer at once, or after sign-up and a reload', async ({
  server,
  app,
  openDevice
}) => {
  const [trainer] = await aCoach(server.url);
  const link = `/app/join/${await openInvite(trainer)}`;

  await app.goto(link);
  await expect(sheet(app)).toContainText('Dana');
  await button(sheet(app), 'Close').click();
  await expect(app).toHaveURL('/app/today');

  const page = await openDevice();

  await page.goto(link);
  await expect(text(page, 'A trainer has invited you')).toBeVisible();
  await button(page, 'Create account').click();
  await field(page, 'E-mail').fill(`new.${trainer.email}`);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await expect(heading(page, 'Welcome')).toBeVisible();
  await page.reload();
  await field(page, 'Display name').fill('Maya');
  await field(page, 'Username').fill(`${trainer.user.username}2`);
  await button(page, 'Get started').click();
  await button(sheet(page), 'Link').click();
  await expect(heading(page, 'Today')).toBeVisible();
  await expect(text(page, /^You already have a trainer/)).toBeHidden();
  expect((await trainer.get('/clients')).body.items).toMatchObject([
    { displayName: 'Maya' }
  ]);

  await app.goto(link);
  await expect(text(app, /^That invite code has been used/)).toBeVisible();
});
