import type { Resource } from '@ironcue/domain/sync/resources';
import { eachId, prepared, type Executor } from '@server/db/prepared';
import { syncCounters, tombstones } from '@server/db/schema/sync';
import {
  TABLES,
  type RecordTable
} from '@server/features/records/tables.repository';
import { markForReview } from '@server/features/sync/review-marks.repository';
import {
  rowOf,
  upsert,
  type RowKey
} from '@server/features/sync/rows.repository';
import type { Touched, Versions } from '@server/features/sync/sync.types';
import { and, eq, sql, type SQL } from 'drizzle-orm';

const { placeholder } = sql;
const counterMoved = sql`exists (select from counter)`;

function remove(
  db: Executor,
  table: RecordTable | typeof tombstones,
  ids: string,
  only?: SQL
) {
  const listed = sql`${eachId(ids)} listed`;

  return db.delete(table).where(
    and(
      eq(table.userId, placeholder('userId')),
      sql`${table.id} = any(${placeholder(ids)})`,
      // Without bounds, a plan made for a small table reads all the user's rows.
      sql`${table.id} between (select min(listed) from ${listed})
          and (select max(listed) from ${listed})`,
      only,
      counterMoved
    )
  );
}

function saveStatement(db: Executor, resource: Resource, deletes: boolean) {
  const table = TABLES[resource];
  const counter = db.$with('counter').as(
    db
      .update(syncCounters)
      .set({
        revision: sql`${placeholder('next')}`,
        syncedAt: sql`${placeholder('now')}`
      })
      .where(
        and(
          eq(syncCounters.userId, placeholder('userId')),
          eq(syncCounters.revision, placeholder('seen'))
        )
      )
      .returning({ revision: syncCounters.revision })
  );
  // Even with no rows, each of these has PostgreSQL open a table and its indexes.
  const deletion = [
    db
      .$with('buried')
      .as(upsert(db, tombstones, placeholder('dead'), counterMoved)),
    db.$with('deleted').as(remove(db, table, 'deadIds'))
  ];

  return db
    .with(
      counter,
      db
        .$with('written')
        .as(upsert(db, table, placeholder('live'), counterMoved)),
      db
        .$with('restored')
        .as(
          remove(db, tombstones, 'liveIds', eq(tombstones.resource, resource))
        ),
      ...(deletes ? deletion : []),
      db.$with('marked', {}).as(markForReview(resource, counterMoved))
    )
    .select({ marked: sql<boolean>`exists (select from marked)` })
    .from(counter);
}

/**
 * Moves the user's counter on from `seen` and saves each record under a
 * revision of its own, all in one statement. If another writer moved the
 * counter first, it saves nothing and returns undefined. `marked` says that
 * a workout now waits for review.
 */
export async function saveVersions(
  db: Executor,
  userId: string,
  resource: Resource,
  changed: Versions<object>,
  { seen, now, touched }: { seen: number; now: Date; touched?: Touched }
): Promise<{ marked: boolean } | undefined> {
  const live: RowKey[] = [];
  const dead: RowKey[] = [];
  let revision = seen;

  for (const [id, version] of changed) {
    revision += 1;
    (version.data ? live : dead).push(
      rowOf(resource, { userId, id }, version, revision)
    );
  }

  const deletes = dead.length > 0;
  const name = `${deletes ? 'save and delete' : 'save'} ${resource}`;
  const [saved] = await prepared(db, name, () =>
    saveStatement(db, resource, deletes)
  ).execute({
    userId,
    seen,
    next: revision,
    now,
    sessionIds: [...new Set(touched?.sessionIds)],
    exerciseIds: touched?.exerciseIds,
    since: touched?.since,
    posted: touched?.posted,
    assigned: touched?.assigned,
    live: JSON.stringify(live),
    liveIds: live.map(({ id }) => id),
    dead: JSON.stringify(dead),
    deadIds: dead.map(({ id }) => id)
  });

  return saved;
}
