import { expect, type Page } from '@playwright/test';
import {
  button,
  checkbox,
  field,
  heading,
  radio,
  sheet,
  tab,
  text
} from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import { day, onServer, seed } from '@test/e2e/support/history';
import { aWorkout } from '@test/support/records';

async function goToMonth(page: Page, month: string) {
  await tab(page, 'History').click();
  await button(page, /go to another month$/).click();
  await radio(sheet(page), month.slice(-4)).click();
  await button(sheet(page), new RegExp(`^${month}`)).click();
  await expect(button(page, `${month}, go to another month`)).toBeVisible();
}

for (const [timezoneId, changeMonth, days] of [
  ['America/Los_Angeles', 'November 2025', 30],
  ['Europe/Berlin', 'October 2025', 31],
  ['Pacific/Auckland', 'September 2025', 30]
]) {
  test(`in ${timezoneId} a session keeps its day, and a clock change doubles none`, async ({
    account,
    openDevice
  }) => {
    const late = aWorkout([{}], {
      id: 'late',
      name: 'Late',
      startedAt: '2025-08-14T00:08:31+02:00'
    });

    await seed(account, late);

    const page = await openDevice(account, { timezoneId });

    await goToMonth(page, changeMonth);
    await expect(day(page, `\\d+ ${changeMonth}`)).toHaveText(
      Array.from({ length: days }, (_, index) => String(index + 1))
    );

    await goToMonth(page, 'August 2025');
    await day(page, '13 August 2025$').click();
    await expect(text(page, 'No workout on this day.')).toBeVisible();
    await day(page, '14 August 2025, 1 workout').click();
    await button(page, /^Late/).click();
    await expect(text(page, /^Thursday,? 14 August 2025$/)).toBeVisible();

    await button(page, 'Edit').click();
    await field(page, 'Name').fill('Later');
    await field(page, 'Start').click();
    await button(page, 'Save').click();
    await expect
      .poll(() => onServer(account))
      .toMatchObject({
        late: {
          name: 'Later',
          localDate: '2025-08-14',
          startedAt: '2025-08-13T22:08:31.000Z',
          endedAt: late.session.endedAt
        }
      });
  });
}

test('the calendar turns by arrow and swipe, totals the month and marks its sessions', async ({
  account,
  openDevice
}) => {
  await seed(
    account,
    aWorkout([{}], { name: 'First', startedAt: '2016-03-02T17:00:00Z' }),
    aWorkout([{}, {}], {
      name: 'Left open',
      startedAt: '2016-03-04T17:00:00Z',
      autoClosed: true
    }),
    aWorkout([], {
      name: 'Run',
      startedAt: '2016-03-04T19:00:00Z',
      origin: 'external'
    })
  );

  const page = await openDevice(account);

  await goToMonth(page, 'March 2016');
  await expect(button(page, /^Run.*External$/)).toBeVisible();
  await expect(button(page, /^Left open.*Auto-closed$/)).toBeVisible();
  await expect(text(page, '1,500 kg')).toBeVisible();
  await expect(day(page, '4 March 2016, 2 workouts')).toBeVisible();

  await day(page, '19 March 2016').dragTo(day(page, '15 March 2016'), {
    steps: 8
  });
  await expect(text(page, 'No workouts in April 2016.')).toBeVisible();
  await button(page, 'Previous month').click();
  await expect(button(page, /^First/)).toBeVisible();

  await button(page, 'Go to today').click();
  await expect(button(page, 'Next month')).toBeDisabled();
});

test('a deleted workout comes back whole with Undo, and can be repeated', async ({
  account,
  openDevice
}) => {
  await seed(
    account,
    aWorkout([{ id: 'done' }, { id: 'hidden', completed: false }], {
      id: 'past',
      name: 'Legs'
    })
  );

  const { done, hidden } = await onServer(account);
  const other = await openDevice(account);
  const page = await openDevice(account);

  await other.goto('/app/sessions/past');
  await expect(heading(other, 'Legs')).toBeVisible();
  await goToMonth(page, 'March 2026');
  await button(page, /^Legs/).click();
  await button(page, 'More actions').click();
  await button(sheet(page), 'Delete workout').click();
  await expect(text(page, /^Its set will be removed/)).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'More actions').click();
  await button(sheet(page), 'Delete workout').click();
  await button(page, 'Delete').click();
  await expect(day(page, '2 March 2026$')).toBeVisible();
  await expect(text(other, /^This workout was deleted/)).toBeVisible();
  await button(page, 'Undo').click();

  await expect(heading(other, 'Legs')).toBeVisible();
  expect(await onServer(account)).toMatchObject({
    past: { name: 'Legs' },
    done,
    hidden
  });

  await button(page, /^Legs/).click();
  await button(page, 'Repeat workout').click();
  await expect(field(page, 'Squat set 1 weight')).toHaveValue('100');
  await expect(checkbox(page, 'Squat set 1 done')).not.toBeChecked();
});

test('an American week starts on Sunday, and the editor offers no future day', async ({
  account,
  openDevice
}) => {
  const page = await openDevice(account, { locale: 'en-US' });
  const columnOf = async (weekday: RegExp) =>
    (await button(page, weekday).first().boundingBox()).x;

  await tab(page, 'History').click();
  expect(await columnOf(/^Sunday/)).toBeLessThan(await columnOf(/^Monday/));

  await button(page, 'Log a past workout').click();
  await button(page, /^Date:/).click();
  await expect(button(sheet(page), 'Next month')).toBeDisabled();
});
