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

/** What there is to beat: an exercise's bests, or its top sets. */
export type Marks = Partial<Record<BestKind, { value: number }>>;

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

/** The kinds in which `top` sets a record, given those that stood before it. */
export function recordKinds(
  before: Marks,
  top: Marks,
  tracking: Tracking
): BestKind[] {
  return BEST_KINDS.filter(
    kind =>
      top[kind] && beats(top[kind].value, before[kind]?.value, kind, tracking)
  );
}

export function newBests(
  before: Marks,
  performance: Performance,
  tracking: Tracking
): PersonalBest[] {
  return recordKinds(before, performance.top, tracking).map(kind =>
    bestOf(performance, kind)
  );
}

/** One exercise's records. On a tie the earliest set holds it. */
export function bestsOf(
  performances: Performance[],
  tracking: Tracking
): Bests {
  const bests: Bests = {};

  for (const performance of [...performances].sort(byStart)) {
    for (const kind of recordKinds(bests, performance.top, tracking)) {
      bests[kind] = bestOf(performance, kind);
    }
  }

  return bests;
}
