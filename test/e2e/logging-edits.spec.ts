import { newBlock } from '@ironcue/domain/training/workout';
import { expect } from '@playwright/test';
import {
  button,
  checkbox,
  field,
  radio,
  sheet,
  text
} from '@test/e2e/support/controls';
import { cardNames, onServer, test, tick } from '@test/e2e/support/logging';
import { pushAll } from '@test/support/api-client';
import { changeOf } from '@test/support/records';

async function choose(page, subject, action) {
  await button(page, `${subject} options`).click();
  await button(sheet(page), action).click();
}

async function typeOver(input, keys) {
  await input.selectText();
  await input.pressSequentially(keys, { delay: 20 });
}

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
