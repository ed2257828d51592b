import { MUSCLES } from '@ironcue/domain/records/exercise';
import { expect, type Page } from '@playwright/test';
import {
  button,
  checkbox,
  dialog,
  field,
  heading,
  radio,
  tab
} from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import { logSet } from '@test/e2e/support/workout';
import { pushAll } from '@test/support/api-client';
import { aWorkout, changesOf } from '@test/support/records';
import { builtInExercises } from '@ironcue/domain/catalogue/catalogue';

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
