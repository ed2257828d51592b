import type { Exercise } from '@ironcue/domain/records/exercise';
import type { SetEntry } from '@ironcue/domain/records/set-entry';

export const MEASURES = ['weight', 'reps', 'seconds', 'metres'] as const;

export type Measure = (typeof MEASURES)[number];
export type Effort = Pick<SetEntry, Measure>;
export type Tracked = Pick<Exercise, 'tracking' | 'equipment'>;

/** The fields of an exercise's rows, left to right. */
export function measuresOf({ tracking, equipment }: Tracked): Measure[] {
  const cardio = equipment === 'cardio';

  if (tracking === 'timed') {
    return cardio ? ['seconds'] : ['weight', 'seconds'];
  }

  if (tracking === 'distance') {
    return cardio ? ['metres', 'seconds'] : ['weight', 'metres'];
  }

  return ['weight', 'reps'];
}

/** The field to ask for when a set says nothing of what was done. A load alone says nothing. */
export function missingMeasure(
  effort: Effort,
  exercise: Tracked
): Measure | undefined {
  const counts = measuresOf(exercise).filter(measure => measure !== 'weight');

  return counts.some(measure => effort[measure]) ? undefined : counts[0];
}

export function effortOf(set: Effort | undefined): Effort {
  const { weight = 0, reps = 0, seconds = null, metres = null } = set ?? {};

  return { weight, reps, seconds, metres };
}

/** Blanks what the exercise has no field for, so that a tick logs nothing unseen. */
export function shownEffort(effort: Effort, exercise: Tracked): Effort {
  return measuresOf(exercise).reduce(
    (shown, measure) => ({ ...shown, [measure]: effort[measure] }),
    effortOf(undefined)
  );
}
