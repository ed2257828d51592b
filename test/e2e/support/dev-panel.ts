import type { Page } from '@playwright/test';
import { button, radio } from '@test/e2e/support/controls';

/** Opens the dev panel, if it is closed, on one of its tabs. */
export async function devTools(page: Page, name: string) {
  const panel = page.getByRole('complementary', { name: 'Dev panel' });
  const toggle = button(panel, 'Dev panel');

  if ((await toggle.getAttribute('aria-expanded')) !== 'true') {
    await toggle.click();
  }

  await radio(panel, name).click();

  return panel;
}
