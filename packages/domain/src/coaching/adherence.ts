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
    adherencePct:
      recent.length > 0 ? Math.round((100 * done) / recent.length) : null
  };
}
