import type { Database, Transaction } from '@server/db/client';
import { assignments } from '@server/db/schema/assignments';
import { syncCounters } from '@server/db/schema/sync';
import { users } from '@server/db/schema/users';
import {
  isPending,
  notInProgress
} from '@server/features/assignments/assignments.repository';
import { and, eq, lte, sql } from 'drizzle-orm';

/** What one user has just missed of what one author assigned. It names the latest. */
export type Missed = {
  userId: string;
  trainerId: string | null;
  assignmentId: string;
  name: string;
  dueDate: string;
  count: number;
};

/** Users with something pending that is due by `date`, a trainer's clients together. */
export function findWaiting(
  db: Database,
  date: string
): Promise<{ userId: string; timeZone: string; earliest: string }[]> {
  return db
    .select({
      userId: users.id,
      timeZone: users.timeZone,
      earliest: sql<string>`min(${assignments.dueDate})::text`
    })
    .from(assignments)
    .innerJoin(users, eq(users.id, assignments.userId))
    .where(and(isPending, lte(assignments.dueDate, date)))
    .groupBy(users.id)
    .orderBy(users.trainerId);
}

/** One statement, in which each row takes a revision of its own. The users' counters must be locked. */
export async function markMissed(
  tx: Transaction,
  days: { userId: string; today: string }[],
  now: Date
): Promise<Missed[]> {
  // Revisions come from the counter as it was: joined to its update, each row would meet every user's.
  const { rows } = await tx.execute<Missed>(sql`
    with overdue as materialized (
      select day."userId" as owner, late.*
      from json_to_recordset(${JSON.stringify(days)}) day ("userId" uuid, today date)
      cross join lateral (
        select ${assignments.id} as late_id, row_number() over () + (
          select ${syncCounters.revision} from ${syncCounters} where ${syncCounters.userId} = day."userId") as next
        from ${assignments}
        where ${assignments.userId} = day."userId" and ${assignments.dueDate} < day.today and ${isPending} and ${notInProgress}
      ) late
    ), counters as (
      update ${syncCounters} set revision = taken.last
      from (select owner, max(next) as last from overdue group by owner) taken
      where ${syncCounters.userId} = taken.owner
    ), marked as (
      update ${assignments}
      set status = 'missed', updated_at = ${now}, revision = next
      from overdue
      where ${assignments.userId} = owner and ${assignments.id} = late_id
      returning user_id, trainer_id, id, due_date, workout
    )
    select latest.user_id as "userId", trainer_id as "trainerId", id as "assignmentId",
      workout ->> 'name' as name, due_date::text as "dueDate", count::int
    from (
      select distinct on (user_id, trainer_id) *, count(*) over (partition by user_id, trainer_id)
      from marked order by user_id, trainer_id, due_date desc, id
    ) latest`);

  return rows;
}
