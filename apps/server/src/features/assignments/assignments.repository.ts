import type {
  Assignment,
  AssignRequest,
  EditedSource
} from '@ironcue/domain/coaching/assignment';
import type { Executor } from '@server/db/prepared';
import { assignments } from '@server/db/schema/assignments';
import { sessions } from '@server/db/schema/sessions';
import type { LinkedClient } from '@server/features/access/access.types';
import { inScope } from '@server/features/access/visibility.repository';
import {
  findHeld,
  findOwned,
  type Held
} from '@server/features/records/server-records.repository';
import {
  and,
  eq,
  gt,
  gte,
  inArray,
  isNull,
  ne,
  or,
  sql,
  type SQL
} from 'drizzle-orm';

export type HeldAssignment = Held<'assignments'>;

// A parameter in place of a literal would not match the partial indexes.
export const isPending = sql`${assignments.status} = 'pending'`;

// With `=`, the planner could go through all of the user's assigned sessions.
export const notInProgress = sql`not exists (select from ${sessions}
  where ${sessions.userId} = ${assignments.userId} and ${sessions.state} = 'active'
    and ${sessions.assignmentId} is not distinct from ${assignments.id})`;

function assignedBy(authorId: string): SQL {
  return sql`coalesce(${assignments.trainerId}, ${assignments.userId}) = ${authorId}`;
}

function madeFrom(
  authorId: string,
  { templateId, programmeId = '' }: EditedSource
): SQL | undefined {
  return and(
    assignedBy(authorId),
    templateId
      ? eq(assignments.templateId, templateId)
      : eq(assignments.programmeId, programmeId)
  );
}

export async function findAssignment(
  db: Executor,
  userIds: string[],
  id: string
): Promise<HeldAssignment | undefined> {
  return (
    await findHeld(db, 'assignments', userIds, eq(assignments.id, id))
  )[0];
}

/** Only if the client's trainer may see it. */
export async function findGiven(
  db: Executor,
  client: LinkedClient,
  id: string
): Promise<Assignment | undefined> {
  const where = and(inScope('assignments', client), eq(assignments.id, id));

  return (await findOwned(db, 'assignments', client.userId, where))[0];
}

/** What an earlier sending of this request has left. */
export function findAssigned(
  db: Executor,
  authorId: string,
  request: AssignRequest
): Promise<HeldAssignment[]> {
  const sameDate =
    'dueDate' in request
      ? and(
          eq(assignments.dueDate, request.dueDate),
          isNull(assignments.programmeId)
        )
      : eq(assignments.startDate, request.startDate);

  return findHeld(
    db,
    'assignments',
    request.clientIds,
    and(madeFrom(authorId, request), sameDate)
  );
}

export function findOfRun(
  db: Executor,
  userId: string,
  runId: string
): Promise<Assignment[]> {
  return findOwned(db, 'assignments', userId, eq(assignments.runId, runId));
}

export function findNotYetDue(
  db: Executor,
  { userId, link }: LinkedClient,
  today: string
): Promise<Assignment[]> {
  return findOwned(
    db,
    'assignments',
    userId,
    and(assignedBy(link.trainerId), isPending, gt(assignments.dueDate, today))
  );
}

/** Pending or missed, due on or after `since`, and not in progress. */
export function findNotStarted(
  db: Executor,
  userId: string,
  authorId: string,
  source: EditedSource,
  since: string
): Promise<Assignment[]> {
  return findOwned(
    db,
    'assignments',
    userId,
    and(
      madeFrom(authorId, source),
      gte(assignments.dueDate, since),
      ne(assignments.status, 'done'),
      notInProgress
    )
  );
}

/** Who of `userIds` has something from a source due on or after `since`: a row for each run. */
export function findFollowers(
  db: Executor,
  userIds: string[],
  authorId: string,
  source: EditedSource,
  since: string
): Promise<({ userId: string } & Pick<Assignment, 'runId' | 'startDate'>)[]> {
  return db
    .selectDistinct({
      userId: assignments.userId,
      runId: assignments.runId,
      startDate: assignments.startDate
    })
    .from(assignments)
    .where(
      and(
        inArray(assignments.userId, userIds),
        madeFrom(authorId, source),
        gte(assignments.dueDate, since)
      )
    );
}

/** The assignments with one of `ids`, or completed by one of `sessionIds`. */
export function findConcerned(
  db: Executor,
  userId: string,
  ids: string[],
  sessionIds: string[]
): Promise<Assignment[]> {
  return findOwned(
    db,
    'assignments',
    userId,
    or(inArray(assignments.id, ids), inArray(assignments.sessionId, sessionIds))
  );
}
