import { expect, type Locator, type Page } from '@playwright/test';
import { button, heading, radio, sheet } from '@test/e2e/support/controls';
import type { World } from '@test/e2e/tour/world';

type Step = (page: Page) => Promise<unknown>;

export interface Stop {
  /** As in routes.ts. */
  route: string;
  /** Tells two stops on one route apart. */
  variant?: string;
  who: keyof World;
  /** Under /app. */
  path: string | ((world: World) => string);
  heading: string;
  /** Panels and sheets, in order: each starts where the last ended, with its sheets closed. */
  views?: Record<string, Step[]>;
}

function clicking(find: (page: Page, name: string | RegExp) => Locator) {
  return (name: string | RegExp): Step =>
    page =>
      find(page, name).first().click();
}

export const press = clicking(button);
export const choose = clicking(radio);

export function nameOf({ route, variant }: Stop) {
  return variant ? `${route} ${variant}` : route;
}

export function addressOf({ path }: Stop, world: World) {
  return `/app/${typeof path === 'string' ? path : path(world)}`;
}

async function loaded(page: Page) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    0
  );
}

export async function expectAt(page: Page, stop: Stop) {
  await expect(heading(page, stop.heading).first()).toBeVisible();
  await loaded(page);
}

async function closeSheets(page: Page) {
  const sheets = page.locator('[role="dialog"]');

  for (let open = await sheets.count(); open > 0; open -= 1) {
    await page.keyboard.press('Escape');
    await expect.poll(() => sheets.count()).toBeLessThan(open);
  }
}

/** Calls `look` on the stop's screen, which must be open, and then on each of its views. */
export async function eachView(
  page: Page,
  stop: Stop,
  look: (name: string) => Promise<unknown>
) {
  await look(nameOf(stop));

  for (const [view, steps] of Object.entries(stop.views ?? {})) {
    for (const step of steps) {
      await step(page);
    }

    if ((await sheet(page).count()) > 0) {
      // A trial click waits until the sheet has slid into place.
      await button(sheet(page), 'Close').click({ trial: true });
    }

    await loaded(page);
    await look(`${nameOf(stop)}, ${view}`);
    await closeSheets(page);
  }
}
