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

test('a long list in a sheet draws only the rows in view, from its first frame', async ({
  app
}) => {
  const drawn = await app.evaluateHandle(() => {
    const rows = new Set();

    new MutationObserver(() =>
      document
        .querySelectorAll('[data-testid="exercise-row"]')
        .forEach(row => rows.add(row))
    ).observe(document.body, { childList: true, subtree: true });

    return rows;
  });

  await button(app, 'Start empty workout').click();
  await button(app, 'Add exercise').click();
  await app.getByTestId('exercise-row').first().click();

  expect(await drawn.evaluate(rows => rows.size)).toBeLessThan(100);
});
