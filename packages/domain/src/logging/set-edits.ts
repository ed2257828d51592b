import { LIMITS } from '@ironcue/domain/limits';
import { effortOf } from '@ironcue/domain/logging/measures';
import type { Row } from '@ironcue/domain/logging/prefill';
import { Refusal } from '@ironcue/domain/problems';
import type { Block } from '@ironcue/domain/records/session';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import {
  blocksOf,
  type BlockWithSets,
  type Workout
} from '@ironcue/domain/training/workout';

export function findSet(
  { sets }: Workout,
  setId: string
): SetEntry | undefined {
  return sets.find(({ id }) => id === setId);
}

export function blockOfSet(
  workout: Workout,
  setId: string
): BlockWithSets | undefined {
  return blocksOf(workout).find(({ sets }) =>
    sets.some(({ id }) => id === setId)
  );
}

export function newSet(
  row: Row,
  block: Pick<Block, 'id' | 'exerciseId'>,
  fields: Pick<SetEntry, 'id' | 'sessionId' | 'order' | 'completed'>
): SetEntry {
  return {
    ...fields,
    ...effortOf(row),
    kind: row.kind,
    exerciseId: block.exerciseId,
    blockId: block.id,
    rpe: null,
    completedAt: null,
    editedAt: null
  };
}

/** Adds those of `sets` that the workout lacks. */
export function withSets(workout: Workout, sets: SetEntry[]): Workout {
  const added = sets.filter(({ id }) => !findSet(workout, id));

  if (workout.sets.length + added.length > LIMITS.sessionSets) {
    throw new Refusal('session_sets');
  }

  return { ...workout, sets: [...workout.sets, ...added] };
}

export function withoutSets(
  workout: Workout,
  sets: Pick<SetEntry, 'id'>[]
): Workout {
  const ids = new Set(sets.map(({ id }) => id));

  return { ...workout, sets: workout.sets.filter(({ id }) => !ids.has(id)) };
}

/** The same workout if nothing differs, so that nothing is stamped or sent. */
export function patchSet(
  workout: Workout,
  setId: string,
  patch: Partial<SetEntry>
): Workout {
  const set = findSet(workout, setId);
  const fields = Object.keys(patch) as (keyof SetEntry)[];

  if (!set || fields.every(field => set[field] === patch[field])) {
    return workout;
  }

  return {
    ...workout,
    sets: workout.sets.map(each => (each === set ? { ...set, ...patch } : each))
  };
}

export function patchUnticked(
  workout: Workout,
  setIds: string[],
  patch: Partial<SetEntry>
): Workout {
  return setIds
    .filter(id => !findSet(workout, id)?.completed)
    .reduce((edited, id) => patchSet(edited, id, patch), workout);
}

/** A change by the user: a done set records when it was edited. */
export function editSet(
  workout: Workout,
  setId: string,
  patch: Partial<SetEntry>,
  now: string
): Workout {
  const edited = patchSet(workout, setId, patch);

  return edited !== workout && findSet(workout, setId)?.completed
    ? patchSet(edited, setId, { editedAt: now })
    : edited;
}

export function tickSet(workout: Workout, setId: string, now: string): Workout {
  return findSet(workout, setId)?.completed
    ? workout
    : patchSet(workout, setId, { completed: true, completedAt: now });
}

export function untickSet(workout: Workout, setId: string): Workout {
  return patchSet(workout, setId, { completed: false, completedAt: null });
}

/** Puts a new row at `index` of its block, and renumbers only the rows in its way. */
export function insertRow(
  workout: Workout,
  block: BlockWithSets,
  index: number,
  row: Row & Pick<SetEntry, 'id' | 'completed'>
): Workout {
  let order = (block.sets[index - 1]?.order ?? -1) + 1;
  let edited = withSets(workout, [
    newSet(row, block, {
      id: row.id,
      completed: row.completed,
      sessionId: workout.session.id,
      order
    })
  ]);

  for (const below of block.sets.slice(index)) {
    order = Math.max(order + 1, below.order);
    edited = patchSet(edited, below.id, { order });
  }

  return edited;
}
