import { soon, startLoad } from '@test/faults/load';
import { startProxy } from '@test/faults/proxy';
import { createTestDatabase } from '@test/support/database';
import { startServerProcess } from '@test/support/server-process';
import { Pool } from 'pg';
import { beforeAll, expect, test, vi } from 'vitest';

vi.setConfig({ testTimeout: 110_000 });

let pool;
let proxies;
let servers;

function startBehind({ url }, PORT = '0') {
  return startServerProcess(url, {
    env: { PORT, DATABASE_TIMEOUT: '3', DATABASE_CONNECTIONS: '6' }
  });
}

const urls = () => servers.map(({ url }) => url);
const rowsOf = async (text, values?) => (await pool.query(text, values)).rows;

function health() {
  return Promise.all(
    urls().map(async url => (await fetch(`${url}/health`)).status)
  );
}

/** As the schedule would. Resolves to a reader of the job's state. */
async function queueNightly() {
  const enqueue = `insert into pgboss.job (name) values ('nightly') returning id`;
  const [{ id }] = await rowsOf(enqueue);

  return async () =>
    (await rowsOf('select state from pgboss.job where id = $1', [id]))[0].state;
}

async function expectRecovery(load) {
  const job = await queueNightly();

  await load.expectRecovery();
  await soon(job).toBe('completed');
  await soon(health).toEqual([200, 200]);
}

beforeAll(async () => {
  const database = await createTestDatabase();

  pool = new Pool({ connectionString: database.url });
  proxies = [await startProxy(database.url), await startProxy(database.url)];
  servers = await Promise.all(proxies.map(proxy => startBehind(proxy)));

  return async () => {
    await Promise.all([...servers.map(({ kill }) => kill()), pool.end()]);
    proxies.forEach(({ close }) => close());
    await database.drop();
  };
});

test('a server that is killed as it commits', async () => {
  const load = await startLoad(urls());
  const { kill, url } = servers[0];

  await proxies[0].at(/commit/, kill);
  await kill();
  await Promise.all(load.lifters.map(({ logOnTablet }) => logOnTablet()));
  servers[0] = await startBehind(proxies[0], new URL(url).port);
  await expectRecovery(load);
});

test('connections that are reset at each step of a write, and while listening again', async () => {
  const load = await startLoad(urls());
  const [{ at, reset }] = proxies;

  for (const step of [/begin/, /sync_counters/, /commit/, /LISTEN/]) {
    await at(step, reset);
  }

  await expectRecovery(load);
});

test('a database that refuses connections in the middle of a job', async () => {
  const load = await startLoad(urls());
  const blocker = await pool.connect();

  await blocker.query('begin; lock table invite_codes');
  await soon(await queueNightly()).toBe('active');
  proxies.forEach(({ refuse }) => refuse());
  blocker.release(true);

  for (let round = 0; round < 20; round++) {
    expect(await health()).toEqual([503, 503]);
  }

  await Promise.all(proxies.map(({ mend }) => mend()));
  await expectRecovery(load);
});

test('a network that goes silent while one server holds a lock', async () => {
  const load = await startLoad(urls());
  const [{ at, stall, mend }] = proxies;

  await at(/commit/, stall);
  await Promise.all([
    soon(health).toEqual([503, 200]),
    ...load.lifters.map(({ logOnTablet }) => logOnTablet())
  ]);
  await mend();
  await expectRecovery(load);
});
