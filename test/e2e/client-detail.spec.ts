import { expect } from '@playwright/test';
import { row, test } from '@test/e2e/support/clients';
import {
  anySpacing,
  button,
  heading,
  radio,
  text
} from '@test/e2e/support/controls';
import { pushAll } from '@test/support/api-client';
import {
  assign,
  inDays,
  logWorkout,
  saveTemplate
} from '@test/support/coaching';
import { aWorkout, changeOf, changesOf } from '@test/support/records';

test('a session shows planned against done, in the trainer’s units and with the client’s own exercises', async ({
  account,
  addClient,
  openClients
}) => {
  const ana = await addClient('Ana');
  const plan = { targetSets: 3, targetReps: 5, targetWeight: 100 };

  await account.patch('/users/me', { units: 'lb' });
  await pushAll(ana, [
    changeOf('exercises', {
      id: 'yoke',
      name: 'Yoke Squat',
      primaryMuscle: 'quads',
      equipment: 'other'
    })
  ]);

  const items = ['squat', 'deadlift', 'leg-press', 'hip-thrust'].map(
    exerciseId => ({ exerciseId })
  );
  const [{ id: assignmentId }] = await assign(account, ana, {
    templateId: await saveTemplate(account, { items }),
    dueDate: inDays(0)
  });

  await logWorkout(ana, [{ weight: 90 }]);
  await logWorkout(ana, [{}, {}, { exerciseId: 'yoke', weight: 50 }], {
    assignmentId,
    name: 'Legs',
    blocks: [
      { id: 'block-squat', exerciseId: 'squat', plan },
      { id: 'block-deadlift', exerciseId: 'deadlift', plan },
      { id: 'block-yoke', exerciseId: 'yoke', plannedExerciseId: 'leg-press' }
    ]
  });

  const page = await openClients();
  const card = name => page.getByRole('group', { name, exact: true });

  await row(page, 'Ana').click();
  await radio(page, 'Progress').click();
  await button(page, 'Exercise: Squat').click();
  await radio(page, 'Yoke Squat').click();
  await expect(
    page.getByLabel(/^Chart of Yoke Squat.*128\.6 lb/)
  ).toBeVisible();

  await radio(page, 'Sessions').click();
  await button(page, /^Legs/).click();
  await expect(text(page, '2,756 lb')).toBeVisible();
  await expect(text(page, '257.2 lb')).toBeVisible();
  await expect(card('Squat')).toContainText(
    anySpacing(/Planned: 3 × 5.*220\.46 lb2 of 3 setsSets 1–2220\.46 lb × 5/)
  );
  await expect(card('Deadlift')).toContainText('Not done');
  await expect(card('Yoke Squat')).toContainText(
    anySpacing(/Planned: Leg Press.*3 × 5.*Swapped.*110\.23 lb × 5/)
  );
  await expect(card('Hip Thrust')).toContainText('Not done');
});

test('history and body stats show while shared, and go from screen and cache when switched off', async ({
  addClient,
  openClients
}) => {
  const ana = await addClient('Ana');
  const earlier = Array.from({ length: 25 }, (_, ago) =>
    aWorkout([{ weight: 150 }], {
      name: `Earlier ${ago + 1}`,
      startedAt: `${inDays(-3 - ago)}T10:00:00.000Z`
    })
  );

  await pushAll(ana, [
    ...earlier.flatMap(workout => changesOf(workout)),
    changeOf('body-stats', { id: 'stat', date: inDays(-3), weightKg: 71.5 })
  ]);
  await logWorkout(ana, [{}], { name: 'Linked' });

  const page = await openClients();
  const noBodyStats = text(page, /^Ana doesn’t share body stats/);

  await row(page, 'Ana').click();
  await radio(page, 'Progress').click();
  await radio(page, 'Body').click();
  await expect(noBodyStats).toBeVisible();
  await ana.patch('/users/me', { shareBodyStats: true, shareHistory: true });
  await expect(text(page, '71.5 kg').first()).toBeVisible();
  await ana.patch('/users/me', { shareBodyStats: false });
  await expect(noBodyStats).toBeVisible();
  await expect(page.getByText('71.5')).toHaveCount(0);

  await radio(page, 'Bests').click();
  await expect(button(page, /^Squat, Heaviest weight, 150 kg/)).toBeVisible();
  await radio(page, 'Sessions').click();
  await button(page, /^Linked/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(button(page, /^Earlier 25/)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await button(page, /^Earlier 25/).click();
  await expect(text(page, '150 kg × 5')).toBeVisible();

  await ana.patch('/users/me', { shareHistory: false });
  await expect(text(page, /no longer shared with you/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, /^Workouts from before you linked/)).toBeVisible();
  await expect(button(page, /^Linked/)).toBeVisible();
  await expect(page.getByText('Earlier')).toHaveCount(0);

  // Offline, only the cache could answer.
  await page.context().setOffline(true);
  await radio(page, 'Progress').click();
  await radio(page, 'Bests').click();
  await expect(text(page, /^Offline\. This loads/)).toBeVisible();
  await page.context().setOffline(false);
  await expect(button(page, /^Squat, Heaviest weight, 100 kg/)).toBeVisible();
});

test('a client who unlinks goes from the open detail, its sheet and the list', async ({
  addClient,
  openClients
}) => {
  const client = await addClient('Anneke');

  await logWorkout(client, [{}], { name: 'Legs' });

  const page = await openClients();

  await row(page, 'Anneke').click();
  await radio(page, 'Sessions').click();
  await expect(button(page, /^Legs/)).toBeVisible();
  await button(page, 'More actions').click();
  await button(page, 'What they share').click();
  await expect(heading(page, 'What Anneke shares')).toBeVisible();

  await client.delete('/users/me/trainer');
  await expect(
    text(page, 'This person is no longer your client.')
  ).toBeVisible();
  await expect(page.getByText(/Anneke|Legs/)).toHaveCount(0);
  await button(page, 'Go to Clients').click();
  await expect(text(page, /^No clients yet/)).toBeVisible();
});

test('offline, what was read stays and says so, and unlinking waits for a network', async ({
  addClient,
  openClients
}) => {
  const ana = await addClient('Ana');
  const page = await openClients();

  async function unlink() {
    await button(page, 'More actions').click();
    await button(page, 'Unlink client').click();
    await expect(
      text(page, /assigned for after today is cancelled/)
    ).toBeVisible();
    await button(page, 'Unlink').click();
  }

  await expect(row(page, 'Ana')).toBeVisible();
  await page.context().setOffline(true);
  await expect(text(page, 'Offline. This may be out of date.')).toBeVisible();
  await logWorkout(ana, [{}], { name: 'Legs' });
  await row(page, 'Ana').click();
  await radio(page, 'Sessions').click();
  await expect(text(page, /^Offline\. This loads/)).toBeVisible();
  await unlink();
  await expect(text(page, /^Can’t reach the server/)).toBeVisible();

  await page.context().setOffline(false);
  await expect(button(page, /^Legs/)).toBeVisible();
  await unlink();
  await expect(text(page, /^No clients yet/)).toBeVisible();
  expect((await ana.get('/users/me')).body.role).toBe('lifter');
});
