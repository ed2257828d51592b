import type { DatedOutcome } from '@ironcue/domain/coaching/attention';
import type { Client, Scheduled } from '@ironcue/domain/coaching/client';
import type { Database } from '@server/db/client';
import { assignments } from '@server/db/schema/assignments';
import { sessions } from '@server/db/schema/sessions';
import { syncCounters } from '@server/db/schema/sync';
import { users } from '@server/db/schema/users';
import { sharedSessions } from '@server/features/access/visibility.repository';
import { isPending } from '@server/features/assignments/assignments.repository';
import { valueOf } from '@server/features/records/tables.repository';
import { and, asc, desc, eq, gte, sql, type SQL } from 'drizzle-orm';

type WorkedOut =
  | 'today'
  | 'lastSessionAt'
  | 'lastSessionDate'
  | 'adherencePct'
  | 'done'
  | 'missed'
  | 'attention';

export interface ClientRow extends Omit<Client, WorkedOut> {
  lastSession: [startedAt: string, localDate: string] | null;
  outcomes: DatedOutcome[];
  last: Scheduled | null;
}

const theirSessions = sql`${sessions} where ${sessions.userId} = ${users.id} and ${sharedSessions(users)}`;

const theirAssignments = sql`${assignments}
  where ${assignments.userId} = ${users.id} and ${assignments.trainerId} = ${users.trainerId}`;

// The bound on the date keeps it from walking through a history that is not shared.
const lastSession = sql<ClientRow['lastSession']>`(
  select json_build_array(${valueOf(sessions.startedAt)}, ${sessions.localDate})
  from ${theirSessions} and ${sessions.state} = 'finished'
    and ${sessions.localDate} >= case when ${users.shareHistory} then '-infinity' else ${users.linkedAt}::date - 2 end
  order by ${sessions.localDate} desc, ${sessions.startedAt} desc limit 1)`;

const doneOn = sql`(select ${sessions.localDate} from ${sessions}
  where ${sessions.userId} = ${users.id} and ${sessions.id} = ${assignments.sessionId})`;

function firstScheduled(where: SQL, order: SQL): SQL<Scheduled | null> {
  return sql`(
    select json_build_object('id', id, 'dueDate', due_date, 'name', workout -> 'name', 'programme', programme)
    from (select * from ${theirAssignments} and ${where} order by ${order} limit 1) found)`;
}

/** One query, however many clients. Assignments count from the date `since`. */
export function findClients(
  db: Database,
  trainerId: string,
  since: string,
  clientId?: string
): Promise<ClientRow[]> {
  const recent = gte(assignments.dueDate, since);

  return db
    .select({
      id: users.id,
      displayName: sql<string>`coalesce(${users.displayName}, '')`,
      username: users.username,
      units: users.units,
      timeZone: users.timeZone,
      allowLive: users.allowLive,
      shareHistory: users.shareHistory,
      shareBodyStats: users.shareBodyStats,
      linkedAt: valueOf(users.linkedAt),
      lastSyncAt: valueOf(syncCounters.syncedAt),
      lastSession,
      liveSessionId: sql<
        string | null
      >`(select ${sessions.id} from ${theirSessions} and ${sessions.state} = 'active' limit 1)`,
      outcomes: sql<DatedOutcome[]>`(
        select coalesce(json_agg(json_build_object('dueDate', ${assignments.dueDate}, 'status', ${assignments.status}, 'doneOn', ${doneOn})), '[]')
        from ${theirAssignments} and ${recent} and not ${isPending})`,
      next: firstScheduled(isPending, asc(assignments.dueDate)),
      last: firstScheduled(recent, desc(assignments.dueDate))
    })
    .from(users)
    .leftJoin(syncCounters, eq(syncCounters.userId, users.id))
    .where(
      and(
        eq(users.trainerId, trainerId),
        clientId ? eq(users.id, clientId) : undefined
      )
    )
    .orderBy(sql`lower(${users.displayName})`, users.id);
}
