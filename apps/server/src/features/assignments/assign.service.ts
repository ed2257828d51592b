import type {
  AssignmentReply,
  AssignRequest
} from '@ironcue/domain/coaching/assignment';
import { groupBy } from '@ironcue/domain/collections';
import { LIMITS } from '@ironcue/domain/limits';
import { Refusal } from '@ironcue/domain/problems';
import type { Context } from '@server/context';
import type { Executor } from '@server/db/prepared';
import { mayAssignTo } from '@server/features/access/access.service';
import type { Person } from '@server/features/access/access.types';
import {
  findPeople,
  readPerson
} from '@server/features/access/people.repository';
import { tellOfAssigned } from '@server/features/assignments/assigned-notice.service';
import { findAssigned } from '@server/features/assignments/assignments.repository';
import { listOf } from '@server/features/assignments/assignments.utils';
import { giveExercises } from '@server/features/assignments/given-exercises.service';
import {
  planProgramme,
  planWorkout
} from '@server/features/assignments/planning.service';
import {
  loadSource,
  type Source
} from '@server/features/assignments/sources.service';
import { writeAsServer } from '@server/features/sync/server-write.service';

async function recipientsOf(
  db: Executor,
  author: Person,
  ids: string[]
): Promise<Person[]> {
  const people = (await findPeople(db, ids)).filter(person =>
    mayAssignTo(author.userId, person)
  );
  const allowed = new Set(people.map(({ userId }) => userId));

  if (!ids.every(id => allowed.has(id))) {
    throw new Refusal(
      author.isTrainer ? 'not_your_client' : 'forbidden',
      'clientIds'
    );
  }

  return people;
}

/** Before anything is built, so that a request that is too large is refused quickly. */
function checkSize(
  { programme, copyFor }: Source,
  author: Person,
  request: AssignRequest,
  people: number
): void {
  const days = 'templateId' in request ? [request] : programme!.days;
  const bytes = [
    ...groupBy<{ templateId: string }, string>(days, day => day.templateId)
  ].reduce(
    (sum, [id, uses]) =>
      sum +
      uses.length * Buffer.byteLength(JSON.stringify(copyFor(author, id))),
    0
  );

  if (days.length === 0) {
    throw new Refusal('programme_empty', 'programmeId');
  }

  if (
    days.length * people > LIMITS.assignWorkouts ||
    bytes * people > LIMITS.assignBytes
  ) {
    throw new Refusal('too_many_assignments', 'clientIds');
  }
}

/** All or nothing. The reply also holds what the same request made before. */
export async function assign(
  context: Context,
  authorId: string,
  request: AssignRequest
): Promise<{ items: AssignmentReply[] }> {
  const author = await readPerson(context.db, authorId);

  // Asked again under the lock. This keeps a stranger from taking anyone's.
  await recipientsOf(context.db, author, request.clientIds);

  return writeAsServer(context, request.clientIds, async write => {
    const { tx } = write;
    const people = await recipientsOf(tx, author, request.clientIds);
    const source = await loadSource(tx, authorId, request);

    checkSize(source, author, request, people.length);
    await giveExercises(
      write,
      request.clientIds.filter(id => id !== authorId),
      source.exercises
    );

    const held = await findAssigned(tx, authorId, request);
    const order = {
      authorId,
      source,
      people,
      held: groupBy(held, ({ userId }) => userId)
    };
    const plans =
      'dueDate' in request
        ? planWorkout(order, request)
        : await planProgramme(tx, order, request);
    const updatedAt = write.now.toISOString();

    for (const [userId, made] of plans) {
      for (const record of made) {
        write.put('assignments', userId, record);
        held.push({ userId, updatedAt, record });
      }

      tellOfAssigned(context, write, author, userId, made);
    }

    return listOf(held);
  });
}
