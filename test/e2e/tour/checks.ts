import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const LEAST_TARGET = 44;
const CONTROLS =
  'a, button, input, textarea, [role="checkbox"], [role="radio"], [role="switch"], [role="tab"], [role="slider"]';

/** Of every WCAG 2.2 AA rule, or of the one named. */
export async function violations(page: Page, rule?: string) {
  // The builder would send and compile all of axe twice for each run.
  const present = await page.evaluate(() => 'axe' in window);
  const results = await new AxeBuilder({
    page,
    axeSource: present ? ';' : undefined
  })
    .setLegacyMode()
    .options({
      resultTypes: ['violations'],
      runOnly: rule ? [rule] : WCAG_22_AA
    })
    .analyze();

  return results.violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary }) =>
        `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${failureSummary}`
    )
  );
}

export function smallTargets(page: Page) {
  return page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], least) =>
        controls
          // A list that loads more may have dropped one since it was found.
          .filter(control => control.isConnected && !control.closest('[inert]'))
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              Math.min(offsetWidth, offsetHeight) < least
          )
          .map(
            ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
              `${ariaLabel ?? textContent} is ${offsetWidth} × ${offsetHeight}`
          ),
      LEAST_TARGET
    );
}

/** How much taller the window must be for nothing in front to scroll. */
export function hiddenHeight(page: Page) {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div:not([aria-hidden="true"] *)')]
        .filter(box => box.scrollHeight > box.clientHeight)
        .filter(box => /auto|scroll/.test(getComputedStyle(box).overflowY))
        .map(box => box.scrollHeight - box.clientHeight)
    )
  );
}

/** Changes the system's theme to the other one, which it returns. */
export async function switchTheme(page: Page) {
  const [wasDark, ground] = await page.evaluate(() => [
    matchMedia('(prefers-color-scheme: dark)').matches,
    getComputedStyle(document.body).backgroundColor
  ]);
  const colorScheme = wasDark ? 'light' : 'dark';

  await page.emulateMedia({ colorScheme });
  await expect(page.locator('body')).not.toHaveCSS('background-color', ground);

  return colorScheme;
}
