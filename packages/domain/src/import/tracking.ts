import type { LoggedExercise } from '@ironcue/domain/import/reading.types';
import {
  MEASURES,
  measuresOf,
  type Measure,
  type Tracked
} from '@ironcue/domain/logging/measures';

// A time typed once by mistake should not cost years of bench presses their match.
const STRAY_SHARE = 0.05;

/** Only its name says that an exercise's weight is help. */
export function isAssisted(name: string): boolean {
  return /(^|[^a-z])(ass?ist|geassist|unterst[uü]tz)/i.test(name);
}

/** The values in the file that this exercise has no field for. */
export function hiddenMeasures(
  { measures }: LoggedExercise,
  exercise: Tracked
): Measure[] {
  const shown = measuresOf(exercise);

  return MEASURES.filter(each => measures[each] > 0 && !shown.includes(each));
}

export function hiddenValues(
  logged: LoggedExercise,
  exercise: Tracked
): number {
  return hiddenMeasures(logged, exercise).reduce(
    (sum, measure) => sum + logged.measures[measure],
    0
  );
}

/** Whether the exercise shows what was logged, but for strays that go in a note. */
export function showsValues(
  logged: LoggedExercise,
  exercise: Tracked
): boolean {
  return hiddenValues(logged, exercise) <= logged.sets * STRAY_SHARE;
}
