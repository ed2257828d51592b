import type { IndexValues } from '@/db/history/index-values';
import type { Line } from '@/db/history/lines';
import { exerciseList, monthList, MONTHS } from '@/db/history/lists';
import { unpack } from '@/db/history/packed-performance';
import { readNotableBefore, readRows } from '@/db/history/shelves';
import { readStanding, readStandings } from '@/db/history/standings';
import type { History } from '@/db/store.types';
import { withoutHealthCopies } from '@ironcue/domain/health/copies';
import { bestsOf } from '@ironcue/domain/training/bests';
import type { TrackingOf } from '@ironcue/domain/training/performance';

export function readHistory(
  index: IndexValues,
  trackingOf: TrackingOf
): History {
  return {
    months: async () =>
      ((await index.read<Line<true>[]>(MONTHS)) ?? []).map(([month]) => month),
    month: async month =>
      withoutHealthCopies(await readRows(index, monthList(month).name)),
    performances: async id =>
      unpack(id, await readRows(index, exerciseList(id, trackingOf).name)),
    async bestsBefore(performance) {
      const id = performance.exerciseId;
      const list = exerciseList(id, trackingOf);
      const earlier = await readNotableBefore(index, list, performance);

      return bestsOf(unpack(id, earlier), trackingOf(id));
    },
    standing: id => readStanding(index, id),
    standings: () => readStandings(index)
  };
}
