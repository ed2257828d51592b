import { Refusal } from '@ironcue/domain/problems';
import type { Executor } from '@server/db/prepared';
import { users } from '@server/db/schema/users';
import type { Person } from '@server/features/access/access.types';
import { eq, inArray, or, type SQL } from 'drizzle-orm';
import { z } from 'zod';

const uuidSchema = z.uuid();

async function findWhere(
  db: Executor,
  where: SQL | undefined
): Promise<Person[]> {
  const rows = await db.select().from(users).where(where);

  return rows.map(
    ({
      trainerId,
      linkedAt,
      allowLive,
      shareHistory,
      shareBodyStats,
      ...user
    }) => ({
      userId: user.id,
      name: user.displayName ?? '',
      username: user.username,
      isTrainer: user.role === 'trainer',
      units: user.units,
      timeZone: user.timeZone,
      link:
        trainerId && linkedAt
          ? { trainerId, linkedAt, allowLive, shareHistory, shareBodyStats }
          : null
    })
  );
}

/** The ids may come from a request, where any text is just an unknown user. */
export function findPeople(db: Executor, ids: string[]): Promise<Person[]> {
  return findWhere(
    db,
    inArray(
      users.id,
      ids.filter(id => uuidSchema.safeParse(id).success)
    )
  );
}

export async function readPerson(db: Executor, id: string): Promise<Person> {
  const [person] = await findPeople(db, [id]);

  if (!person) {
    throw new Refusal('not_found');
  }

  return person;
}

export function findSelfAndClients(
  db: Executor,
  id: string
): Promise<Person[]> {
  return findWhere(db, or(eq(users.id, id), eq(users.trainerId, id)));
}
