import { clientName } from '@/features/clients/client-format.utils';
import { formatDate } from '@/lib/date-format.utils';
import { joinDetails } from '@/lib/number-format.utils';
import type {
  Assignment,
  AssignmentUpdate
} from '@ironcue/domain/coaching/assignment';
import type { Client } from '@ironcue/domain/coaching/client';
import { daysBetween } from '@ironcue/domain/dates';
import { t } from 'i18next';

/** "Strength block · week 3 of 8", or nothing outside a programme. */
export function placeText({ programme }: Assignment): string {
  return programme
    ? joinDetails(
        programme.name,
        t('assignments.week', programme),
        programme.deload && t('assignments.deload')
      )
    : '';
}

export function sizeText({ workout }: Assignment): string {
  return t('counts.exercises', { count: workout.items.length });
}

/** "Legs, Friday 8 January", which tells a programme's repeats apart. */
export function datedName({ workout, dueDate }: Assignment): string {
  return t('assignments.row', {
    name: workout.name,
    date: formatDate(dueDate, 'weekdayDayMonth')
  });
}

/** "Tomorrow" or "Friday". */
export function dayText(date: string, today: string): string {
  const days = daysBetween(today, date);

  return days === -1 || days === 0 || days === 1
    ? t(`assignments.days.${days}`)
    : formatDate(date, 'weekday');
}

export function weekText(week: string | null, thisWeek: string): string {
  if (week === null) {
    return t('assignments.stages.overdue');
  }

  const days = daysBetween(thisWeek, week);
  const sameYear = week.slice(0, 4) === thisWeek.slice(0, 4);

  return days === -7 || days === 0 || days === 7
    ? t(`assignments.schedule.weeks.${days}`)
    : t('assignments.schedule.weekOf', {
        date: formatDate(week, sameYear ? 'dayMonth' : 'dayMonthYear')
      });
}

/** "Maya" or "12 clients". */
export function peopleText(clients: Client[]): string {
  return t('assignments.assign.people', {
    count: clients.length,
    name: clients.map(clientName)[0] ?? ''
  });
}

export function updateText(name: string, update: AssignmentUpdate): string {
  const effects: string[] = (['changed', 'added', 'removed'] as const)
    .filter(effect => update[effect] > 0)
    .map(effect =>
      t(`assignments.update.${effect}`, { count: update[effect] })
    );

  if (update.clients > 1) {
    effects.push(t('assignments.update.people', { count: update.clients }));
  }

  return t('assignments.update.message', { name, effects: effects.join(', ') });
}
