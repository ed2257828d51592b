import type { Arrival } from '@/db/bulk/bulk.types';
import type { LocalStore } from '@/db/store.types';
import { LAST_IMPORT, ON_SINCE } from '@/features/health/health.repository';
import type { HealthContext } from '@/features/health/health.types';
import {
  addLateHeartRate,
  noteRecent,
  readRecent
} from '@/features/health/late-heart-rate.service';
import { pause } from '@/lib/pause';
import type { Grant } from '@/services/health/health-store';
import { groupBy } from '@ironcue/domain/collections';
import { monthOf, shiftDate } from '@ironcue/domain/dates';
import {
  believable,
  externalSession,
  groupRecordings,
  type ExternalSession
} from '@ironcue/domain/health/external';
import { isSameWorkout, spanOf, type Span } from '@ironcue/domain/health/span';
import { LONG_AGO } from '@ironcue/domain/sync/conflicts';

type Recordings = [ExternalSession, ...ExternalSession[]];

function arrivalOf({ id, ...data }: ExternalSession): Arrival {
  return { resource: 'sessions', id, updatedAt: LONG_AGO, data };
}

function daysAround({ localDate }: ExternalSession): string[] {
  return [-1, 0, 1].map(shift => shiftDate(localDate, shift));
}

/** A watch often records the very workout that was logged here, or still is. */
async function readLogged(
  { store: { workouts, history }, clock }: HealthContext,
  sessions: ExternalSession[]
): Promise<Set<ExternalSession>> {
  // First, so that one that is finished meanwhile is found in the history.
  const startedAt = (await workouts.active())?.session.startedAt;
  const endedAt = clock.now().toISOString();
  const months = [...new Set(sessions.flatMap(daysAround).map(monthOf))];
  const summaries = await Promise.all(
    months.map(month => history.month(month))
  );
  const byDay: Map<string, Span[]> = groupBy(
    summaries.flat().map(each => ({ ...spanOf(each), day: each.localDate })),
    ({ day }) => day
  );

  return new Set(
    sessions.filter(session =>
      daysAround(session)
        .flatMap(day => byDay.get(day) ?? [])
        .concat(startedAt ? { startedAt, endedAt } : [])
        .filter(
          span =>
            span.startedAt < session.endedAt && span.endedAt > session.startedAt
        )
        .some(span => isSameWorkout(session, span))
    )
  );
}

/** One that was deleted or moved must not return as another app's recording. */
async function isNew(
  { bulk }: LocalStore,
  group: Recordings
): Promise<boolean> {
  return (
    group.length === 1 ||
    (await bulk.survey(group.map(arrivalOf))).fresh.sessions === group.length
  );
}

async function add(
  context: HealthContext,
  groups: Recordings[],
  grant: Grant
): Promise<{ added: number; known: ExternalSession[] }> {
  const { health, store } = context;
  const arrivals: Arrival[] = [];
  const known: ExternalSession[] = [];
  const logged = await readLogged(
    context,
    groups.map(([first]) => first)
  );

  try {
    for (const group of groups) {
      const [session] = group;
      const measurable = grant.heartRate && session.endedAt > session.startedAt;

      if (!logged.has(session) && (await isNew(store, group))) {
        const heartRate =
          measurable && believable(await health.heartRate(session));

        arrivals.push(arrivalOf({ ...session, ...heartRate }));
      } else {
        known.push(...group);
      }
    }
  } catch (error) {
    // Kept, so that the next try spends no quota on them.
    await store.bulk.add(arrivals);
    throw error;
  }

  return { added: (await store.bulk.add(arrivals)).sessions ?? 0, known };
}

/** Resolves with the number added. `whole` looks at everything, not only at what is new. */
export async function importWorkouts(
  context: HealthContext,
  grant: Grant,
  whole: boolean
): Promise<number> {
  const { health, store, sync, clock } = context;
  const last = whole ? null : await store.local.get(LAST_IMPORT);
  const from = last?.cursor ?? null;
  const recent = await readRecent(context);
  const known: ExternalSession[] = [];
  let cursor = from;
  let found = false;
  let added = 0;

  for (let more = true; more;) {
    const page = await health.workouts(cursor);
    const sessions = page.workouts.flatMap(each => externalSession(each) ?? []);
    const byId = new Map(sessions.map(session => [session.id, session]));
    const newestFirst = groupRecordings([...byId.values()]).reverse();
    const months = groupBy(newestFirst, ([first]) => monthOf(first.localDate));

    if (!found && sessions.length > 0) {
      // Another device may have logged one of these workouts.
      await sync.syncNow();
      found = true;
    }

    await noteRecent(context, [...byId.values()]);

    for (const groups of months.values()) {
      if (!(await store.local.get(ON_SINCE.read))) {
        return added;
      }

      const month = await add(context, groups, grant);

      added += month.added;
      known.push(...month.known);
      // The phone's storage answers at once, so taps need this pause.
      await pause();
    }

    ({ cursor, more } = page);
  }

  await store.local.set(LAST_IMPORT, {
    at: clock.now().toISOString(),
    // Apple Health may have been hiding workouts, which the cursor must not pass.
    cursor: health.kind === 'appleHealth' && !found ? from : cursor,
    found: found || (last?.found ?? false)
  });

  // Last, so that it cannot spend the quota that the workouts need.
  if (grant.heartRate) {
    await addLateHeartRate(context, recent, whole ? known : []);
  }

  return added;
}
