import { fixturesOf } from '@test/formats/support';
import { apiClient } from '@test/support/api-client';
import { createTestDatabase } from '@test/support/database';
import { startTestServer } from '@test/support/server';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';
import { expect, onTestFinished, test } from 'vitest';

const MIGRATIONS = 'apps/server/migrations';

const fixtures = fixturesOf('database');
const hashes = readMigrationFiles({ migrationsFolder: MIGRATIONS }).map(
  ({ hash }) => hash
);

async function migrateTo(client, count: number) {
  const migrationsFolder = await mkdtemp(join(tmpdir(), 'ironcue-'));
  const path = join(migrationsFolder, 'meta/_journal.json');

  onTestFinished(() => rm(migrationsFolder, { recursive: true }));
  await cp(MIGRATIONS, migrationsFolder, { recursive: true });

  const { entries } = JSON.parse(await readFile(path, 'utf8'));

  await writeFile(path, JSON.stringify({ entries: entries.slice(0, count) }));
  await migrate(drizzle({ client }), { migrationsFolder });
}

/** In one statement, so that foreign keys need no order. */
async function fill(client, tables) {
  const inserts = Object.keys(tables).map(
    (
      name,
      index
    ) => `filled_${name} as (insert into ${name} overriding system value
      select * from json_populate_recordset(null::${name}, $${index + 1}))`
  );

  await client.query(
    `with ${inserts.join()} select`,
    Object.values(tables).map(rows => JSON.stringify(rows))
  );
}

test('`npm run fixtures` has been run for the latest migration', () => {
  expect([...fixtures.keys()]).toContain(`database-${hashes.length}.json`);
});

test.each([...fixtures])(
  '%s opens whole',
  async (_, { now, reader, migrations, tables, replies }) => {
    expect(
      hashes.slice(0, migrations.length),
      'A released migration must not change'
    ).toEqual(migrations);

    const database = await createTestDatabase();
    const client = new Client(database.url);

    onTestFinished(() => client.end().then(database.drop));
    await client.connect();
    await migrateTo(client, migrations.length);
    await fill(client, tables);

    const server = await startTestServer({
      env: { DATABASE_URL: database.url }
    });
    const { token, ...credentials } = reader;

    onTestFinished(server.close);
    server.clock.set(now);

    for (const [name, rows] of Object.entries(tables)) {
      expect((await client.query(`table ${name}`)).rowCount, name).toBe(
        rows.length
      );
    }

    for (const [path, reply] of Object.entries(replies)) {
      expect((await apiClient(server.url, token).get(path)).body).toMatchObject(
        reply
      );
    }

    expect(
      (await server.anonymous.post('/auth/login', credentials)).status
    ).toBe(200);
  }
);
