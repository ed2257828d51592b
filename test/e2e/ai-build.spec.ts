import { expect } from '@playwright/test';
import {
  button,
  checkbox,
  field,
  heading,
  sheet,
  text
} from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import { aCoach, onServer } from '@test/e2e/support/scheduling';

test.beforeEach(({ server }) => server.model.reset());

/** Every value in the browser's databases, as text. */
function onDevice(page) {
  return page
    .context()
    .storageState({ indexedDB: true })
    .then(state => JSON.stringify(state));
}

async function synced(account) {
  return (await account.get('/sync/pull')).body.changes.filter(
    ({ resource }) => resource !== 'notifications'
  );
}

test('acceptance 11: a model that times out shows the error and saves nothing', async ({
  account,
  app,
  server: { model }
}) => {
  const failure = text(app, "Couldn't build a programme, try again");

  model.answer = () => {};
  await button(app, 'AI build').click();
  await field(app, 'Goal').fill('A bigger squat');
  await checkbox(app, 'Kettlebell').click();

  await button(app, 'Build programme').click();
  await expect.poll(() => model.calls).toHaveLength(1);
  await button(app, 'Cancel').click();
  await expect.poll(() => model.calls[0].aborted).toBe(true);
  await expect(button(app, 'Build programme')).toBeVisible();
  await expect(failure).toBeHidden();

  await button(app, 'Build programme').click();
  await expect(text(app, 'Building your programme')).toBeVisible();
  await expect(failure).toBeVisible({ timeout: 45_000 });
  await expect(field(app, 'Goal')).toHaveValue('A bigger squat');
  await expect(checkbox(app, 'Kettlebell')).toBeChecked();
  await expect.poll(() => model.calls[1].aborted).toBe(true);
  expect(await synced(account)).toEqual([]);
  expect(await onDevice(app)).not.toMatch(/"key":"[^"]*(programme|template)/);
});

test('a trainer builds a draft, edits it, saves it and assigns it', async ({
  openDevice,
  server
}) => {
  const [trainer, client] = await aCoach(server.url, { displayName: 'Maya' });
  const page = await openDevice(trainer);

  await button(page, 'AI build').click();
  await button(page, 'Build programme').click();
  await expect(text(page, 'A goal needs 1 to 300 characters.')).toBeVisible();
  await button(page, 'Get stronger').click();
  await button(page, 'Increase Days a week').click();
  await button(page, 'Decrease Weeks').click();
  await button(page, 'Build programme').click();

  await expect(field(page, 'Programme name')).toHaveValue('4-day strength');
  await field(page, 'Programme name').fill('Spring block');
  await button(page, /^Week 1, day 1: Upper A/).click();
  await button(sheet(page), 'Edit template').click();
  await field(sheet(page), 'Template name').fill('Press day');
  await button(sheet(page), 'Done').last().click();
  await expect(button(page, /^Week 1, day 1: Press day/)).toBeVisible();

  expect(await synced(trainer)).toEqual([]);
  expect(await onDevice(page)).not.toMatch(/Spring block|Press day|Lower A/);

  await button(page, 'Save').click();
  await button(page, /^Spring block/).click();
  expect(await onDevice(page)).toMatch(/"key":"[^"]*programme.+Press day/);

  await button(page, 'Assign').click();
  await expect(heading(page, 'Assign')).toBeVisible();
  await button(page, /^Clients/).click();
  await checkbox(sheet(page), /^Maya/).click();
  await button(sheet(page), 'Done').click();
  await button(page, /^Assign/).click();

  await expect.poll(() => onServer(client)).toHaveLength(28);
  expect((await onServer(client, ({ workout }) => workout))[0]).toMatchObject({
    name: 'Press day',
    items: { 0: { exerciseId: 'bench-press', targetPercent: 70 } }
  });
  expect((await trainer.get('/programmes')).body.items).toMatchObject([
    { name: 'Spring block', source: 'ai', weeks: 7 }
  ]);
});
