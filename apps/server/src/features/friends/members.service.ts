import { Refusal } from '@ironcue/domain/problems';
import type { Context } from '@server/context';
import { findByUsername } from '@server/features/friends/members.repository';
import { spend } from '@server/features/rate-limits/rate-limits.service';
import { writeAsServer } from '@server/features/sync/server-write.service';
import type { ServerWrite } from '@server/features/sync/sync.types';
import { readAccount } from '@server/features/users/users.repository';

/** Looks a username up, and writes under the counters of both people. */
export async function writeWithNamed<Result>(
  context: Context,
  userId: string,
  username: string,
  work: (write: ServerWrite, otherId: string) => Promise<Result>
): Promise<Result> {
  await spend(context, [{ name: 'username', of: [userId], perHour: 100 }]);

  const other = await findByUsername(context.db, username);

  if (!other || other.id === userId) {
    throw new Refusal(other ? 'own_username' : 'username_unknown', 'username');
  }

  return writeAsServer(context, [userId, other.id], async write => {
    // Either account may have been deleted while this waited for its counter.
    await readAccount(write.tx, userId);

    if ((await findByUsername(write.tx, username))?.id !== other.id) {
      throw new Refusal('username_unknown', 'username');
    }

    return work(write, other.id);
  });
}
