import { MUSCLES } from '@ironcue/domain/records/exercise';
import { expect, type Page } from '@playwright/test';
import {
  button,
  checkbox,
  field,
  heading,
  radio,
  tab,
  text
} from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import { logSet } from '@test/e2e/support/workout';
import { pushAll } from '@test/support/api-client';
import { aWorkout, changeOf, changesOf } from '@test/support/records';
import { builtInExercises } from '@ironcue/domain/catalogue/catalogue';

const GARAGE_PRESS = {
  id: 'garage-press',
  name: 'Garage Press',
  primaryMuscle: 'shoulders',
  equipment: 'barbell'
};

function dialog(page: Page, name: string) {
  return page.getByRole('dialog', { name, exact: true });
}

function namesWhere(keep: (exercise) => boolean) {
  return builtInExercises.filter(keep).map(({ name }) => name);
}

function works(muscle: string) {
  return ({ primaryMuscle, secondaryMuscles }) =>
    [primaryMuscle, ...secondaryMuscles].includes(muscle);
}

/** Scrolls from top to bottom, since only the rows near the screen are drawn. */
async function readWholeList(page: Page) {
  return page.getByTestId('exercise-list').evaluate(async list => {
    const names = new Set<string>();
    const frame = () => new Promise(requestAnimationFrame);

    for (let top = 0; top < list.scrollHeight; top += 150) {
      list.scrollTop = top;
      await frame();
      await frame();

      for (const row of list.querySelectorAll('[data-testid="exercise-row"]')) {
        const { x, y, width, height } = row.getBoundingClientRect();

        if (
          row.contains(document.elementFromPoint(x + width / 2, y + height / 2))
        ) {
          names.add(row.ariaLabel!);
        }
      }
    }

    return [...names].sort();
  });
}

async function expectListed(page: Page, names: string[]) {
  await expect(heading(page, `${names.length} exercises`)).toBeInViewport();
  await expect.poll(() => readWholeList(page)).toEqual([...names].sort());
}

async function openExercise(page: Page, name: string) {
  await tab(page, 'Library').click();
  await field(page, 'Search exercises').fill(name);
  await button(page, name).click();
  await expect(heading(page, name)).toBeVisible();
}

async function chooseAction(page: Page, action: string) {
  await button(page, 'More actions').click();
  await button(page, action).click();
}

async function openGaragePress(openDevice, account) {
  await pushAll(account, [
    changeOf('exercises', GARAGE_PRESS),
    ...changesOf(
      aWorkout([{ exerciseId: GARAGE_PRESS.id, weight: 40 }], {
        name: 'Home day'
      })
    )
  ]);

  const page: Page = await openDevice(account);

  await openExercise(page, GARAGE_PRESS.name);
  await expect(button(page, /^Home day/)).toBeVisible();

  return page;
}

test('acceptance 1: typing "bench" lists only the names that contain it', async ({
  app
}) => {
  await tab(app, 'Library').click();
  await field(app, 'Search exercises').pressSequentially('bench');

  await expectListed(
    app,
    namesWhere(({ name }) => /bench/i.test(name))
  );
});

test('acceptance 2: the Lats region, or its label, lists only what works the lats', async ({
  app
}) => {
  const lats = app.getByTestId('region-lats');

  await tab(app, 'Library').click();
  await button(app, 'Body map').click();
  await radio(app, 'Back').click();

  const { width, height } = (await lats.boundingBox())!;

  await lats.tap({ position: { x: width * 0.2, y: height * 0.4 } });
  await expectListed(app, namesWhere(works('lats')));

  await button(app, 'Remove filter: Lats').click();
  await expect(heading(app, 'Common lifts')).toBeVisible();

  await button(app, 'Lats').tap();
  await expectListed(app, namesWhere(works('lats')));
});

test('every muscle has a thumb-sized label on the smallest phone', async ({
  openDevice,
  account
}) => {
  const page: Page = await openDevice(account, {
    viewport: { width: 320, height: 700 }
  });
  const labels = page
    .getByRole('group', { name: 'Body map' })
    .getByRole('button');
  const named = new Set();

  await tab(page, 'Library').click();
  await button(page, 'Body map').click();

  for (const side of ['Front', 'Back']) {
    await radio(page, side).click();

    for (const label of await labels.all()) {
      const name = await label.innerText();
      const { width, height } = (await label.boundingBox())!;

      expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
      await label.tap();
      await expect(button(page, `Remove filter: ${name}`)).toBeVisible();
      named.add(name);
    }
  }

  expect(named.size).toBe(MUSCLES.length);
});

test('chips narrow the list together, and each change returns to its top', async ({
  openDevice,
  account
}) => {
  await pushAll(
    account,
    changesOf(aWorkout([{ exerciseId: 'lat-pulldown', weight: 75 }, {}]))
  );

  const page = await openDevice(account);

  await tab(page, 'Library').click();
  await expect(button(page, 'Lat Pulldown')).toContainText(
    'Lats · Cable · best 75 kg'
  );

  await button(page, 'Muscle').click();
  await radio(page, 'Calves').click();
  await expectListed(page, namesWhere(works('calves')));

  await button(page, 'Equipment').click();
  await radio(page, 'Machine').click();
  await expectListed(
    page,
    namesWhere(each => works('calves')(each) && each.equipment === 'machine')
  );

  await checkbox(page, 'Recent').click();
  await button(page, 'Clear filters').click();
  await checkbox(page, 'Recent').click();
  await expectListed(page, ['Lat Pulldown', 'Squat']);
});

test('the picker creates an exercise offline and keeps what was already picked', async ({
  app,
  account
}) => {
  const form = dialog(app, 'New exercise');

  await app.context().setOffline(true);
  await button(app, 'Start empty workout').click();
  await button(app, 'Add exercise').click();
  await field(app, 'Search exercises').fill('squat');
  await checkbox(app, 'Squat').click();
  await field(app, 'Search exercises').fill('Keg Hoist');
  await button(app, 'Create “Keg Hoist”').click();

  await expect(field(form, 'Name')).toHaveValue('Keg Hoist');
  await field(form, 'Name').fill('pull up');
  await button(form, 'Create exercise').click();
  await expect(form.getByRole('alert')).toHaveText(
    'Choose the muscle that it works most.'
  );

  await button(form, /^Main muscle/).click();
  await radio(app, 'Glutes').click();
  await button(form, 'Create exercise').click();
  await expect(form.getByRole('alert')).toHaveText(
    'An exercise with this name already exists.'
  );

  await field(form, 'Name').fill('Keg Hoist');
  await button(form, /^Also works/).click();
  await checkbox(app, 'Glutes').click();
  await checkbox(app, 'Traps').click();
  await button(app, 'Done').click();
  await button(form, 'Close').click();
  await button(app, 'Keep editing').click();
  await button(form, 'Create exercise').click();

  await expect(checkbox(app, 'Keg Hoist')).toBeChecked();
  await button(app, 'Add 2 exercises').click();
  await logSet(app, 'Squat', 1, 100, 5);
  await logSet(app, 'Keg Hoist', 1, 50, 3);

  await app.context().setOffline(false);
  await expect
    .poll(
      async () =>
        (await account.get('/sync/pull')).body.changes.find(
          ({ resource }) => resource === 'exercises'
        )?.data
    )
    .toMatchObject({
      name: 'Keg Hoist',
      primaryMuscle: 'glutes',
      secondaryMuscles: ['traps']
    });
});

test('Exercise Detail shows the steps, the bests and the last five sessions', async ({
  openDevice,
  account
}) => {
  const workouts = [110, 90, 92.5, 95, 97.5, 100].map((weight, day) =>
    aWorkout(
      [{ weight }, { exerciseId: 'assisted-pull-up', weight: 30 - day }],
      {
        name: `Day ${day + 1}`,
        startedAt: `2026-03-0${day + 1}T17:00:00.000Z`
      }
    )
  );

  await pushAll(
    account,
    workouts.flatMap(each => changesOf(each))
  );

  const page = await openDevice(account);

  await openExercise(page, 'Squat');
  await expect(text(page, 'Quads')).toBeVisible();
  await expect(page.getByRole('listitem').nth(2)).toHaveText(/^3\w+ /);
  await expect(button(page, /^Day \d/)).toHaveText([
    /^Day 6.*100 kg × 5/,
    /^Day 5/,
    /^Day 4/,
    /^Day 3/,
    /^Day 2/
  ]);
  await button(page, /^Estimated 1RM 110 kg × 5.*128\.3 kg/).click();
  await expect(heading(page, 'Day 1')).toBeVisible();

  await page.goto('/app/exercises/assisted-pull-up');
  await expect(button(page, /^Least help.* 25 kg$/)).toBeVisible();

  await page.goto('/app/exercises/constructor');
  await button(page, 'Open the library').click();
  await expect(heading(page, 'Library')).toBeVisible();
});

test('a rename shows everywhere, and a change of tracking asks first', async ({
  openDevice,
  account
}) => {
  const page = await openGaragePress(openDevice, account);

  await chooseAction(page, 'Edit');
  await field(page, 'Name').fill('Shed Press');
  await button(page, /^What you log/).click();
  await radio(page, 'Time').click();
  await button(page, 'Save').click();
  await button(dialog(page, 'Change what you log?'), 'Cancel').click();
  await button(page, /^What you log/).click();
  await radio(page, 'Weight and reps').click();
  await button(page, 'Save').click();

  await expect(heading(page, 'Shed Press')).toBeVisible();
  await button(page, /^Home day.*40 kg × 5/).click();
  await expect(heading(page, 'Home day')).toBeVisible();
  await expect(text(page, 'Shed Press').first()).toBeVisible();
  await expect(text(page, 'Garage Press')).toBeHidden();
});

test('deleting a used exercise archives it, and it can be restored', async ({
  openDevice,
  account
}) => {
  const page = await openGaragePress(openDevice, account);
  const archived = async () =>
    (await account.get('/exercises/garage-press')).body.archived;

  await chooseAction(page, 'Delete');
  await button(page, 'Archive').click();
  await expect(heading(page, 'Library')).toBeVisible();
  await expect(button(page, 'Garage Press')).not.toBeInViewport();
  await expect.poll(archived).toBe(true);

  await checkbox(page, 'Custom').click();
  await expect(heading(page, 'Archived')).toBeVisible();
  await button(page, 'Garage Press').click();
  await expect(button(page, /^Home day/)).toBeVisible();
  await button(page, 'Restore').click();
  await expect.poll(archived).toBe(false);
});
