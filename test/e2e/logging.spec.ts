import { expect } from '@playwright/test';
import {
  button,
  checkbox,
  field,
  heading,
  sheet,
  text
} from '@test/e2e/support/controls';
import { cardNames, onServer, test, tick } from '@test/e2e/support/logging';
import { addExercise, logSet } from '@test/e2e/support/workout';
import { pushAll } from '@test/support/api-client';
import { aWorkout, changesOf } from '@test/support/records';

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

test('a double tap leaves a set unticked, as it is stored', async ({
  account,
  resume
}) => {
  const { page, workout } = await resume([{}, {}]);
  const done = checkbox(page, 'Squat set 1 done');

  // The second tap lands once the row shows the first, before the rest is drawn.
  await done.evaluate((control: HTMLElement) => {
    new MutationObserver((_changes, observer) => {
      observer.disconnect();
      control.click();
    }).observe(control, { attributeFilter: ['aria-checked'] });
    control.click();
  });
  await tick(page, 'Squat set 2');
  await onServer(account, workout.sets[1]).toMatchObject({ completed: true });
  await expect(done).not.toBeChecked();

  await tick(page, 'Squat set 1');
  await onServer(account, workout.sets[0]).toMatchObject({ completed: true });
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
