import { toKg } from '@ironcue/domain/units';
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
import { addExercise, finishWorkout, logSet } from '@test/e2e/support/workout';
import { pushAll } from '@test/support/api-client';
import { aWorkout, changeOf, changesOf } from '@test/support/records';

const LIFTS = ['squat', 'bench-press', 'deadlift', 'plank'];

function seed(account, items) {
  return pushAll(account, [
    changeOf('templates', {
      id: 'lower',
      name: 'Lower',
      items: items.map((fields, order) => ({
        exerciseId: LIFTS[order % LIFTS.length],
        order,
        targetSets: 3,
        targetReps: 5,
        ...fields
      }))
    })
  ]);
}

function onServer(account) {
  return expect.poll(async () => (await account.get('/templates')).body.items);
}

function row(page, name) {
  return button(page, new RegExp(`^${name} \\d`));
}

async function pick(page, ...names) {
  await button(page, 'Add exercise').click();

  for (const name of names) {
    await field(sheet(page), 'Search exercises').fill(name);
    await checkbox(sheet(page), name).first().click();
  }

  await button(sheet(page), /^Add \d+ exercises?$/).click();
}

async function fill(page, values) {
  for (const [name, value] of Object.entries(values)) {
    await field(page, name).fill(value);
  }
}

async function act(page, menu, action) {
  await button(page, menu).click();
  await button(sheet(page), action).click();
}

async function gripAt(page, index) {
  const grip = page.getByTestId('drag-grip').nth(index);

  await grip.hover();

  const { x, y, width, height } = await grip.boundingBox();

  return { x: x + width / 2, y: Math.round(y + height / 2) };
}

async function swipe(page, { x, y }, toY) {
  const input = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints });

  await touch('touchStart', [{ x, y }]);

  for (let step = 1; step <= 20; step++) {
    await touch('touchMove', [{ x, y: y + ((toY - y) * step) / 20 }]);
  }

  await touch('touchEnd', []);
}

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

test('targets start from last time, fit the exercise and leave untouched values exact', async ({
  account,
  openDevice
}) => {
  const weight = toKg(233, 'lb');

  await pushAll(
    account,
    changesOf(
      aWorkout([{ kind: 'warmup', weight: 60 }, { weight }, { weight }])
    )
  );

  const app = await openDevice(account);

  await button(app, 'New template').click();
  await field(app, 'Template name').fill('Mixed');
  await pick(app, 'Squat', 'Plank', 'Running', 'Deadlift');
  await row(app, 'Squat').click();
  await fill(app, { 'Up to reps': '3', RPE: '8o' });
  await button(app, 'Next exercise').click();
  await expect(text(app, 'Enter a number, such as 62.5.')).toBeVisible();
  await fill(app, { RPE: '8' });
  await button(app, 'Next exercise').click();
  await expect(text(app, /^The top of a rep range/)).toBeVisible();
  await fill(app, { 'Up to reps': '' });
  await button(app, 'Next exercise').click();
  await fill(app, { Time: '1:30' });
  await expect(field(app, 'Reps')).toBeHidden();
  await button(app, 'Next exercise').click();
  await fill(app, { Distance: '2,5' });
  await expect(field(app, 'Weight')).toBeHidden();
  await button(app, 'Next exercise').click();
  await radio(app, '% of 1RM').click();
  await fill(app, { '% of 1RM': '75', Note: 'Hook grip' });
  await fill(app, { RPE: '8' });
  await fill(app, { RPE: '85' });
  await button(app, 'Close').click();
  await act(app, 'Actions for Deadlift', 'Swap exercise');
  await field(sheet(app), 'Search exercises').fill('Bench Press');
  await button(sheet(app), 'Bench Press').first().click();
  await expect(row(app, 'Bench Press')).toBeVisible();
  await button(app, 'Start').click();
  await expect(checkbox(app, 'Squat set 2 done')).toBeVisible();
  await onServer(account).toMatchObject([
    {
      items: [
        { targetSets: 2, targetReps: 5, targetWeight: weight, targetRpe: 8 },
        { targetSeconds: 90 },
        { targetMetres: 2500 },
        {
          exerciseId: 'bench-press',
          targetPercent: 75,
          targetRpe: null,
          note: 'Hook grip'
        }
      ]
    }
  ]);
});

test('exercises are reordered by mouse, by touch and from the menu', async ({
  account,
  openDevice
}) => {
  await seed(account, [{}, {}, {}, {}]);

  const app = await openDevice(account);
  const names = text(app, /^(Squat|Bench Press|Deadlift|Plank)$/);

  await row(app, 'Lower').click();

  const third = await gripAt(app, 2);

  await gripAt(app, 0);
  await app.mouse.down();
  await app.mouse.move(third.x, third.y, { steps: 20 });
  await app.mouse.up();
  await expect(names).toHaveText(['Bench Press', 'Deadlift', 'Squat', 'Plank']);

  await swipe(app, await gripAt(app, 3), (await gripAt(app, 0)).y);
  await expect(names).toHaveText(['Plank', 'Bench Press', 'Deadlift', 'Squat']);

  await act(app, 'Actions for Squat', 'Move up');
  await act(app, 'Actions for Plank', 'Remove');
  await expect(names).toHaveText(['Bench Press', 'Squat', 'Deadlift']);
  await button(app, 'Undo').click();
  await act(app, 'Actions for Plank', 'Move down');
  await button(app, 'Save').click();
  await onServer(account).toMatchObject([
    {
      items: ['bench-press', 'plank', 'squat', 'deadlift'].map(
        (exerciseId, order) => ({ exerciseId, order })
      )
    }
  ]);
});

test('a bad name and a 41st exercise are refused, and the draft outlives a reload', async ({
  account,
  openDevice
}) => {
  await seed(account, Array(39).fill({}));

  const app = await openDevice(account);

  await row(app, 'Lower').click();
  await expect(row(app, 'Squat').first()).toBeInViewport();
  await swipe(app, { x: 200, y: 650 }, 250);
  await expect(row(app, 'Squat').first()).not.toBeInViewport();
  await pick(app, 'Pull-Up', 'Lat Pulldown');
  await expect(
    text(app, 'A template holds at most 40 exercises. Not added: Lat Pulldown.')
  ).toBeVisible();

  for (const name of ['  ', 'x'.repeat(61)]) {
    await field(app, 'Template name').fill(name);
    await button(app, 'Save').click();
    await expect(text(app, 'A name needs 1 to 60 characters.')).toBeVisible();
  }

  await button(app, 'Back').click();
  await button(app, 'Keep editing').click();
  await app.reload();
  await expect(field(app, 'Template name')).toHaveValue('x'.repeat(61));
  await expect(text(app, '40 exercises · unsaved changes')).toBeVisible();

  await button(app, 'Back').click();
  await button(app, 'Discard').click();
  await row(app, 'Lower').click();
  await expect(field(app, 'Template name')).toHaveValue('Lower');
  await expect(text(app, '39 exercises')).toBeVisible();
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
