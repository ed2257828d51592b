import {
  userSchema,
  type Profile,
  type User
} from '@ironcue/domain/accounts/user';
import { Refusal } from '@ironcue/domain/problems';
import type { Context } from '@server/context';
import {
  isLinked,
  lockAccount,
  readAccount,
  updateAccount,
  type Account
} from '@server/features/users/users.repository';

/** The schema keeps only its own fields, so a new column cannot leak. */
export function userOf(account: Account): User {
  return userSchema.parse({
    ...account,
    createdAt: account.createdAt.toISOString()
  });
}

export async function readUser({ db }: Context, userId: string): Promise<User> {
  return userOf(await readAccount(db, userId));
}

export function updateProfile(
  context: Context,
  userId: string,
  changes: Partial<Profile>
): Promise<User> {
  if (Object.keys(changes).length === 0) {
    return readUser(context, userId);
  }

  return context.db.transaction(async tx => {
    const { role } = await lockAccount(tx, userId);

    if ((changes.role ?? role) !== role && (await isLinked(tx, userId))) {
      throw new Refusal('role_linked', 'role');
    }

    return userOf(await updateAccount(tx, userId, changes));
  });
}
