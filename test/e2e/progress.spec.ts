import { progress } from '@/locales/en/progress';
import { expect } from '@playwright/test';
import {
  button,
  field,
  heading,
  radio,
  sheet,
  tab,
  text
} from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import { openOffline } from '@test/e2e/support/offline';
import { addExercise, finishWorkout, logSet } from '@test/e2e/support/workout';
import { pushAll } from '@test/support/api-client';
import { aWorkout, changesOf } from '@test/support/records';

function daysAgo(days: number, sets: object[], session = {}) {
  const startedAt = new Date(Date.now() - days * 86_400_000).toISOString();

  return changesOf(aWorkout(sets, { startedAt, ...session }));
}

/** Estimates of 105 kg and 116.7 kg. */
function twoSquats() {
  return [
    ...daysAgo(14, [{ weight: 90 }]),
    ...daysAgo(7, [{ weight: 100 }, { weight: 95 }])
  ];
}

const trend = page => page.getByRole('group', { name: /^\w[\w -]*, / });
const chart = page => page.getByRole('img', { name: /^Chart of / });

async function expectReadout(page, value: string) {
  await expect(text(trend(page), value).first()).toBeVisible();
}

async function openProgress(openDevice, account, options = {}) {
  const page = await openDevice(account, options);

  await tab(page, 'Progress').click();

  return page;
}

test('acceptance 5: an edited set moves the best, and deleting brings the earlier one back on both devices', async ({
  account,
  openDevice
}) => {
  await pushAll(account, twoSquats());

  const page = await openProgress(openDevice, account);
  const other = await openProgress(openDevice, account);
  const openSession = () => button(page, /^Squat, Heaviest weight/).click();

  async function expectBest(value: string) {
    await expectReadout(page, value);
    await expect(button(other, /^Squat, Estimated 1RM/)).toContainText(value);
  }

  async function edit(change) {
    await openSession();
    await button(page, 'Edit').click();
    await change();
    await button(page, 'Save').click();
    await expect(button(page, 'Edit')).toBeVisible();
    await button(page, 'Back').click();
  }

  await radio(other, 'Bests').click();
  await expectBest('116.7 kg');

  await edit(() => field(page, 'Squat set 1 weight').fill('110'));
  await expectBest('128.3 kg');

  await edit(async () => {
    await button(page, 'Squat set 1 options').click();
    await button(sheet(page), 'Delete set').click();
    await expect(field(page, 'Squat set 1 weight')).toHaveValue('95');
  });
  await expectBest('110.8 kg');

  await openSession();
  await button(page, 'More actions').click();
  await button(sheet(page), 'Delete workout').click();
  await button(page, 'Delete').click();
  await expectBest('105 kg');
});

test('a sideways drag moves the readout, and an upward one scrolls', async ({
  account,
  openDevice
}) => {
  await pushAll(account, [...daysAgo(21, [{ weight: 60 }]), ...twoSquats()]);

  const page = await openProgress(openDevice, account);

  await expect(chart(page)).toHaveAccessibleName(
    /3 entries, from 70 kg on .* to 116\.7 kg on /
  );
  await expect(page.locator('canvas')).toBeVisible();

  const box = await chart(page).boundingBox();
  const devtools = await page.context().newCDPSession(page);
  const lift = () =>
    devtools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: []
    });

  async function drag(across: number[], down: number[]) {
    for (let step = 0; step <= 8; step++) {
      const at = ([from, to]: number[]) => from + ((to - from) * step) / 8;

      await devtools.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints: [
          {
            x: box.x + box.width * at(across),
            y: box.y + box.height * at(down)
          }
        ]
      });
    }
  }

  await drag([0.1, 0.5], [0.5, 0.5]);
  await expectReadout(page, '105 kg');
  await lift();
  await expectReadout(page, '116.7 kg');

  await drag([0.1, 0.1], [0.9, 0]);
  await lift();
  await expect
    .poll(async () => (await chart(page).boundingBox()).y)
    .toBeLessThan(box.y - 50);
  await expectReadout(page, '116.7 kg');
});

test('each exercise has its own views, ranges and bests', async ({
  account,
  openDevice
}) => {
  await pushAll(account, [
    ...daysAgo(500, [{ weight: 60 }]),
    ...daysAgo(70, [{ weight: 90 }]),
    ...daysAgo(63, [{}]),
    ...daysAgo(2, [
      { weight: 50, reps: 20 },
      { exerciseId: 'plank', weight: 0, reps: 0, seconds: 97 },
      { exerciseId: 'pull-up', weight: 0, reps: 12 },
      ...['bench-press', 'deadlift', 'barbell-curl'].map(exerciseId => ({
        exerciseId
      }))
    ])
  ]);

  const page = await openProgress(openDevice, account);

  await expect(chart(page)).toHaveAccessibleName(/Estimated 1RM\. 2 entries/);

  // Twenty reps give no estimate, so this range falls back to another view.
  await button(page, 'Range: 3 months').click();
  await radio(page, '1 month').click();
  await expectReadout(page, '50 kg');

  await button(page, 'Range: 1 month').click();
  await radio(page, 'All time').click();
  await radio(page, 'Volume').click();
  await expect(chart(page)).toHaveAccessibleName(
    /4 entries, from 300 kg on .* to 1,000 kg/
  );

  await button(page, 'Exercise: Squat').click();
  await button(sheet(page), 'Plank').click();
  await expectReadout(page, '1:37');

  await button(page, 'See all bests').click();
  await expect(button(page, /^Squat, /)).toHaveText([
    /100 kg$/,
    /116\.7 kg$/,
    /20 reps$/
  ]);
  await field(page, 'Search bests').fill('pullup');
  await expect(button(page, /^Pull-Up, Most reps, 12 reps/)).toBeInViewport();
  await expect(heading(page, 'Squat')).toBeHidden();
});

test('the chart opens on recent sets when the last estimate is an old one', async ({
  account,
  openDevice
}) => {
  await pushAll(account, [
    ...daysAgo(500, [{ weight: 40, reps: 12 }]),
    ...daysAgo(2, [{ weight: 50, reps: 20 }])
  ]);

  await expect(
    chart(await openProgress(openDevice, account))
  ).toHaveAccessibleName(/Heaviest weight\. 2 entries/);
});

test('a first workout logged offline gets its achievements and its chart', async ({
  account,
  openDevice
}) => {
  const app = await openOffline(openDevice, account);

  await tab(app, 'Progress').click();
  await button(app, 'Start a workout').click();
  await addExercise(app, 'Squat');
  await logSet(app, 'Squat', 1, 100, 5);
  await finishWorkout(app);
  await expect(text(app, 'Day one')).toBeVisible();
  await expect(text(app, 'Two-plate squat')).toBeVisible();

  await button(app, 'Done').click();
  await tab(app, 'Progress').click();
  await expectReadout(app, '116.7 kg');
  await expect(app.locator('canvas')).toBeVisible();
  await expect(text(app, '1 week')).toBeVisible();
});

test('a chart that cannot be loaded keeps its readout and can be tried again', async ({
  account,
  openDevice
}) => {
  await pushAll(account, twoSquats());

  const page = await openDevice(account);

  await page.route('**/*.wasm', route => route.abort());
  await tab(page, 'Progress').click();
  await expect(text(page, /^The chart couldn’t be loaded/)).toBeVisible();
  await expectReadout(page, '116.7 kg');

  await page.unroute('**/*.wasm');
  await button(page, 'Try again').click();
  await expect(page.locator('canvas')).toBeVisible();
});

test('achievements match the API’s in another time zone, with weeks from Sunday', async ({
  account,
  openDevice
}) => {
  // Four weeks in a row counted from Monday, but not from Sunday.
  const workouts = ['08', '09', '22', '23'].map((day, index) =>
    aWorkout([{ weight: 95 + 5 * index }], {
      startedAt: `2026-03-${day}T01:00:00.000Z`
    })
  );

  await pushAll(account, [
    ...workouts.flatMap(workout => changesOf(workout)),
    ...daysAgo(1, [{ weight: 200 }], { origin: 'external' })
  ]);

  const { items } = (await account.get('/achievements')).body;
  const page = await openProgress(openDevice, account, {
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles'
  });

  await radio(page, 'Achievements').click();
  expect(items.map(({ code }) => code)).toEqual([
    'workouts_1',
    'streak_4',
    'bests_1',
    'squat_2_plates'
  ]);
  await expect(button(page, /Unlocked/)).toHaveCount(items.length);

  for (const { code, unlockedAt } of items) {
    await expect(
      button(page, new RegExp(`^${progress.achievements.names[code]}`))
    ).toContainText(`Mar ${new Date(unlockedAt).getUTCDate()}, 2026`);
  }

  await expect(
    page.getByRole('img', { name: /^Three-plate squat/ })
  ).toContainText('110 of 140 kg');
});
