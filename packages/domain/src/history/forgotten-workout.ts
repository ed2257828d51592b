import { localDateOf } from '@ironcue/domain/dates';
import { beginRevision, type Revision } from '@ironcue/domain/history/revision';
import { sessionSchema, type Session } from '@ironcue/domain/records/session';
import { visibleSets, type Workout } from '@ironcue/domain/training/workout';
import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { startOfMinute } from 'date-fns/startOfMinute';

/** The hour just gone if it is today's, else an hour from noon. */
export function forgottenSession(id: string, date: string, now: Date): Session {
  const end =
    date === localDateOf(now) ? startOfMinute(now) : parseISO(`${date}T13:00`);
  const session = sessionSchema.parse({
    state: 'finished',
    localDate: date,
    startedAt: max([addHours(end, -1), parseISO(date)]).toISOString(),
    endedAt: end.toISOString()
  });

  return { id, ...session };
}

/** Its unticked rows are only in the draft, so they are stored only once ticked. */
export function beginForgotten(
  workout: Workout,
  twelveHour: boolean
): Revision {
  const ticked = { ...workout, sets: visibleSets(workout) };
  const revision = beginRevision(ticked, twelveHour);

  return {
    ...revision,
    workout: { ...revision.workout, sets: workout.sets },
    isNew: true
  };
}
