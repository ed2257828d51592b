import { expect, type Page } from '@playwright/test';
import { button, sheet, tab } from '@test/e2e/support/controls';
import { createAccount } from '@test/support/api-client';
import { inDays, link } from '@test/support/coaching';

/** A trainer with a linked client for each profile. */
export async function aCoach(url: string, ...profiles: object[]) {
  const trainer = await createAccount(url, {
    role: 'trainer',
    displayName: 'Dana'
  });
  const clients = [];

  for (const profile of profiles) {
    clients.push(await createAccount(url, profile));
    await link(trainer, clients.at(-1));
  }

  return [trainer, ...clients];
}

export async function openClient(page: Page, name: string) {
  await tab(page, 'Clients').click();
  await button(page, new RegExp(`^${name}`)).click();
}

export function dueCard(page: Page, stage = 'Due today') {
  return page.getByRole('group', { name: stage, exact: true });
}

/** Matches "Friday 8 January", with or without a comma. */
function dayPattern(days: number) {
  const date = new Date(inDays(days)).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC'
  });

  return `\\w+,? ${date}`;
}

export function scheduleRow(page: Page, name: string, days: number) {
  return button(page, new RegExp(`^${name}, ${dayPattern(days)}`));
}

export async function changeRow(
  page: Page,
  name: string,
  days: number,
  action: string
) {
  await button(
    page,
    new RegExp(`^Actions for ${name}, ${dayPattern(days)}`)
  ).click();
  await button(page, action).click();
}

/** In a date picker that opened on the day `from`, picks a day at most a month away. */
export async function pickDay(page: Page, days: number, from = 0) {
  const [wanted, shown] = [days, from].map(each => inDays(each).slice(0, 7));

  if (wanted !== shown) {
    await button(
      page,
      wanted > shown ? 'Next month' : 'Previous month'
    ).click();
  }

  await button(sheet(page), new RegExp(`^${dayPattern(days)}`)).click();
  await expect(sheet(page)).toBeHidden();
}

/** One field of each of the account's assignments, by due date. */
export async function onServer(account, pick = ({ dueDate }) => dueDate) {
  return (await account.get('/assignments')).body.items.map(pick);
}
