import { expect, type Page } from '@playwright/test';
import {
  button,
  checkbox,
  dialog,
  field,
  heading,
  radio,
  tab,
  text
} from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import { pushAll } from '@test/support/api-client';
import { aWorkout, changeOf, changesOf } from '@test/support/records';

const GARAGE_PRESS = {
  id: 'garage-press',
  name: 'Garage Press',
  primaryMuscle: 'shoulders',
  equipment: 'barbell'
};

async function openExercise(page: Page, name: string) {
  await tab(page, 'Library').click();
  await field(page, 'Search exercises').fill(name);
  await button(page, name).click();
  await expect(heading(page, name)).toBeVisible();
}

async function chooseAction(page: Page, action: string) {
  await button(page, 'More actions').click();
  await button(page, action).click();
}

async function openGaragePress(openDevice, account) {
  await pushAll(account, [
    changeOf('exercises', GARAGE_PRESS),
    ...changesOf(
      aWorkout([{ exerciseId: GARAGE_PRESS.id, weight: 40 }], {
        name: 'Home day'
      })
    )
  ]);

  const page: Page = await openDevice(account);

  await openExercise(page, GARAGE_PRESS.name);
  await expect(button(page, /^Home day/)).toBeVisible();

  return page;
}

test('Exercise Detail shows the steps, the bests and the last five sessions', async ({
  openDevice,
  account
}) => {
  const workouts = [110, 90, 92.5, 95, 97.5, 100].map((weight, day) =>
    aWorkout(
      [{ weight }, { exerciseId: 'assisted-pull-up', weight: 30 - day }],
      {
        name: `Day ${day + 1}`,
        startedAt: `2026-03-0${day + 1}T17:00:00.000Z`
      }
    )
  );

  await pushAll(
    account,
    workouts.flatMap(each => changesOf(each))
  );

  const page = await openDevice(account);

  await openExercise(page, 'Squat');
  await expect(text(page, 'Quads')).toBeVisible();
  await expect(page.getByRole('listitem').nth(2)).toHaveText(/^3\w+ /);
  await expect(button(page, /^Day \d/)).toHaveText([
    /^Day 6.*100 kg × 5/,
    /^Day 5/,
    /^Day 4/,
    /^Day 3/,
    /^Day 2/
  ]);
  await button(page, /^Estimated 1RM 110 kg × 5.*128\.3 kg/).click();
  await expect(heading(page, 'Day 1')).toBeVisible();

  await page.goto('/app/exercises/assisted-pull-up');
  await expect(button(page, /^Least help.* 25 kg$/)).toBeVisible();

  await page.goto('/app/exercises/constructor');
  await button(page, 'Open the library').click();
  await expect(heading(page, 'Library')).toBeVisible();
});

test('a rename shows everywhere, and a change of tracking asks first', async ({
  openDevice,
  account
}) => {
  const page = await openGaragePress(openDevice, account);

  await chooseAction(page, 'Edit');
  await field(page, 'Name').fill('Shed Press');
  await button(page, /^What you log/).click();
  await radio(page, 'Time').click();
  await button(page, 'Save').click();
  await button(dialog(page, 'Change what you log?'), 'Cancel').click();
  await button(page, /^What you log/).click();
  await radio(page, 'Weight and reps').click();
  await button(page, 'Save').click();

  await expect(heading(page, 'Shed Press')).toBeVisible();
  await button(page, /^Home day.*40 kg × 5/).click();
  await expect(heading(page, 'Home day')).toBeVisible();
  await expect(text(page, 'Shed Press').first()).toBeVisible();
  await expect(text(page, 'Garage Press')).toBeHidden();
});

test('deleting a used exercise archives it, and it can be restored', async ({
  openDevice,
  account
}) => {
  const page = await openGaragePress(openDevice, account);
  const archived = async () =>
    (await account.get('/exercises/garage-press')).body.archived;

  await chooseAction(page, 'Delete');
  await button(page, 'Archive').click();
  await expect(heading(page, 'Library')).toBeVisible();
  await expect(button(page, 'Garage Press')).not.toBeInViewport();
  await expect.poll(archived).toBe(true);

  await checkbox(page, 'Custom').click();
  await expect(heading(page, 'Archived')).toBeVisible();
  await button(page, 'Garage Press').click();
  await expect(button(page, /^Home day/)).toBeVisible();
  await button(page, 'Restore').click();
  await expect.poll(archived).toBe(false);
});
