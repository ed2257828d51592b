import { Refusal } from '@ironcue/domain/problems';
import type { Database, Transaction } from '@server/db/client';
import type { Executor } from '@server/db/prepared';
import { users } from '@server/db/schema/users';
import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { DatabaseError } from 'pg';

/** A user's row, password hash included: never a reply. */
export type Account = typeof users.$inferSelect;

/** The unique index decides, so two requests at once cannot both win. */
function refuseTaken(emailField: string): (error: Error) => never {
  return error => {
    switch (error.cause instanceof DatabaseError && error.cause.constraint) {
      case 'users_email_unique':
        throw new Refusal('email_taken', emailField);
      case 'users_username_unique':
        throw new Refusal('username_taken', 'username');
      default:
        throw error;
    }
  };
}

export async function insertAccount(
  tx: Transaction,
  values: typeof users.$inferInsert
): Promise<Account> {
  const [account] = await tx
    .insert(users)
    .values(values)
    .returning()
    .catch(refuseTaken('email'));

  return account!;
}

export async function findAccountByEmail(
  db: Database,
  email: string
): Promise<Account | undefined> {
  const [account] = await db.select().from(users).where(eq(users.email, email));

  return account;
}

/** A caller whose account has just gone is no longer signed in. */
function callerAmong([account]: Account[]): Account {
  if (!account) {
    throw new Refusal('unauthorized');
  }

  return account;
}

function standing(id: string): SQL | undefined {
  return and(eq(users.id, id), isNull(users.deletedAt));
}

export function readAccount(db: Executor, id: string): Promise<Account> {
  return db.select().from(users).where(standing(id)).then(callerAmong);
}

/** Holds off other changes to the account until the transaction ends. */
export function lockAccount(tx: Transaction, id: string): Promise<Account> {
  return tx
    .select()
    .from(users)
    .where(eq(users.id, id))
    .for('no key update')
    .then(callerAmong);
}

/** Refused for a deleted account, so that a request in flight cannot revive it. */
export function updateAccount(
  tx: Transaction,
  id: string,
  changes: Partial<Account>
): Promise<Account> {
  return tx
    .update(users)
    .set(changes)
    .where(standing(id))
    .returning()
    .then(callerAmong, refuseTaken('newEmail'));
}

/** Leaves the rest to the purge. Returns how many of them were still standing. */
export async function markDeleted(
  tx: Transaction,
  ids: string[],
  deletedAt: Date
): Promise<number> {
  const { rowCount } = await tx
    .update(users)
    .set({
      deletedAt,
      // Unique, and not an address that anyone could sign in with.
      email: sql`${users.id}`,
      passwordHash: '',
      displayName: null,
      username: null,
      role: 'lifter'
    })
    .where(and(inArray(users.id, ids), isNull(users.deletedAt)));

  return rowCount ?? 0;
}
