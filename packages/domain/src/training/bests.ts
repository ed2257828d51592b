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

/** The records that a performance sets, given those that stood before it. */
export function newBests(
  before: Bests,
  performance: Performance,
  tracking: Tracking
): PersonalBest[] {
  const {
    exerciseId,
    sessionId,
    startedAt: achievedAt,
    localDate
  } = performance;

  return BEST_KINDS.flatMap(kind => {
    const top = performance.top[kind];

    return top && beats(top.value, before[kind]?.value, kind, tracking)
      ? [{ ...top, exerciseId, kind, sessionId, achievedAt, localDate }]
      : [];
  });
}

/** One exercise's records. On a tie the earliest set holds it. */
export function bestsOf(
  performances: Performance[],
  tracking: Tracking
): Bests {
  const bests: Bests = {};

  for (const performance of [...performances].sort(byStart)) {
    for (const best of newBests(bests, performance, tracking)) {
      bests[best.kind] = best;
    }
  }

  return bests;
}
