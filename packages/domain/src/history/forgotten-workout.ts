import { localDateOf } from '@ironcue/domain/dates';
import { beginRevision, type Revision } from '@ironcue/domain/history/revision';
import { sessionSchema } from '@ironcue/domain/records/session';
import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { startOfMinute } from 'date-fns/startOfMinute';

/** An empty workout to fill in: the hour just gone if it is today's, else an hour from noon. */
export function beginForgotten(
  id: string,
  date: string,
  now: Date,
  twelveHour: boolean
): Revision {
  const end =
    date === localDateOf(now) ? startOfMinute(now) : parseISO(`${date}T13:00`);
  const session = sessionSchema.parse({
    state: 'finished',
    localDate: date,
    startedAt: max([addHours(end, -1), parseISO(date)]).toISOString(),
    endedAt: end.toISOString()
  });

  return {
    ...beginRevision({ session: { id, ...session }, sets: [] }, twelveHour),
    isNew: true
  };
}
