import { bestLabel, formatBest } from '@/features/library/best-format.utils';
import {
  formatDate,
  formatRecentDate,
  formatTimeOfDay
} from '@/lib/date-format.utils';
import {
  formatTimeSpan,
  formatWeight,
  joinDetails
} from '@/lib/number-format.utils';
import { workoutName } from '@/lib/workout-name.utils';
import type { PushTarget } from '@/services/push/push';
import type { User } from '@ironcue/domain/accounts/user';
import type { Notification } from '@ironcue/domain/coaching/notification';
import type { ReportedBest } from '@ironcue/domain/coaching/reported-bests';
import { groupBy } from '@ironcue/domain/collections';
import { localDateOf } from '@ironcue/domain/dates';
import type { Units } from '@ironcue/domain/units';
import { t } from 'i18next';

const MOST_COUNTED = 99;
const MOST_BEST_LINES = 3;

export type Reader = Pick<User, 'id' | 'role' | 'units'>;

interface ExerciseBests {
  exercise: string;
  values: string[];
}

export interface NoticeWords {
  title: string;
  body: string;
  bests?: ExerciseBests[];
  moreBests?: string;
}

export function formatUnread(count: number): string {
  return count > MOST_COUNTED
    ? t('inbox.capped', { most: MOST_COUNTED })
    : String(count);
}

/** The time if it was today, otherwise the day. */
export function formatSentAt(instant: string, today: string): string {
  const date = localDateOf(new Date(instant));

  return date === today
    ? formatTimeOfDay(instant)
    : formatRecentDate(date, today);
}

/** A name is empty until its owner's first run is done. */
export function senderName(name: string, { role }: Reader): string {
  return name || t(role === 'trainer' ? 'inbox.aClient' : 'inbox.yourTrainer');
}

function wordBests(
  bests: ReportedBest[],
  units: Units
): Pick<NoticeWords, 'bests' | 'moreBests'> {
  const exercises = [...groupBy(bests, best => best.exerciseName)];
  const count = exercises.length - MOST_BEST_LINES;

  return {
    bests: exercises.slice(0, MOST_BEST_LINES).map(([exercise, own]) => ({
      exercise,
      values: own.map(best =>
        t('inbox.best', {
          label: bestLabel(best.kind, best.tracking),
          value: formatBest(best, best.tracking, units)
        })
      )
    })),
    moreBests: count > 0 ? t('inbox.moreBests', { count }) : undefined
  };
}

export function bestSentence({ exercise, values }: ExerciseBests): string {
  return t('inbox.newBest', { exercise, values: joinDetails(...values) });
}

export function wordNotice(
  { fromName, event }: Notification,
  reader: Reader
): NoticeWords {
  const friend = fromName || t('social.someone');

  if (event.kind === 'friendRequest' || event.kind === 'friendAccepted') {
    return {
      title: t(`inbox.${event.kind}.title`, { who: friend }),
      body: t(`inbox.${event.kind}.body`)
    };
  }

  if (event.kind === 'liked') {
    return {
      title: t('inbox.liked', { who: friend }),
      body: joinDetails(
        event.name !== '' && event.name,
        formatDate(event.localDate, 'weekdayDayMonth')
      )
    };
  }

  const who = senderName(fromName, reader);

  if (event.kind === 'clientJoined' || event.kind === 'clientLeft') {
    return {
      title: t(`inbox.${event.kind}.title`, { who }),
      body: t(`inbox.${event.kind}.body`)
    };
  }

  if (event.kind === 'trainerLeft') {
    return {
      title: t('inbox.trainerLeft.title'),
      body: t('inbox.trainerLeft.body', { count: event.count })
    };
  }

  const names = { who, workout: workoutName(event) };

  if (event.kind === 'comment') {
    return { title: t('inbox.commented', names), body: event.text };
  }

  if (event.kind === 'workoutFinished') {
    return {
      title: t('inbox.finished', names),
      body: joinDetails(
        formatTimeSpan(event.durationSeconds),
        t('counts.sets', { count: event.sets }),
        event.volumeKg > 0 && formatWeight(event.volumeKg, reader.units, 0)
      ),
      ...wordBests(event.bests, reader.units)
    };
  }

  const facts = {
    ...names,
    count: event.count,
    date: formatDate(event.dueDate, 'weekdayDayMonth')
  };

  if (event.kind === 'rescheduled') {
    const to = event.movedTo
      ? formatDate(event.movedTo, 'weekdayDayMonth')
      : '';
    const change = to ? 'moved' : 'cancelled';

    return {
      title: t(`inbox.${change}`, facts),
      body: t(`inbox.${change}Due`, { ...facts, to })
    };
  }

  return event.kind === 'assigned'
    ? { title: t('inbox.assigned', names), body: t('inbox.assignedDue', facts) }
    : { title: t('inbox.missed', facts), body: t('inbox.missedDue', facts) };
}

export function targetOf(
  { fromId, event }: Notification,
  reader: Reader
): PushTarget {
  if (
    event.kind === 'assigned' ||
    event.kind === 'rescheduled' ||
    event.kind === 'trainerLeft'
  ) {
    return { screen: 'Schedule' };
  }

  if (event.kind === 'workoutMissed' || event.kind === 'clientJoined') {
    return { screen: 'Client', clientId: fromId };
  }

  if (event.kind === 'clientLeft') {
    // With their last client gone, a trainer may have become a lifter.
    return { screen: reader.role === 'trainer' ? 'Clients' : 'Today' };
  }

  if (event.kind === 'friendRequest' || event.kind === 'friendAccepted') {
    return { screen: event.kind === 'friendRequest' ? 'Friends' : 'Social' };
  }

  const { sessionId } = event;

  if (event.kind === 'liked') {
    return { screen: 'SessionDetail', sessionId };
  }

  if (event.kind === 'workoutFinished') {
    return { screen: 'ClientSession', clientId: fromId, sessionId };
  }

  return event.ownerId === reader.id
    ? { screen: 'SessionDetail', sessionId, comments: true }
    : {
        screen: 'ClientSession',
        clientId: event.ownerId,
        sessionId,
        comments: true
      };
}
