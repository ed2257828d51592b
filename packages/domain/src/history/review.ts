import type { Session } from '@ironcue/domain/records/session';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import {
  blocksOf,
  visibleSets,
  type BlockWithSets,
  type Workout
} from '@ironcue/domain/training/workout';

/** Equal sets in a row. Warm-ups are numbered apart from working sets. */
export interface SetRun {
  set: SetEntry;
  first: number;
  last: number;
}

const COMPARED = [
  'kind',
  'weight',
  'reps',
  'seconds',
  'metres',
  'rpe'
] as const;

export function runsOf(sets: SetEntry[]): SetRun[] {
  const runs: SetRun[] = [];
  const counted = { warmup: 0, working: 0 };

  for (const set of sets) {
    const number = ++counted[set.kind === 'warmup' ? 'warmup' : 'working'];
    const run = runs.at(-1);

    if (run && COMPARED.every(field => run.set[field] === set[field])) {
      run.last = number;
    } else {
      runs.push({ set, first: number, last: number });
    }
  }

  return runs;
}

/** The exercises that were done, and those that were planned but skipped. */
export function doneOrPlanned(workout: Workout): BlockWithSets[] {
  return blocksOf({
    session: { ...workout.session, state: 'active' },
    sets: visibleSets(workout)
  }).filter(({ sets, plan }) => sets.length > 0 || plan);
}

/** What sets a session apart from one that its owner logged and finished. */
export function markOf({
  origin,
  autoClosed
}: Pick<Session, 'origin' | 'autoClosed'>):
  'external' | 'autoClosed' | undefined {
  if (origin === 'external') {
    return origin;
  }

  return autoClosed ? 'autoClosed' : undefined;
}
