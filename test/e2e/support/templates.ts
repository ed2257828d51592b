import { expect } from '@playwright/test';
import { button, checkbox, field, sheet } from '@test/e2e/support/controls';
import { pushAll } from '@test/support/api-client';
import { changeOf } from '@test/support/records';

const LIFTS = ['squat', 'bench-press', 'deadlift', 'plank'];

export function seed(account, items) {
  return pushAll(account, [
    changeOf('templates', {
      id: 'lower',
      name: 'Lower',
      items: items.map((fields, order) => ({
        exerciseId: LIFTS[order % LIFTS.length],
        order,
        targetSets: 3,
        targetReps: 5,
        ...fields
      }))
    })
  ]);
}

export function onServer(account) {
  return expect.poll(async () => (await account.get('/templates')).body.items);
}

export function row(page, name) {
  return button(page, new RegExp(`^${name} \\d`));
}

export async function pick(page, ...names) {
  await button(page, 'Add exercise').click();

  for (const name of names) {
    await field(sheet(page), 'Search exercises').fill(name);
    await checkbox(sheet(page), name).first().click();
  }

  await button(sheet(page), /^Add \d+ exercises?$/).click();
}

export async function fill(page, values) {
  for (const [name, value] of Object.entries(values)) {
    await field(page, name).fill(value);
  }
}

export async function act(page, menu, action) {
  await button(page, menu).click();
  await button(sheet(page), action).click();
}
