import type { Page } from '@playwright/test';
import { button, tab } from '@test/e2e/support/controls';

export async function openImport(page: Page) {
  await tab(page, 'Today').click();
  await button(page, 'Settings').click();
  await button(page, /^Import(?! your history)/).click();
}

export async function openChooser(page: Page) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click()
  ]);

  return chooser;
}

export async function chooseFile(
  page: Page,
  name: string,
  content: string | Buffer
) {
  const chooser = await openChooser(page);

  await chooser.setFiles({
    name,
    mimeType: 'text/plain',
    buffer: Buffer.from(content)
  });
}
