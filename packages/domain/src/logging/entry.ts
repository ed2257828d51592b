import type { Measure } from '@ironcue/domain/logging/measures';
import {
  blockOfSet,
  editSet,
  patchSet,
  patchUnticked
} from '@ironcue/domain/logging/set-edits';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import type { Workout } from '@ironcue/domain/training/workout';

/**
 * One spell of typing in a field. It is fixed at the first key, so that on the
 * way to 100 neither 1 nor 10 is taken for the earlier value.
 */
export interface Entry {
  measure: Measure;
  earlier: SetEntry;
  /** The unticked rows below that merely repeated the earlier value. */
  followerIds: string[];
}

export function beginEntry(
  workout: Workout,
  setId: string,
  measure: Measure
): Entry | undefined {
  const sets = blockOfSet(workout, setId)?.sets ?? [];
  const [earlier, ...below] = sets.slice(
    sets.findIndex(({ id }) => id === setId)
  );

  if (!earlier) {
    return undefined;
  }

  const peers = below.filter(
    ({ completed, kind }) =>
      !completed && (kind === 'warmup') === (earlier.kind === 'warmup')
  );
  const end = peers.findIndex(set => set[measure] !== earlier[measure]);

  return {
    measure,
    earlier,
    followerIds: (end < 0 ? peers : peers.slice(0, end)).map(({ id }) => id)
  };
}

function lead(
  workout: Workout,
  { measure, followerIds }: Entry,
  value: number | null
): Workout {
  return patchUnticked(workout, followerIds, { [measure]: value });
}

export function enterValue(
  workout: Workout,
  entry: Entry,
  value: number | null,
  now: string
): Workout {
  const edited = editSet(
    workout,
    entry.earlier.id,
    { [entry.measure]: value },
    now
  );
  // A failed attempt is no plan for the sets after it.
  const planned =
    value || entry.measure === 'weight' ? value : entry.earlier[entry.measure];

  return edited === workout ? workout : lead(edited, entry, planned);
}

/** Puts back what stood before the first key. */
export function revertEntry(workout: Workout, entry: Entry): Workout {
  const { earlier, measure } = entry;
  const reverted = patchSet(workout, earlier.id, {
    [measure]: earlier[measure],
    editedAt: earlier.editedAt
  });

  return reverted === workout
    ? workout
    : lead(reverted, entry, earlier[measure]);
}
