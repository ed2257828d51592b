import type { LocalStore, StoreQuery } from '@/db/store.types';
import { applyRevision, type Revision } from '@ironcue/domain/history/revision';
import { Refusal } from '@ironcue/domain/problems';
import { byDate } from '@ironcue/domain/progress/counted';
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

  return () => workouts.create(workout);
}

/** A workout that is new, or was deleted elsewhere in the meantime, is stored whole. */
export async function saveRevision(
  { workouts }: LocalStore,
  revision: Revision
): Promise<void> {
  const { id } = revision.original.session;

  if (await workouts.get(id)) {
    await workouts.update(id, latest => applyRevision(revision, latest));
  } else {
    await workouts.create(applyRevision(revision, revision.original));
  }
}
