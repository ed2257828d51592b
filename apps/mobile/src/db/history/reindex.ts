import type { IndexValues } from '@/db/history/index-values';
import { withLines, type Line } from '@/db/history/lines';
import { listNameOf, LISTS, MONTHS, type Placement } from '@/db/history/lists';
import { reshelve } from '@/db/history/shelves';
import { standingFrom, standingsTableOf } from '@/db/history/standings';
import { groupBy } from '@ironcue/domain/collections';
import type { TrackingOf } from '@ironcue/domain/training/performance';

interface TableChange {
  table: string;
  line: Line<unknown>;
}

async function changeTable(
  index: IndexValues,
  table: string,
  changes: TableChange[]
): Promise<void> {
  const before = (await index.read<Line<unknown>[]>(table)) ?? [];
  const after = withLines(
    before,
    changes.map(({ line }) => line)
  );

  if (after !== before) {
    index.write(table, after.length > 0 ? after : undefined);
  }
}

/** Brings these sessions' lists up to date, then the tables that sum those up. */
export async function reindex(
  index: IndexValues,
  sessionIds: Set<string>,
  placements: Placement[],
  trackingOf: TrackingOf
): Promise<void> {
  async function updateList(places: Placement[]): Promise<TableChange[]> {
    const { kind, id } = places[0]!;
    const list = LISTS[kind](id, trackingOf);
    const digest = await reshelve(index, list, sessionIds, places);

    if (kind === 'exercise') {
      const standing = standingFrom(id, digest, trackingOf(id));

      return [{ table: standingsTableOf(id), line: [id, standing] }];
    }

    return kind === 'month'
      ? [{ table: MONTHS, line: [id, digest.count > 0 || null] }]
      : [];
  }

  const byList = groupBy(placements, listNameOf);
  const changes = await Promise.all([...byList.values()].map(updateList));

  await Promise.all(
    [...groupBy(changes.flat(), ({ table }) => table)].map(([table, lines]) =>
      changeTable(index, table, lines)
    )
  );
}
