import { inSlices } from '@/db/slices';
import type { LocalStore, LocalValue } from '@/db/store.types';
import {
  archiveQuery,
  currentExercises
} from '@/features/library/library.repository';
import { groupBy } from '@ironcue/domain/collections';
import type { ExerciseMatch } from '@ironcue/domain/import/reading.types';
import {
  exerciseSchema,
  type Exercise
} from '@ironcue/domain/records/exercise';
import type { Workout } from '@ironcue/domain/training/workout';
import { z } from 'zod';

/** An exercise's id, or the traits of a new custom one. */
const choiceSchema = z.union([
  z.string(),
  exerciseSchema.pick({ tracking: true, primaryMuscle: true })
]);

export type Choice = z.output<typeof choiceSchema>;

/** By the key of the name in the file. */
const CHOICES: LocalValue<[string, Choice][]> = {
  key: 'import-matches',
  schema: z.array(z.tuple([z.string(), choiceSchema])),
  initial: []
};

/** Without those that the user or an undo deleted. */
export async function readOwnExercises(store: LocalStore): Promise<Exercise[]> {
  return [
    ...store.customExercises().filter(({ archived }) => !archived),
    ...(await archiveQuery.read(store))
  ];
}

export function withChoice(
  store: LocalStore,
  proposed: ExerciseMatch,
  choice: Choice
): ExerciseMatch {
  const { get } = currentExercises(store);

  if (typeof choice === 'string') {
    return { ...proposed, match: get(choice) ?? proposed.match };
  }

  // An earlier import may have made it, and an import changes nothing that exists.
  const made = get(proposed.custom.id);

  return {
    ...proposed,
    match: made && !made.archived ? made : null,
    custom: { ...proposed.custom, ...choice }
  };
}

export async function rememberChoice(
  { local }: LocalStore,
  key: string,
  choice: Choice
): Promise<void> {
  await local.set(CHOICES, [
    ...new Map(await local.get(CHOICES)).set(key, choice)
  ]);
}

/** Those of a file's workouts that any device has imported before, by id. */
export async function readOverlap(
  store: LocalStore,
  workouts: Workout[]
): Promise<Map<string, Workout>> {
  const overlap = new Map<string, Workout>();

  await inSlices(
    workouts.map(({ session }) => session.id),
    async ids => {
      for (const stored of await Promise.all(ids.map(store.workouts.get))) {
        if (stored) {
          overlap.set(stored.session.id, stored);
        }
      }
    }
  );

  return overlap;
}

/** Where most of each name's sets went. */
function earlierMatches(
  workouts: Workout[],
  overlap: Map<string, Workout>
): Map<string, string> {
  const pairs = workouts.flatMap(({ session, sets }) => {
    const stored = new Map(
      overlap.get(session.id)?.sets.map(set => [set.id, set.exerciseId])
    );

    return sets.flatMap(({ id, exerciseId: key }): [string, string][] => {
      const exerciseId = stored.get(id);

      return exerciseId ? [[key, exerciseId]] : [];
    });
  });

  return new Map(
    [...groupBy(pairs, pair => pair.join('/')).values()]
      .sort((a, b) => a.length - b.length)
      .flatMap(alike => alike.slice(0, 1))
  );
}

/** The user's own choices come first, then what an overlapping import did. */
export async function withEarlierChoices(
  store: LocalStore,
  proposals: ExerciseMatch[],
  workouts: Workout[],
  overlap: Map<string, Workout>
): Promise<ExerciseMatch[]> {
  const choices = new Map<string, Choice>([
    ...earlierMatches(workouts, overlap),
    ...(await store.local.get(CHOICES))
  ]);

  return proposals.map(proposed => {
    const choice = choices.get(proposed.logged.key);

    return choice ? withChoice(store, proposed, choice) : proposed;
  });
}
