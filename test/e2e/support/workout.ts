import { expect, type Page } from '@playwright/test';
import {
  button,
  checkbox,
  field,
  heading,
  sheet
} from '@test/e2e/support/controls';
import { pushAll } from '@test/support/api-client';
import { aWorkout, changesOf } from '@test/support/records';

function card(page: Page, exercise: string) {
  return page.getByRole('group', { name: exercise, exact: true });
}

export async function addExercise(page: Page, name: string) {
  await button(page, 'Add exercise').click();
  await field(sheet(page), 'Search exercises').fill(name);
  await checkbox(sheet(page), name).first().click();
  await button(page, 'Add 1 exercise').click();
  await expect(card(page, name).last()).toBeVisible();
}

/** Fills in a set and ticks it, adding its row if there is none yet. */
export async function logSet(
  page: Page,
  exercise: string,
  number: number,
  weight: number | string,
  reps: number | string
) {
  const set = `${exercise} set ${number}`;
  const done = checkbox(page, `${set} done`);

  await expect(card(page, exercise)).toBeVisible();

  if (!(await done.isVisible())) {
    await button(card(page, exercise), 'Add set').click();
  }

  await field(page, `${set} weight`).fill(String(weight));
  await field(page, `${set} reps`).fill(String(reps));
  await done.click();
  await expect(done).toBeChecked();
}

/** Ends on the Summary, leaving out any unticked sets. */
export async function finishWorkout(page: Page) {
  const summary = heading(page, 'Workout complete');
  const confirm = button(sheet(page), 'Finish');

  await button(page, 'Finish').click();
  await expect(summary.or(confirm)).toBeVisible();

  if (await confirm.isVisible()) {
    await confirm.click();
  }

  await expect(summary).toBeVisible();
}

/** Puts an active workout with these sets on the server, and opens it on a new device. */
export async function openInProgress(
  openDevice,
  account,
  sets: object[],
  session = {}
) {
  const startedAt = new Date(Date.now() - 600_000).toISOString();
  const workout = aWorkout(sets, { state: 'active', startedAt, ...session });

  await pushAll(account, changesOf(workout));

  const page: Page = await openDevice(account);

  await button(page, /^Return to /).click();
  await expect(button(page, 'Finish')).toBeVisible();

  return { page, workout };
}

export async function startWith(
  page: Page,
  exercise: string,
  weight: number,
  reps: number
) {
  await button(page, 'Start empty workout').click();
  await addExercise(page, exercise);
  await logSet(page, exercise, 1, weight, reps);
}

/** Polls the server for the account's records of one kind. */
export function onServer(account, resource: string, keep = data => data) {
  return expect.poll(async () =>
    (await account.get('/sync/pull')).body.changes
      .filter(change => change.resource === resource)
      .map(change => change.data)
      .filter(keep)
  );
}
