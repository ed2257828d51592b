import { expect, type Page } from '@playwright/test';
import { button, radio, tab, text } from '@test/e2e/support/controls';
import { devTools } from '@test/e2e/support/dev-panel';
import { test } from '@test/e2e/support/fixtures';
import { addExercise, finishWorkout, logSet } from '@test/e2e/support/workout';

function toggle(page: Page, name: string) {
  return page.getByRole('switch', { name });
}

async function openHealth(page: Page) {
  await button(page, 'Settings').click();
  await button(page, /^Devices/).click();
  await devTools(page, 'Health');
}

async function leaveSettings(page: Page) {
  await button(page, 'Back').click();
  await expect(toggle(page, 'Save workouts')).toBeHidden();
  await button(page, 'Back').click();
}

function answer(page: Page, access: string, choice: string) {
  return radio(page.getByRole('radiogroup', { name: access }), choice).click();
}

test('a health import is marked in History, reaches a browser and is not repeated', async ({
  devApp: page,
  app: browser
}) => {
  await openHealth(page);
  await button(page, /^Add another app’s workout/).click();
  await answer(page, 'Reading', 'Deny');
  await toggle(page, 'Import workouts').click();
  await expect(text(page, /isn’t allowed to read workouts/)).toBeVisible();
  await expect(toggle(page, 'Import workouts')).not.toBeChecked();

  await answer(page, 'Reading', 'Grant');
  await toggle(page, 'Import workouts').click();
  await expect(text(page, '1 workout imported')).toBeVisible();
  await expect(toggle(page, 'Save workouts')).not.toBeChecked();
  await button(page, 'Import now').click();
  await expect(text(page, 'No new workouts')).toBeVisible();

  await tab(browser, 'History').click();

  // The run began three hours ago.
  if (
    await browser.evaluate(
      () =>
        new Date(Date.now() - 10_800_000).getMonth() !== new Date().getMonth()
    )
  ) {
    await button(browser, 'Previous month').click();
  }

  await button(browser, /^Morning run.*External$/).click();
  await expect(text(browser, /^Imported from your health store/)).toBeVisible();
  await expect(text(browser, '42 min')).toBeVisible();
  await expect(text(browser, /^171/).first()).toBeVisible();
  await expect(text(browser, 'Sets')).toBeHidden();
  await browser.goto('/app/devices');
  await expect(text(browser, 'A browser has no health store')).toBeVisible();
});

test('a finished workout is saved to the health store once that is allowed', async ({
  devApp: page
}) => {
  await openHealth(page);
  await answer(page, 'Writing', 'Deny');
  await toggle(page, 'Save workouts').click();
  await expect(text(page, /isn’t allowed to save workouts/)).toBeVisible();
  await expect(toggle(page, 'Save workouts')).not.toBeChecked();
  await answer(page, 'Writing', 'Grant');
  await toggle(page, 'Save workouts').click();
  await expect(toggle(page, 'Save workouts')).toBeChecked();
  await leaveSettings(page);

  await button(page, 'Start empty workout').click();
  await addExercise(page, 'Squat');
  await logSet(page, 'Squat', 1, 80, 5);
  await expect(text(page, /^Saved: /)).toHaveCount(0);
  await finishWorkout(page);
  await expect(text(page, /^Saved: /)).toHaveCount(1);
});
