import type { Tracking } from '@ironcue/domain/records/exercise';
import { bestsOf, type Bests } from '@ironcue/domain/training/bests';
import type { Performance } from '@ironcue/domain/training/performance';

/** Where a lifter stands on one exercise, over the sessions that count. */
export interface Standing {
  sessions: number;
  lastSessionId: string;
  lastStartedAt: string;
  bests: Bests;
}

/** `performances` is oldest first. */
export function standingOf(
  performances: Performance[],
  tracking: Tracking
): Standing | null {
  const last = performances.at(-1);

  return last
    ? {
        sessions: performances.length,
        lastSessionId: last.sessionId,
        lastStartedAt: last.startedAt,
        bests: bestsOf(performances, tracking)
      }
    : null;
}
