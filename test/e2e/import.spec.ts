import { expect, type Page } from '@playwright/test';
import {
  button,
  field,
  heading,
  radio,
  sheet,
  text
} from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import { chooseFile, openImport } from '@test/e2e/support/importing';
import { openOffline } from '@test/e2e/support/offline';
import { addExercise } from '@test/e2e/support/workout';
import { createAccount, pushAll } from '@test/support/api-client';
import { aWorkout, changeOf, changesOf } from '@test/support/records';
import { strongLog, THREE_DAYS } from '@test/support/training-logs';

async function preview(page: Page, unit: string, rows = THREE_DAYS) {
  await chooseFile(page, 'strong.csv', strongLog(rows));
  await expect(button(page, 'Preview')).toBeDisabled();
  await radio(page, unit).click();
  await button(page, 'Preview').click();
}

async function listOf(account, resource: string) {
  return (await account.get(`/${resource}`)).body.items;
}

test('a log imported offline, with one match changed, reaches a second device', async ({
  account,
  openDevice
}) => {
  const app = await openOffline(openDevice, account);

  await button(app, /^Import your history/).click();
  await chooseFile(app, 'shopping.csv', 'Item,Price\nMilk,2');
  await expect(text(app, /isn’t a training log/)).toBeVisible();

  await preview(app, 'Kilograms');
  await radio(app, 'Skipped').click();
  await expect(text(app, 'Line 5')).toBeVisible();
  await radio(app, 'Exercises').click();
  await button(app, /^Garage Heave/).click();
  await button(sheet(app), 'Choose from the library').click();
  await field(sheet(app), 'Search exercises').fill('zercher squat');
  await button(sheet(app), /^Zercher Squat/).click();
  await expect(text(app, /^2 sets as Zercher Squat/)).toBeVisible();
  await button(app, 'Import 3 workouts').click();
  await expect(text(app, '3 workouts · 6 sets')).toBeVisible();

  await app.context().setOffline(false);
  await expect(text(app, 'Everything is synced')).toBeVisible();

  const tablet = await openDevice(account);

  await button(tablet, 'Start empty workout').click();
  await addExercise(tablet, 'Zercher Squat');
  await expect(text(tablet, 'last: 45 kg × 8')).toBeVisible();
});

test('an import is undone after a restart, redone in the right unit, and then adds only what is new', async ({
  app,
  account
}) => {
  const weights = async () =>
    (await listOf(account, 'sets')).map(set => set.weight);

  await openImport(app);
  await preview(app, 'Pounds');
  await button(app, 'Import 3 workouts').click();
  await expect(heading(app, 'Import complete')).toBeVisible();
  await expect.poll(weights).toHaveLength(6);

  await app.reload();
  await button(app, 'Undo the import of strong.csv').click();
  await button(sheet(app), 'Undo import').click();
  await expect(text(app, /^Removed 3 workouts/)).toBeVisible();
  await expect.poll(weights).toEqual([]);

  await button(app, 'Done').click();
  await preview(app, 'Kilograms');
  await button(app, 'Import 3 workouts').click();
  await expect(heading(app, 'Import complete')).toBeVisible();
  await expect.poll(weights).toContain(120);

  await app.reload();
  await preview(app, 'Kilograms');
  await expect(button(app, 'Nothing to import')).toBeDisabled();
  await button(app, 'Cancel').click();
  await preview(app, 'Kilograms', [
    ...THREE_DAYS,
    ['2025-03-10', 'Squat (Barbell)', 125, 1]
  ]);
  await button(app, 'Import 1 workout').click();
  await expect.poll(weights).toHaveLength(7);
});

test('a JSON export restores the training into another account', async ({
  app,
  account,
  server
}) => {
  const old = await createAccount(server.url);

  await pushAll(old, [
    changeOf('exercises', {
      id: 'heave',
      name: 'Garage Heave',
      primaryMuscle: 'glutes',
      equipment: 'other'
    }),
    changeOf('templates', {
      id: 'garage',
      name: 'Garage',
      items: [{ exerciseId: 'heave', order: 0, targetSets: 3, targetReps: 8 }]
    }),
    changeOf('body-stats', { id: 'march', date: '2026-03-01', weightKg: 81 }),
    ...changesOf(aWorkout([{ rpe: 8 }, { exerciseId: 'heave' }]))
  ]);

  const { body } = await old.get('/users/me/export');

  await openImport(app);
  await chooseFile(app, 'ironcue.json', JSON.stringify(body));
  await button(app, 'Import 1 workout').click();
  await expect(text(app, 'Everything is synced')).toBeVisible();

  for (const resource of ['sets', 'templates', 'body-stats']) {
    const [restored, original] = await Promise.all(
      [account, old].map(async owner =>
        (await listOf(owner, resource)).map(record => ({
          ...record,
          ownerId: null,
          userId: null,
          updatedAt: null
        }))
      )
    );

    expect(restored).toEqual(original);
  }

  expect((await account.get('/exercises/heave')).body.name).toBe(
    'Garage Heave'
  );
});
