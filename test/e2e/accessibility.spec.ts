import { expect, type Page } from '@playwright/test';
import { button, heading, radio, tab } from '@test/e2e/support/controls';
import { test as base } from '@test/e2e/support/fixtures';
import {
  hiddenHeight,
  smallTargets,
  switchTheme,
  violations
} from '@test/e2e/tour/checks';
import { NAMES } from '@test/e2e/tour/names';
import {
  addressOf,
  eachView,
  expectAt,
  nameOf,
  type Stop
} from '@test/e2e/tour/stop';
import { STOPS } from '@test/e2e/tour/stops';
import { seedWorld } from '@test/e2e/tour/world';
import { DESKTOP } from '@test/support/chromium';
import { readFileSync } from 'node:fs';

const test = base.extend({
  world: [
    async ({ server }, provide) => provide(await seedWorld(server.url)),
    { scope: 'worker' }
  ]
});

const MS_PER_STOP = 60_000;
const TALLEST = 2400;
const NARROWEST = 320;
const FIRST_SCREEN = /^(Ironcue|Welcome|Today)$/;

async function audit(page: Page, name: string) {
  const phone = page.viewportSize();
  const height = Math.min(phone.height + (await hiddenHeight(page)), TALLEST);

  // axe skips text that is scrolled out of view, so the window grows to hold it.
  if (height > phone.height) {
    expect
      .soft(await violations(page, 'scrollable-region-focusable'), name)
      .toEqual([]);
    await page.setViewportSize({ ...phone, height });
  }

  expect.soft(await smallTargets(page), `${name}: targets`).toEqual([]);
  expect.soft(await violations(page), name).toEqual([]);

  const theme = await switchTheme(page);

  expect.soft(await violations(page), `${name}, now ${theme}`).toEqual([]);
  await page.setViewportSize(phone);
}

async function expectToFitNarrowest(page: Page) {
  const phone = page.viewportSize();

  await page.setViewportSize({ ...phone, width: NARROWEST });
  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', NARROWEST);
  await page.setViewportSize(phone);
}

async function reloadAt(page: Page, address: string) {
  await page.evaluate(url => history.pushState(null, '', url), address);
  await page.reload();
}

function wayBack(page: Page) {
  return button(page, /^(Back|Minimise workout|Done)$/)
    .or(tab(page, 'Today'))
    .first();
}

async function visit(page: Page, stop: Stop, address: string) {
  const first = heading(page, FIRST_SCREEN).and(page.locator('h1'));

  await reloadAt(page, address);
  await expectAt(page, stop);
  await expect(page).toHaveURL(address);
  await page.goBack();
  await expect(first).toBeVisible();
  await page.goForward();
  await expectAt(page, stop);
  expect.soft(await page.title()).toContain(stop.heading);
  await expectToFitNarrowest(page);

  await eachView(page, stop, name => audit(page, name));

  if (!FIRST_SCREEN.test(stop.heading)) {
    await wayBack(page).click();
    await expect(first).toBeVisible();
    await expect(page).not.toHaveURL(address);
  }
}

test('the tour stops at every route', () => {
  const source = readFileSync('apps/mobile/src/lib/routes.ts', 'utf8');
  const routes = source.match(/(?<=^ {2})[A-Z]\w+(?=:)/gm);

  expect(new Set(['Home', ...STOPS.map(stop => stop.route)])).toEqual(
    new Set(routes)
  );
});

test('the checks catch planted faults, also on a second run', async ({
  page
}) => {
  await page.setContent(
    '<html lang="en"><title>Faults</title><button style="color: #ccc">Faint</button>'
  );

  const faint = [expect.stringMatching(/^color-contrast/)];

  expect(await violations(page)).toEqual(faint);
  expect(await violations(page)).toEqual(faint);
  expect(await smallTargets(page)).toHaveLength(1);
});

for (const who of new Set(STOPS.map(stop => stop.who))) {
  test(`the ${who}’s screens reload, lead back and meet WCAG 2.2 AA in both themes`, async ({
    world,
    openDevice
  }) => {
    const stops = STOPS.filter(stop => stop.who === who);

    test.setTimeout(test.info().timeout + stops.length * MS_PER_STOP);

    const page = await openDevice(world[who]);

    for (const stop of stops) {
      await test.step(nameOf(stop), () =>
        visit(page, stop, addressOf(stop, world))
      );
    }
  });
}

test('the layouts of a wide window meet WCAG 2.2 AA in both themes', async ({
  world,
  openDevice
}) => {
  const page = await openDevice(world.trainer, DESKTOP);

  await tab(page, 'Clients').click();
  await button(page, new RegExp(`^${NAMES.lifter}`)).click();
  await expect(radio(page, 'Sessions')).toBeVisible();
  await audit(page, 'Clients in two panes');

  const editor = STOPS.find(stop => stop.route === 'ProgrammeEditor');

  await page.goto(addressOf(editor, world));
  await expectAt(page, editor);
  await eachView(page, editor, name => audit(page, name));
});
