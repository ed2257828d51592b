import type { AssignmentReply } from '@ironcue/domain/coaching/assignment';
import { compareText } from '@ironcue/domain/collections';
import { shiftDate } from '@ironcue/domain/dates';
import { dateSchema } from '@ironcue/domain/fields';
import type { HeldAssignment } from '@server/features/assignments/assignments.repository';
import type { Run } from '@server/features/assignments/runs.repository';

export function replyOf({
  userId,
  updatedAt,
  record
}: HeldAssignment): AssignmentReply {
  return { ...record, updatedAt, clientId: userId };
}

export function listOf(held: HeldAssignment[]): { items: AssignmentReply[] } {
  return {
    items: held.map(replyOf).sort((a, b) => compareText(a.dueDate, b.dueDate))
  };
}

/** A scheduled date, after the shifts that the run has had by that day. */
export function shiftedIn(
  { shifts }: Run,
  offset: number,
  date: string
): string {
  const days = shifts.reduce(
    (sum, shift) => (shift.from <= offset ? sum + shift.days : sum),
    0
  );

  return dateSchema.parse(shiftDate(date, days));
}
