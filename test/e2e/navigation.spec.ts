import { expect } from '@playwright/test';
import { button, tab } from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';

test('a long list under another screen draws only the rows in view', async ({
  app
}) => {
  const rows = app.getByTestId('exercise-row');

  await tab(app, 'Library').click();
  await rows.first().click();
  await expect(rows.first()).toBeHidden();
  await button(app, 'Back').click();
  await expect(rows.first()).toBeVisible();

  expect(await rows.count()).toBeLessThan(100);
});
