import { newBlock } from '@ironcue/domain/training/workout';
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
import { test as base } from '@test/e2e/support/fixtures';
import { addExercise, logSet } from '@test/e2e/support/workout';
import { pushAll } from '@test/support/api-client';
import { aWorkout, changeOf, changesOf } from '@test/support/records';

const test = base.extend({
  /** Opens a workout of unticked `sets`, after an earlier one of `lastTime`. */
  resume: async ({ account, openDevice }, provide) =>
    provide(async (sets, { lastTime, ...session } = {}) => {
      const workout = aWorkout(
        sets.map(set => ({ completed: false, ...set })),
        {
          state: 'active',
          startedAt: new Date(Date.now() - 60_000).toISOString(),
          ...session
        }
      );

      await pushAll(account, [
        ...(lastTime ? changesOf(aWorkout(lastTime)) : []),
        ...changesOf(workout)
      ]);

      const page = await openDevice(account);

      await button(page, /^Return to /).click();
      await expect(button(page, 'Add set').first()).toBeVisible();

      return { page, workout };
    })
});

function onServer(account, { id }) {
  return expect.poll(async () => (await account.get(`/sets/${id}`)).body);
}

async function choose(page, subject, action) {
  await button(page, `${subject} options`).click();
  await button(sheet(page), action).click();
}

async function tick(page, row) {
  await checkbox(page, `${row} done`).click();
  await expect(checkbox(page, `${row} done`)).toBeChecked();
}

async function typeOver(input, keys) {
  await input.selectText();
  await input.pressSequentially(keys, { delay: 20 });
}

function cardNames(page) {
  return page.getByRole('group').getByRole('heading');
}

test('acceptance 3: an exercise added mid-session takes a set, which shows as done', async ({
  app
}) => {
  await button(app, 'Start empty workout').click();
  await addExercise(app, 'Squat');

  await checkbox(app, 'Squat set 1 done').click();
  await expect(text(app, /^Enter the weight/)).toBeVisible();
  await expect(field(app, 'Squat set 1 weight')).toBeFocused();

  await logSet(app, 'Squat', 1, 100, 5);
  await logSet(app, 'Squat', 2, 140, 0);
  await app.reload();

  await expect(checkbox(app, 'Squat set 1 done')).toBeChecked();
  await expect(field(app, 'Squat set 1 weight')).toHaveValue('100');
  await expect(field(app, 'Squat set 1 reps')).toHaveValue('5');
  await expect(field(app, 'Squat set 2 reps')).toHaveValue('0');
  await expect(text(app, 'New best')).toBeHidden();
});

test('acceptance 4: the first row shows last time, and repeats it in one tap', async ({
  account,
  openDevice
}) => {
  await pushAll(account, changesOf(aWorkout([{ weight: 100, reps: 5 }])));

  const page = await openDevice(account);

  await button(page, 'Start empty workout').click();
  await addExercise(page, 'Squat');
  await expect(text(page, 'last: 100 kg × 5')).toBeVisible();

  await tick(page, 'Squat set 1');
  await expect(field(page, 'Squat set 1 weight')).toHaveValue('100');

  await addExercise(page, 'Squat');
  await expect(cardNames(page)).toHaveText(['Squat', 'Squat']);
  await expect(text(page, 'last: 100 kg × 5')).toHaveCount(1);
});

test('last time is what was done, not what was planned or left unticked', async ({
  account,
  resume
}) => {
  const plan = { targetSets: 2, targetReps: 5, targetWeight: 100 };
  const done = aWorkout([{ weight: 90, reps: 4 }, { completed: false }], {
    blocks: [{ id: 'block-squat', exerciseId: 'squat', plan }]
  });

  await pushAll(account, changesOf(done));

  const { page } = await resume([{}, {}]);

  await expect(text(page, /^last: /)).toHaveText(['last: 90 kg × 4']);
});

test('225 lb, 233 lb and 1.25 kg read back as typed through unit switches and on another device', async ({
  account,
  resume,
  openDevice
}) => {
  const { page, workout } = await resume([{}, {}, {}]);
  const weight = (number, on = page) => field(on, `Squat set ${number} weight`);

  async function switchTo(units) {
    await account.patch('/users/me', { units });
    await page.reload();
    await expect(text(page, units)).toBeVisible();
  }

  await weight(3).fill('1.25');
  await onServer(account, workout.sets[2]).toMatchObject({ weight: 1.25 });
  await switchTo('lb');
  await weight(1).fill('225');
  await weight(2).fill('233');
  await weight(3).focus();
  await tick(page, 'Squat set 3');
  await switchTo('kg');
  await expect(weight(3)).toHaveValue('1.25');

  for (const number of [1, 2]) {
    await weight(number).focus();
    await tick(page, `Squat set ${number}`);
  }

  await onServer(account, workout.sets[1]).toMatchObject({ completed: true });
  await switchTo('lb');

  const second = await openDevice(account);

  await button(second, /^Return to /).click();
  await expect(weight(1, second)).toHaveValue('225');
  await expect(weight(2, second)).toHaveValue('233');
});

test('typed text is stored at once, outlasts a pulled change and is never cut to a number', async ({
  account,
  resume
}) => {
  const { page, workout } = await resume([{ weight: 60 }, { weight: 60 }]);
  const [first] = workout.sets;
  const weight = field(page, 'Squat set 1 weight');

  await typeOver(weight, '1005');
  await expect(text(page, 'Weight must be 0 to 1000 kg.')).toBeVisible();
  await checkbox(page, 'Squat set 1 done').click();
  await expect(weight).toBeFocused();

  await typeOver(weight, '6o');
  await button(page, 'Finish').click();
  await expect(weight).toBeFocused();
  await expect(weight).toHaveValue('6o');
  await expect(field(page, 'Squat set 2 weight')).toHaveValue('60');
  await page.reload();
  await expect(weight).toHaveValue('60');
  await expect(checkbox(page, 'Squat set 1 done')).not.toBeChecked();

  await typeOver(weight, '65,5');
  await expect(field(page, 'Squat set 2 weight')).toHaveValue('65.5');
  await page.reload();
  await expect(weight).toHaveValue('65.5');

  await typeOver(weight, '70');
  await onServer(account, first).toMatchObject({ weight: 70 });
  await pushAll(account, [changeOf('sets', { ...first, weight: 90, reps: 3 })]);
  await expect(field(page, 'Squat set 1 reps')).toHaveValue('3');
  await expect(weight).toHaveValue('70');
  await tick(page, 'Squat set 1');
  await onServer(account, first).toMatchObject({
    weight: 70,
    reps: 3,
    completed: true,
    editedAt: null
  });
});

test('earned weight takes one tap, a best is marked, and an unlikely weight asks once', async ({
  account,
  resume
}) => {
  const sets = [{ weight: 37.5 }, { weight: 37.5 }, { weight: 37.5 }];
  const { page, workout } = await resume(sets, { lastTime: sets });
  const weight = field(page, 'Squat set 1 weight');

  await button(page, 'Use 40 kg').click();
  await tick(page, 'Squat set 1');
  await expect(text(page, 'New best')).toBeVisible();

  await weight.fill('375');
  await weight.blur();
  await button(sheet(page), 'Change it').click();
  await expect(weight).toHaveValue('40');
  await expect(weight).toBeFocused();

  await weight.fill('37.5');
  await expect(text(page, 'New best')).toBeHidden();
  await onServer(account, workout.sets[0]).toMatchObject({
    weight: 37.5,
    editedAt: expect.any(String)
  });

  await field(page, 'Squat set 2 weight').fill('80');
  await checkbox(page, 'Squat set 2 done').click();
  await expect(heading(page, 'Is 80 kg right?')).toBeVisible();
  await button(sheet(page), 'Yes, it’s right').click();
  await expect(checkbox(page, 'Squat set 2 done')).toBeChecked();
  await tick(page, 'Squat set 3');
  await expect(field(page, 'Squat set 3 weight')).toHaveValue('80');
});

test('a set is marked, rated, copied, and swiped away with undo', async ({
  resume
}) => {
  const { page } = await resume([{ weight: 60 }, {}], {
    lastTime: [{ weight: 95 }]
  });

  await choose(page, 'Squat set 1', 'Mark as warm-up');
  await expect(field(page, 'Squat warm-up 1 weight')).toHaveValue('60');
  await expect(field(page, 'Squat set 1 weight')).toHaveValue('100');

  await tick(page, 'Squat set 1');
  await choose(page, 'Squat set 1', 'Rate effort (RPE)');
  await radio(page, '8.5').click();
  await choose(page, 'Squat set 1', 'Copy set');
  await expect(checkbox(page, 'Squat set 2 done')).not.toBeChecked();
  await expect(sheet(page)).toBeHidden();

  await checkbox(page, 'Squat set 1 done').dragTo(
    button(page, 'Squat set 1 options'),
    { steps: 10, force: true }
  );
  await button(page, 'Delete set').click();
  await expect(text(page, 'RPE 8.5')).toBeHidden();

  await button(page, 'Undo').click();
  await expect(text(page, 'RPE 8.5')).toBeVisible();
  await expect(checkbox(page, 'Squat set 1 done')).toBeChecked();
});

test('an exercise, even one with no block, is noted, moved, linked, removed and swapped', async ({
  resume
}) => {
  const { page } = await resume([{}, {}, { exerciseId: 'deadlift' }], {
    blocks: [newBlock('block-squat', 'squat')]
  });

  await choose(page, 'Deadlift', 'Add note');
  await field(page, 'Note').fill('Hook grip');
  await button(page, 'Save').click();
  await choose(page, 'Deadlift', 'Move up');
  await expect(cardNames(page)).toHaveText(['Deadlift', 'Squat']);
  await choose(page, 'Deadlift', 'Superset with next');
  await tick(page, 'Deadlift set 1');

  await choose(page, 'Deadlift', 'Remove exercise');
  await expect(text(page, 'The set you logged goes with it.')).toBeVisible();
  await button(page, 'Remove').click();
  await expect(cardNames(page)).toHaveText(['Squat']);
  await button(page, 'Undo').click();
  await expect(text(page, 'Hook grip')).toBeVisible();
  await expect(text(page, 'Superset A')).toHaveCount(2);
  await expect(checkbox(page, 'Deadlift set 1 done')).toBeChecked();

  await tick(page, 'Squat set 1');
  await choose(page, 'Squat', 'Swap exercise');
  await field(page, 'Search exercises').fill('Front Squat');
  await button(page, 'Front Squat').first().click();
  await button(page, 'Keep as Squat').click();
  await expect(cardNames(page)).toHaveText([
    'Deadlift',
    'Squat',
    'Front Squat'
  ]);
  await expect(checkbox(page, 'Squat set 1 done')).toBeChecked();
});

test('a time is typed on a number pad, or taken by a stopwatch that outlasts a restart', async ({
  account,
  resume
}) => {
  const blank = { weight: 0, reps: 0 };
  const { page, workout } = await resume([
    { ...blank, exerciseId: 'running' },
    { ...blank, exerciseId: 'plank' }
  ]);

  await field(page, 'Running set 1 distance').fill('2,5');
  await typeOver(field(page, 'Running set 1 time'), '1205');
  await expect(field(page, 'Running set 1 time')).toHaveValue('12:05');
  await tick(page, 'Running set 1');
  await onServer(account, workout.sets[0]).toMatchObject({
    metres: 2500,
    seconds: 725,
    completed: true
  });

  const start = Date.now();

  await page.clock.setFixedTime(start);
  await expect(button(page, /^Rest, /)).toBeVisible();
  await button(page, 'Start stopwatch').click();
  await expect(button(page, 'Stop and log')).toBeVisible();
  await expect(button(page, /^Rest, /)).toBeHidden();
  await page.clock.setFixedTime(start + 45_000);
  await page.reload();
  await button(page, 'Stop and log').click();
  await expect(checkbox(page, 'Plank set 1 done')).toBeChecked();
  await expect(field(page, 'Plank set 1 time')).toHaveValue('0:45');
});

test('a past workout is hinted from the session before it, and saves no blank set', async ({
  account,
  openDevice
}) => {
  const workouts = [90, 100, 110].map((weight, day) =>
    aWorkout([{ weight }], { startedAt: `2026-03-0${day + 1}T17:00:00.000Z` })
  );

  await pushAll(
    account,
    workouts.flatMap(workout => changesOf(workout))
  );

  const page = await openDevice(account);

  await page.goto(`/app/sessions/${workouts[1].session.id}`);
  await button(page, 'Edit').click();
  await expect(text(page, 'last: 90 kg × 5')).toBeVisible();

  await addExercise(page, 'Deadlift');
  await expect(checkbox(page, 'Deadlift set 1 done')).toBeChecked();
  await field(page, 'Deadlift set 1 weight').fill('140');
  await button(page, /^Save/).click();
  await expect(text(page, /^Enter the reps/)).toBeVisible();
  await expect(field(page, 'Deadlift set 1 reps')).toBeFocused();
});
