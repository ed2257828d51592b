import { effortOf } from '@ironcue/domain/logging/measures';
import {
  findSet,
  newSet,
  patchSet,
  tickSet,
  withSets
} from '@ironcue/domain/logging/set-edits';
import { blocksOf, type Workout } from '@ironcue/domain/training/workout';
import type { SetDone } from '@ironcue/domain/watch/protocol';

/** The row was removed by someone who could not know that it had been done. */
function withRowBack(workout: Workout, { setId, entry }: SetDone): Workout {
  const { exerciseId } = entry;
  const block = blocksOf(workout).find(each => each.exerciseId === exerciseId);

  return withSets(workout, [
    newSet(entry, block ?? { id: exerciseId, exerciseId }, {
      id: setId,
      sessionId: workout.session.id,
      order: (block?.sets.at(-1)?.order ?? -1) + 1,
      completed: false
    })
  ]);
}

/**
 * Logs what the watch showed, at the time of the tap, in a finished workout too.
 * A set that is ticked already stays as it is.
 */
export function withSetDone(
  workout: Workout,
  command: SetDone,
  now: Date
): Workout {
  const { setId, entry } = command;
  const row = findSet(workout, setId);

  if (row?.completed) {
    return workout;
  }

  const atMs = Math.max(
    Date.parse(workout.session.startedAt),
    Math.min(command.atMs, now.getTime())
  );

  return tickSet(
    row
      ? patchSet(workout, setId, effortOf(entry))
      : withRowBack(workout, command),
    setId,
    new Date(atMs).toISOString()
  );
}
