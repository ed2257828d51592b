import { builtInExercises } from '@ironcue/domain/catalogue/catalogue';
import { indexExercises } from '@ironcue/domain/catalogue/exercise-index';
import { keyOf, splitAt } from '@ironcue/domain/import/cells/text';
import { customExerciseFor } from '@ironcue/domain/import/names/custom-exercise';
import { NameIndex } from '@ironcue/domain/import/names/name-index';
import {
  partsOfName,
  type NameParts
} from '@ironcue/domain/import/names/name-parts';
import type {
  ExerciseMatch,
  LoggedExercise,
  Pace,
  Reading
} from '@ironcue/domain/import/reading.types';
import { showsValues } from '@ironcue/domain/import/tracking';
import { LIMITS } from '@ironcue/domain/limits';
import type { Exercise } from '@ironcue/domain/records/exercise';

let builtInNames: NameIndex | undefined;

async function indexNames(
  exercises: Exercise[],
  pace?: Pace
): Promise<NameIndex> {
  const index = new NameIndex();

  for (const exercise of exercises) {
    index.add(exercise);
    await pace?.(0);
  }

  return index;
}

function fromCatalogue(
  { name, measures }: LoggedExercise,
  parts: NameParts,
  catalogue: NameIndex
): Exercise[] {
  // A "Squat" that never had a weight was done with no barbell.
  const unloaded = parts.equipment.length === 0 && measures.weight === 0;

  return [
    ...(unloaded
      ? catalogue.meaning({ ...parts, equipment: ['bodyweight'] })
      : []),
    ...catalogue.spelled(name),
    ...catalogue.meaning(parts)
  ];
}

/** Two exercises cannot share a name, so a taken one gains its app's. */
function freeName(name: string, source: string, taken: Set<string>): string {
  const suffix = ` (${source})`;

  return taken.has(keyOf(name))
    ? splitAt(name, LIMITS.name - suffix.length)[0] + suffix
    : name;
}

/**
 * For each name in a file, the user's own exercise or else the catalogue's that
 * it surely means. A wrong match is worse than none.
 */
export async function proposeMatches(
  { exercises, source }: Pick<Reading, 'exercises' | 'source'>,
  own: Exercise[],
  pace?: Pace
): Promise<ExerciseMatch[]> {
  const catalogue = (builtInNames ??= await indexNames(builtInExercises, pace));
  const owned = await indexNames(own, pace);
  const { get } = indexExercises(own);
  const taken = new Set(
    [...builtInExercises, ...own].map(({ name }) => keyOf(name))
  );
  const matches: ExerciseMatch[] = [];

  for (const logged of exercises) {
    const parts = partsOfName(logged.name);
    const custom = customExerciseFor(
      logged,
      parts,
      catalogue.resembling(parts.movement)
    );
    const fitting = [
      ...owned.spelled(logged.name),
      // What was a custom exercise in Ironcue stays one.
      ...(logged.stated.id ? [] : fromCatalogue(logged, parts, catalogue)),
      ...owned.meaning(parts)
    ].filter(
      exercise =>
        showsValues(logged, exercise) &&
        exercise.equipment ===
          (logged.stated.equipment ?? exercise.equipment) &&
        (custom.tracking !== 'assisted' || exercise.tracking === 'assisted')
    );

    matches.push({
      logged,
      // By id first: an earlier import made it, and it may have been renamed.
      match:
        get(custom.id) ??
        fitting.find(({ archived }) => !archived) ??
        fitting[0] ??
        null,
      custom: { ...custom, name: freeName(custom.name, source, taken) }
    });
    await pace?.(matches.length / exercises.length);
  }

  return matches;
}
