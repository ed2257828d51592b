import { builtInExercises } from '@ironcue/domain/catalogue/catalogue';
import { wordsOf } from '@ironcue/domain/catalogue/words';
import { compareText } from '@ironcue/domain/collections';
import type { Exercise, Tracking } from '@ironcue/domain/records/exercise';

export interface ExerciseIndex {
  /** Built-in and own exercises by name, without the archived ones. */
  readonly all: Exercise[];
  /** Finds archived exercises too, since history still names them. */
  get: (id: string) => Exercise | undefined;
  trackingOf: (id: string) => Tracking;
}

const builtInById = mapById(builtInExercises);

export function indexExercises(custom: Exercise[]): ExerciseIndex {
  const customById = mapById(custom);
  const get: ExerciseIndex['get'] = id =>
    builtInById.get(id) ?? customById.get(id);
  let all: Exercise[] | undefined;

  return {
    // Sorted on first use: most callers only look up ids.
    get all() {
      all ??= sortByName([
        ...builtInExercises,
        ...custom.filter(
          ({ id, archived }) => !archived && !builtInById.has(id)
        )
      ]);

      return all;
    },
    get,
    trackingOf: id => get(id)?.tracking ?? 'weightReps'
  };
}

function mapById(exercises: Exercise[]): Map<string, Exercise> {
  return new Map(exercises.map(exercise => [exercise.id, exercise]));
}

// Folded names give one order on the server and on every phone, whatever its locale.
function sortByName(exercises: Exercise[]): Exercise[] {
  return exercises
    .map(exercise => ({ exercise, key: wordsOf(exercise.name).join(' ') }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ exercise }) => exercise);
}
