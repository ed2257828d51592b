import type { Assignment } from '@ironcue/domain/coaching/assignment';
import { groupBy } from '@ironcue/domain/collections';
import { weekStartOf } from '@ironcue/domain/dates';
import type { Session } from '@ironcue/domain/records/session';

/** How long an undone workout is listed as overdue. */
export const OVERDUE_DAYS = 30;

const ROWS_EACH_WAY = 2;

export type Stage = 'done' | 'missed' | 'overdue' | 'due' | 'upcoming';

/** The device's date decides, since the server's check runs later and needs a network. */
export function stageOf({ status, dueDate }: Assignment, today: string): Stage {
  if (status === 'done') {
    return 'done';
  }

  if (dueDate < today) {
    return status === 'missed' ? 'missed' : 'overdue';
  }

  return dueDate === today ? 'due' : 'upcoming';
}

export interface Agenda {
  /** The one in progress, else the first that is due today. */
  featured: Assignment | null;
  /** The rest of today's, and the nearest on either side. */
  rows: Assignment[];
  /** Overdue ones that `rows` leaves out. */
  moreOverdue: number;
}

interface Day {
  today: string;
  inProgressId: string | null;
  /** The sessions finished today. */
  sessionIds: string[];
}

/** What Today shows of assignments that are in order of due date. */
export function agendaOf(
  assignments: Assignment[],
  { today, inProgressId, sessionIds }: Day
): Agenda {
  const featured =
    assignments.find(({ id }) => id === inProgressId) ??
    assignments.find(each => stageOf(each, today) === 'due') ??
    null;
  const others = assignments.filter(each => each !== featured);
  const open = others.filter(({ status }) => status !== 'done');
  const overdue = open.filter(({ dueDate }) => dueDate < today);
  const nearest = new Set([
    ...overdue.slice(-ROWS_EACH_WAY),
    ...open.filter(({ dueDate }) => dueDate > today).slice(0, ROWS_EACH_WAY)
  ]);

  return {
    featured,
    rows: others.filter(
      each =>
        nearest.has(each) ||
        each.dueDate === today ||
        sessionIds.some(id => id === each.sessionId)
    ),
    moreOverdue: Math.max(0, overdue.length - ROWS_EACH_WAY)
  };
}

export interface ScheduleGroup {
  /** Its first day; null for what is left undone from earlier weeks. */
  week: string | null;
  assignments: Assignment[];
}

export type ScheduleView = 'current' | 'past';

/** By week. The past runs backwards; the current view starts with what is overdue. */
export function groupSchedule(
  assignments: Assignment[],
  view: ScheduleView,
  thisWeek: string
): ScheduleGroup[] {
  const firstWeekday = new Date(thisWeek).getUTCDay();
  const past = view === 'past';
  const listed = past
    ? [...assignments].reverse()
    : assignments.filter(
        ({ dueDate, status }) => dueDate >= thisWeek || status !== 'done'
      );
  const weeks = groupBy(listed, ({ dueDate }) =>
    past || dueDate >= thisWeek ? weekStartOf(dueDate, firstWeekday) : null
  );

  return [...weeks].map(([week, group]) => ({ week, assignments: group }));
}

/** A scaled workout names no template, which the Summary would offer to overwrite with its weights. */
export function sessionLinksOf({
  id,
  trainerId,
  templateId,
  programme
}: Assignment): Pick<Session, 'assignmentId' | 'templateId'> {
  const asWritten =
    trainerId === null && (programme?.loadPercent ?? 100) === 100;

  return { assignmentId: id, templateId: asWritten ? templateId : null };
}
