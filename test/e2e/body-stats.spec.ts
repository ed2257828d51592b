import { expect, type Page } from '@playwright/test';
import {
  button,
  field,
  radio,
  sheet,
  tab,
  text
} from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import { pushAll } from '@test/support/api-client';
import { changeOf } from '@test/support/records';

async function openBody(page: Page) {
  await tab(page, 'Progress').click();
  await radio(page, 'Body').click();
}

async function storedStats(account) {
  return (await account.get('/body-stats')).body.items;
}

test('impossible and missing values get a message in the user’s units, and good ones read back as typed', async ({
  account,
  openDevice
}) => {
  await account.patch('/users/me', { units: 'lb' });

  const page = await openDevice(account);

  await openBody(page);
  await button(page, 'Add measurement').click();
  await button(sheet(page), 'Save').click();
  await expect(text(page, 'Enter at least one measurement.')).toBeVisible();

  await field(page, 'Weight').fill('1830');
  await field(page, 'Body fat').fill('1o');
  await field(page, 'Waist').fill('3');
  await button(sheet(page), 'Save').click();
  await expect(sheet(page).getByRole('alert')).toHaveText([
    'Body weight must be 45 to 1102 lb.',
    'Enter a number, such as 62.5.',
    'Waist must be 12 to 118 in.'
  ]);

  await field(page, 'Weight').fill('183');
  await field(page, 'Body fat').fill('17,5');
  await field(page, 'Waist').fill('33.25');
  await button(sheet(page), 'Save').click();
  await expect(
    button(page, /17\.5% body fat · 33\.25 in waist 183 lb$/)
  ).toBeVisible();

  await radio(page, 'Waist').click();
  await expect(
    text(page.getByRole('group', { name: 'Waist', exact: true }), '33.25 in')
  ).toBeVisible();
  await expect
    .poll(() => storedStats(account))
    .toMatchObject([
      { weightKg: 183 / 2.20462, bodyFatPct: 17.5, waistCm: 33.25 * 2.54 }
    ]);
});

test('an entry keeps its date west of UTC, is edited without rounding the rest, and comes back after a delete', async ({
  account,
  openDevice
}) => {
  const entry = { id: 'entry', date: '2026-03-02', weightKg: 183 / 2.20462 };

  await pushAll(account, [changeOf('body-stats', entry)]);

  const page = await openDevice(account, { timezoneId: 'Pacific/Honolulu' });

  await openBody(page);
  await button(page, '2 Mar 2026 83.01 kg').click();
  await field(page, 'Waist').fill('84');
  await button(page, /^Date:/).click();
  await button(page, /^Thursday,? 5 March 2026/).click();
  await button(page, 'Save').click();

  await button(page, '5 Mar 2026 84 cm waist 83.01 kg').click();
  await button(page, 'Delete measurement').click();
  await expect(text(page, /^Log your weight/)).toBeVisible();
  await button(page, 'Undo').click();

  await expect(button(page, /^5 Mar 2026/)).toBeVisible();
  await expect
    .poll(() => storedStats(account))
    .toMatchObject([{ ...entry, date: '2026-03-05', waistCm: 84 }]);
});
