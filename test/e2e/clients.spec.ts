import { expect } from '@playwright/test';
import { row, test } from '@test/e2e/support/clients';
import {
  button,
  field,
  heading,
  sheet,
  text
} from '@test/e2e/support/controls';
import { createAccount } from '@test/support/api-client';
import {
  assign,
  inDays,
  logWorkout,
  openInvite,
  saveProgramme,
  saveTemplate
} from '@test/support/coaching';
import pg from 'pg';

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
    /Not synced since 2\sMar.*0%/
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
