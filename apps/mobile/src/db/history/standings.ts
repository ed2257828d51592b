import type { Standing } from '@/db/store.types';
import type { Tracking } from '@ironcue/domain/records/exercise';
import { bestsOf } from '@ironcue/domain/training/bests';
import type { Performance } from '@ironcue/domain/training/performance';

/** One year of an exercise, cut down to what a standing is made from. */
export interface Highlights {
  sessions: number;
  /** Those that hold a record of that year, and the last one. Oldest first. */
  performances: Performance[];
}

export function highlightsOf(
  performances: Performance[],
  tracking: Tracking
): Highlights | null {
  const last = performances.at(-1);
  const holders = Object.values(bestsOf(performances, tracking)).map(
    ({ sessionId }) => sessionId
  );

  return last
    ? {
        sessions: performances.length,
        performances: performances.filter(
          one => one === last || holders.includes(one.sessionId)
        )
      }
    : null;
}

/** `years` is oldest first. */
export function standingOf(
  years: Highlights[],
  tracking: Tracking
): Standing | null {
  const performances = years.flatMap(year => year.performances);
  const last = performances.at(-1);

  return last
    ? {
        sessions: years.reduce((sum, { sessions }) => sum + sessions, 0),
        lastSessionId: last.sessionId,
        lastStartedAt: last.startedAt,
        bests: bestsOf(performances, tracking)
      }
    : null;
}
