import { groupBy } from '@ironcue/domain/collections';
import type { Session, SessionData } from '@ironcue/domain/records/session';
import type { SetData, SetEntry } from '@ironcue/domain/records/set-entry';
import { eachId, prepared, type Executor } from '@server/db/prepared';
import { sessions } from '@server/db/schema/sessions';
import { sets } from '@server/db/schema/sets';
import { users } from '@server/db/schema/users';
import type { Scope } from '@server/features/access/access.types';
import { inScope } from '@server/features/access/visibility.repository';
import { dataOf, valueOf } from '@server/features/records/tables.repository';
import type { Versions } from '@server/features/sync/sync.types';
import { and, eq, gte, inArray, sql, type SQL } from 'drizzle-orm';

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

export async function countSets(
  db: Executor,
  userId: string,
  sessionIds: string[]
): Promise<Map<string, number>> {
  const rows = await prepared(db, 'count sets', () =>
    db
      .select({
        sessionId: sql<string>`wanted.id`,
        count: db.$count(
          sets,
          and(eq(sets.userId, owner), eq(sets.sessionId, sql`wanted.id`))
        )
      })
      .from(sql`${eachId('sessionIds')} wanted (id)`)
  ).execute({ userId, sessionIds: [...new Set(sessionIds)] });

  return new Map(rows.map(({ sessionId, count }) => [sessionId, count]));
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
  where: SQL | undefined
): Promise<Session[]> {
  const rows = await db
    .select({ id: sessions.id, data: dataOf<SessionData>(sessions) })
    .from(sessions)
    .where(and(inScope('sessions', scope), where))
    .orderBy(sessions.startedAt, sessions.id);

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
    and(
      eq(sessions.state, 'finished'),
      ids && sql`${sessions.id} = any(${sql.param(ids)})`
    )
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
        since ? gte(sessions.startedAt, new Date(since)) : undefined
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
    inArray(sessions.assignmentId, assignmentIds)
  );
}

/** By session id. */
export async function findCompletedSets(
  db: Executor,
  userId: string,
  { sessionIds }: { sessionIds?: string[] }
): Promise<Map<string, SetEntry[]>> {
  const rows = await db
    .select({ id: sets.id, data: dataOf<SetData>(sets) })
    .from(sets)
    .where(
      and(
        eq(sets.userId, userId),
        eq(sets.completed, true),
        sessionIds && sql`${sets.sessionId} = any(${sql.param(sessionIds)})`
      )
    );

  return groupBy(
    rows.map(({ id, data }) => ({ id, ...data })),
    set => set.sessionId
  );
}
