import {
  userSchema,
  type Profile,
  type User
} from '@ironcue/domain/accounts/user';
import { Refusal } from '@ironcue/domain/problems';
import type { Context } from '@server/context';
import { isLinked } from '@server/features/access/access.service';
import { readPerson } from '@server/features/access/people.repository';
import { lockLinks } from '@server/features/links/links.repository';
import { withdrawOutOfSight } from '@server/features/notifications/notifications.service';
import { writeWithin } from '@server/features/sync/server-write.service';
import {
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

export async function updateProfile(
  context: Context,
  userId: string,
  changes: Partial<Profile>
): Promise<User> {
  if (Object.keys(changes).length === 0) {
    return readUser(context, userId);
  }

  const { result, announce } = await context.db.transaction(async tx => {
    const { role, trainerId } = await lockAccount(tx, userId);

    if (
      (changes.role ?? role) !== role &&
      (await lockLinks(tx, userId)).length > 0
    ) {
      throw new Refusal('role_linked', 'role');
    }

    return writeWithin(
      context,
      tx,
      [userId, trainerId ?? userId],
      async write => {
        const account = await updateAccount(tx, userId, changes);
        const person = await readPerson(tx, userId);

        // Sharing less also takes back what the trainer's inbox holds of it.
        if (isLinked(person)) {
          await withdrawOutOfSight(write, person);
          write.tell(person.link.trainerId);
        }

        return account;
      }
    );
  });

  announce();

  return userOf(result);
}
