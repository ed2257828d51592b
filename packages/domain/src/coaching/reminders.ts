import type { Assignment } from '@ironcue/domain/coaching/assignment';
import { groupBy } from '@ironcue/domain/collections';

/** With one reminder a day, this stays well under the 64 that iOS keeps. */
export const REMINDER_DAYS = 21;

const REMINDER_HOUR = 8;

export interface Reminder {
  date: string;
  atMs: number;
  workouts: string[];
}

/** One for each day with workouts still to do, in the morning by the device's clock. */
export function remindersFor(assignments: Assignment[]): Reminder[] {
  const pending = assignments.filter(({ status }) => status === 'pending');

  return [...groupBy(pending, ({ dueDate }) => dueDate)].map(([date, due]) => {
    const day = new Date(date);

    return {
      date,
      atMs: new Date(
        day.getUTCFullYear(),
        day.getUTCMonth(),
        day.getUTCDate(),
        REMINDER_HOUR
      ).getTime(),
      workouts: due.map(({ workout }) => workout.name)
    };
  });
}
