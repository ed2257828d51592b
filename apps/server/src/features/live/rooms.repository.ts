import type { RoomKey } from '@ironcue/domain/live/events';
import { createBatchRead, createLookUp } from '@server/db/look-up';
import { prepared, type Executor } from '@server/db/prepared';
import { exercises } from '@server/db/schema/exercises';
import { liveCues, liveRooms } from '@server/db/schema/live';
import { sessions } from '@server/db/schema/sessions';
import { sets } from '@server/db/schema/sets';
import { syncCounters, tombstones } from '@server/db/schema/sync';
import { users } from '@server/db/schema/users';
import { admittedLive } from '@server/features/access/live-access.repository';
import type { Contents, Glance, Visit } from '@server/features/live/live.types';
import {
  dataOf,
  valueOf,
  type RecordTable
} from '@server/features/records/tables.repository';
import type { Caller } from '@server/lib/route';
import { sql, type Column, type SQL } from 'drizzle-orm';

const { placeholder } = sql;

type Since = Partial<Pick<Glance, 'revision' | 'cueMark'>>;

function inSession(table: { userId: Column; sessionId: Column }): SQL {
  return sql`${table.userId} = ${sessions.userId} and ${table.sessionId} = ${sessions.id}`;
}

function msOf(column: Column): SQL {
  return sql`coalesce(extract(epoch from ${column}) * 1000, 0)`;
}

function recordOf(table: RecordTable): SQL {
  return sql`(${dataOf(table)}::jsonb
    || jsonb_build_object('id', ${table.id}, 'updatedAt', ${valueOf(table.updatedAt)}))`;
}

function deletionOf(table: typeof sets | typeof tombstones): SQL {
  return sql`jsonb_build_object('id', ${table.id}, 'deleted', true, 'updatedAt', ${valueOf(table.updatedAt)})`;
}

const active = sql`${sessions.state} = 'active'`;
const cues = sql`${liveCues} where ${inSession(liveCues)} and ${liveCues.trainerId} = ${users.trainerId}`;
const cueMark = sql`(select coalesce(sum(coalesce(${liveCues.accepted}::int + 2, 1)), 0) from ${cues})`;

const glance = sql`'active', ${active}, 'revision', ${syncCounters.revision}, 'cueMark', ${cueMark},
  'restEndMs', ${msOf(liveRooms.restEndsAt)}, 'watchedUntilMs', ${msOf(liveRooms.watchedUntil)}`;

// Adding 0 keeps the planner off the index of all the owner's sets by revision.
const contents = sql`${glance}, 'clientName', coalesce(${users.displayName}, ''),
  'session', ${recordOf(sessions)} || jsonb_build_object('userId', ${users.id}),
  'sets', array(
    (select case when ${sets.completed} or ${active} then ${recordOf(sets)} else ${deletionOf(sets)} end
    from ${sets} where ${inSession(sets)} and ${sets.revision} + 0 > coalesce(asked.revision, 0)
    order by ${sets.revision} + 0)
    union all
    select ${deletionOf(tombstones)} from ${tombstones}
    where ${tombstones.userId} = ${users.id} and ${tombstones.revision} > asked.revision
      and ${tombstones.resource} = 'sets' and ${tombstones.parentId} = ${sessions.id}),
  'exercises', array(
    select ${recordOf(exercises)} || jsonb_build_object('ownerId', ${users.id}) from ${exercises}
    where ${exercises.userId} = ${users.id} and ${exercises.id} in (
      select block ->> 'exerciseId' from jsonb_array_elements(${sessions.blocks}) block
      union select ${sets.exerciseId} from ${sets} where ${inSession(sets)})
    order by ${exercises.id}),
  'cues', array(
    select ${liveCues.event} || jsonb_build_object('accepted', ${liveCues.accepted})
    from ${cues} and ${cueMark} is distinct from asked."cueMark" order by ${liveCues.position})`;

/** Admission and contents come from one statement, so nothing is read after consent has ended. */
function createRoomsRead<Found>(name: string, fields: SQL) {
  return createBatchRead<Visit & Since, Found | null>(
    name,
    sql`"userId" uuid, "sessionId" text, "viewerId" uuid, "signInId" uuid, revision bigint, "cueMark" int`,
    sql`select json_build_object(${fields}) from ${sessions}
      join ${users} on ${users.id} = ${sessions.userId}
      join ${syncCounters} on ${syncCounters.userId} = ${sessions.userId}
      left join ${liveRooms} on ${inSession(liveRooms)}
      where ${sessions.userId} = asked."userId" and ${sessions.id} = asked."sessionId"
        and ${admittedLive(sql`asked."viewerId"`, sql`asked."signInId"`)}`
  );
}

export const glanceAtRooms = createRoomsRead<Glance>('glance at rooms', glance);

const readRooms = createRoomsRead<Contents>('read rooms', contents);

/** Null for anyone who is not admitted. */
export async function readRoom(
  db: Executor,
  visit: Visit,
  since?: Glance
): Promise<Contents | null> {
  const wanted = {
    ...visit,
    revision: since?.revision,
    cueMark: since?.cueMark
  };
  const [found] = await readRooms(db, [wanted]);

  return found ?? null;
}

/** The clients who allow live coaching, each with the session that can be watched now. */
export const findWatchable = createLookUp<
  Caller,
  { userId: string; sessionId: string | null; revision: number }[]
>(
  'watchable clients',
  sql`"userId" uuid, "signInId" uuid`,
  sql`array(
    select json_build_object('userId', ${users.id}, 'revision', ${syncCounters.revision}, 'sessionId', (
      select ${sessions.id} from ${sessions}
      where ${sessions.userId} = ${users.id} and ${active}
        and ${admittedLive(sql`asked."userId"`, sql`asked."signInId"`)} limit 1))
    from ${users} join ${syncCounters} on ${syncCounters.userId} = ${users.id}
    where ${users.trainerId} = asked."userId" and ${users.allowLive}
    order by ${users.id})`
);

/** Does nothing for a session that has been deleted. */
export async function markRoom(
  db: Executor,
  { userId, sessionId }: RoomKey,
  mark: 'restEndsAt' | 'watchedUntil',
  instant: Date | null
): Promise<void> {
  await prepared(db, `mark room ${mark}`, () => {
    const value = sql`${placeholder('instant')}::timestamptz`;
    const valueFor = (column: typeof mark): SQL =>
      column === mark ? value : sql`null`;

    return db
      .insert(liveRooms)
      .select(
        sql`select ${sessions.userId}, ${sessions.id}, ${valueFor('restEndsAt')}, ${valueFor('watchedUntil')} from ${sessions}
          where ${sessions.userId} = ${placeholder('userId')} and ${sessions.id} = ${placeholder('sessionId')}`
      )
      .onConflictDoUpdate({
        target: [liveRooms.userId, liveRooms.sessionId],
        set: { [mark]: value }
      });
  }).execute({ userId, sessionId, instant });
}
