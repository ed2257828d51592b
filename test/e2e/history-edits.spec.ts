import { expect } from '@playwright/test';
import {
  button,
  checkbox,
  field,
  heading,
  sheet,
  tab,
  text
} from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import { day, onServer, seed } from '@test/e2e/support/history';
import { addExercise } from '@test/e2e/support/workout';
import { pushAll } from '@test/support/api-client';
import { aWorkout, changeOf } from '@test/support/records';

test('an edit outlives a reload, keeps another device’s changes and leaves the active workout alone', async ({
  account,
  openDevice
}) => {
  const past = aWorkout(
    [{ id: 'mine' }, { id: 'theirs' }, { id: 'hidden', completed: false }],
    { id: 'past' }
  );
  const active = aWorkout([{ id: 'live', weight: 60 }], {
    id: 'active',
    state: 'active',
    startedAt: new Date().toISOString()
  });

  await seed(account, past, active);

  const before = await onServer(account);
  const page = await openDevice(account);

  await page.goto('/app/sessions/past');
  await expect(text(page, 'Sets 1–2')).toBeVisible();
  await button(page, 'Edit').click();
  await field(page, 'Name').fill('Heavy day');
  await field(page, 'Squat set 1 weight').fill('110');
  await button(page, 'Back').click();
  await button(sheet(page), 'Keep editing').click();

  await pushAll(account, [
    changeOf('sets', { ...past.sets[1], reps: 7 }),
    changeOf('sets', { ...past.sets[1], id: 'late', order: 9, reps: 3 })
  ]);
  await page.goto('/app/sessions/past');
  await expect(text(page, '100 kg × 3')).toBeVisible();
  await button(page, /^Unsaved changes/).click();
  await expect(field(page, 'Squat set 1 weight')).toHaveValue('110');
  await button(page, 'Save').click();

  await expect(heading(page, 'Heavy day')).toBeVisible();
  await expect(button(page, /^Unsaved changes/)).toBeHidden();
  await expect
    .poll(() => onServer(account))
    .toMatchObject({
      mine: { weight: 110 },
      theirs: { weight: 100, reps: 7 },
      late: { reps: 3 },
      hidden: before.hidden,
      live: before.live,
      active: before.active
    });
});

test('a workout moves to another day and over midnight; discarded edits leave nothing', async ({
  account,
  openDevice
}) => {
  await seed(account, aWorkout([{}, {}], { id: 'past' }));

  const page = await openDevice(account);

  await page.goto('/app/sessions/past');
  await button(page, 'Edit').click();
  await field(page, 'Squat set 1 reps').fill('9');
  await button(page, 'Back').click();
  await button(sheet(page), 'Discard').click();
  await button(page, 'Edit').click();
  await expect(field(page, 'Squat set 1 reps')).toHaveValue('5');

  await button(page, /^Date:/).click();
  await day(page, '9 March 2026').click();
  await field(page, 'Start').fill('2330');
  await field(page, 'End').fill('045');
  await button(page, 'Save').click();
  await expect(text(page, 'The end cannot be before the start.')).toBeVisible();
  await page.getByRole('switch', { name: 'Ends the next day' }).click();
  await expect(text(page, 'Duration: 1 h 15 min')).toBeVisible();
  await checkbox(page, 'Squat set 2 done').click();
  await button(page, 'Save').click();
  await expect(heading(page, 'Leave out 1 unticked set?')).toBeVisible();
  await button(sheet(page), 'Leave out').click();

  await expect(text(page, 'Set 1')).toBeVisible();
  await expect
    .poll(() => onServer(account))
    .toMatchObject({
      past: {
        localDate: '2026-03-09',
        startedAt: '2026-03-09T23:30:00.000Z',
        endedAt: '2026-03-10T00:45:00.000Z'
      }
    });
});

test('a forgotten workout is logged on a past day, but not empty or in the future', async ({
  app,
  account
}) => {
  await app.goto('/app/past-workout/2999-01-01');
  await expect(text(app, 'The date cannot be in the future.')).toBeVisible();
  await button(app, 'Back').click();

  await tab(app, 'History').click();
  await button(app, 'Previous month').click();
  await day(app, '12 ').click();
  await button(app, 'Log a past workout').click();
  await field(app, 'Name').fill('Forgotten');
  await button(app, 'Save').click();
  await expect(
    text(app, 'A workout needs at least one ticked set.')
  ).toBeVisible();

  await addExercise(app, 'Squat');
  await button(app, 'Save').click();
  await expect(text(app, /^Enter the weight/)).toBeVisible();
  await field(app, 'Squat set 1 weight').fill('80');
  await button(app, 'Add set').click();
  await expect(checkbox(app, 'Squat set 2 done')).not.toBeChecked();
  await field(app, 'Squat set 1 reps').fill('8');
  await checkbox(app, 'Squat set 2 done').click();
  await button(app, 'Add set').click();
  await expect(checkbox(app, 'Squat set 3 done')).toBeChecked();
  await app.reload();
  await button(app, 'Save').click();

  await expect(heading(app, 'Forgotten')).toBeVisible();
  await expect(text(app, 'Sets 1–3')).toBeVisible();
  await expect(text(app, '1,920 kg')).toBeVisible();
  await expect
    .poll(async () => (await account.get('/sessions')).body.items)
    .toMatchObject([
      {
        name: 'Forgotten',
        state: 'finished',
        localDate: expect.stringMatching(/-12$/)
      }
    ]);
});

test('a moved workout takes its hints from its new date, and a swap corrects its sets without adding any', async ({
  account,
  openDevice
}) => {
  const deadlifts = (weight: number, startedAt: string) =>
    aWorkout([{ exerciseId: 'deadlift', weight }], { startedAt });

  await seed(
    account,
    deadlifts(140, '2026-03-02T17:00:00Z'),
    deadlifts(160, '2026-03-16T17:00:00Z'),
    aWorkout([{}, {}], { id: 'past', startedAt: '2026-03-23T17:00:00Z' })
  );

  const page = await openDevice(account);

  await page.goto('/app/sessions/past');
  await button(page, 'Edit').click();
  await button(page, 'Squat options').click();
  await button(sheet(page), /^Swap/).click();
  await field(page, 'Search exercises').fill('Deadlift');
  await button(sheet(page), 'Deadlift').click();
  await expect(text(page, 'last: 160 kg × 5')).toBeVisible();
  await button(page, /^Date:/).click();
  await day(page, '9 March 2026').click();
  await expect(text(page, 'last: 140 kg × 5')).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, '1,000 kg')).toBeVisible();

  await button(page, 'More actions').click();
  await button(sheet(page), 'Save as a template').click();
  await field(page, 'Template name').fill('Pulls');
  await button(sheet(page), 'Save').click();
  await expect
    .poll(async () => (await account.get('/templates')).body.items)
    .toMatchObject([
      {
        name: 'Pulls',
        items: [{ exerciseId: 'deadlift', targetSets: 2, targetWeight: 100 }]
      }
    ]);
});

test('the editor opens once its workout has reached the device', async ({
  account,
  app
}) => {
  await app.goto('/app/sessions/late/edit');
  await expect(text(app, /hasn’t reached this device yet/)).toBeVisible();
  await seed(account, aWorkout([{}], { id: 'late' }));
  await expect(field(app, 'Squat set 1 weight')).toHaveValue('100');
});
