import type { Context } from '@server/context';
import type { Person } from '@server/features/access/access.types';
import { findPeople } from '@server/features/access/people.repository';
import { writeAsServer } from '@server/features/sync/server-write.service';
import type { ServerWrite } from '@server/features/sync/sync.types';

function trainersOf(people: Person[]): string[] {
  return people.flatMap(({ link }) => link?.trainerId ?? []);
}

/**
 * Writes for users and their trainers. A link changes only under its client's
 * counter, so `people` stays true until the write commits.
 */
export async function writeWithTrainers<Result>(
  context: Context,
  userIds: string[],
  work: (write: ServerWrite, people: Person[]) => Promise<Result>
): Promise<Result> {
  const trainerIds = new Set(trainersOf(await findPeople(context.db, userIds)));
  const done = await writeAsServer(
    context,
    [...userIds, ...trainerIds],
    async write => {
      const people = await findPeople(write.tx, userIds);

      return (
        trainersOf(people).every(id => trainerIds.has(id)) && {
          result: await work(write, people)
        }
      );
    }
  );

  // Someone linked just before the lock, and their trainer's counter is not held.
  return done ? done.result : writeWithTrainers(context, userIds, work);
}
