import { expect } from '@playwright/test';
import {
  button,
  checkbox,
  field,
  heading,
  radio,
  sheet,
  text
} from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import { createAccount, pushAll } from '@test/support/api-client';
import {
  assign,
  inDays,
  link,
  saveProgramme,
  saveTemplate
} from '@test/support/coaching';

function onServer(account, path, pick = item => item) {
  return expect.poll(async () =>
    (await account.get(path)).body.items.map(pick)
  );
}

function day(page, week, number) {
  return button(page, new RegExp(`^Week ${week}, day ${number}:`));
}

function week(page, number) {
  return page.getByRole('group', { name: `Week ${number}`, exact: true });
}

async function onWeek(page, number, action) {
  await button(page, `Actions for week ${number}`).click();
  await button(sheet(page), action).click();
}

async function plan(page, number, name) {
  await day(page, 1, number).click();
  await button(sheet(page), name).click();
}

test('a lifter builds twelve rising weeks with deloads and starts them', async ({
  account,
  openDevice
}) => {
  const split = [
    [1, 'Upper A'],
    [2, 'Lower A'],
    [4, 'Upper B'],
    [5, 'Lower B']
  ];

  for (const [, name] of split) {
    await saveTemplate(account, { name });
  }

  const page = await openDevice(account);

  await button(page, 'New programme').click();
  await field(page, 'Programme name').fill('Winter block');

  for (const [number, name] of split) {
    await plan(page, number, name);
  }

  await button(page, 'Repeat week 1').click();
  await radio(sheet(page), '4 weeks').click();
  await expect(text(page, 'Week 11: 120%')).toBeVisible();
  await button(sheet(page), 'Add 11 weeks').click();
  await expect(week(page, 4)).toHaveText(/4\sworkouts.+63%Deload/);
  await button(page, 'Start').click();
  await expect(heading(page, 'Start programme')).toBeVisible();
  await button(page, 'Start programme').click();

  await onServer(
    account,
    '/assignments',
    ({ workout }) => workout.items[0].targetWeight
  ).toEqual(
    [
      100, 102.5, 105, 62.5, 107.5, 110, 112.5, 67.5, 115, 117.5, 120, 72.5
    ].flatMap(kg => [kg, kg, kg, kg])
  );
  await onServer(account, '/programmes').toMatchObject([
    { name: 'Winter block', weeks: 12, deloadWeeks: [4, 8, 12] }
  ]);
  await expect(heading(page, 'Today')).toBeVisible();
});

test('bad input is refused, and the draft and its new template outlast a reload unsaved', async ({
  account,
  app
}) => {
  const name = field(app, 'Programme name');

  await button(app, 'New programme').click();

  for (const typed of ['', 'x'.repeat(61)]) {
    await name.fill(typed);
    await button(app, 'Save').click();
    await expect(text(app, 'A name needs 1 to 60 characters.')).toBeVisible();
  }

  await name.fill('Base');
  await button(app, 'Start').click();
  await expect(
    text(app, 'Add a workout to this programme first.')
  ).toBeVisible();

  await day(app, 1, 3).click();
  await field(sheet(app), 'Template name').fill('Legs');
  await button(sheet(app), 'Add exercise').click();
  await field(sheet(app), 'Search exercises').fill('Squat');
  await checkbox(sheet(app), 'Squat').first().click();
  await button(sheet(app), 'Add 1 exercise').click();
  await button(sheet(app), 'Done').click();

  await day(app, 1, 3).click();
  await field(app, 'Load').fill('95');
  await field(app, 'Load').fill('950');
  await expect(text(app, 'Load must be 10 to 300%.')).toBeVisible();
  await button(sheet(app), 'Close').click();
  await expect(day(app, 1, 3)).toHaveText(/Legs100%/);
  await day(app, 1, 3).click();
  await field(app, 'Load').fill('92,5');
  await button(sheet(app), 'Done').click();

  await button(app, 'Back').click();
  await button(sheet(app), 'Keep editing').click();
  await app.reload();
  await expect(name).toHaveValue('Base');
  await expect(day(app, 1, 3)).toHaveText(/Legs92\.5%/);
  await onServer(account, '/templates').toEqual([]);

  await button(app, 'Save').click();
  await onServer(account, '/templates').toMatchObject([
    { name: 'Legs', items: [{ exerciseId: 'squat' }] }
  ]);
  await onServer(account, '/programmes').toMatchObject([
    { name: 'Base', days: [{ day: 3, loadPercent: 92.5 }] }
  ]);

  await button(app, 'New programme').click();
  await expect(name).toHaveValue('');
  await name.fill('Second thoughts');
  await button(app, 'Back').click();
  await button(sheet(app), 'Discard').click();
  await button(app, 'New programme').click();
  await expect(name).toHaveValue('');
});

test('weeks are copied, lightened and removed offline, and a programme duplicated and deleted', async ({
  account,
  openDevice
}) => {
  await saveProgramme(account, await saveTemplate(account));

  const page = await openDevice(account);

  await button(page, 'See all programmes').click();
  await page.context().setOffline(true);
  await button(page, /^Strength block 2 weeks/).click();

  await day(page, 1, 4).click();
  await button(sheet(page), 'Move to another day').click();
  await radio(sheet(page), 'Day 6').click();
  await onWeek(page, 1, 'Mark as deload');
  await button(page, 'Add week').click();
  await onWeek(page, 1, 'Copy week');
  await radio(sheet(page), 'Week 3').click();
  await onWeek(page, 1, 'Unmark deload');
  await onWeek(page, 3, 'Remove week');
  await expect(week(page, 3)).toBeHidden();
  await button(page, 'Undo').click();
  await onWeek(page, 2, 'Remove week');

  await button(page, 'More actions').click();
  await button(sheet(page), 'Duplicate').click();
  await expect(field(page, 'Programme name')).toHaveValue(
    'Strength block copy'
  );
  await expect(day(page, 1, 6)).toHaveText(/Legs copy/);
  await button(page, 'Back').click();
  await button(page, /^Strength block 2 weeks/).click();
  await expect(day(page, 1, 4)).toHaveText(/Legs(?! copy)/);
  await button(page, 'More actions').click();
  await button(sheet(page), 'Delete').click();
  await expect(heading(page, 'Delete “Strength block”?')).toBeVisible();
  await button(sheet(page), 'Delete').click();
  await expect(heading(page, 'Programmes')).toBeVisible();

  await page.context().setOffline(false);
  await onServer(account, '/programmes').toMatchObject([
    {
      name: 'Strength block copy',
      deloadWeeks: [2],
      days: [
        { week: 1, day: 1, loadPercent: 100 },
        { week: 1, day: 6, loadPercent: 100 },
        { week: 2, day: 1, loadPercent: 60 },
        { week: 2, day: 6, loadPercent: 60 }
      ]
    }
  ]);
});

test('a template deleted meanwhile is replaced in all 52 weeks at once, on a desktop', async ({
  account,
  openDevice
}) => {
  const legs = await saveTemplate(account);
  const push = await saveTemplate(account, { name: 'Push' });

  await saveProgramme(account, legs, { weeks: 52 });

  const page = await openDevice(account, {
    viewport: { width: 1280, height: 800 }
  });

  await button(page, /^Strength block/).click();
  await expect(day(page, 2, 4)).toHaveText(/Legs/);
  await pushAll(account, [
    {
      resource: 'templates',
      id: legs,
      updatedAt: new Date().toISOString(),
      data: null
    }
  ]);
  await expect(day(page, 2, 4)).toHaveText(/Deleted template/);
  await expect(
    text(page, 'The template for 104 days was deleted.')
  ).toBeVisible();
  await button(page, 'Start').click();
  await expect(
    text(page, /^This programme uses a template that/)
  ).toBeVisible();

  await button(page, 'Replace').click();
  await button(sheet(page), 'Push').click();
  await button(page, 'Save').click();
  await onServer(account, '/programmes', ({ days }) =>
    days.map(({ templateId }) => templateId)
  ).toEqual([Array(104).fill(push)]);
});

test('a trainer’s edit is offered to assigned workouts, and Assign saves first', async ({
  server,
  account,
  openDevice
}) => {
  const trainer = await createAccount(server.url, { role: 'trainer' });
  const programmeId = await saveProgramme(trainer, await saveTemplate(trainer));

  await saveTemplate(trainer, { name: 'Push' });
  await link(trainer, account);
  await assign(trainer, account, { programmeId, startDate: inDays(2) });

  const page = await openDevice(trainer);

  await button(page, /^Strength block/).click();
  await day(page, 1, 1).click();
  await button(sheet(page), 'Change workout').click();
  await button(sheet(page), 'All 4 days').click();
  await button(sheet(page), 'Push').click();
  await day(page, 1, 1).click();
  await button(sheet(page), 'Edit template').click();
  await field(sheet(page), 'Template name').fill('Heavy push');
  await button(sheet(page), 'Done').click();
  await button(page, 'Save').click();
  await button(sheet(page), /^Update/).click();
  await onServer(
    account,
    '/assignments',
    ({ workout }) => workout.name
  ).toEqual(Array(4).fill('Heavy push'));

  await button(page, /^Strength block/).click();
  await field(page, 'Programme name').fill('Spring block');
  await button(page, 'Assign').click();
  await expect(heading(page, 'Assign')).toBeVisible();
  await onServer(trainer, '/programmes').toMatchObject([
    { name: 'Spring block' }
  ]);
});
