import { expect, type Page } from '@playwright/test';
import {
  button,
  checkbox,
  field,
  radio,
  sheet
} from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import { openInProgress } from '@test/e2e/support/workout';

const PLANNED = Array(4).fill({ completed: false });

function restBar(page: Page) {
  return button(page, /^Rest, .* left$/);
}

async function tick(page: Page, number: number) {
  await checkbox(page, `Squat set ${number} done`).click();
  await expect(checkbox(page, `Squat set ${number} done`)).toBeChecked();
}

/** Holds the page's time still, and gives a way to move it on. */
async function holdTime(page: Page) {
  let now = Date.now();

  await page.clock.setFixedTime(now);

  return (seconds: number) => page.clock.setFixedTime((now += seconds * 1000));
}

async function openPlates(page: Page) {
  await button(page, 'Squat set 1 options').click();
  await button(page, 'Plate calculator').click();
}

test('rest starts on a tick, survives a reload, and can be changed or skipped', async ({
  account,
  openDevice
}) => {
  const { page } = await openInProgress(openDevice, account, PLANNED);
  const pass = await holdTime(page);

  await tick(page, 1);
  await expect(restBar(page)).toHaveText('1:30');
  await pass(20);
  await button(page, '+30 s').click();
  await expect(restBar(page)).toHaveText('1:40');
  await pass(10);
  await page.reload();
  await expect(restBar(page)).toHaveText('1:30');

  await restBar(page).click();
  await expect(sheet(page)).toContainText('Next: Squat · 100 kg × 5');
  await button(sheet(page), '−15 s').click();
  await expect(page.getByRole('timer')).toHaveText('1:15');
  await button(sheet(page), 'Skip').click();
  await expect(sheet(page)).toBeHidden();
  await expect(restBar(page)).toBeHidden();
});

test('the chime plays once while minimised, and not for a rest long over', async ({
  account,
  openDevice
}) => {
  const { page } = await openInProgress(openDevice, account, PLANNED);
  const workoutBar = button(page, 'Return to Workout');
  const chimes = await page.evaluateHandle(() => {
    const { play } = HTMLMediaElement.prototype;
    const played: Promise<number>[] = [];

    HTMLMediaElement.prototype.play = async function () {
      played.push(play.call(this).then(() => Math.round(this.duration)));
    };

    return played;
  });
  const secondsPlayed = () => chimes.evaluate(played => Promise.all(played));

  await page.clock.install();
  await tick(page, 1);
  await expect(restBar(page)).toBeVisible();
  await page.clock.fastForward('10:00');
  await expect(restBar(page)).toBeHidden();

  await tick(page, 2);
  await button(page, 'Minimise workout').click();
  await expect(workoutBar).toContainText(/2 sets1:\d\d$/);
  expect(await secondsPlayed()).toEqual([]);
  await page.clock.runFor('01:35');
  await expect(workoutBar).toContainText(/2 sets$/);
  await expect.poll(secondsPlayed).toEqual([1]);
});

test('a hidden page gets a notification that names the next set', async ({
  account,
  openDevice
}) => {
  const { page } = await openInProgress(openDevice, account, PLANNED);
  // Headless Chromium neither hides a page nor shows notifications.
  const notices = await page.evaluateHandle(() => {
    const shown: string[] = [];

    Object.defineProperty(document, 'hidden', { value: true });
    window.Notification = class {
      static permission = 'granted';
      static requestPermission = async () => 'granted';
      close = () => shown.pop();

      constructor(title: string, { body }) {
        shown.push(`${title}. ${body}`);
      }
    };

    return shown;
  });

  await page.clock.install();
  await tick(page, 1);
  await button(page, '+30 s').click();
  await expect(restBar(page)).toHaveText(/2:00|1:[45]\d/);
  await page.clock.runFor('02:05');
  expect(await notices.jsonValue()).toEqual([
    'Rest is over. Next: Squat · 100 kg × 5'
  ]);
});

test('Settings chooses the usual rest, or turns the timer off', async ({
  account,
  openDevice
}) => {
  const { page } = await openInProgress(openDevice, account, PLANNED);

  async function chooseRest(choice: string) {
    await button(page, 'Minimise workout').click();
    await button(page, 'Settings').click();
    await button(page, /^Rest timer/).click();
    await radio(page, choice).click();
    await button(page, 'Back').click();
    await button(page, 'Return to Workout').click();
  }

  await holdTime(page);
  await chooseRest('3:00');
  await tick(page, 1);
  await expect(restBar(page)).toHaveText('3:00');
  await chooseRest('Off');
  await tick(page, 2);
  await expect(restBar(page)).toBeHidden();
});

test('the plate calculator uses the remembered bar and plates, in kg and lb', async ({
  account,
  openDevice
}) => {
  const { page } = await openInProgress(openDevice, account, PLANNED);

  await openPlates(page);
  await expect(sheet(page)).toContainText('Each side: 25 + 15');
  await checkbox(page, '15 kg').click();
  await expect(sheet(page)).toContainText('Each side: 25 + 10 + 5');
  await field(page, 'Bar weight').fill('15');
  await field(page, 'Total weight').fill('1o1');
  await expect(sheet(page)).toContainText('Enter a number');
  await field(page, 'Total weight').fill('100,5');
  await expect(sheet(page)).toContainText('Nearest is 100 kg, 0.5 kg under');

  await page.reload();
  await openPlates(page);
  await expect(sheet(page)).toContainText('Each side: 25 + 10 + 5 + 2.5');

  await account.patch('/users/me', { units: 'lb' });
  await page.reload();
  await expect(field(page, 'Squat set 1 weight')).toHaveValue('220.46');
  await openPlates(page);
  await field(page, 'Total weight').fill('225');
  await expect(sheet(page)).toContainText('Each side: 45 + 45Exactly 225 lb');
});
