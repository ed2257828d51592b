import { OVERDUE_DAYS } from '@ironcue/domain/coaching/agenda';
import type {
  Assignment,
  AssignmentUpdate,
  EditedSource
} from '@ironcue/domain/coaching/assignment';
import { compareText } from '@ironcue/domain/collections';
import { shiftDate } from '@ironcue/domain/dates';
import { offsetOf } from '@ironcue/domain/programmes/schedule';
import type { Context } from '@server/context';
import type { Executor } from '@server/db/prepared';
import { mayAssignTo } from '@server/features/access/access.service';
import type { Person } from '@server/features/access/access.types';
import {
  findSelfAndClients,
  readPerson
} from '@server/features/access/people.repository';
import {
  tellOfAssigned,
  tellOfRescheduled
} from '@server/features/assignments/assigned-notice.service';
import {
  findFollowers,
  findNotStarted
} from '@server/features/assignments/assignments.repository';
import { giveExercises } from '@server/features/assignments/given-exercises.service';
import { daysOfRun } from '@server/features/assignments/planning.service';
import {
  findRuns,
  saveRuns,
  type Run
} from '@server/features/assignments/runs.repository';
import {
  contentOf,
  loadSource,
  type Source
} from '@server/features/assignments/sources.service';
import { writeAsServer } from '@server/features/sync/server-write.service';
import { dateIn } from '@server/lib/local-date';
import { isDeepStrictEqual } from 'node:util';

interface Edit {
  author: Person;
  edited: EditedSource;
  source: Source;
  now: Date;
}

interface Plan {
  changed: Assignment[];
  added: Assignment[];
  removed: Assignment[];
  runs: Run[];
}

/** Undefined if its day has left the programme. */
function revised(
  source: Source,
  person: Person,
  assignment: Assignment
): Assignment | undefined {
  const { templateId, programme: place } = assignment;

  if (!source.programme) {
    return {
      ...assignment,
      workout: source.copyFor(person, templateId, place?.loadPercent)
    };
  }

  const day = source.programme.days.find(
    each => offsetOf(each) === offsetOf(place!)
  );

  return day && { ...assignment, ...contentOf(source, person, day) };
}

async function planFor(
  db: Executor,
  edit: Edit,
  person: Person
): Promise<Plan> {
  const { author, edited, source, now } = edit;
  const authorId = author.userId;
  const { userId, timeZone } = person;
  const today = dateIn(timeZone, now);
  const waiting = await findNotStarted(
    db,
    userId,
    authorId,
    edited,
    shiftDate(today, -OVERDUE_DAYS)
  );
  const plan: Plan = { changed: [], added: [], removed: [], runs: [] };

  for (const assignment of waiting) {
    const next = revised(source, person, assignment);

    // Cancelling a missed one would change adherence after the fact.
    if (!next && assignment.status === 'pending') {
      plan.removed.push(assignment);
    } else if (next && !isDeepStrictEqual(next, assignment)) {
      plan.changed.push(next);
    }
  }

  if (!source.programme) {
    return plan;
  }

  const underWay = await findFollowers(db, [userId], authorId, edited, today);
  const starts = new Map(
    underWay.map(({ runId, startDate }) => [runId!, startDate!])
  );

  for (const run of await findRuns(db, [userId], [...starts.keys()])) {
    const added = daysOfRun(
      { authorId, source },
      person,
      {
        ...run,
        programmeId: edited.programmeId!,
        startDate: starts.get(run.id)!
      },
      offset =>
        !run.offsets.includes(offset) &&
        offset < (run.cancelledFrom ?? Infinity)
    ).filter(({ dueDate }) => dueDate >= today);
    const dropped = plan.removed
      .filter(({ runId }) => runId === run.id)
      .map(each => offsetOf(each.programme!));

    plan.added.push(...added);
    plan.runs.push({
      ...run,
      offsets: [
        ...run.offsets.filter(offset => !dropped.includes(offset)),
        ...added.map(each => offsetOf(each.programme!))
      ]
    });
  }

  return plan;
}

function applyFor(
  context: Context,
  edit: Edit,
  { userId }: Person
): Promise<Plan | null> {
  return writeAsServer(context, [userId], async write => {
    const person = await readPerson(write.tx, userId);

    if (!mayAssignTo(edit.author.userId, person)) {
      return null;
    }

    const plan = await planFor(write.tx, edit, person);

    if (userId !== edit.author.userId) {
      await giveExercises(write, [userId], edit.source.exercises);
    }

    await saveRuns(write.tx, plan.runs);
    [...plan.changed, ...plan.added].forEach(record =>
      write.put('assignments', userId, record)
    );
    plan.removed.forEach(({ id }) => write.remove('assignments', userId, id));
    tellOfAssigned(context, write, edit.author, userId, plan.added);

    const [first] = plan.removed.toSorted((a, b) =>
      compareText(a.dueDate, b.dueDate)
    );

    if (first) {
      tellOfRescheduled(context, write, edit.author, userId, {
        first,
        movedTo: null,
        count: plan.removed.length
      });
    }

    return plan;
  });
}

/**
 * Brings assignments not yet started in line with their edited source, or only
 * counts what that would do. It goes client by client, and is safe to repeat.
 */
export async function updateAssignments(
  context: Context,
  authorId: string,
  edited: EditedSource,
  mode: 'count' | 'apply'
): Promise<AssignmentUpdate> {
  const { db, clock } = context;
  const people = await findSelfAndClients(db, authorId);
  const followers = await findFollowers(
    db,
    people.map(({ userId }) => userId),
    authorId,
    edited,
    // A client's date can be a day behind UTC's.
    shiftDate(dateIn('UTC', clock.now()), -OVERDUE_DAYS - 1)
  );
  const followerIds = new Set(followers.map(({ userId }) => userId));
  const total = { changed: 0, added: 0, removed: 0, clients: 0 };

  if (followerIds.size === 0) {
    return total;
  }

  const edit = {
    author: await readPerson(db, authorId),
    edited,
    source: await loadSource(db, authorId, edited),
    now: clock.now()
  };

  for (const person of people.filter(({ userId }) => followerIds.has(userId))) {
    const plan = await (mode === 'apply'
      ? applyFor(context, edit, person)
      : planFor(db, edit, person));
    const { changed = [], added = [], removed = [] } = plan ?? {};

    total.changed += changed.length;
    total.added += added.length;
    total.removed += removed.length;
    total.clients += Math.sign(changed.length + added.length + removed.length);
  }

  return total;
}
