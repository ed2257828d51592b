import { expect, type Page } from '@playwright/test';
import {
  button,
  checkbox,
  field,
  heading,
  sheet,
  signIn,
  tab,
  text
} from '@test/e2e/support/controls';
import { test } from '@test/e2e/support/fixtures';
import {
  addExercise,
  finishWorkout,
  logSet,
  onServer,
  openInProgress,
  startWith
} from '@test/e2e/support/workout';
import { pushAll } from '@test/support/api-client';
import { aWorkout, changesOf } from '@test/support/records';

async function fromMenu(page: Page, action: string) {
  await button(page, 'Workout actions').click();
  await button(sheet(page), action).click();
}

test('acceptance 9: a workout logged offline appears in History on a second device', async ({
  app,
  account,
  openDevice
}) => {
  await app.context().setOffline(true);
  await startWith(app, 'Squat', 100, 5);
  await logSet(app, 'Squat', 2, 105, 5);
  await expect(text(app, /^\d+:\d\d · 2 sets · 1,025 kg$/)).toBeVisible();
  await expect(button(app, 'Not synced yet')).toBeVisible();
  await finishWorkout(app);
  await expect(text(app, /changes not synced yet/)).toBeVisible();
  await onServer(account, 'sessions').toEqual([]);

  await app.context().setOffline(false);

  const second = await openDevice(account);

  await tab(second, 'History').click();
  await expect(button(second, /^Workout.*2 sets/)).toContainText('1,025 kg');
});

test('an unreachable server, a reload and a 401 mid-workout lose nothing', async ({
  app,
  account
}) => {
  const password = 'a new pass phrase';

  await app.route('**/sync/**', route => route.abort());
  await startWith(app, 'Squat', 100, 5);
  await fromMenu(app, 'Rename');
  await field(app, 'Workout name').fill('Heavy day');
  await button(app, 'Save').click();
  await fromMenu(app, 'Add a note');
  await field(app, 'Workout note').fill('Belt from set 2');
  await button(app, 'Save').click();
  await expect(sheet(app)).toBeHidden();

  await app.reload();
  await expect(heading(app, 'Heavy day')).toBeVisible();
  await expect(text(app, 'Belt from set 2')).toBeVisible();
  await expect(checkbox(app, 'Squat set 1 done')).toBeChecked();
  await logSet(app, 'Squat', 2, 110, 3);

  await account.patch('/auth/credentials', {
    password: account.password,
    newPassword: password
  });
  await app.unrouteAll();
  await app.reload();
  await signIn(app, { email: account.email, password });
  await app.goto('/app/workout');
  await expect(text(app, /· 2 sets · 830 kg$/)).toBeVisible();
  await onServer(account, 'sets', set => set?.completed).toHaveLength(2);
});

function inState(state: string) {
  return session => session?.state === state;
}

test('only one workout is active: a second start resumes, finishes or discards it, with Undo', async ({
  app,
  account
}) => {
  const start = button(app, 'Start empty workout');
  const empty = text(app, 'Add an exercise to log your first set.');

  await start.evaluate((element: HTMLElement) => [
    element.click(),
    element.click()
  ]);
  await addExercise(app, 'Squat');
  await logSet(app, 'Squat', 1, 100, 5);
  await button(app, 'Minimise workout').click();
  await tab(app, 'History').click();
  await expect(button(app, 'Return to Workout')).toContainText('1 set');
  await tab(app, 'Today').click();
  await button(app, 'Resume workout').click();
  await button(app, 'Minimise workout').click();
  await start.click();
  await button(app, 'Resume').click();
  await expect(checkbox(app, 'Squat set 1 done')).toBeChecked();

  await fromMenu(app, 'Discard workout');
  await button(app, 'Keep going').click();
  await fromMenu(app, 'Discard workout');
  await button(app, 'Discard').click();
  await button(app, 'Undo').click();
  await button(app, 'Minimise workout').click();
  await start.click();
  await button(app, 'Discard and start').click();
  await expect(empty).toBeVisible();
  await button(app, 'Undo').click();
  await expect(checkbox(app, 'Squat set 1 done')).toBeChecked();

  await button(app, 'Minimise workout').click();
  await start.click();
  await button(app, 'Finish it and start').click();
  await expect(empty).toBeVisible();

  await button(app, 'Finish').click();
  await expect(heading(app, 'No sets are ticked')).toBeVisible();
  await button(app, 'Discard').click();
  await start.click();
  await fromMenu(app, 'Discard workout');
  await button(app, 'Discard').click();
  await expect(heading(app, 'Today')).toBeVisible();
  await expect(button(app, 'Return to Workout')).toBeHidden();
  await expect(button(app, 'New template')).toBeVisible();
  await expect(text(app, /^No workouts yet/)).toBeHidden();
  await expect(button(app, /^Import your history/)).toBeHidden();
  await onServer(account, 'sessions', inState('discarded')).toHaveLength(3);
  await onServer(account, 'sessions', inState('finished')).toMatchObject([
    { autoClosed: false }
  ]);
});

test('Finish asks about unticked sets, deletes none, and shows the gain on each best', async ({
  account,
  openDevice
}) => {
  await pushAll(account, changesOf(aWorkout()));

  const { page } = await openInProgress(openDevice, account, [
    { weight: 110 },
    { completed: false }
  ]);

  await button(page, 'Finish').click();
  await expect(sheet(page)).toContainText('1 set isn’t ticked');
  await button(sheet(page), 'Finish').click();
  await expect(text(page, '128.3 kg')).toBeVisible();
  await expect(text(page, '+11.7 kg')).toBeVisible();
  await expect(text(page, '+10 kg')).toBeVisible();
  await onServer(
    account,
    'sessions',
    ({ state }) => state === 'finished'
  ).toHaveLength(2);
  await onServer(account, 'sets').toHaveLength(3);
  await button(page, 'Done').click();
  await expect(heading(page, 'Today')).toBeVisible();
});

test('Repeat starts the same sets unticked, and minimises to the tabs', async ({
  account,
  openDevice
}) => {
  const done = aWorkout([{ weight: 80 }], { name: 'Legs' });

  await pushAll(account, changesOf(done));

  const page = await openDevice(account);

  await page.goto(`/app/sessions/${done.session.id}`);
  await button(page, 'Repeat workout').click();
  await expect(field(page, 'Squat set 1 weight')).toHaveValue('80');
  await expect(checkbox(page, 'Squat set 1 done')).not.toBeChecked();
  await button(page, 'Minimise workout').click();
  await expect(button(page, 'Return to Legs')).toBeVisible();
});

test('a workout left open for hours can finish at its last set', async ({
  account,
  openDevice
}) => {
  const { page } = await openInProgress(
    openDevice,
    account,
    [{ completedAt: '2026-03-02T17:47:00.000Z' }],
    {
      startedAt: '2026-03-02T17:00:00.000Z'
    }
  );

  await button(page, 'Finish').click();
  await button(page, 'Finish at last set').click();
  await expect(text(page, '47 min')).toBeVisible();
});
