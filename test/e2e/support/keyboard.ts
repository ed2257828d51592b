import { expect, type Locator } from '@playwright/test';

const MOST_TABS = 80;

/** Runs in the page. */
function focusReport(wanted: Element) {
  const focused = document.activeElement;
  const { outlineStyle, outlineWidth } = getComputedStyle(
    focused,
    focused.matches('.press-surface') ? '::after' : null
  );

  return {
    name: focused.ariaLabel ?? focused.textContent.slice(0, 40),
    arrived: focused === wanted,
    covered: Boolean(focused.closest('[aria-hidden="true"]')),
    // The body has focus between the page's last control and its first.
    marked:
      focused.matches('body, input, textarea') ||
      (outlineStyle !== 'none' && outlineWidth !== '0px')
  };
}

/** Fails if focus is unmarked or in a covered screen at any stop on the way. */
export async function tabTo(control: Locator) {
  await expect(control).toBeEnabled();

  for (let tabs = 0; tabs < MOST_TABS; tabs += 1) {
    await control.page().keyboard.press('Tab');

    const { name, arrived, ...state } = await control.evaluate(focusReport);

    expect(state, name).toEqual({ covered: false, marked: true });

    if (arrived) {
      return;
    }
  }

  throw new Error(`Tab never reached ${control}`);
}

export async function pressByKey(control: Locator, key = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

export async function typeInto(control: Locator, words: string) {
  await tabTo(control);
  await control.page().keyboard.type(words);
}
