import { sessionSchema } from '@ironcue/domain/records/session';
import type { Workout } from '@ironcue/domain/training/workout';
import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { localDateOf } from '@ironcue/domain/dates';
import { startOfMinute } from 'date-fns/startOfMinute';

/** An empty workout to fill in: the hour just gone if it is today's, else an hour from noon. */
export function forgottenWorkout(id: string, date: string, now: Date): Workout {
  const end =
    date === localDateOf(now) ? startOfMinute(now) : parseISO(`${date}T13:00`);
  const session = sessionSchema.parse({
    state: 'finished',
    localDate: date,
    startedAt: max([addHours(end, -1), parseISO(date)]).toISOString(),
    endedAt: end.toISOString()
  });

  return { session: { id, ...session }, sets: [] };
}
