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
import { pressByKey, tabTo, typeInto } from '@test/e2e/support/keyboard';
import { pushAll } from '@test/support/api-client';
import { inDays } from '@test/support/coaching';
import { aWorkout, changesOf } from '@test/support/records';

test('a whole workout is logged by keyboard alone', async ({
  app,
  account
}) => {
  const { keyboard } = app;

  await expect(app).toHaveTitle('Today · Ironcue');
  await pressByKey(button(app, 'Start empty workout'));
  await expect(app.getByRole('heading', { level: 1 })).toBeFocused();

  await pressByKey(button(app, 'Add exercise'), 'Space');
  await expect(heading(sheet(app), 'Add exercises')).toBeFocused();
  await typeInto(field(app, 'Search exercises'), 'squat');
  await pressByKey(checkbox(app, 'Squat'), 'Space');
  await pressByKey(button(app, 'Add 1 exercise'));

  await typeInto(field(app, 'Squat set 1 weight'), '100');
  await typeInto(field(app, 'Squat set 1 reps'), '5');
  await pressByKey(checkbox(app, 'Squat set 1 done'), 'Space');
  await expect(checkbox(app, 'Squat set 1 done')).toBeChecked();
  await pressByKey(button(app, 'Add set'));
  await typeInto(field(app, 'Squat set 2 reps'), '4');
  await pressByKey(checkbox(app, 'Squat set 2 done'));
  await expect(checkbox(app, 'Squat set 2 done')).toBeChecked();

  await pressByKey(button(app, 'Squat set 2 options'));
  await tabTo(button(app, 'Delete set'));
  await tabTo(button(app, 'Close'));
  await keyboard.press('Escape');
  await expect(button(app, 'Squat set 2 options')).toBeFocused();

  await keyboard.press('Enter');
  await pressByKey(button(app, 'Delete set'));
  await expect(text(app, 'Squat set 2 deleted')).toBeVisible();
  await keyboard.press('ControlOrMeta+z');
  await expect(checkbox(app, 'Squat set 2 done')).toBeChecked();

  await pressByKey(button(app, 'Finish'));
  await expect(heading(app, 'Workout complete')).toBeFocused();
  await expect(app).toHaveTitle('Workout complete · Ironcue');
  await pressByKey(button(app, 'Done'));
  await expect(button(app, 'Start empty workout')).toBeFocused();
  await expect
    .poll(async () =>
      (await account.get('/sets')).body.items
        .map(({ weight, reps }) => `${weight} × ${reps}`)
        .sort()
    )
    .toEqual(['100 × 4', '100 × 5']);
});

test('tabs, the body map, the calendar, the chart and switches answer keys', async ({
  account,
  openDevice
}) => {
  await pushAll(
    account,
    [90, 95].flatMap((weight, day) =>
      changesOf(
        aWorkout([{ weight, reps: 1 }], {
          startedAt: `${inDays(day - 2)}T10:00:00.000Z`
        })
      )
    )
  );

  const page: Page = await openDevice(account);
  const { keyboard } = page;

  await pressByKey(tab(page, 'Library'), 'Space');
  await pressByKey(button(page, 'Body map'));
  await pressByKey(radio(page, 'Front'), 'ArrowRight');
  await keyboard.press('Space');
  await pressByKey(button(page, 'Lats'));
  await expect(button(page, 'Remove filter: Lats')).toBeVisible();

  await pressByKey(tab(page, 'History'));
  await pressByKey(page.locator('[aria-current="date"]'));
  await expect(button(page, 'Whole month')).toBeVisible();

  await pressByKey(tab(page, 'History'), 'ArrowRight');
  await keyboard.press('Enter');
  await pressByKey(page.getByRole('slider'), 'ArrowLeft');
  await expect(page.getByRole('slider')).toHaveAttribute(
    'aria-valuetext',
    /^93.kg on /
  );

  const sharing = page.getByRole('switch', { name: /^Share workouts/ });

  await pressByKey(tab(page, 'Today'));
  await pressByKey(button(page, 'Settings'));
  await pressByKey(sharing, 'Space');
  await expect(sharing).toBeChecked();
  await keyboard.press('Enter');
  await expect(sharing).not.toBeChecked();
  await page.goBack();
  await expect(button(page, 'Settings')).toBeFocused();
});
