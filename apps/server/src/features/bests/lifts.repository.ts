import type { LoggedLift } from '@ironcue/domain/social/summaries';
import type { Executor } from '@server/db/prepared';
import { sessions, startKey, startsWithin } from '@server/db/schema/sessions';
import { sets } from '@server/db/schema/sets';
import type { Scope } from '@server/features/access/access.types';
import { inScope } from '@server/features/access/visibility.repository';
import { sql, type SQL } from 'drizzle-orm';

const counted = sql`${sessions.state} = 'finished' and ${sessions.origin} <> 'external'`;
const start = startKey(sessions.startedAt);

/** Whether a set counted, for this reader, before a moment. */
function countedBefore(scope: Scope, before: string): SQL {
  const { userId, link } = scope;
  const shownFrom = link && !link.shareHistory ? link.linkedAt : '-infinity';
  const own = sql`select ${sessions.id} from ${sessions} where ${sessions.userId} = ${userId}`;

  // The list only spares a look-up for each set where many sessions are out of range.
  return sql`${sets.completed}
    and ${sets.sessionId} not in (
      ${own} and ${startsWithin(before)} union all ${own} and ${startsWithin('-infinity', shownFrom)})
    and (select ${inScope('sessions', scope)} and ${counted} and ${sessions.startedAt} < ${before}
      from ${sessions} where ${sessions.userId} = ${userId} and ${sessions.id} = ${sets.sessionId})`;
}

/**
 * The heaviest and the lightest lift before a moment, for each exercise, kind
 * and number of reps: every record is among them. It hops along the index from
 * one number of reps to the next, so a longer history adds no reads.
 */
export async function findEarlierLifts(
  db: Executor,
  scope: Scope,
  exerciseIds: string[],
  before: string
): Promise<LoggedLift[]> {
  const ofExercise = sql`${sets} where ${sets.userId} = ${scope.userId} and ${sets.exerciseId} = hop.exercise_id`;
  const nextHop = (after: SQL): SQL => sql`lateral (
    select hop.exercise_id, kind, reps from ${ofExercise} and ${after} order by kind, reps limit 1) next`;
  const extreme = (direction: SQL): SQL => sql`(
    select ${sets.sessionId}, ${sets.weight} from ${ofExercise}
      and ${sets.kind} = hop.kind and ${sets.reps} = hop.reps and ${countedBefore(scope, before)}
    order by ${sets.weight} ${direction} limit 1)`;
  const { rows } = await db.execute<LoggedLift>(sql`
    with recursive hops as (
      select next.* from unnest(${sql.param([...new Set(exerciseIds)])}::text[]) hop (exercise_id), ${nextHop(sql`true`)}
      union all
      select next.* from hops hop, ${nextHop(sql`(kind, reps) > (hop.kind, hop.reps)`)})
    select session_id as "sessionId", exercise_id as "exerciseId", weight, reps, kind, true as completed
    from hops hop, lateral ${extreme(sql`desc`)} heaviest (id, kg),
      lateral (${extreme(sql`asc`)} union all select heaviest.*) lift`);

  return rows;
}

/**
 * The lifts from `since` on that may have set a record in an exercise of a
 * shared workout, oldest first. One whose weight lies among earlier ones for the
 * same reps cannot have, which leaves a small part of a long history.
 */
export async function findContenders(
  db: Executor,
  userId: string,
  since: string
): Promise<LoggedLift[]> {
  // `offset 0` keeps it a look-up for each session. For a user whom the
  // statistics have not met, a join would read every session for each set.
  const { rows } = await db.execute<LoggedLift>(sql`
    with later as (
      select ${sessions.id}, ${sessions.shared}, row_number() over (order by ${start}, ${sessions.id} collate "C") as place
      from ${sessions}
      where ${sessions.userId} = ${userId} and ${counted} and ${startsWithin(since)}),
    lifts as materialized (
      select * from later, lateral (
        select exercise_id, weight, reps, kind from ${sets}
        where ${sets.userId} = ${userId} and ${sets.sessionId} = later.id and ${sets.completed} offset 0) lift)
    select id as "sessionId", exercise_id as "exerciseId", weight, reps, kind, true as completed
    from (
      select *, weight between min(weight) over earlier and max(weight) over earlier as matched
      from lifts where (exercise_id in (select distinct exercise_id from lifts where shared)) is true
      window earlier as (partition by reps, exercise_id collate "C", kind collate "C"
        order by place rows between unbounded preceding and 1 preceding)) judged
    where matched is not true
    order by place`);

  return rows;
}
