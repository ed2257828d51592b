import type { LocalStore, Standing, StoreQuery } from '@/db/store.types';
import { onWriteTo } from '@/db/topics';
import {
  indexExercises,
  type ExerciseIndex
} from '@ironcue/domain/catalogue/exercise-index';
import { checkNameIsFree } from '@ironcue/domain/library/exercise-names';
import { Refusal } from '@ironcue/domain/problems';
import type { Exercise, ExerciseData } from '@ironcue/domain/records/exercise';
import type { Performance } from '@ironcue/domain/training/performance';
import { blocksOf, type Workout } from '@ironcue/domain/training/workout';

const RECENT_SESSIONS = 5;

const indexes = new WeakMap<Exercise[], ExerciseIndex>();

/** The same index, sorted at most once, until a custom exercise changes. */
export function currentExercises(store: LocalStore): ExerciseIndex {
  const custom = store.customExercises();
  const index = indexes.get(custom) ?? indexExercises(custom);

  indexes.set(custom, index);

  return index;
}

export function watchExercises(
  store: LocalStore,
  listener: () => void
): () => void {
  return onWriteTo(store, ['exercises'], listener);
}

export const standingsQuery: StoreQuery<ReadonlyMap<string, Standing>> = {
  key: ['standings'],
  topics: ['history'],
  read: ({ history }) => history.standings()
};

export async function readUsedIds({
  history,
  templates,
  workouts
}: LocalStore): Promise<ReadonlySet<string>> {
  const [standings, saved, active] = await Promise.all([
    history.standings(),
    templates.list(),
    workouts.active()
  ]);
  const slots = [
    ...saved.flatMap(({ items }) => items),
    ...(active ? blocksOf(active) : [])
  ];

  return new Set([
    ...standings.keys(),
    ...slots.map(({ exerciseId }) => exerciseId)
  ]);
}

export async function isInUse(store: LocalStore, id: string): Promise<boolean> {
  return (await readUsedIds(store)).has(id);
}

/** An archived exercise that nothing uses counts as deleted, and is left out. */
export const archiveQuery: StoreQuery<Exercise[]> = {
  key: ['archived-exercises'],
  topics: ['exercises', 'history', 'templates', 'active'],
  async read(store) {
    const archived = store.customExercises().filter(each => each.archived);

    // Read again after every ticked set, and most people have none.
    if (archived.length === 0) {
      return [];
    }

    const used = await readUsedIds(store);

    return archived
      .filter(({ id }) => used.has(id))
      .sort((a, b) => a.name.localeCompare(b.name));
  }
};

export async function saveExercise(
  store: LocalStore,
  id: string,
  details: Omit<ExerciseData, 'aliases' | 'archived'>
): Promise<void> {
  const archive = await archiveQuery.read(store);
  const { all, get } = currentExercises(store);
  const { aliases = [], archived = false } = get(id) ?? {};

  checkNameIsFree({ id, name: details.name }, [...all, ...archive]);
  await store.exercises.put(id, { ...details, aliases, archived });
}

/** Deleting is archiving too: an offline device may be logging sets of it. */
export async function setArchived(
  store: LocalStore,
  id: string,
  archived: boolean
): Promise<void> {
  const exercise = await store.exercises.get(id);

  if (!exercise) {
    throw new Refusal('not_found');
  }

  await store.exercises.put(id, { ...exercise, archived });
}

export interface ExercisePast {
  performances: Performance[];
  /** Newest first. */
  recent: Workout[];
}

export function pastQuery(exerciseId: string): StoreQuery<ExercisePast> {
  return {
    key: ['exercise-past', exerciseId],
    topics: ['history'],
    async read({ history, workouts }) {
      const performances = await history.performances(exerciseId);
      const latest = performances.slice(-RECENT_SESSIONS).reverse();
      const recent = await Promise.all(
        latest.map(({ sessionId }) => workouts.get(sessionId))
      );

      return { performances, recent: recent.filter(each => each !== null) };
    }
  };
}
