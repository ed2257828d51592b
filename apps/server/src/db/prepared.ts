import type { Database, Transaction } from '@server/db/client';
import { sql, type SQL } from 'drizzle-orm';

export type Executor = Database | Transaction;

const statements = new WeakMap<Executor, Map<string, unknown>>();

/**
 * Builds a query once and has PostgreSQL keep its plan, which more than halves
 * its cost. Values that vary must be placeholders, and the name unique.
 */
export function prepared<Statement>(
  db: Executor,
  name: string,
  build: () => { prepare(name: string): Statement }
): Statement {
  const known = statements.get(db) ?? new Map<string, unknown>();

  if (!known.has(name)) {
    statements.set(db, known.set(name, build().prepare(name)));
  }

  return known.get(name) as Statement;
}

/**
 * A placeholder's ids as rows. The subquery hides how many there are: knowing
 * that, PostgreSQL would plan the statement afresh on each run.
 */
export function eachId(placeholder: string): SQL {
  return sql`unnest((select ${sql.placeholder(placeholder)}::text[]))`;
}
