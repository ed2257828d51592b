import { CASING, type Database, type Transaction } from '@server/db/client';
import { sql, type SQL } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { PoolClient } from 'pg';

export type Executor = Database | Transaction;

const statements = new WeakMap<Executor | PoolClient, Map<string, unknown>>();

function statementsOf(holder: Executor | PoolClient): Map<string, unknown> {
  if (!statements.has(holder)) {
    statements.set(holder, new Map());
  }

  return statements.get(holder)!;
}

/**
 * Builds a query once and has PostgreSQL keep its plan, which more than halves
 * its cost. Values that vary must be placeholders, and the name unique.
 */
export function prepared<Statement>(
  db: Executor,
  name: string,
  build: () => { prepare(name: string): Statement }
): Statement {
  const known = statementsOf(db);

  if (!known.has(name)) {
    known.set(name, build().prepare(name));
  }

  return known.get(name) as Statement;
}

/** Like `db.transaction`, but what `prepared` builds in it serves the next one on that connection too. */
export async function transactionKeepingStatements<Result>(
  db: Database,
  work: (tx: Transaction) => Promise<Result>
): Promise<Result> {
  const client = await db.$client.connect();

  try {
    return await drizzle({ client, casing: CASING }).transaction(tx => {
      statements.set(tx, statementsOf(client));

      return work(tx);
    });
  } finally {
    client.release();
  }
}

/**
 * A placeholder's list as rows. The subquery hides how many there are: knowing
 * that, PostgreSQL would plan the statement afresh on each run.
 */
export function each(placeholder: string, type = 'text'): SQL {
  return sql`unnest((select ${sql.placeholder(placeholder)}::${sql.raw(type)}[]))`;
}
