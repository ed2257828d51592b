import type { Resource } from '@ironcue/domain/sync/resources';
import { eachId } from '@server/db/prepared';
import { sessions } from '@server/db/schema/sessions';
import { unreviewedWorkouts } from '@server/db/schema/unreviewed-workouts';
import { users } from '@server/db/schema/users';
import { sql, type SQL } from 'drizzle-orm';

const owner = sql.placeholder('userId');
const linkedAt = sql`(select ${users.linkedAt} from ${users} where ${users.id} = ${owner})`;

// A tick gets no further than one look at its session's key.
const MATTERS: Partial<Record<Resource, SQL>> = {
  sessions: sql`(${sql.placeholder('assigned')} or ${linkedAt} is not null)`,
  sets: sql`(
    select ${sessions.state} = 'finished' and ${sessions.startedAt} >= ${linkedAt}
    from ${sessions} where ${sessions.userId} = ${owner} and ${sessions.id} = touched.id)`
};

/** Part of the statement that saves a resource: marks the touched workouts that coaching cares about. */
export function markForReview(resource: Resource, onlyIf: SQL): SQL {
  const matters = MATTERS[resource];

  return matters
    ? sql`insert into ${unreviewedWorkouts}
        select ${owner}, touched.id from ${eachId('sessionIds')} touched (id)
        where ${onlyIf} and ${matters}
        on conflict (user_id, session_id) do update set session_id = excluded.session_id
        returning 1`
    : sql`select where false`;
}
