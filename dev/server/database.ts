import { Client, DatabaseError, escapeIdentifier } from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ??
  'postgres://postgres:postgres@127.0.0.1:5432/ironcue_dev';

const NO_SUCH_DATABASE = '3D000';

/** The address of another database on the same server. */
export function databaseUrl(name: string): string {
  return Object.assign(new URL(DEV_DATABASE_URL), { pathname: name }).href;
}

async function connect(address: string): Promise<Client> {
  const client = new Client({
    connectionString: address,
    connectionTimeoutMillis: 30_000
  });

  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    const { host } = new URL(address);

    throw new Error(
      `Could not connect to PostgreSQL at ${host} (${cause.message || cause.code}): start a server there, or set DATABASE_URL to the address of yours.`,
      { cause }
    );
  });

  return client;
}

async function administer(statement: string): Promise<void> {
  const client = await connect(databaseUrl('postgres'));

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

/** Tries it first: a role may use a database without the right to create one. */
export async function createDevDatabaseIfMissing(): Promise<void> {
  await connect(DEV_DATABASE_URL).then(
    client => client.end(),
    (error: Error) => {
      const { cause } = error;

      if (cause instanceof DatabaseError && cause.code === NO_SUCH_DATABASE) {
        return createDatabase(new Client(DEV_DATABASE_URL).database!);
      }

      throw error;
    }
  );
}
