import { expect, type Page } from '@playwright/test';
import { button } from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import { openInProgress } from '@test/e2e/support/workout';

/** Runs in the page. Notes every height at which a sheet or a toast is put on screen. */
function notePlaces() {
  window.places = { dialog: new Set(), alert: new Set() };

  function note() {
    for (const [role, tops] of Object.entries(window.places)) {
      const element = document.querySelector(`[role="${role}"]`);
      const top = element?.getBoundingClientRect().top;

      if (
        top > 0 &&
        top < innerHeight &&
        element.checkVisibility({ opacityProperty: true })
      ) {
        tops.add(Math.round(top));
      }
    }

    requestAnimationFrame(note);
  }

  note();
}

test('with reduced motion, presses, sheets and toasts do not glide', async ({
  account,
  openDevice
}) => {
  const { page }: { page: Page } = await openInProgress(
    user => openDevice(user, { reducedMotion: 'reduce' }),
    account,
    [{}, {}]
  );

  await expect(button(page, 'Finish')).toHaveCSS('transition-duration', '0s');
  await page.evaluate(notePlaces);
  await button(page, 'Squat set 2 options').click();
  await button(page, 'Delete set').click();
  await button(page, 'Undo').click();

  expect(
    await page.evaluate(() =>
      Object.values(window.places).map(tops => [...tops])
    )
  ).toEqual([[expect.any(Number)], [expect.any(Number)]]);
});
