import { Client, escapeIdentifier } from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ??
  'postgres://postgres:postgres@127.0.0.1:5432/ironcue_dev';

/** The address of another database on the same server. */
export function databaseUrl(name: string): string {
  return Object.assign(new URL(DEV_DATABASE_URL), { pathname: name }).href;
}

async function administer(statement: string): Promise<void> {
  const client = new Client(databaseUrl('postgres'));

  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    const { host } = new URL(DEV_DATABASE_URL);

    throw new Error(
      `Could not connect to PostgreSQL at ${host} (${cause.message || cause.code}): start a server there, or set DATABASE_URL to the address of yours.`
    );
  });
  await client.query(statement).finally(() => client.end());
}

export function createDatabase(name: string): Promise<void> {
  return administer(`create database ${escapeIdentifier(name)}`);
}

export function dropDatabase(name: string): Promise<void> {
  return administer(
    `drop database if exists ${escapeIdentifier(name)} with (force)`
  );
}
