import type { Match } from '@ironcue/domain/catalogue/matching';
import { findMatches } from '@ironcue/domain/catalogue/matching';
import { STAPLES } from '@ironcue/domain/catalogue/staples';
import { LIMITS } from '@ironcue/domain/limits';
import type {
  Equipment,
  Exercise,
  Muscle
} from '@ironcue/domain/records/exercise';

export interface ExerciseSearch {
  query?: string;
  /** As the primary or a secondary muscle; primary comes first. */
  muscle?: Muscle;
  equipment?: Equipment;
  /** How much the user does an exercise, on any scale. */
  usage?: (exerciseId: string) => number;
}

const popularity = new Map(
  STAPLES.map((id, place) => [id, STAPLES.length - place])
);

/** Best first. Ties keep the order of `exercises`. */
export function searchExercises(
  exercises: readonly Exercise[],
  { query = '', muscle, equipment, usage = () => 0 }: ExerciseSearch
): Exercise[] {
  // No name is longer, and a pasted page must not freeze the screen.
  const text = query.trim().slice(0, LIMITS.name);
  const narrowed = Boolean(text || muscle || equipment);
  // Filters come after matching, so that one never turns a miss into a guess.
  const matches: Match[] = text
    ? findMatches(exercises, text)
    : exercises.map(exercise => ({ exercise, fit: 0, aliasFit: 0 }));

  return matches
    .filter(
      ({ exercise }) =>
        (!equipment || exercise.equipment === equipment) &&
        (!muscle || works(exercise, muscle))
    )
    .map(({ exercise, fit, aliasFit }) => ({
      exercise,
      fit,
      aliasFit,
      primary: Number(exercise.primaryMuscle === muscle),
      used: usage(exercise.id),
      plainness: narrowed ? plainnessOf(exercise, text) : 0
    }))
    .sort(
      (a, b) =>
        b.primary - a.primary ||
        b.fit - a.fit ||
        b.used - a.used ||
        b.aliasFit - a.aliasFit ||
        b.plainness - a.plainness
    )
    .map(({ exercise }) => exercise);
}

function works(exercise: Exercise, muscle: Muscle): boolean {
  return (
    exercise.primaryMuscle === muscle ||
    exercise.secondaryMuscles.includes(muscle)
  );
}

/** The staples, then for a query shorter names before longer. */
function plainnessOf({ id, name }: Exercise, query: string): number {
  return popularity.get(id) ?? (query ? -name.length : 0);
}
