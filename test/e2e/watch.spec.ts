import { expect } from '@playwright/test';
import { button, checkbox, heading, text } from '@test/e2e/support/controls';
import { devTools } from '@test/e2e/support/dev-panel';
import { test } from '@test/e2e/support/fixtures';
import { addExercise, finishWorkout, logSet } from '@test/e2e/support/workout';

test('sets ticked on the watch are logged, from out of range and after Finish too', async ({
  devApp: page,
  account
}) => {
  const panel = await devTools(page, 'Watch');
  const watch = panel.getByRole('group', { name: 'Watch screen' });
  const range = panel.getByRole('switch', { name: 'In range' });

  await expect(heading(watch, 'No workout')).toBeVisible();
  await button(page, 'Settings').click();
  await button(page, /^Devices/).click();
  await expect(text(page, 'Watch connected')).toBeVisible();
  await button(page, 'Scan for monitors').click();
  await button(page, /^Connect to Chest strap/).click();
  await button(page, 'Back').click();
  await expect(heading(page, 'Settings')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Start empty workout').click();
  await expect(
    watch.getByRole('img', { name: /^Heart rate \d+$/ })
  ).toBeVisible();
  await addExercise(page, 'Squat');
  await expect(text(watch, 'Fill in this set on your phone')).toBeVisible();
  await logSet(page, 'Squat', 1, 100, 5);

  for (const count of [2, 3, 4]) {
    await button(page, 'Add set').click();
    await expect(text(watch, `Set 2 of ${count}`)).toBeVisible();
  }

  await button(page, /^Skip/).click();
  await expect(watch.getByRole('timer')).toBeHidden();
  await expect(text(watch, /100\skg\s×\s5/)).toBeVisible();
  await button(watch, 'Done').click();
  await expect(checkbox(page, 'Squat set 2 done')).toBeChecked();
  await expect(button(page, /^Skip/)).toBeVisible();
  await expect(watch.getByRole('timer')).toBeVisible();

  await range.click();
  await button(watch, 'Done').click();
  await expect(text(watch, 'Set 4 of 4')).toBeVisible();
  await button(watch, 'Done').click();
  await expect(text(watch, '2 to send')).toBeVisible();
  await expect(checkbox(page, 'Squat set 3 done')).not.toBeChecked();

  await finishWorkout(page);
  await range.click();
  await expect(heading(watch, 'No workout')).toBeVisible();
  await expect(text(watch, '2 to send')).toBeHidden();
  await expect(text(page, /^2,000\skg$/).first()).toBeVisible();
  await expect
    .poll(async () =>
      (await account.get('/sets')).body.items.map(set => set.completed)
    )
    .toEqual([true, true, true, true]);
});
