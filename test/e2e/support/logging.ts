import { expect } from '@playwright/test';
import { button, checkbox } from '@test/e2e/support/controls';
import { test as base } from '@test/e2e/support/fixtures';
import { pushAll } from '@test/support/api-client';
import { aWorkout, changesOf } from '@test/support/records';

export const test = base.extend({
  /** Opens a workout of unticked `sets`, after an earlier one of `lastTime`. */
  resume: async ({ account, openDevice }, provide) =>
    provide(async (sets, { lastTime, ...session } = {}) => {
      const workout = aWorkout(
        sets.map(set => ({ completed: false, ...set })),
        {
          state: 'active',
          startedAt: new Date(Date.now() - 60_000).toISOString(),
          ...session
        }
      );

      await pushAll(account, [
        ...(lastTime ? changesOf(aWorkout(lastTime)) : []),
        ...changesOf(workout)
      ]);

      const page = await openDevice(account);

      await button(page, /^Return to /).click();
      await expect(button(page, 'Add set').first()).toBeVisible();

      return { page, workout };
    })
});

export function onServer(account, { id }) {
  return expect.poll(async () => (await account.get(`/sets/${id}`)).body);
}

export async function tick(page, row) {
  await checkbox(page, `${row} done`).click();
  await expect(checkbox(page, `${row} done`)).toBeChecked();
}

export function cardNames(page) {
  return page.getByRole('group').getByRole('heading');
}
