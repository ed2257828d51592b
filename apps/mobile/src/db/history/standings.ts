import type { Standing } from '@/db/store.types';
import type { Tracking } from '@ironcue/domain/records/exercise';
import { bestsOf, type Bests } from '@ironcue/domain/training/bests';
import type { Performance } from '@ironcue/domain/training/performance';
import { beats } from '@ironcue/domain/training/scores';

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

/** `years` is oldest first, so the earliest keeps a tied record. */
export function overallStanding(
  years: Standing[],
  tracking: Tracking
): Standing | null {
  const last = years.at(-1);
  const sessions = years.reduce((sum, year) => sum + year.sessions, 0);
  const bests: Bests = {};

  for (const best of years.flatMap(year => Object.values(year.bests))) {
    if (beats(best.value, bests[best.kind]?.value, best.kind, tracking)) {
      bests[best.kind] = best;
    }
  }

  return last ? { ...last, sessions, bests } : null;
}
