import type { LocalStore, StoreQuery, Workouts } from '@/db/store.types';
import { applyRevision, type Revision } from '@ironcue/domain/history/revision';
import { Refusal } from '@ironcue/domain/problems';
import { byDate } from '@ironcue/domain/progress/counted';
import type { Session } from '@ironcue/domain/records/session';
import type { TemplateData } from '@ironcue/domain/records/template';
import type { WorkoutSummary } from '@ironcue/domain/training/summary';

export const trainedMonthsQuery: StoreQuery<string[]> = {
  key: ['history', 'months'],
  topics: ['history'],
  read: ({ history }) => history.months()
};

export interface HistoryMonth {
  month: string;
  /** Newest first. */
  sessions: WorkoutSummary[];
}

export function monthQuery(month: string): StoreQuery<HistoryMonth> {
  return {
    key: ['history', 'month', month],
    topics: ['history'],
    read: async ({ history }) => ({
      month,
      sessions: [...(await history.month(month))].sort((a, b) => byDate(b, a))
    })
  };
}

export function assignedWorkoutQuery(
  assignmentId: string | null
): StoreQuery<TemplateData | null> {
  return {
    key: ['history', 'assigned', assignmentId],
    topics: ['assignments'],
    read: async ({ assignments }) =>
      (assignmentId && (await assignments.get(assignmentId))?.workout) || null
  };
}

/** A delete leaves the sets stored. Handing in older copies would undo what another device did to them since. */
function restore(workouts: Workouts, session: Session): Promise<void> {
  return workouts.create({ session, sets: [] });
}

/** Resolves with the undo, which brings back every set, the unticked ones too. */
export async function removeWorkout(
  { workouts }: LocalStore,
  id: string
): Promise<() => Promise<void>> {
  const workout = await workouts.get(id);

  if (!workout) {
    throw new Refusal('not_found');
  }

  await workouts.remove(id);

  return () => restore(workouts, workout.session);
}

/** A workout that was deleted elsewhere in the meantime comes back. */
export async function saveRevision(
  { workouts }: LocalStore,
  revision: Revision
): Promise<void> {
  const { session } = revision.original;

  if (!(await workouts.get(session.id))) {
    if (revision.isNew) {
      return workouts.create(applyRevision(revision, revision.original));
    }

    await restore(workouts, session);
  }

  await workouts.update(session.id, latest => applyRevision(revision, latest));
}
