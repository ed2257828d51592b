import { expect, type Locator, type Page } from '@playwright/test';

function byRole(role: Parameters<Page['getByRole']>[0]) {
  return (within: Page | Locator, name: string | RegExp) =>
    within.getByRole(role, { name, exact: true });
}

export const button = byRole('button');
export const checkbox = byRole('checkbox');
export const field = byRole('textbox');
export const heading = byRole('heading');
export const radio = byRole('radio');
export const tab = byRole('tab');

/** Lets a pattern's spaces match no-break ones too, as a string's do. */
export function anySpacing({ source, flags }: RegExp) {
  return new RegExp(source.replaceAll(' ', '(?:\\s+)'), flags);
}

/** Screens lower in the stack stay in the page, hidden. */
export function text(within: Page | Locator, words: string | RegExp) {
  return within
    .getByText(words instanceof RegExp ? anySpacing(words) : words, {
      exact: true
    })
    .and(within.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export function sheet(page: Page) {
  return page.getByRole('dialog');
}

export function dialog(page: Page, name: string) {
  return page.getByRole('dialog', { name, exact: true });
}

export async function signIn(page: Page, { email, password }) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await expect(button(page, 'Sign in')).toBeHidden();
  await expect(page.getByRole('heading').first()).toBeVisible();
}
