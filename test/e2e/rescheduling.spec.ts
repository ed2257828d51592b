import { expect } from '@playwright/test';
import {
  button,
  checkbox,
  field,
  radio,
  sheet,
  text
} from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import {
  aCoach,
  changeRow,
  dueCard,
  onServer,
  openClient,
  pickDay,
  scheduleRow
} from '@test/e2e/support/scheduling';
import { finishWorkout } from '@test/e2e/support/workout';
import {
  assign,
  inDays,
  saveProgramme,
  saveTemplate
} from '@test/support/coaching';

const MAYA = { displayName: 'Maya' };

function expectDueIn(account, days: number[]) {
  return expect.poll(() => onServer(account)).toEqual(days.map(inDays));
}

test('a trainer moves, shifts and cancels a client’s workouts', async ({
  server,
  openDevice
}) => {
  const [trainer, maya] = await aCoach(server.url, MAYA);
  const programmeId = await saveProgramme(trainer, await saveTemplate(trainer));

  await assign(trainer, maya, { programmeId, startDate: inDays(0) });

  const coach = await openDevice(trainer);
  const phone = await openDevice(maya);

  await expect(dueCard(phone)).toBeVisible();
  await openClient(coach, 'Maya');
  await changeRow(coach, 'Legs', 0, 'Move to another day');
  await pickDay(coach, 1);
  await expect(scheduleRow(phone, 'Legs', 1)).toBeVisible();
  await expect(dueCard(phone)).toBeHidden();

  await changeRow(coach, 'Legs', 3, 'Shift the programme');
  await pickDay(coach, 5, 3);
  await expectDueIn(maya, [1, 5, 9, 12]);

  await changeRow(coach, 'Legs', 1, 'Cancel this workout');
  await button(coach, 'Cancel workout').click();
  await expect(scheduleRow(phone, 'Legs', 1)).toBeHidden();
  await expect(scheduleRow(coach, 'Legs', 1)).toBeHidden();

  await changeRow(coach, 'Legs', 9, 'Stop the programme here');
  await button(coach, 'Stop programme').click();
  await expectDueIn(maya, [5]);
});

test('a workout cancelled while the client is doing it keeps its sets', async ({
  server,
  openDevice
}) => {
  const [trainer, maya] = await aCoach(server.url, MAYA);
  const [{ id }] = await assign(trainer, maya, {
    templateId: await saveTemplate(trainer),
    dueDate: inDays(0)
  });
  const phone = await openDevice(maya);

  await button(dueCard(phone), 'Start').click();
  await checkbox(phone, 'Squat set 1 done').click();
  await button(phone, 'Minimise workout').click();
  await expect(dueCard(phone, 'In progress')).toBeVisible();
  await trainer.delete(`/assignments/${id}`);
  await expect(dueCard(phone, 'In progress')).toBeHidden();
  await button(phone, /^Return to /).click();
  await finishWorkout(phone);
  await expect
    .poll(async () => (await maya.get('/sets')).body.items)
    .toMatchObject([{ weight: 100, reps: 5, completed: true }]);
});

test('a lifter starts, shifts and stops their own programme', async ({
  account,
  openDevice
}) => {
  await saveProgramme(account, await saveTemplate(account));

  const phone = await openDevice(account);

  await button(phone, /^Legs/).click();
  await button(phone, 'More actions').click();
  await button(phone, 'Plan workout').click();
  await radio(phone, 'Programme').click();
  await expect(button(phone, /^Clients/)).toBeHidden();

  await phone.context().setOffline(true);
  await button(phone, 'Start programme').click();
  await expect(text(phone, /^Can’t reach the server/)).toBeVisible();
  await phone.context().setOffline(false);
  await button(phone, 'Start programme').click();
  await expect(dueCard(phone)).toContainText('Your programme');

  await button(phone, 'See all scheduled workouts').click();
  await changeRow(phone, 'Legs', 0, 'Shift the programme');
  await pickDay(phone, 2);
  await expectDueIn(account, [2, 5, 9, 12]);
  await changeRow(phone, 'Legs', 2, 'Stop the programme here');
  await button(phone, 'Stop programme').click();
  await expect(text(phone, 'Nothing is scheduled.')).toBeVisible();
});

test('a saved edit is offered to assigned workouts, and waits on Today if it was saved offline', async ({
  server,
  openDevice
}) => {
  const [trainer, maya] = await aCoach(server.url, MAYA);

  await assign(trainer, maya, {
    templateId: await saveTemplate(trainer),
    dueDate: inDays(0)
  });

  const coach = await openDevice(trainer);
  const phone = await openDevice(maya);
  const notice = coach.getByRole('group', {
    name: 'Update scheduled workouts?'
  });

  async function rename(name: string) {
    await button(coach, /^Legs/).click();
    await field(coach, 'Template name').fill(name);
    await button(coach, 'Save').click();
  }

  await rename('Legs A');
  await expect(sheet(coach)).toContainText('1 workout to update');
  await button(coach, 'Leave them').click();
  await rename('Legs B');
  await expect(sheet(coach)).toContainText('“Legs B” has changed');
  await expect(text(phone, 'Legs')).toBeVisible();
  await button(coach, 'Update').click();
  await expect(dueCard(phone)).toContainText('Legs B');

  await coach.context().setOffline(true);
  await rename('Legs C');
  await expect(button(coach, 'Start Legs C')).toBeVisible();
  await button(coach, 'Settings').click();
  await expect(text(coach, '1 change not synced yet')).toBeVisible();
  await button(coach, 'Back').click();
  await coach.context().setOffline(false);
  await button(notice, 'Update').click();
  await expect(dueCard(phone)).toContainText('Legs C');
  await expect(notice).toBeHidden();
});

test('workouts overdue for more than 30 days are found under Past, by both sides', async ({
  server,
  openDevice
}) => {
  const [trainer, maya] = await aCoach(server.url, MAYA);
  const templateId = await saveTemplate(trainer);

  for (const days of [-40, -200]) {
    await assign(trainer, maya, { templateId, dueDate: inDays(days) });
  }

  const phone = await openDevice(maya);

  await expect(text(phone, 'Nothing is coming up.')).toBeVisible();
  await button(phone, 'See all scheduled workouts').click();
  await radio(phone, 'Past').click();
  await scheduleRow(phone, 'Legs', -40).click();
  await expect(button(phone, 'Start now')).toBeVisible();

  const coach = await openDevice(trainer);
  const held = [];

  await openClient(coach, 'Maya');
  await radio(coach, 'Past').click();
  await expect(scheduleRow(coach, 'Legs', -40)).toBeVisible();
  await coach.route('**/assignments?*', route => void held.push(route));
  await button(coach, 'Show earlier').click();

  // What was listed stays while the rest is on its way.
  await expect.poll(() => held.length).toBeGreaterThan(0);
  await expect(button(coach, 'Show earlier')).toBeHidden();
  await expect(scheduleRow(coach, 'Legs', -40)).toBeVisible();
  await Promise.all(held.map(route => route.continue()));
  await expect(scheduleRow(coach, 'Legs', -200)).toBeVisible();
});
