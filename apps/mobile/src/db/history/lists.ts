import {
  decisive,
  pack,
  type PackedPerformance
} from '@/db/history/packed-performance';
import type { List, Place, Row } from '@/db/history/shelves';
import { isOwnFinish } from '@ironcue/domain/coaching/assignment';
import { groupBy } from '@ironcue/domain/collections';
import { monthOf } from '@ironcue/domain/dates';
import type { TrackingOf } from '@ironcue/domain/training/performance';
import { summariseAndCount } from '@ironcue/domain/training/summary';
import { isInHistory, type Workout } from '@ironcue/domain/training/workout';
import { replaceEqualDeep } from '@tanstack/query-core';

// The names and periods here are part of the stored format. The rooms are not.

/** A line for each month that has a list. */
export const MONTHS = 'months';

/** A month's summaries, split by ten days and then by day. */
export function monthList(month: string): List {
  return {
    name: `month/${month}`,
    roomAt: () => 60,
    periodsOf: startedAt => [startedAt.slice(0, 9), startedAt.slice(9, 10)],
    notable: () => []
  };
}

/** An exercise's performances, split by year, quarter, month and day. */
export function exerciseList(
  id: string,
  trackingOf: TrackingOf
): List<PackedPerformance> {
  return {
    name: `exercise/${id}`,
    // Every change reads the first shelf, and a trend reads them all.
    roomAt: depth => (depth === 0 ? 40 : 100),
    periodsOf(startedAt) {
      const month = startedAt.slice(5, 7);
      const quarter = `Q${Math.ceil(Number(month) / 3)}`;

      return [startedAt.slice(0, 4), quarter, month, startedAt.slice(8, 10)];
    },
    notable: rows => decisive(rows, trackingOf(id))
  };
}

/** The sessions that completed an assignment. */
export function assignmentList(id: string): List {
  return {
    name: `assignment/${id}`,
    roomAt: () => Infinity,
    periodsOf: () => [],
    notable: () => []
  };
}

export const LISTS = {
  month: monthList,
  exercise: exerciseList,
  assignment: assignmentList
};

type ListKind = keyof typeof LISTS;

/** Where a session has a row, or had one. */
export interface Placement extends Place {
  kind: ListKind;
  id: string;
}

export function placementsOf(
  workout: Workout | null,
  trackingOf: TrackingOf
): Placement[] {
  if (!workout || !isInHistory(workout)) {
    return [];
  }

  const { id: sessionId, startedAt, localDate, assignmentId } = workout.session;
  const { summary, performances } = summariseAndCount(workout, trackingOf);
  const place = (kind: ListKind, id: string, row: Row): Placement => ({
    kind,
    id,
    startedAt,
    row
  });

  return [
    place('month', monthOf(localDate), summary),
    ...performances.map(each => place('exercise', each.exerciseId, pack(each))),
    ...(assignmentId && isOwnFinish(workout.session)
      ? [place('assignment', assignmentId, { sessionId, startedAt })]
      : [])
  ];
}

export function listNameOf({ kind, id }: Placement): string {
  return `${kind}/${id}`;
}

/** The lists in which these sessions have the very rows that they had. */
export function unchangedLists(
  before: Placement[],
  after: Placement[]
): Set<string> {
  const now = groupBy(after, listNameOf);

  return new Set(
    [...groupBy(before, listNameOf)]
      .filter(([name, was]) => replaceEqualDeep(was, now.get(name)) === was)
      .map(([name]) => name)
  );
}
