import type { LocalStore } from '@/db/store.types';
import { inProgressQuery } from '@/features/assignments/agenda.repository';
import {
  REMINDER_DAYS,
  remindersFor,
  type Reminder
} from '@ironcue/domain/coaching/reminders';
import { shiftDate } from '@ironcue/domain/dates';

export async function readReminders(
  store: LocalStore,
  today: string
): Promise<Reminder[]> {
  const [due, started] = await Promise.all([
    store.assignments.between(today, shiftDate(today, REMINDER_DAYS - 1)),
    inProgressQuery.read(store)
  ]);

  return remindersFor(due.filter(({ id }) => id !== started));
}

/** Hears of changed assignments and of starting or leaving one, but not of each tick. */
export function onRemindersChange(
  store: LocalStore,
  listener: () => void
): () => void {
  let started: string | null | undefined;

  return store.subscribe(written => {
    if (written.has('assignments')) {
      listener();
    }

    if (written.has('active')) {
      inProgressQuery.read(store).then(id => {
        if (id !== started) {
          started = id;
          listener();
        }
      }, listener);
    }
  });
}
