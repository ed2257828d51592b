import { Refusal } from '@ironcue/domain/problems';
import type { Context } from '@server/context';
import type {
  Link,
  LinkedClient,
  Person,
  Scope
} from '@server/features/access/access.types';
import { readPerson } from '@server/features/access/people.repository';
import type { AnyResource } from '@server/features/records/tables.repository';
import type { Caller } from '@server/lib/route';
import { z } from 'zod';

/** Names whose data a route reads; the caller's own if left out. */
export const ownerQuerySchema = z.object({ userId: z.string().optional() });

export type OwnerQuery = z.output<typeof ownerQuerySchema>;

export function isLinked(person: Person): person is LinkedClient {
  return person.link !== null;
}

function isClientOf(trainerId: string, person: Person): person is LinkedClient {
  return person.link?.trainerId === trainerId;
}

export function mayAssignTo(authorId: string, person: Person): boolean {
  return person.userId === authorId || isClientOf(authorId, person);
}

/** What a reader sees of a person: everything if it is themselves, and what a client shares. */
export function scopeOver(person: Person, readerId: string): Scope | undefined {
  if (person.userId === readerId) {
    return { userId: readerId };
  }

  return isClientOf(readerId, person) ? person : undefined;
}

/** What is closed as a whole is `not_found`, where an empty list would mislead. */
function isClosed(resource: AnyResource, { shareBodyStats }: Link): boolean {
  return resource === 'body-stats'
    ? !shareBodyStats
    : ['templates', 'programmes', 'notifications'].includes(resource);
}

/**
 * What the caller may read of the user they asked for: all of their own, and
 * what a client shares. Anyone else is `not_found`, so that a reply never shows
 * which accounts exist.
 */
export async function readableScope(
  context: Context,
  caller: Caller,
  { userId = caller.userId }: OwnerQuery,
  resource: AnyResource = 'sessions'
): Promise<Scope> {
  if (userId === caller.userId) {
    return { userId };
  }

  const client = await readableClient(context, caller, userId);

  if (isClosed(resource, client.link)) {
    throw new Refusal('not_found');
  }

  return client;
}

export async function readableClient(
  { db }: Context,
  caller: Caller,
  userId: string
): Promise<LinkedClient> {
  const person = await readPerson(db, userId);

  if (!isClientOf(caller.userId, person)) {
    throw new Refusal('not_found');
  }

  return person;
}

export async function requireTrainer(
  { db }: Context,
  userId: string
): Promise<void> {
  if (!(await readPerson(db, userId)).isTrainer) {
    throw new Refusal('forbidden');
  }
}
