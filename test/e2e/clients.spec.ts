import { expect, type Page } from '@playwright/test';
import {
  button,
  field,
  heading,
  radio,
  sheet,
  tab,
  text
} from '@test/e2e/support/controls';
import { test as base } from '@test/e2e/support/fixtures';
import { createAccount, pushAll } from '@test/support/api-client';
import {
  assign,
  inDays,
  link,
  logWorkout,
  openInvite,
  saveProgramme,
  saveTemplate
} from '@test/support/coaching';
import { aWorkout, changeOf, changesOf } from '@test/support/records';
import pg from 'pg';

const test = base.extend({
  account: async ({ server }, provide) =>
    provide(await createAccount(server.url, { role: 'trainer' })),

  addClient: ({ server, account }, provide) =>
    provide(async (displayName, sharing = {}) => {
      const client = await createAccount(server.url, { displayName });

      await link(account, client, sharing);

      return client;
    }),

  openClients: ({ openDevice, account }, provide) =>
    provide(async options => {
      const page = await openDevice(account, options);

      await tab(page, 'Clients').click();

      return page;
    })
});

function row(page: Page, name: string) {
  return button(page, new RegExp(`^${name}, .*adherence`));
}

/** The list recycles its rows, so the page's own order says nothing. */
async function expectDownThePage(controls) {
  const tops = await Promise.all(
    controls.map(async control => (await control.boundingBox()).y)
  );

  expect(tops).toEqual(tops.toSorted((a, b) => a - b));
}

test('the list puts those who need attention first, with the reason and adherence', async ({
  server,
  account,
  addClient,
  openClients
}) => {
  const [ana, , max, pia, zoe] = await Promise.all(
    ['Ana', 'Ben', 'Max', 'Pia', 'Zoë Hart'].map(name => addClient(name))
  );
  const templateId = await saveTemplate(account);
  const due = (clients, days) =>
    assign(account, clients, { templateId, dueDate: inDays(days) });

  for (const client of [ana, max]) {
    const [{ id }] = await due(client, -5);

    await logWorkout(client, [{}], { assignmentId: id });
  }

  await due(max, -4);
  await due([max, zoe], -3);
  await due(ana, 1);
  await assign(account, pia, {
    programmeId: await saveProgramme(account, templateId, {
      weeks: 1,
      onDays: [1]
    }),
    startDate: inDays(1)
  });
  await server.runNightly();

  const database = new pg.Pool({ connectionString: server.databaseUrl });

  await database.query(
    `update sync_counters set synced_at = '2026-03-02T12:00Z' where user_id = $1`,
    [zoe.user.id]
  );
  await database.end();

  const page = await openClients();

  await expect(text(page, '5 clients · 40% adherence')).toBeVisible();
  await expect(row(page, 'Max')).toContainText(
    'Missed the last 2 workouts · trained today33%'
  );
  await expect(row(page, 'Pia')).toContainText('Programme ends tomorrow–');
  await expect(row(page, 'Zoë Hart')).toContainText(
    /Not synced since 2 Mar.*0%/
  );
  await expect(row(page, 'Ana')).toContainText(
    'Trained today · due tomorrow100%'
  );
  await expect(row(page, 'Ben')).toContainText(
    'No sessions yet · nothing due–'
  );
  await expectDownThePage([
    heading(page, 'Needs attention'),
    ...['Max', 'Pia', 'Zoë Hart'].map(name => row(page, name)),
    heading(page, 'On track'),
    ...['Ana', 'Ben'].map(name => row(page, name))
  ]);

  await field(page, 'Search clients').fill('hart ZOE');
  await expect(row(page, 'Zoë Hart')).toBeVisible();
  await expect(row(page, 'Max')).toBeHidden();
  await field(page, 'Search clients').fill('nobody');
  await expect(text(page, 'No client has that name.')).toBeVisible();
  await button(page, 'Clear search').click();
  await button(page, 'Assign to many').click();
  await expect(page).toHaveURL(/\/assign$/);
});

test('an invite code is drawn again if taken, copied, revoked, and leaves the list once used', async ({
  server,
  openClients
}) => {
  const taken = await openInvite(
    await createAccount(server.url, { role: 'trainer' })
  );
  const lifter = await createAccount(server.url, { displayName: 'Ana' });
  const page = await openClients({
    permissions: ['clipboard-read', 'clipboard-write']
  });
  const large = heading(page, /^Invite code/);

  await page.route(
    '**/invite-codes',
    route => route.continue({ postData: { code: taken } }),
    { times: 1 }
  );
  await button(page, 'Invite a client').click();
  await button(page, 'Make a code').click();

  const first = await large.innerText();

  expect(first).not.toBe(taken);
  await button(page, 'Copy invite').click();
  await expect(text(page, 'Invite copied')).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toContain(
    `${new URL(page.url()).origin}/app/join/${first}`
  );

  await button(page, 'Make another code').click();
  await expect(large).not.toHaveText(first);

  const second = await large.innerText();

  await button(page, `Revoke ${first}`).click();
  await button(page, 'Revoke').click();
  await expect(page.getByText(first)).toHaveCount(0);
  expect(
    (await lifter.post(`/invite-codes/${first}/accept`, {})).body.error.code
  ).toBe('invite_wrong');

  await lifter.post(`/invite-codes/${second}/accept`, {});
  await expect(page.getByText(second)).toHaveCount(0);
  await button(sheet(page), 'Close').click();
  await expect(row(page, 'Ana')).toBeVisible();
});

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
  await logWorkout(ana, [{ weight: 90 }]);
  await logWorkout(ana, [{}, {}, { exerciseId: 'yoke', weight: 50 }], {
    name: 'Legs',
    blocks: [
      { id: 'block-squat', exerciseId: 'squat', plan },
      { id: 'block-deadlift', exerciseId: 'deadlift', plan },
      { id: 'block-yoke', exerciseId: 'yoke' }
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
    /Planned: 3 × 5.*220\.46 lb2 of 3 setsSets 1–2220\.46 lb × 5/
  );
  await expect(card('Deadlift')).toContainText('Skipped');
  await expect(card('Yoke Squat')).toContainText('110.23 lb × 5');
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

test('from 900 points wide the detail stands beside the list', async ({
  addClient,
  openClients
}) => {
  const [ana] = await Promise.all(['Ana', 'Ben'].map(name => addClient(name)));
  const page = await openClients({ viewport: { width: 900, height: 700 } });

  await expect(heading(page, 'Ana')).toBeVisible();
  await row(page, 'Ben').click();
  await expect(heading(page, 'Ben')).toBeVisible();
  await expect(row(page, 'Ben')).toHaveAttribute('aria-current', 'true');

  await button(page, 'More actions').click();
  await button(page, 'Unlink client').click();
  await button(page, 'Unlink').click();
  await expect(heading(page, 'Ana')).toBeVisible();
  await expect(row(page, 'Ben')).toBeHidden();

  await page.setViewportSize({ width: 899, height: 700 });
  await expect(heading(page, 'Ana')).toBeHidden();
  await row(page, 'Ana').click();
  await button(page, 'Assign').click();
  await expect(page).toHaveURL(`/app/assign?clientId=${ana.user.id}`);
});
