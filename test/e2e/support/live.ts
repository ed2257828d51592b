import { expect, type Page } from '@playwright/test';
import { button, field, tab } from '@test/e2e/support/controls';
import { startCoachedWorkout } from '@test/support/live';

export function group(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

export function banner(page: Page, name: string) {
  return page.getByRole('alert', { name });
}

export async function say(monitor: Page, words: string) {
  await field(monitor, 'Send a message').fill(words);
  await button(monitor, 'Send').click();
  await expect(field(monitor, 'Send a message')).toHaveValue('');
}

/** A live workout, open on the client's `phone` and on the trainer's `monitor`. */
export async function openBothSides(
  server,
  openDevice,
  scene = {},
  device = {}
) {
  const coached = await startCoachedWorkout(server.url, scene);
  const [phone, monitor] = await Promise.all(
    [coached.client, coached.trainer].map(account =>
      openDevice(account, device)
    )
  );

  await button(phone, /^Return to /).click();
  await tab(monitor, 'Clients').click();
  await button(monitor, /^Watch .* live · /).click();
  await expect(button(phone, 'Your trainer is watching')).toBeVisible();

  return { ...coached, phone, monitor };
}
