import { compareText } from '@ironcue/domain/collections';
import { byStart } from '@ironcue/domain/training/performance';
import type { WorkoutSummary } from '@ironcue/domain/training/summary';

/** What totals, streaks and achievements count: working sets, and none from a health store. */
export function isCounted({ origin, exercises }: WorkoutSummary): boolean {
  return origin !== 'external' && exercises.some(wasWorked);
}

export function wasWorked({ workingSets }: { workingSets: number }): boolean {
  return workingSets > 0;
}

type Dated = Pick<WorkoutSummary, 'localDate' | 'startedAt' | 'sessionId'>;

/** Oldest first. After a flight, a later start can fall on an earlier date. */
export function byDate(a: Dated, b: Dated): number {
  return compareText(a.localDate, b.localDate) || byStart(a, b);
}
