import type { Resource } from '@ironcue/domain/sync/resources';
import { each } from '@server/db/prepared';
import { feedItems } from '@server/db/schema/feed';
import { sessions } from '@server/db/schema/sessions';
import { sets } from '@server/db/schema/sets';
import { unreviewedWorkouts } from '@server/db/schema/unreviewed-workouts';
import { users } from '@server/db/schema/users';
import { sql, type SQL } from 'drizzle-orm';

const { placeholder } = sql;
const owner = placeholder('userId');
const linkedAt = sql`(select ${users.linkedAt} from ${users} where ${users.id} = ${owner})`;
// Even a private workout can change the bests of a shared one. A mark counts
// too: its review may be making the first item, which this statement cannot see.
const hasPosted = sql`exists (select from ${feedItems} where ${feedItems.userId} = ${owner}
  union all select from ${unreviewedWorkouts} where ${unreviewedWorkouts.userId} = ${owner})`;
const touched = sql`${each('sessionIds')} touched (id)`;

// A tick gets no further than one look at its session's key.
const MARKS: Partial<Record<Resource, SQL>> = {
  exercises: sql`select distinct ${sets.sessionId} from ${sets}
    where ${sets.userId} = ${owner} and ${sets.exerciseId} = any(${placeholder('exerciseIds')}) and ${hasPosted}`,
  sessions: sql`select id from ${touched}
    where ${placeholder('assigned')} or ${placeholder('posted')} or ${linkedAt} is not null or ${hasPosted}`,
  sets: sql`select id from ${touched} where (
    select ${sessions.state} = 'finished' and (${sessions.startedAt} >= ${linkedAt} or ${hasPosted})
    from ${sessions} where ${sessions.userId} = ${owner} and ${sessions.id} = touched.id)`
};

/** Part of the statement that saves a resource: marks the touched workouts that coaching or the feed cares about. */
export function markForReview(resource: Resource, onlyIf: SQL): SQL {
  const marks = MARKS[resource];

  return marks
    ? sql`insert into ${unreviewedWorkouts}
        select ${owner}, id, ${placeholder('since')} from (${marks}) marks (id)
        where ${onlyIf}
        on conflict (user_id, session_id) do update set since = least(${unreviewedWorkouts.since}, excluded.since)
        returning 1`
    : sql`select where false`;
}
