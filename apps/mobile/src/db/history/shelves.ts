import type { IndexValues } from '@/db/history/index-values';
import { overallStanding } from '@/db/history/standings';
import type { History, Standing } from '@/db/store.types';
import { isOwnFinish } from '@ironcue/domain/coaching/assignment';
import { compareText, groupBy } from '@ironcue/domain/collections';
import { monthOf } from '@ironcue/domain/dates';
import { withoutHealthCopies } from '@ironcue/domain/health/copies';
import {
  byStart,
  type Performance,
  type TrackingOf
} from '@ironcue/domain/training/performance';
import { standingOf } from '@ironcue/domain/training/standing';
import {
  summariseAndCount,
  type WorkoutSummary
} from '@ironcue/domain/training/summary';
import { isInHistory, type Workout } from '@ironcue/domain/training/workout';
import { replaceEqualDeep } from '@tanstack/query-core';

// A shelf has one row for each session, and stays small however long the
// history is: `month/<YYYY-MM>`, `exercise/<id>/<YYYY>` and `assignment/<id>`.
// Tables of [name, value] sum them up: `months`, `years/<id>` and `standings`.

export const ASSIGNMENT_SHELVES = 'assignment/';

export type Row = Pick<WorkoutSummary, 'sessionId' | 'startedAt'>;
type Line<Value> = [name: string, value: Value];

interface Placement {
  shelf: string;
  row: Row;
}

/** Sessions whose rows may be wrong, and the shelves where old rows may be. */
export interface Stale {
  sessionIds: string[];
  shelves: string[];
}

function yearOf({ startedAt }: Row): string {
  return startedAt.slice(0, 4);
}

export function placementsOf(
  workout: Workout | null,
  trackingOf: TrackingOf
): Placement[] {
  if (!workout || !isInHistory(workout)) {
    return [];
  }

  const { id: sessionId, startedAt, assignmentId } = workout.session;
  const { summary, performances } = summariseAndCount(workout, trackingOf);
  const completed =
    assignmentId && isOwnFinish(workout.session)
      ? [
          {
            shelf: ASSIGNMENT_SHELVES + assignmentId,
            row: { sessionId, startedAt }
          }
        ]
      : [];

  return [
    ...completed,
    {
      shelf: `month/${monthOf(workout.session.localDate)}`,
      row: summary
    },
    ...performances.map(row => ({
      shelf: `exercise/${row.exerciseId}/${yearOf(row)}`,
      row
    }))
  ];
}

function setLine<Value>(
  index: IndexValues,
  table: string,
  name: string,
  value: Value | null
): Promise<Line<Value>[]> {
  return index.change<Line<Value>>(table, lines => {
    const held = lines.find(line => line[0] === name);
    const others = lines.filter(line => line !== held);

    return value === null
      ? others
      : [...others, replaceEqualDeep<Line<Value>>(held, [name, value])].sort(
          (a, b) => compareText(a[0], b[0])
        );
  });
}

async function sumUp(
  index: IndexValues,
  shelf: string,
  rows: Row[],
  trackingOf: TrackingOf
): Promise<void> {
  const [kind, name = '', year = ''] = shelf.split('/');

  if (kind === 'month') {
    await setLine(index, 'months', name, rows.length > 0 || null);
  }

  if (kind !== 'exercise') {
    return;
  }

  const tracking = trackingOf(name);
  const years = await setLine(
    index,
    `years/${name}`,
    year,
    standingOf(rows as Performance[], tracking)
  );

  await setLine(
    index,
    'standings',
    name,
    overallStanding(
      years.map(line => line[1]),
      tracking
    )
  );
}

/** Safe to repeat over any part of an earlier run, which makes it the repair too. */
export async function reshelve(
  index: IndexValues,
  stale: Stale,
  workouts: (Workout | null)[],
  trackingOf: TrackingOf
): Promise<void> {
  const sessionIds = new Set(stale.sessionIds);
  const placements = groupBy(
    workouts.flatMap(workout => placementsOf(workout, trackingOf)),
    ({ shelf }) => shelf
  );

  function refill(shelf: string, rows: Row[]): Row[] {
    const held = new Map(rows.map(row => [row.sessionId, row]));
    const fresh = (placements.get(shelf) ?? []).map(({ row }) =>
      replaceEqualDeep(held.get(row.sessionId), row)
    );

    return [
      ...rows.filter(row => !sessionIds.has(row.sessionId)),
      ...fresh
    ].sort(byStart);
  }

  const refilled = await Promise.all(
    [...new Set([...stale.shelves, ...placements.keys()])].map(async shelf => ({
      shelf,
      rows: await index.change<Row>(shelf, rows => refill(shelf, rows))
    }))
  );

  for (const { shelf, rows } of refilled) {
    await sumUp(index, shelf, rows, trackingOf);
  }
}

export function readShelves(
  index: IndexValues,
  trackingOf: TrackingOf
): History {
  return {
    months: async () =>
      (await index.read<Line<true>>('months')).map(([month]) => month),
    month: async month =>
      withoutHealthCopies(await index.read(`month/${month}`)),
    async performances(exerciseId) {
      const years = await index.read<Line<Standing>>(`years/${exerciseId}`);
      const shelves = await Promise.all(
        years.map(([year]) =>
          index.read<Performance>(`exercise/${exerciseId}/${year}`)
        )
      );

      return shelves.flat();
    },
    async bestsBefore(performance) {
      const { exerciseId } = performance;
      const tracking = trackingOf(exerciseId);
      const year = yearOf(performance);
      const [years, shelf] = await Promise.all([
        index.read<Line<Standing>>(`years/${exerciseId}`),
        index.read<Performance>(`exercise/${exerciseId}/${year}`)
      ]);
      const earlier = shelf.filter(row => byStart(row, performance) < 0);
      const standings = years
        .flatMap(([name, standing]) => (name < year ? standing : []))
        .concat(standingOf(earlier, tracking) ?? []);

      return overallStanding(standings, tracking)?.bests ?? {};
    },
    standings: async () =>
      new Map(await index.read<Line<Standing>>('standings'))
  };
}
