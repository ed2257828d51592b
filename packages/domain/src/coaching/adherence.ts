import type { AssignmentData } from '@ironcue/domain/coaching/assignment';
import { daysBetween } from '@ironcue/domain/dates';

export const ADHERENCE_DAYS = 30;

export type Outcome = Pick<AssignmentData, 'dueDate' | 'status'>;

/** Those of the last 30 days, today among them, and any that were done early. */
export function recentOutcomes(
  assignments: Outcome[],
  today: string
): Outcome[] {
  return assignments.filter(
    ({ dueDate, status }) =>
      status !== 'pending' && daysBetween(dueDate, today) < ADHERENCE_DAYS
  );
}

export function percentDone(done: number, due: number): number | null {
  return due > 0 ? Math.round((100 * done) / due) : null;
}

/** `adherencePct` is null while nothing was done or missed. */
export function adherenceOf(
  assignments: Outcome[],
  today: string
): { done: number; missed: number; adherencePct: number | null } {
  const recent = recentOutcomes(assignments, today);
  const done = recent.filter(({ status }) => status === 'done').length;

  return {
    done,
    missed: recent.length - done,
    adherencePct: percentDone(done, recent.length)
  };
}
