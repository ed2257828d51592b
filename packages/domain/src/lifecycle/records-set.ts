import type { Tracking } from '@ironcue/domain/records/exercise';
import {
  newBests,
  type Bests,
  type Marks,
  type PersonalBest
} from '@ironcue/domain/training/bests';
import type { Performance } from '@ironcue/domain/training/performance';

export interface SetRecord extends PersonalBest {
  /** The difference from the record that it beat; null if there was none. */
  change: number | null;
}

/** The records that a performance set, given those that stood on its day. */
export function recordsSetBy(
  performance: Performance,
  before: Marks,
  tracking: Tracking
): SetRecord[] {
  return newBests(before, performance, tracking).map(best => {
    const beaten = before[best.kind];

    return { ...best, change: beaten ? best.value - beaten.value : null };
  });
}

/** If so, the performance set no record and its history need not be read. */
export function allPredate(bests: Bests, performance: Performance): boolean {
  return Object.values(bests).every(
    ({ achievedAt }) => achievedAt < performance.startedAt
  );
}
