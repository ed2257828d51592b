import type { Assignment } from '@ironcue/domain/coaching/assignment';
import { offsetOf, scheduleOf } from '@ironcue/domain/programmes/schedule';
import type { Transaction } from '@server/db/client';
import type { Person } from '@server/features/access/access.types';
import type { HeldAssignment } from '@server/features/assignments/assignments.repository';
import { shiftedIn } from '@server/features/assignments/assignments.utils';
import {
  findRuns,
  saveRuns,
  type Run
} from '@server/features/assignments/runs.repository';
import {
  contentOf,
  type Source
} from '@server/features/assignments/sources.service';
import { digest } from '@server/lib/digest';
import { randomUUID } from 'node:crypto';

interface Order {
  authorId: string;
  source: Source;
  people: Person[];
  /** What each of them has from the same request already. */
  held: Map<string, HeldAssignment[]>;
}

/** The assignments to make, by user, earliest first. */
type Plans = Map<string, Assignment[]>;

interface Start {
  programmeId: string;
  startDate: string;
}

function fresh(
  authorId: string,
  { userId }: Person
): Pick<Assignment, 'id' | 'trainerId' | 'status' | 'sessionId'> {
  return {
    id: randomUUID(),
    trainerId: userId === authorId ? null : authorId,
    status: 'pending',
    sessionId: null
  };
}

export function planWorkout(
  { authorId, source, people, held }: Order,
  { templateId, dueDate }: Pick<Assignment, 'templateId' | 'dueDate'>
): Plans {
  const alone = {
    programmeId: null,
    programme: null,
    startDate: null,
    runId: null
  };

  return new Map(
    people
      .filter(({ userId }) => !held.has(userId))
      .map(person => [
        person.userId,
        [
          {
            ...fresh(authorId, person),
            ...alone,
            templateId,
            dueDate,
            workout: source.copyFor(person, templateId)
          }
        ]
      ])
  );
}

/** An assignment for each day of a programme that `wanted` lets through. */
export function daysOfRun(
  { authorId, source }: Pick<Order, 'authorId' | 'source'>,
  person: Person,
  run: Run & Start,
  wanted: (offset: number) => boolean
): Assignment[] {
  const { programmeId, startDate } = run;

  return scheduleOf(source.programme!, startDate)
    .filter(day => wanted(offsetOf(day)))
    .map(({ dueDate, ...day }) => ({
      ...fresh(authorId, person),
      ...contentOf(source, person, day),
      programmeId,
      startDate,
      runId: run.id,
      dueDate: shiftedIn(run, offsetOf(day), dueDate)
    }));
}

/**
 * Sent again, it adds new days and resumes after a stop. A day cancelled singly
 * stays so, unless nothing at all is left.
 */
export async function planProgramme(
  tx: Transaction,
  order: Order,
  { programmeId, startDate }: Start
): Promise<Plans> {
  const { authorId, source, people, held } = order;
  const id = digest(`${authorId} ${programmeId} ${startDate}`);
  const underWay = await findRuns(tx, [...held.keys()], [id]);
  const offsets = source.programme!.days.map(offsetOf);
  const plans: Plans = new Map();

  const runs = people.map(person => {
    const { userId } = person;
    const before = underWay.find(run => run.userId === userId);
    const stop = before?.cancelledFrom ?? Infinity;
    const taken = new Set([
      ...(before?.offsets ?? []).filter(offset => offset < stop),
      ...(held.get(userId) ?? []).map(({ record }) =>
        offsetOf(record.programme!)
      )
    ]);
    const run = {
      userId,
      id,
      offsets: [...new Set([...taken, ...offsets])],
      shifts: before?.shifts ?? [],
      cancelledFrom: null
    };

    plans.set(
      userId,
      daysOfRun(
        order,
        person,
        { ...run, programmeId, startDate },
        offset => !taken.has(offset)
      )
    );

    return run;
  });

  await saveRuns(tx, runs);

  return plans;
}
