import { groupBy } from '@ironcue/domain/collections';
import type { Session, SessionData } from '@ironcue/domain/records/session';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import { createLookUp } from '@server/db/look-up';
import { prepared, type Executor } from '@server/db/prepared';
import { rowsByKey } from '@server/db/rows-by-key';
import { sessions, startsWithin } from '@server/db/schema/sessions';
import { sets } from '@server/db/schema/sets';
import { users } from '@server/db/schema/users';
import type { Scope } from '@server/features/access/access.types';
import { inScope } from '@server/features/access/visibility.repository';
import {
  dataColumns,
  dataOf,
  valueOf
} from '@server/features/records/tables.repository';
import type { Versions } from '@server/features/sync/sync.types';
import { and, eq, sql, type SQL } from 'drizzle-orm';

const owner = sql.placeholder('userId');

export async function findTimeZone(
  db: Executor,
  userId: string
): Promise<string> {
  const [user] = await db
    .select({ timeZone: users.timeZone })
    .from(users)
    .where(eq(users.id, userId));

  return user?.timeZone ?? 'UTC';
}

const lookUpSetCounts = createLookUp<
  { userId: string; sessionIds: string[] },
  [string, number][]
>(
  'count sets',
  sql`"userId" uuid, "sessionIds" text[]`,
  sql`select json_agg(json_build_array(wanted.id, (
      select count(*) from ${sets} where ${sets.userId} = asked."userId" and ${sets.sessionId} = wanted.id)))
    from unnest(asked."sessionIds") wanted (id)`
);

export async function countSets(
  db: Executor,
  userId: string,
  sessionIds: string[]
): Promise<Map<string, number>> {
  return new Map(
    await lookUpSetCounts(db, { userId, sessionIds: [...new Set(sessionIds)] })
  );
}

export async function findActiveSessions(
  db: Executor,
  userId: string
): Promise<Versions<SessionData>> {
  const rows = await prepared(db, 'active sessions', () =>
    db
      .select({
        id: sessions.id,
        updatedAt: valueOf(sessions.updatedAt),
        data: dataOf<SessionData>(sessions)
      })
      .from(sessions)
      // A parameter in place of the literal would not match the partial index.
      .where(and(eq(sessions.userId, owner), sql`${sessions.state} = 'active'`))
  ).execute({ userId });

  return new Map(rows.map(({ id, ...version }) => [id, version]));
}

async function findSessions(
  db: Executor,
  scope: Scope,
  from: SQL | typeof sessions,
  where?: SQL
): Promise<Session[]> {
  const { rows } = await db.execute<{ id: string; data: SessionData }>(sql`
    select ${sessions.id}, ${dataOf(sessions)} as data from ${from}
    where ${and(inScope('sessions', scope), where)}
    order by ${sessions.startedAt}, ${sessions.id}`);

  return rows.map(({ id, data }) => ({ id, ...data }));
}

/** Every finished session in scope, or only those among `ids`. */
export function findFinishedSessions(
  db: Executor,
  scope: Scope,
  ids?: string[]
): Promise<Session[]> {
  return findSessions(
    db,
    scope,
    ids ? rowsByKey(sessions, scope.userId, sessions.id, ids) : sessions,
    eq(sessions.state, 'finished')
  );
}

/** Of every session with `shared` on, or only those that start from `since`. */
export async function findSharedIds(
  db: Executor,
  userId: string,
  since?: string
): Promise<string[]> {
  const rows = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        eq(sessions.shared, true),
        since ? startsWithin(since) : undefined
      )
    );

  return rows.map(({ id }) => id);
}

/** The sessions started from these assignments, earliest first. */
export function findAttempts(
  db: Executor,
  userId: string,
  assignmentIds: string[]
): Promise<Session[]> {
  return findSessions(
    db,
    { userId },
    rowsByKey(sessions, userId, sessions.assignmentId, assignmentIds)
  );
}

/** By session id. */
export async function findCompletedSets(
  db: Executor,
  userId: string,
  sessionIds: string[]
): Promise<Map<string, SetEntry[]>> {
  const theirs = rowsByKey(sets, userId, sets.sessionId, sessionIds);
  // For a whole history, mapping each row or making JSON of it would cost more than reading it.
  const { rows } = await db.execute<SetEntry>(
    sql`select ${sets.id}, ${dataColumns(sets)} from ${theirs} where ${sets.completed}`
  );

  return groupBy(rows, set => set.sessionId);
}
