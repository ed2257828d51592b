import { builtInExercises } from '@ironcue/domain/catalogue/catalogue';
import { localDateOf, shiftDate } from '@ironcue/domain/dates';
import { TRACKINGS } from '@ironcue/domain/records/exercise';
import { SET_KINDS } from '@ironcue/domain/records/set-entry';
import { apiClient } from '@test/support/api-client';
import { bundled } from '@test/support/bundled';
import { createTestDatabase } from '@test/support/database';
import { freePort, runEntryPoint } from '@test/support/entry-point';
import { Client } from 'pg';
import { expect, onTestFinished, test as base } from 'vitest';

const MAIN = 'dev/server/main.ts';

async function aMissingDatabase() {
  const database = await createTestDatabase();

  await database.drop();
  onTestFinished(database.drop);

  return database.url;
}

async function signInTo(dev) {
  const [, url] = await dev.prints(
    /Open http:\/\/localhost:8081 \(the API is at (\S+)\)/
  );
  const panel = apiClient(`${url}/dev`);
  const [lifter] = (await panel.get('/demo-users')).body;
  const { token, user } = (await apiClient(url).post('/auth/login', lifter))
    .body;

  async function stop() {
    dev.terminate();
    expect(await dev.exitCode).toBe(0);
  }

  return { api: apiClient(url, token), url, panel, user, stop };
}

async function startDevServer(DATABASE_URL) {
  return signInTo(
    runEntryPoint([await bundled(MAIN)], { DATABASE_URL, PORT: '0' })
  );
}

const test = base.extend({
  /** Under tsx, as `npm run dev` starts it. Its tests leave the demo data as it is. */
  firstRun: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from it
    async ({}, provide) => {
      const database = await createTestDatabase();
      let kill;

      await database.drop();

      const dev = runEntryPoint(
        ['--import', 'tsx', MAIN],
        { DATABASE_URL: database.url, PORT: '0' },
        end => (kill = end)
      );

      await signInTo(dev).then(provide).finally(kill).finally(database.drop);
    },
    { scope: 'file' }
  ]
});

async function pullAll(api, query = '') {
  const { changes, cursor, hasMore } = (
    await api.get(`/sync/pull?limit=1000${query}`)
  ).body;

  return hasMore
    ? [...changes, ...(await pullAll(api, `&cursor=${cursor}`))]
    : changes;
}

test('a first run makes the database and a lifter with months of history', async ({
  firstRun
}) => {
  const { api, user } = firstRun;
  const changes = await pullAll(api);
  const all = name =>
    changes
      .filter(({ resource }) => resource === name)
      .map(({ id, data }) => ({ id, ...data }));
  const distinct = (name, pick) => new Set(all(name).map(pick));
  const dates = [...distinct('sessions', session => session.localDate)].sort();
  const sessions = new Map(
    all('sessions').map(session => [session.id, session])
  );

  expect(user).toMatchObject({
    email: 'demo@ironcue.test',
    emailConfirmed: true
  });
  expect(dates.length).toBeGreaterThan(60);
  expect(dates.at(-1)).toBe(
    shiftDate(localDateOf(new Date(user.createdAt)), -1)
  );
  expect(all('body-stats')).toHaveLength(22);
  expect(distinct('sessions', session => session.templateId)).toEqual(
    distinct('templates', ({ id }) => id)
  );
  expect(distinct('sets', set => set.kind)).toEqual(new Set(SET_KINDS));
  expect(
    distinct(
      'sets',
      set => builtInExercises.find(({ id }) => id === set.exerciseId)?.tracking
    )
  ).toEqual(new Set(TRACKINGS));
  expect(
    all('sets').filter(({ sessionId, completedAt }) => {
      const { startedAt, endedAt } = sessions.get(sessionId);

      return !(startedAt < completedAt && completedAt < endedAt);
    })
  ).toEqual([]);
});

test('the demo trainer has clients in every state, one with a workout due today', async ({
  firstRun
}) => {
  const { api, url, panel } = firstRun;
  const [, ...logins] = (await panel.get('/demo-users')).body;
  const [trainer, client] = await Promise.all(
    logins.map(async login =>
      apiClient(url, (await api.post('/auth/login', login)).body.token)
    )
  );
  const { items } = (await trainer.get('/clients')).body;

  expect(
    items.map(({ attention }) => attention[0]?.reason ?? 'none').sort()
  ).toEqual(['missed', 'none', 'none', 'none', 'notSynced', 'programmeEnding']);
  expect(
    (await client.get('/assignments?status=pending')).body.items[0]
  ).toMatchObject({
    dueDate: localDateOf(new Date()),
    programme: { name: 'Strength block', week: 3, weeks: 8 }
  });
  expect((await client.get('/notifications')).body.items[0].event.kind).toBe(
    'comment'
  );
});

test('the app can read mail that the real mailer sent, newest first', async ({
  firstRun
}) => {
  const { api, panel, user } = firstRun;
  const inbox = async () => (await panel.get('/mail')).body;

  for (const [index, path] of ['/auth/code', '/auth/reset'].entries()) {
    await api.post(path, { email: user.email });
    await expect.poll(inbox, { timeout: 30_000 }).toHaveLength(index + 1);
  }

  expect((await inbox())[0]).toEqual({
    to: user.email,
    subject: 'Reset your Ironcue password',
    text: expect.stringMatching(/\d{6}/),
    at: expect.any(String)
  });

  for (const origin of ['http://localhost:8081', 'http://127.0.0.1:8081']) {
    for (const client of [api, panel]) {
      const { headers } = await client.request('OPTIONS', '/', undefined, {
        origin
      });

      expect(headers.get('access-control-allow-origin')).toBe(origin);
    }
  }
});

test('an interrupted first run is completed, and a later run changes nothing', async () => {
  const address = await aMissingDatabase();
  const idsIn = async ({ api }) =>
    (await pullAll(api)).map(({ id }) => id).sort();
  const first = await startDevServer(address);
  const ids = await idsIn(first);
  const client = new Client(address);

  await first.stop();
  await client.connect();
  await client.query(
    'delete from dev.demo_steps; delete from body_stats; update users set email_confirmed = false'
  );
  await client.end();

  const second = await startDevServer(address);

  expect(second.user.emailConfirmed).toBe(true);
  expect(await idsIn(second)).toEqual(ids);

  await second.api.patch('/users/me', { displayName: 'Edited' });
  await second.stop();

  expect((await startDevServer(address)).user.displayName).toBe('Edited');
}, 150_000);

test('with no database server it exits with one sentence', async () => {
  const dev = runEntryPoint([await bundled(MAIN)], {
    DATABASE_URL: `postgres://postgres@127.0.0.1:${await freePort()}/ironcue`
  });

  expect(await dev.exitCode).toBe(1);
  expect(dev.output()).toMatch(
    /^Could not connect to PostgreSQL.*DATABASE_URL.*\n$/
  );
});
