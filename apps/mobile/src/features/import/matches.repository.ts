import { inSlices } from '@/db/slices';
import type { LocalStore, LocalValue } from '@/db/store.types';
import {
  archiveQuery,
  currentExercises
} from '@/features/library/library.repository';
import type { ExerciseMatch, Pace } from '@ironcue/domain/import/reading.types';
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
export const CHOICES: LocalValue<[string, Choice][]> = {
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
export async function earlierMatches(
  workouts: Workout[],
  overlap: Map<string, Workout>,
  pace?: Pace
): Promise<Map<string, string>> {
  const votes = new Map<string, { key: string; id: string; sets: number }>();

  for (const { session, sets } of workouts) {
    const stored = new Map(
      overlap.get(session.id)?.sets.map(set => [set.id, set.exerciseId])
    );

    for (const { id: setId, exerciseId: key } of sets) {
      const id = stored.get(setId);

      if (id) {
        const pair = `${key}/${id}`;

        votes.set(pair, { key, id, sets: (votes.get(pair)?.sets ?? 0) + 1 });
      }
    }

    await pace?.(1);
  }

  return new Map(
    [...votes.values()]
      .sort((a, b) => a.sets - b.sets)
      .map(({ key, id }) => [key, id])
  );
}

/** The user's own choices come first, then what an overlapping import did. */
export async function withEarlierChoices(
  store: LocalStore,
  proposals: ExerciseMatch[],
  earlier: Map<string, string>
): Promise<ExerciseMatch[]> {
  const choices = new Map<string, Choice>([
    ...earlier,
    ...(await store.local.get(CHOICES))
  ]);

  return proposals.map(proposed => {
    const choice = choices.get(proposed.logged.key);

    return choice ? withChoice(store, proposed, choice) : proposed;
  });
}
