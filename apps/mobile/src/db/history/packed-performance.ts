import type { Row } from '@/db/history/shelves';
import type { Tracking } from '@ironcue/domain/records/exercise';
import type { Performance, TopSet } from '@ironcue/domain/training/performance';
import { beats, BEST_KINDS } from '@ironcue/domain/training/scores';

type PackedSet = [value: number, weight: number, reps: number] | null;

/** Without its field names, which would be half of what a trend parses. */
export interface PackedPerformance extends Row {
  rest: [
    localDate: string,
    workingSets: number,
    reps: number,
    volumeKg: number,
    longestSeconds: number,
    longestMetres: number,
    maxWeight: PackedSet,
    est1RM: PackedSet,
    maxReps: PackedSet
  ];
}

const TOP_AT = { maxWeight: 6, est1RM: 7, maxReps: 8 } as const;

function packSet(set: TopSet | undefined): PackedSet {
  return set ? [set.value, set.weight, set.reps] : null;
}

function topOf({ rest }: PackedPerformance): Performance['top'] {
  const top: Performance['top'] = {};

  for (const kind of BEST_KINDS) {
    const set = rest[TOP_AT[kind]];

    if (set) {
      top[kind] = { value: set[0], weight: set[1], reps: set[2] };
    }
  }

  return top;
}

export function pack(performance: Performance): PackedPerformance {
  const { sessionId, startedAt, top } = performance;

  return {
    sessionId,
    startedAt,
    rest: [
      performance.localDate,
      performance.workingSets,
      performance.reps,
      performance.volumeKg,
      performance.longestSeconds,
      performance.longestMetres,
      packSet(top.maxWeight),
      packSet(top.est1RM),
      packSet(top.maxReps)
    ]
  };
}

export function unpack(
  exerciseId: string,
  rows: PackedPerformance[]
): Performance[] {
  return rows.map(row => ({
    exerciseId,
    sessionId: row.sessionId,
    startedAt: row.startedAt,
    localDate: row.rest[0],
    workingSets: row.rest[1],
    reps: row.rest[2],
    volumeKg: row.rest[3],
    longestSeconds: row.rest[4],
    longestMetres: row.rest[5],
    top: topOf(row)
  }));
}

/** Those that hold a record, and the last: all that a standing needs. */
export function decisive(
  rows: PackedPerformance[],
  tracking: Tracking
): PackedPerformance[] {
  const kept = BEST_KINDS.map(kind => {
    const at = TOP_AT[kind];
    let holder: PackedPerformance | undefined;

    for (const row of rows) {
      const set = row.rest[at];

      if (set && beats(set[0], holder?.rest[at]?.[0], kind, tracking)) {
        holder = row;
      }
    }

    return holder;
  }).concat(rows.at(-1));

  return rows.filter(row => kept.includes(row));
}
