import type { Tracking } from '@ironcue/domain/records/exercise';
import {
  byStart,
  type Performance
} from '@ironcue/domain/training/performance';
import {
  BEST_KINDS,
  beats,
  type BestKind
} from '@ironcue/domain/training/scores';
import { z } from 'zod';

export const personalBestSchema = z.object({
  exerciseId: z.string(),
  kind: z.enum(BEST_KINDS),
  value: z.number(),
  weight: z.number(),
  reps: z.number(),
  sessionId: z.string(),
  /** When its session started. */
  achievedAt: z.iso.datetime(),
  localDate: z.iso.date()
});

export type PersonalBest = z.output<typeof personalBestSchema>;

export type Bests = Partial<Record<BestKind, PersonalBest>>;

function bestOf(performance: Performance, kind: BestKind): PersonalBest {
  const { exerciseId, sessionId, startedAt, localDate, top } = performance;
  const { value, weight, reps } = top[kind]!;

  return {
    value,
    weight,
    reps,
    exerciseId,
    kind,
    sessionId,
    achievedAt: startedAt,
    localDate
  };
}

function setsRecord(
  { top }: Performance,
  record: number | undefined,
  kind: BestKind,
  tracking: Tracking
): boolean {
  return !!top[kind] && beats(top[kind].value, record, kind, tracking);
}

/** The records that a performance sets, given those that stood before it. */
export function newBests(
  before: Bests,
  performance: Performance,
  tracking: Tracking
): PersonalBest[] {
  return BEST_KINDS.filter(kind =>
    setsRecord(performance, before[kind]?.value, kind, tracking)
  ).map(kind => bestOf(performance, kind));
}

/** One exercise's records. On a tie the earliest set holds it. */
export function bestsOf(
  performances: Performance[],
  tracking: Tracking
): Bests {
  const bests: Bests = {};

  for (const performance of [...performances].sort(byStart)) {
    for (const kind of BEST_KINDS) {
      if (setsRecord(performance, bests[kind]?.value, kind, tracking)) {
        bests[kind] = bestOf(performance, kind);
      }
    }
  }

  return bests;
}
