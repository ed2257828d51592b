import { expect } from '@playwright/test';
import {
  button,
  checkbox,
  field,
  sheet,
  text
} from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import { aCoach, dueCard } from '@test/e2e/support/scheduling';
import { finishWorkout } from '@test/e2e/support/workout';
import { saveTemplate } from '@test/support/coaching';

test('a new client’s first workout is written while assigning, gets its weight live, and ends with a comment', async ({
  server,
  openDevice
}) => {
  const [trainer, maya] = await aCoach(server.url, { displayName: 'Maya' });

  await maya.patch('/users/me', { allowLive: true });
  await saveTemplate(trainer);

  const coach = await openDevice(trainer);
  const phone = await openDevice(maya);

  await button(coach, 'Inbox, 1 unread').click();
  await button(coach, /^Maya is now your client/).click();
  await button(coach, 'Assign').click();
  await button(coach, 'New template').click();
  await field(coach, 'Template name').fill('Day one');
  await button(coach, 'Add exercise').click();
  await checkbox(sheet(coach), 'Squat').click();
  await button(coach, 'Add 1 exercise').click();
  await button(coach, 'Save').click();
  await expect(button(coach, 'Workout: Day one')).toBeVisible();
  await button(coach, 'Assign to Maya').click();

  await button(dueCard(phone), 'Start').click();
  await checkbox(phone, 'Squat set 1 done').click();
  await expect(text(phone, 'Enter the weight, or 0 for none.')).toBeVisible();
  await field(phone, 'Squat set 1 weight').fill('0');
  await checkbox(phone, 'Squat set 1 done').click();
  await expect(checkbox(phone, 'Squat set 1 done')).toBeChecked();

  await button(coach, 'Watch Maya live').click();
  await expect(text(coach, /set 2 of 3$/)).toBeVisible();
  await button(coach, /Type another weight$/).click();
  await field(sheet(coach), 'Weight').fill('42,5');
  await button(sheet(coach), 'Done').click();
  await button(coach, 'Suggest').click();
  await button(phone, 'Accept').click();
  await expect(field(phone, 'Squat set 2 weight')).toHaveValue('42.5');
  await field(phone, 'Squat set 2 weight').fill('40');
  await expect(text(coach, 'Changed since').first()).toBeVisible();

  await finishWorkout(phone);
  await field(phone, 'Comment').fill('Felt good');
  await button(phone, 'Send comment').click();
  await button(coach, 'Review workout').click();
  await expect(text(coach, 'Felt good')).toBeVisible();
  await button(phone, 'Done').click();
  await expect(button(phone, 'Inbox')).toBeVisible();
});
