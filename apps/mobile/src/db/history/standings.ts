import type { Tracking } from '@ironcue/domain/records/exercise';
import type { Bests } from '@ironcue/domain/training/bests';
import { beats } from '@ironcue/domain/training/scores';
import type { Standing } from '@ironcue/domain/training/standing';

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
