import {
  isOwnToChange,
  movedTo,
  type Assignment,
  type AssignmentReply
} from '@ironcue/domain/coaching/assignment';
import { shiftDate } from '@ironcue/domain/dates';
import { dateSchema } from '@ironcue/domain/fields';
import { Refusal } from '@ironcue/domain/problems';
import { offsetOf } from '@ironcue/domain/programmes/schedule';
import type { Context } from '@server/context';
import type { Executor } from '@server/db/prepared';
import type { Person } from '@server/features/access/access.types';
import { findSelfAndClients } from '@server/features/access/people.repository';
import { tellOfRescheduled } from '@server/features/assignments/assigned-notice.service';
import {
  findAssignment,
  findOfRun,
  type HeldAssignment
} from '@server/features/assignments/assignments.repository';
import {
  listOf,
  replyOf
} from '@server/features/assignments/assignments.utils';
import {
  findRuns,
  saveRuns,
  type Run
} from '@server/features/assignments/runs.repository';
import { writeAsServer } from '@server/features/sync/server-write.service';
import type { ServerWrite } from '@server/features/sync/sync.types';
import { dateIn } from '@server/lib/local-date';

interface Target {
  caller: Person;
  owner: Person;
  assignment: Assignment;
}

/** Tells the owner where the workout went (null: cancelled), and how many went in all. */
type Tell = (movedTo: string | null, count: number) => void;

async function findChangeable(
  db: Executor,
  callerId: string,
  id: string
): Promise<Target> {
  const people = await findSelfAndClients(db, callerId);
  const held = await findAssignment(
    db,
    people.map(({ userId }) => userId),
    id
  );
  const owner = people.find(({ userId }) => userId === held?.userId);
  const isOwner = owner?.userId === callerId;

  if (!held || !owner || (!isOwner && held.record.trainerId !== callerId)) {
    throw new Refusal('not_found');
  }

  if (
    isOwner &&
    !isOwnToChange(held.record, owner.link ?? { trainerId: null })
  ) {
    throw new Refusal('trainers_assignment');
  }

  if (held.record.status === 'done') {
    throw new Refusal('assignment_done');
  }

  return {
    caller: people.find(({ userId }) => userId === callerId)!,
    owner,
    assignment: held.record
  };
}

async function change<Result>(
  context: Context,
  callerId: string,
  id: string,
  work: (
    write: ServerWrite,
    target: Target,
    tell: Tell
  ) => Result | Promise<Result>
): Promise<Result> {
  const { owner } = await findChangeable(context.db, callerId, id);

  return writeAsServer(context, [owner.userId], async write => {
    const target = await findChangeable(write.tx, callerId, id);

    return work(write, target, (movedTo, count) =>
      tellOfRescheduled(context, write, target.caller, owner.userId, {
        first: target.assignment,
        movedTo,
        count
      })
    );
  });
}

/** This workout and the later ones of its programme, apart from any that are done. */
async function restOf(
  db: Executor,
  { owner, assignment }: Target
): Promise<{ run: Run; from: number; rest: Assignment[] }> {
  if (!assignment.runId || !assignment.programme) {
    throw new Refusal('not_in_programme');
  }

  const from = offsetOf(assignment.programme);
  const [run] = await findRuns(db, [owner.userId], [assignment.runId]);
  const rest = (await findOfRun(db, owner.userId, assignment.runId)).filter(
    ({ status, programme }) => status !== 'done' && offsetOf(programme!) >= from
  );

  return { run: run!, from, rest };
}

function move(
  { put, now }: ServerWrite,
  { userId, timeZone }: Person,
  assignment: Assignment,
  dueDate: string
): HeldAssignment {
  const record = movedTo(
    assignment,
    dateSchema.parse(dueDate),
    dateIn(timeZone, now)
  );

  put('assignments', userId, record);

  return { userId, record, updatedAt: now.toISOString() };
}

export function moveAssignment(
  context: Context,
  callerId: string,
  id: string,
  dueDate: string
): Promise<AssignmentReply> {
  return change(context, callerId, id, (write, { owner, assignment }, tell) => {
    tell(dueDate, 1);

    return replyOf(move(write, owner, assignment, dueDate));
  });
}

export function cancelAssignment(
  context: Context,
  callerId: string,
  id: string
): Promise<void> {
  return change(context, callerId, id, (write, { owner }, tell) => {
    tell(null, 1);
    write.remove('assignments', owner.userId, id);
  });
}

export function shiftRest(
  context: Context,
  callerId: string,
  id: string,
  days: number
): Promise<{ items: AssignmentReply[] }> {
  return change(context, callerId, id, async (write, target, tell) => {
    const { run, from, rest } = await restOf(write.tx, target);

    await saveRuns(write.tx, [
      { ...run, shifts: [...run.shifts, { from, days }] }
    ]);
    tell(shiftDate(target.assignment.dueDate, days), rest.length);

    return listOf(
      rest.map(each =>
        move(write, target.owner, each, shiftDate(each.dueDate, days))
      )
    );
  });
}

export function cancelRest(
  context: Context,
  callerId: string,
  id: string
): Promise<void> {
  return change(context, callerId, id, async (write, target, tell) => {
    const { run, from, rest } = await restOf(write.tx, target);

    await saveRuns(write.tx, [
      { ...run, cancelledFrom: Math.min(from, run.cancelledFrom ?? from) }
    ]);
    tell(null, rest.length);
    rest.forEach(each => write.remove('assignments', run.userId, each.id));
  });
}
