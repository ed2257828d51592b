import { expect } from '@playwright/test';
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
import {
  aCoach,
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
  logWorkout,
  saveProgramme,
  saveTemplate
} from '@test/support/coaching';

const MAYA = { displayName: 'Maya' };

function statuses(account) {
  return onServer(account, ({ status }) => status);
}

test('acceptance 6: a workout assigned for tomorrow is due the next day, and done once finished', async ({
  server,
  openDevice
}) => {
  const [trainer, maya] = await aCoach(server.url, MAYA);

  await saveTemplate(trainer);
  await saveTemplate(trainer, { name: 'Push' });

  const coach = await openDevice(trainer);
  const phone = await openDevice(maya);

  await openClient(coach, 'Maya');
  await button(coach, 'Assign').click();
  await button(coach, 'Workout: Choose a template').click();
  await radio(coach, 'Legs').click();
  await button(coach, /^Date: /).click();
  await pickDay(coach, 1);
  await button(coach, 'Assign to Maya').click();
  await expect(scheduleRow(coach, 'Legs', 1)).toContainText('Tomorrow');
  await expect(scheduleRow(phone, 'Legs', 1)).toContainText('Tomorrow');
  await expect(dueCard(phone)).toBeHidden();
  await expect(text(phone, /^No workouts yet/)).toBeHidden();

  await phone.clock.setSystemTime(Date.now() + 86_400_000);
  await expect(dueCard(phone)).toContainText('From your trainer');
  await button(dueCard(phone), 'Start').click();
  await checkbox(phone, 'Squat set 1 done').click();
  await finishWorkout(phone);
  await button(phone, 'Done').click();
  await expect(scheduleRow(phone, 'Legs', 1)).toContainText('Done');

  await expect(scheduleRow(coach, 'Legs', 1)).toContainText('Done');
  expect(await statuses(maya)).toEqual(['done']);
  await scheduleRow(coach, 'Legs', 1).click();
  await expect(heading(coach, 'Legs')).toBeVisible();
});

test('acceptance 7: the nightly check marks yesterday’s workout missed; assigning it warns first', async ({
  server,
  openDevice
}) => {
  const [trainer, maya] = await aCoach(server.url, MAYA);

  await saveTemplate(trainer);

  const coach = await openDevice(trainer);
  const phone = await openDevice(maya);

  await openClient(coach, 'Maya');
  await button(coach, 'Assign').click();
  await button(coach, /^Date: /).click();
  await pickDay(coach, -1);
  await button(coach, 'Assign to Maya').click();
  await expect(heading(coach, 'Start in the past?')).toBeVisible();
  await button(coach, 'Go back').click();
  await expect(sheet(coach)).toBeHidden();
  expect(await statuses(maya)).toEqual([]);

  await button(coach, 'Assign to Maya').click();
  await button(coach, 'Keep this date').click();
  await expect(scheduleRow(phone, 'Legs', -1)).toContainText('Overdue');

  await server.runNightly();
  expect(await statuses(maya)).toEqual(['missed']);
  await expect(scheduleRow(phone, 'Legs', -1)).toContainText('Missed');
  await expect(scheduleRow(coach, 'Legs', -1)).toContainText('Missed');

  await scheduleRow(phone, 'Legs', -1).click();
  await button(phone, 'Log as already done').click();
  await expect(checkbox(phone, 'Squat set 3 done')).toBeChecked();
  await button(phone, 'Save').click();
  await expect(scheduleRow(coach, 'Legs', -1)).toContainText('Done');
});

test('an upcoming workout is previewed, resumed and done offline', async ({
  server,
  openDevice
}) => {
  const [trainer, maya] = await aCoach(server.url, MAYA);
  const templateId = await saveTemplate(trainer, {
    items: [{ note: 'Pause at the bottom' }]
  });

  await assign(trainer, maya, { templateId, dueDate: inDays(20) });

  const phone = await openDevice(maya);

  await expect(scheduleRow(phone, 'Legs', 20)).toBeVisible();
  await phone.context().setOffline(true);
  await scheduleRow(phone, 'Legs', 20).click();
  await expect(sheet(phone)).toContainText('Pause at the bottom');
  await expect(button(phone, 'Move or cancel')).toBeHidden();
  await button(phone, 'Start now').click();
  await checkbox(phone, 'Squat set 1 done').click();
  await button(phone, 'Minimise workout').click();
  await button(dueCard(phone, 'In progress'), 'Resume').click();
  await expect(checkbox(phone, 'Squat set 1 done')).toBeChecked();
  await finishWorkout(phone);
  await button(phone, 'Done').click();
  await expect(scheduleRow(phone, 'Legs', 20)).toContainText('Done');
  expect(await statuses(maya)).toEqual(['pending']);

  await phone.context().setOffline(false);
  await expect.poll(() => statuses(maya)).toEqual(['done']);
});

test('a programme goes to many clients, and a percentage gives each their own weight', async ({
  server,
  openDevice
}) => {
  const [trainer, maya, marco, tom] = await aCoach(
    server.url,
    MAYA,
    { displayName: 'Marco', units: 'lb' },
    { displayName: 'Tom' }
  );
  const items = [{ targetWeight: null, targetPercent: 80 }];

  await saveProgramme(trainer, await saveTemplate(trainer, { items }));
  await logWorkout(maya, [{ weight: 100, reps: 6 }]);
  await logWorkout(marco, [{ weight: 150, reps: 6 }]);

  const coach = await openDevice(trainer);

  await tab(coach, 'Clients').click();
  await button(coach, 'Assign to many').click();
  await radio(coach, 'Programme').click();
  await expect(text(coach, /^4 workouts · /)).toBeVisible();
  await button(coach, 'Assign').click();
  await expect(text(coach, 'Choose at least one client.')).toBeVisible();
  await button(coach, 'Clients: Choose clients').click();
  await field(sheet(coach), 'Search clients').fill('ma');
  await button(coach, 'Select all').click();
  await button(coach, 'Done').click();
  await button(coach, 'Assign to 2 clients').click();
  await expect(
    text(coach, '“Strength block” assigned to 2 clients')
  ).toBeVisible();
  expect(await onServer(marco)).toEqual([0, 3, 7, 10].map(inDays));
  expect(await onServer(tom)).toEqual([]);

  for (const [client, weight, unit] of [
    [maya, '95', 'kg'],
    [marco, '315', 'lb']
  ]) {
    const phone = await openDevice(client);

    await expect(dueCard(phone)).toContainText(
      'Strength block · week 1 of 2 · 1 exercise'
    );
    await expect(dueCard(phone)).toContainText(`3 × 5 · ${weight} ${unit}`);
    await button(dueCard(phone), 'Start').click();
    await expect(field(phone, 'Squat set 1 weight')).toHaveValue(weight);
  }
});

test('an edit that can’t be sent stops the assigning, and the form stays for another try', async ({
  server,
  openDevice
}) => {
  const [trainer, maya] = await aCoach(server.url, MAYA);

  await saveTemplate(trainer);

  const coach = await openDevice(trainer);

  await coach.route('**/sync/push', route => route.abort());
  await button(coach, /^Legs/).click();
  await field(coach, 'Template name').fill('Heavy legs');
  await button(coach, 'More actions').click();
  await button(coach, 'Assign').click();
  await button(coach, 'Clients: Choose clients').click();
  await checkbox(coach, 'Maya').click();
  await button(coach, 'Done').click();
  await button(coach, 'Assign to Maya').click();
  await expect(
    text(coach, /^Your latest changes haven’t reached/)
  ).toBeVisible();
  expect(await onServer(maya)).toEqual([]);

  await coach.unroute('**/sync/push');
  await button(coach, 'Assign to Maya').click();
  await expect
    .poll(() => onServer(maya, ({ workout }) => workout.name))
    .toEqual(['Heavy legs']);
});
