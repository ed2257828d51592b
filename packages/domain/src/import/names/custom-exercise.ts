import { musclesNamed } from '@ironcue/domain/catalogue/muscle-names';
import { wordsOf } from '@ironcue/domain/catalogue/words';
import { digestOf } from '@ironcue/domain/import/cells/text';
import type { NameParts } from '@ironcue/domain/import/names/name-parts';
import type {
  ExerciseMatch,
  LoggedExercise
} from '@ironcue/domain/import/reading.types';
import { hiddenValues, isAssisted } from '@ironcue/domain/import/tracking';
import { measuresOf, type Tracked } from '@ironcue/domain/logging/measures';
import type {
  Exercise,
  Muscle,
  Tracking
} from '@ironcue/domain/records/exercise';

function countedAs(
  { name, sets, measures }: LoggedExercise,
  { equipment: [named] }: NameParts
): Tracking {
  if (isAssisted(name)) {
    return 'assisted';
  }

  const unloaded = measures.weight <= sets / 2 || /weighted/i.test(name);

  return (named ? named === 'bodyweight' : unloaded)
    ? 'bodyweight'
    : 'weightReps';
}

/** The kind of exercise that shows the most of what was logged. */
function trackedAs(logged: LoggedExercise, parts: NameParts): Tracked {
  const counted = countedAs(logged, parts);
  const equipment =
    parts.equipment[0] ?? (counted === 'bodyweight' ? 'bodyweight' : 'other');
  const isCardio = /cardio/i.test(`${logged.category} ${logged.name}`);
  const options: Tracked[] = [
    { tracking: counted, equipment },
    { tracking: 'timed', equipment: isCardio ? 'cardio' : equipment },
    { tracking: 'timed', equipment },
    { tracking: 'distance', equipment: 'cardio' },
    { tracking: 'distance', equipment }
  ];

  return options.reduce((best, option) =>
    hiddenValues(logged, option) < hiddenValues(logged, best) ? option : best
  );
}

/** The file's category, else a muscle in the name, narrowed by similar exercises. */
function muscleOf(
  { category }: LoggedExercise,
  { movement }: NameParts,
  similar: Exercise[]
): Muscle | undefined {
  // In a name, `back` is mostly a direction.
  const words = movement.filter(word => word !== 'back');
  const hinted = [wordsOf(category), ...words.map(word => [word])]
    .map(musclesNamed)
    .find(muscles => muscles.length > 0);

  return (
    similar.find(({ primaryMuscle }) => hinted?.includes(primaryMuscle) ?? true)
      ?.primaryMuscle ?? hinted?.[0]
  );
}

/** The exercise that a name becomes if nothing matches it. */
export function customExerciseFor(
  logged: LoggedExercise,
  parts: NameParts,
  similar: Exercise[]
): ExerciseMatch['custom'] {
  const { key, name, stated } = logged;
  const inferred = trackedAs(logged, parts);
  const equipment = stated.equipment ?? inferred.equipment;

  return {
    // The same name logged with other measures is another exercise.
    id: stated.id ?? `i-${digestOf(`${measuresOf(inferred).join()} ${key}`)}`,
    name,
    primaryMuscle:
      muscleOf(logged, parts, similar) ??
      (equipment === 'cardio' ? 'quads' : 'abs'),
    secondaryMuscles: [],
    equipment,
    instructions: '',
    tracking: stated.tracking ?? inferred.tracking,
    aliases: [],
    archived: false
  };
}
