import type { Resource } from '@ironcue/domain/sync/resources';
import { each, prepared, type Executor } from '@server/db/prepared';
import { syncCounters, tombstones } from '@server/db/schema/sync';
import {
  TABLES,
  type RecordTable
} from '@server/features/records/tables.repository';
import { markForReview } from '@server/features/sync/review-marks.repository';
import {
  columnsOf,
  rowOf,
  upsert,
  type RowKey
} from '@server/features/sync/rows.repository';
import type { Touched, Versions } from '@server/features/sync/sync.types';
import { and, eq, sql, type SQL } from 'drizzle-orm';

interface Basis {
  /** The counter when `stored` was read. */
  seen: number;
  stored: Versions<object>;
  now: Date;
  touched?: Touched;
}

const { placeholder } = sql;
const counterMoved = sql`exists (select from counter)`;

function remove(
  db: Executor,
  table: RecordTable | typeof tombstones,
  ids: string,
  only?: SQL
) {
  const listed = sql`${each(ids)} listed`;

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

function saveStatement(
  db: Executor,
  resource: Resource,
  withTombstones: boolean
) {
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
  const tombstoneSteps = [
    db
      .$with('restored')
      .as(
        remove(db, tombstones, 'restoredIds', eq(tombstones.resource, resource))
      ),
    db.$with('buried').as(upsert(db, tombstones, counterMoved)),
    db.$with('deleted').as(remove(db, table, 'deadIds'))
  ];

  return db
    .with(
      counter,
      db.$with('written').as(upsert(db, table, counterMoved)),
      ...(withTombstones ? tombstoneSteps : []),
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
  { seen, stored, now, touched }: Basis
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

  const restoredIds = live
    .map(({ id }) => id)
    .filter(id => stored.get(id)?.data === null);
  const withTombstones = dead.length + restoredIds.length > 0;
  const name = `save ${resource}${withTombstones ? ' and tombstones' : ''}`;
  const [saved] = await prepared(db, name, () =>
    saveStatement(db, resource, withTombstones)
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
    restoredIds,
    deadIds: dead.map(({ id }) => id),
    ...columnsOf(TABLES[resource], live),
    ...(withTombstones && columnsOf(tombstones, dead))
  });

  return saved;
}
