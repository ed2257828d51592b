import { expect } from '@playwright/test';
import {
  button,
  checkbox,
  field,
  heading,
  text
} from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import {
  act,
  fill,
  onServer,
  pick,
  row,
  seed
} from '@test/e2e/support/templates';
import { addExercise, finishWorkout, logSet } from '@test/e2e/support/workout';
import { pushAll } from '@test/support/api-client';
import { aWorkout, changesOf } from '@test/support/records';

test('a template is built, done with one tap a set, and repeated', async ({
  app,
  account
}) => {
  await expect(
    text(app, 'No workouts yet – build one or start empty.')
  ).toBeVisible();
  await button(app, 'New template').click();
  await field(app, 'Template name').fill('Full body');
  await pick(app, 'Squat', 'Bench Press');
  await row(app, 'Squat').click();
  await button(app, 'Decrease Sets').click();
  await fill(app, { Reps: '5', Weight: '102,5' });
  await button(app, 'Next exercise').click();
  await expect(heading(app, 'Bench Press')).toBeVisible();
  await button(app, 'Decrease Sets').click();
  await fill(app, { 'Up to reps': '12', Weight: '60', RPE: '8' });
  await button(app, 'Done').click();
  await checkbox(app, 'Link Squat and Bench Press as a superset').click();
  await button(app, 'Save').click();

  for (let round = 0; round < 2; round++) {
    await button(app, 'Start Full body').click();

    for (const set of [1, 2]) {
      await checkbox(app, `Squat set ${set} done`).click();
      await checkbox(app, `Bench Press set ${set} done`).click();
    }

    await button(app, 'Finish').click();
    await expect(heading(app, 'Workout complete')).toBeVisible();
    await expect(text(app, '1,985 kg')).toBeVisible();
    await expect(button(app, /template$/)).toBeHidden();
    await button(app, 'Done').click();
    await expect(text(app, '2 exercises · last done today')).toBeVisible();
  }

  await expect(app.getByRole('img', { name: /, trained$/ })).toHaveCount(1);
  await onServer(account).toMatchObject([
    {
      name: 'Full body',
      items: [
        { targetWeight: 102.5, supersetGroup: 0 },
        { targetReps: 8, targetRepsMax: 12, targetRpe: 8, supersetGroup: 0 }
      ]
    }
  ]);
});

test('editing, duplicating and deleting leave history as it was', async ({
  account,
  openDevice
}) => {
  await seed(account, [{ targetWeight: 80 }]);
  await pushAll(
    account,
    changesOf(aWorkout([{}], { name: 'Lower', templateId: 'lower' }))
  );

  const history = () =>
    Promise.all(
      ['/sessions', '/sets'].map(
        async path => (await account.get(path)).body.items
      )
    );
  const before = await history();
  const app = await openDevice(account);

  await row(app, 'Lower').click();
  await act(app, 'More actions', 'Duplicate');
  await expect(field(app, 'Template name')).toHaveValue('Lower copy');
  await button(app, 'Back').click();
  await row(app, 'Lower').click();
  await row(app, 'Squat').click();
  await fill(app, { Weight: '120' });
  await button(app, 'Done').click();
  await button(app, 'Save').click();
  await expect(text(app, 'Template saved')).toBeVisible();
  await row(app, 'Lower').click();
  await act(app, 'More actions', 'Delete');
  await expect(heading(app, 'Delete “Lower”?')).toBeVisible();
  await button(app, 'Delete').click();
  await expect(button(app, 'Start Lower copy')).toBeVisible();
  await expect(button(app, 'Start Lower')).toBeHidden();
  await onServer(account).toMatchObject([
    { name: 'Lower copy', items: [{ targetWeight: 80 }] }
  ]);
  expect(before.flat()).toHaveLength(2);
  expect(await history()).toEqual(before);
});

test('a template deleted elsewhere says so, and unsaved changes can bring it back', async ({
  account,
  openDevice
}) => {
  await seed(account, [{}]);

  const looking = await openDevice(account);
  const editing = await openDevice(account);

  await row(looking, 'Lower').click();
  await row(editing, 'Lower').click();
  await field(editing, 'Template name').fill('Legs');
  await account.delete(
    `/templates/lower?updatedAt=${new Date().toISOString()}`
  );
  await expect(button(looking, 'Back to Today')).toBeVisible();
  await expect(text(editing, /deleted on another device/)).toBeVisible();
  await button(editing, 'Save').click();
  await expect(field(looking, 'Template name')).toHaveValue('Legs');
});

test('the Summary saves a workout as a template, and later updates it', async ({
  app,
  account
}) => {
  await button(app, 'Start empty workout').click();
  await addExercise(app, 'Squat');
  await logSet(app, 'Squat', 1, 100, 5);
  await finishWorkout(app);
  await button(app, 'Save as template').click();
  await field(app, 'Template name').fill('Lower');
  await button(app, 'Save').click();
  await button(app, 'Done').click();

  await row(app, 'Lower').click();
  await row(app, 'Squat').click();
  await fill(app, { 'Up to reps': '8', RPE: '8', Note: 'Belt' });
  await button(app, 'Done').click();
  await button(app, 'Start').click();
  await logSet(app, 'Squat', 1, 105, 6);
  await finishWorkout(app);
  await expect(text(app, /100.kg.* → .*105.kg/)).toBeVisible();
  await button(app, 'Update template').click();
  await expect(text(app, '“Lower” updated')).toBeVisible();
  await onServer(account).toMatchObject([
    {
      items: [
        {
          targetSets: 1,
          targetReps: 5,
          targetRepsMax: 8,
          targetWeight: 105,
          targetRpe: 8,
          note: 'Belt'
        }
      ]
    }
  ]);
});

test('a workout that is too big, or too long in name, for a template gets the reason', async ({
  account,
  openDevice
}) => {
  const blocks = Array.from({ length: 41 }, (_, index) => ({
    id: `block-${index}`,
    exerciseId: 'squat'
  }));

  await pushAll(account, [
    ...changesOf(
      aWorkout(
        blocks.map(({ id }) => ({ blockId: id })),
        { id: 'big', blocks }
      )
    ),
    ...changesOf(aWorkout([{}], { id: 'wordy', name: 'x'.repeat(120) }))
  ]);

  const app = await openDevice(account);

  await app.goto('/app/summary/big');
  await button(app, 'Save as template').click();
  await expect(
    text(app, 'A template holds at most 40 exercises. This workout has 41.')
  ).toBeVisible();
  await app.goto('/app/summary/wordy');
  await button(app, 'Save as template').click();
  await button(app, 'Save').click();
  await expect(text(app, 'A name needs 1 to 60 characters.')).toBeVisible();
  await expect(field(app, 'Template name')).toHaveValue('x'.repeat(120));
});
