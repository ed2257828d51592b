import { toKg } from '@ironcue/domain/units';
import { expect } from '@playwright/test';
import {
  button,
  checkbox,
  field,
  radio,
  sheet,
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
import { pushAll } from '@test/support/api-client';
import { aWorkout, changesOf } from '@test/support/records';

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

test('a drag lands true after a taller row above is removed', async ({
  account,
  openDevice
}) => {
  await seed(account, [{ note: 'Brace' }, {}, {}, {}]);

  const app = await openDevice(account);
  const names = text(app, /^(Squat|Bench Press|Deadlift|Plank)$/);

  await app.addStyleTag({
    content: '[aria-label="Actions for Squat"] { height: 330px !important }'
  });
  await row(app, 'Lower').click();
  await act(app, 'Actions for Squat', 'Remove');
  await expect(names).toHaveCount(3);
  await swipe(app, await gripAt(app, 0), (await gripAt(app, 1)).y);
  await expect(names).toHaveText(['Deadlift', 'Bench Press', 'Plank']);
  await swipe(app, await gripAt(app, 2), (await gripAt(app, 0)).y);
  await expect(names).toHaveText(['Plank', 'Deadlift', 'Bench Press']);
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
