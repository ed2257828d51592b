import type { LoggedLift } from '@ironcue/domain/social/summaries';
import type { Executor } from '@server/db/prepared';
import { sessions } from '@server/db/schema/sessions';
import { sets } from '@server/db/schema/sets';
import { sql } from 'drizzle-orm';

/**
 * The lifts that may have set a record in these workouts' exercises, oldest
 * first. One whose weight lies among earlier ones for the same reps cannot
 * have, which leaves a small part of a long history.
 */
export async function findContenders(
  db: Executor,
  userId: string,
  sessionIds: string[]
): Promise<LoggedLift[]> {
  // A look-up table: for a user whom the statistics have not met, a join would
  // read every session for each set.
  const places = sql`(select jsonb_object_agg(id, place) from (
    select ${sessions.id}, row_number() over (order by ${sessions.startedAt}, ${sessions.id} collate "C") as place
    from ${sessions}
    where ${sessions.userId} = ${userId} and ${sessions.state} = 'finished' and ${sessions.origin} <> 'external') counted)`;
  const exerciseIds = sql`array(select distinct ${sets.exerciseId} from ${sets}
    where ${sets.userId} = ${userId} and ${sets.sessionId} = any(${sql.param(sessionIds)}))`;
  const { rows } = await db.execute<LoggedLift>(sql`
    with lifts as materialized (
      select ${sets.sessionId}, ${sets.exerciseId}, ${sets.weight}, ${sets.reps}, ${sets.kind}, ${sets.completed},
        (${places} -> ${sets.sessionId})::int as place
      from ${sets}
      where ${sets.userId} = ${userId} and ${sets.completed} and ${sets.exerciseId} = any(${exerciseIds}))
    select session_id as "sessionId", exercise_id as "exerciseId", weight, reps, kind, completed
    from (
      select *, weight between min(weight) over earlier and max(weight) over earlier as matched
      from lifts where place is not null
      window earlier as (partition by reps, exercise_id collate "C", kind collate "C"
        order by place rows between unbounded preceding and 1 preceding)) judged
    where matched is not true
    order by place`);

  return rows;
}
