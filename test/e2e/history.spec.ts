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
import { addExercise } from '@test/e2e/support/workout';
import { pushAll } from '@test/support/api-client';
import { aWorkout, changeOf, changesOf } from '@test/support/records';

function day(page: Page, date: string) {
  return button(page, new RegExp(`^\\w+day,? ${date}`));
}

async function goToMonth(page: Page, month: string) {
  await tab(page, 'History').click();
  await button(page, /go to another month$/).click();
  await radio(sheet(page), month.slice(-4)).click();
  await button(sheet(page), new RegExp(`^${month}`)).click();
  await expect(button(page, `${month}, go to another month`)).toBeVisible();
}

async function seed(account, ...workouts) {
  await pushAll(
    account,
    workouts.flatMap(workout => changesOf(workout))
  );
}

/** Every record on the server, by id; null for a deleted one. */
async function onServer(account) {
  const { changes } = (await account.get('/sync/pull')).body;

  return Object.fromEntries(changes.map(({ id, data }) => [id, data]));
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
