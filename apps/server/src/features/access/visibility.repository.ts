import { assignments } from '@server/db/schema/assignments';
import { comments } from '@server/db/schema/comments';
import { exercises } from '@server/db/schema/exercises';
import { heartRateChunks } from '@server/db/schema/heart-rate-chunks';
import { sessions } from '@server/db/schema/sessions';
import { sets } from '@server/db/schema/sets';
import type { Link, Scope } from '@server/features/access/access.types';
import {
  TABLES,
  type AnyResource
} from '@server/features/records/tables.repository';
import { and, eq, sql, type SQL } from 'drizzle-orm';

/** The sessions that a trainer sees. The link is one client's values, or the columns that hold them. */
export function sharedSessions(link: Record<keyof Link, unknown>): SQL {
  return sql`(${sessions.origin} <> 'external'
    and (${link.shareHistory} or ${sessions.startedAt} >= ${link.linkedAt})
    and ((${sessions.state} = 'finished' and not ${sessions.autoClosed})
      or (${sessions.state} = 'active' and ${sessions.liveEnabled} and ${link.allowLive})))`;
}

/**
 * The domain's `visibleSets` said in SQL, for the sessions that pass `only`.
 * `is true` keeps it a look-up by key. As a join, it would read every session
 * for each set of a user whom the statistics have not met.
 */
function shownSets(only?: SQL): SQL {
  return sql`exists (select from ${sessions} where ${and(
    eq(sessions.userId, sets.userId),
    eq(sessions.id, sets.sessionId),
    sql`(${sets.completed} or ${sessions.state} = 'active')`,
    only
  )}) is true`;
}

function shownChunks(only?: SQL): SQL {
  return sql`exists (select from ${sessions} where ${and(
    eq(sessions.userId, heartRateChunks.userId),
    eq(sessions.id, heartRateChunks.sessionId),
    sql`${sessions.state} <> 'discarded'`,
    only
  )}) is true`;
}

const OWN: Partial<Record<AnyResource, () => SQL>> = {
  sets: shownSets,
  'heart-rate-chunks': shownChunks
};

const never = (): SQL => sql`false`;

/** Every resource must say which of a client's rows their trainer sees. */
const SHARED: Record<AnyResource, (link: Link, userId: string) => SQL> = {
  // Not `exists`, for which the planner may go through all of the client's sets.
  exercises: (link, userId) => sql`(
    (select true from ${sets} where ${sets.userId} = ${userId}
      and ${sets.exerciseId} = ${exercises.id} and ${shownSets(sharedSessions(link))} limit 1) is true
    or ${exercises.id} in (
      select unnest(array[block ->> 'exerciseId', block ->> 'plannedExerciseId'])
      from ${sessions}, jsonb_array_elements(${sessions.blocks}) block
      where ${sessions.userId} = ${userId} and ${sharedSessions(link)}))`,
  templates: never,
  programmes: never,
  sessions: sharedSessions,
  sets: link => shownSets(sharedSessions(link)),
  'body-stats': link => sql`${link.shareBodyStats}`,
  'heart-rate-chunks': link => shownChunks(sharedSessions(link)),
  assignments: link => eq(assignments.trainerId, link.trainerId),
  comments: link => eq(comments.trainerId, link.trainerId),
  notifications: never
};

/** The rows of a resource that a read may return. */
export function inScope(
  resource: AnyResource,
  { userId, link }: Scope
): SQL | undefined {
  return and(
    eq(TABLES[resource].userId, userId),
    link ? SHARED[resource](link, userId) : OWN[resource]?.()
  );
}
