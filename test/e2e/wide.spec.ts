import { expect } from '@playwright/test';
import { button, field, radio, sheet } from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import { row, seed } from '@test/e2e/support/templates';
import { DESKTOP } from '@test/support/chromium';

test('in a wide window, lists scroll from the margin and sheets are centred', async ({
  account,
  openDevice
}) => {
  const page = await openDevice(account, DESKTOP);
  const squat = button(page, /^Squat/).first();

  await page.getByRole('tab', { name: 'Library' }).click();
  await expect(squat).toBeInViewport();
  await expect(squat).toHaveCSS('cursor', 'pointer');
  await page.mouse.move(1200, 500);
  await page.mouse.wheel(0, 400);
  await expect(squat).not.toBeInViewport();

  await button(page, 'Muscle').click();

  const { y, height } = await sheet(page).boundingBox();

  expect(Math.abs(y + height / 2 - 400)).toBeLessThan(10);
  await page.mouse.click(1200, 500);
  await expect(page.locator('[role="dialog"]')).toHaveCount(0);

  await test.step('a form survives turning a tablet, and scrolls', async () => {
    await button(page, 'New exercise').click();
    await field(page, 'Name').fill('Garage Heave');
    await page.setViewportSize({ width: 800, height: 500 });
    await expect(field(page, 'Name')).toHaveValue('Garage Heave');
    await button(page, /^Main muscle/).click();
    await radio(page, 'Chest').click();
    await button(page, 'Create exercise').click();
    await expect(field(page, 'Name')).toBeHidden();
  });
});

test('in a wide window, a template’s exercises scroll from the margin', async ({
  account,
  openDevice
}) => {
  await seed(account, Array(12).fill({}));

  const page = await openDevice(account, DESKTOP);
  const squat = row(page, 'Squat').first();

  await row(page, 'Lower').click();
  await expect(squat).toBeInViewport();
  await page.mouse.move(1200, 500);
  await page.mouse.wheel(0, 400);
  await expect(squat).not.toBeInViewport();
});
